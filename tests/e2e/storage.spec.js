import { expect, test } from './support/app'

test('a failed write shows a notice, keeps the puff and is tried again', async ({ app, page }) => {
  await app.onboard()
  await page.evaluate(() => {
    const { setItem } = Storage.prototype
    window.freeStorage = () => Object.assign(Storage.prototype, { setItem })
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError')
    }
  })
  await app.tapSlowly(2)
  await app.expectRing(2, 200)
  await expect(app.text('Couldn’t save just now')).toBeVisible()
  await page.evaluate(() => void window.freeStorage())
  await expect(app.text('Couldn’t save just now')).toHaveCount(0)
  await page.reload()
  await app.expectRing(2, 200)
})

test('a damaged profile is set aside and reported, and the log still opens', async ({ app, page }) => {
  await app.onboard()
  await app.bulk(42)
  await app.restore({ ...(await page.evaluate(() => ({ ...localStorage }))), 'vape-tracker\\profile': '{"startDay":' })
  await app.expectRing(42, 200)
  await expect(app.text('couldn’t be read')).toBeVisible()
  expect(await page.evaluate(() => localStorage.getItem('vape-tracker\\set-aside/profile/1'))).toBe('{"startDay":')
})

test('data from a newer version is left untouched', async ({ app, page }) => {
  await app.restore({ 'vape-tracker\\format': '3', 'vape-tracker\\profile': 'unknown' })
  await expect(app.text('Please update the app')).toBeVisible()
  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual({
    'vape-tracker\\format': '3',
    'vape-tracker\\profile': 'unknown',
  })
})

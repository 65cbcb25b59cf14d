import { expect, test } from './support/app'

test('an entry can be edited, moved to another day, deleted and put back', async ({ app }) => {
  await app.onboard()
  await app.liveDays(3, [40])
  await app.button('All entries').click()
  await app.id('history-entry').click()
  await app.id('entry-count').fill('25')
  await app.sheet.getByLabel('Date').fill('2027-01-07')
  await app.id('trigger-social').click()
  await app.save()
  await expect(app.id('history-day').filter({ hasText: 'Today' })).toContainText('0 of 200')
  await expect(app.id('history-day').filter({ hasText: 'Yesterday' })).toContainText('25 of 200')
  await expect(app.id('history-day').filter({ hasText: 'Wed, Jan 6' })).toContainText('No data')

  await app.id('history-entry').click()
  await app.button('Delete entry').click()
  await expect(app.id('history-entry')).toHaveCount(0)
  await app.id('notice').getByRole('button', { name: 'Undo' }).click()
  await expect(app.id('history-entry')).toHaveText([/25 puffsSocial/])
})

test('a day can be marked and cleared', async ({ app, page }) => {
  await app.onboard()
  await app.liveDays(1, [50])
  await app.openOnDay(2, '/history')
  const yesterday = app.id('history-day').filter({ hasText: 'Yesterday' })
  for (const shown of [/50 of 200 · Not fully logged$/, /50 of 200$/]) {
    await app.button('Edit the whole day: Yesterday').click()
    await page.getByRole('checkbox', { name: 'Not fully logged' }).click()
    await page.keyboard.press('Escape')
    await expect(yesterday).toHaveText(shown)
  }
})

test('a day of 1500 entries mounts few rows, keeps its name in view, and is a fold or a jump from older days', async ({ app, page }) => {
  await app.launchDemo(20, 1500, '/history')
  await expect(app.id('history-pinned-day')).toHaveCount(0)
  await app.id('history-run').first().click()
  await expect(app.id('history-entry').first()).toBeVisible()
  await page.mouse.move(200, 400)
  await page.mouse.wheel(0, 20_000)
  await expect(app.id('history-day').first()).not.toBeInViewport()
  await expect(app.id('history-pinned-day')).toHaveText(/^Yesterday1500 of/)
  await expect(app.id('history-pinned-day')).toBeInViewport({ ratio: 1 })
  expect(await app.id('history-entry').count()).toBeLessThan(100)

  const { startDay } = await app.stored('profile')
  await app.button('Go to a date').click()
  await app.sheet.getByLabel('Date').fill(new Date((startDay + 1) * 86_400_000).toISOString().slice(0, 10))
  await app.save()
  await expect(app.id('history-day')).toHaveText([/1500 of 1500/, /1500 of 1500/])
  await app.button('Hide entries').first().click()
  await expect(app.id('history-run')).toHaveCount(1)
  await app.button('Back to the latest days').click()
  await expect(app.id('history-day').first()).toContainText('Today')
})

test('a double tap opens History once, and leaving it closes its sheet', async ({ app, page }) => {
  await app.onboard()
  await app.bulk(5)
  await app.button('All entries').evaluate((button) => {
    button.click()
    button.click()
  })
  await app.id('history-entry').click()
  await expect(app.sheet).toBeVisible()
  await page.goBack()
  await expect(app.sheet).toHaveCount(0)
  await app.expectRing(5, 200)
})

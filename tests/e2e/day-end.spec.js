import { readFileSync } from 'node:fs'
import { expect, test } from './support/app'

async function chooseHour(app, hour) {
  await app.tab('Settings')
  await app.id('setting-day-end').click()
  await app.id(`day-end-${hour}`).click()
}

async function openAt(app, time) {
  await app.page.clock.setSystemTime(Date.parse(time))
  await app.page.goto('/today')
}

for (const colorScheme of ['light', 'dark']) {
  test(`roles alone move the day’s end, and the week then ends there, ${colorScheme}`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme })
    await app.onboard()
    await app.tab('Settings')
    await app.button(/^My day ends at\s*Midnight/).press('Enter')
    await page.getByRole('radio', { name: '4 AM' }).press('Enter')
    await expect(page.getByRole('radio', { name: '4 AM' })).toBeChecked()
    await app.button('Save').press('Enter')
    await expect(app.button(/^My day ends at/)).toContainText('4 AM')

    await openAt(app, '2027-01-12T23:00+01:00')
    await app.tapSlowly(2)
    await openAt(app, '2027-01-13T03:55+01:00')
    await app.expectRing(2, 200)
    await page.clock.fastForward('06:00')
    await app.expectRing(0, 180)
  })
}

test('the night on which the clocks go back is one day, and the CSV gives the calendar date', async ({ app, page }) => {
  await app.onboard({ time: '2027-10-30T10:00+02:00' })
  await page.goto('/paywall')
  await app.id('buy').click()
  await app.button('Done').click()
  await chooseHour(app, 3)
  await app.save()
  for (const time of ['2027-10-30T23:30+02:00', '2027-10-31T02:40+02:00', '2027-10-31T02:20+01:00']) {
    await openAt(app, time)
    await app.tapSlowly(1)
  }
  await app.expectRing(3, 200)
  await openAt(app, '2027-10-31T03:00+01:00')
  await app.expectRing(0, 200)
  await app.tab('Settings')
  const [download] = await Promise.all([page.waitForEvent('download'), app.button('Export as CSV').click()])
  expect(readFileSync(await download.path(), 'utf8').match(/[\d-]{10},[\d:]{5}/g)).toEqual(['2027-10-30,23:30', '2027-10-31,02:40', '2027-10-31,02:20'])
})

test('a change in the small hours says what it does to today', async ({ app }) => {
  await app.onboard({ time: '2027-01-06T02:30+01:00' })
  await app.tapSlowly(1)
  await chooseHour(app, 5)
  await expect(app.sheet.getByRole('status')).toHaveText('Today has already begun, so it runs until 5 AM tomorrow.')
  await app.save()
  await openAt(app, '2027-01-07T02:30+01:00')
  await app.expectRing(1, 200)
  await chooseHour(app, 2)
  await expect(app.sheet.getByRole('status')).toContainText('starts a new day now')
  await app.save()
  await app.tab('Today')
  await app.expectRing(0, 200)
})

test('after a flight, the day ends by the clock on arrival', async ({ app, page, browser, baseURL }) => {
  await app.onboard()
  await chooseHour(app, 4)
  await app.save()
  await app.tab('Today')
  await app.tapSlowly(1)
  const abroad = await browser.newPage({ baseURL, timezoneId: 'Asia/Tokyo', storageState: await page.context().storageState() })
  await abroad.clock.install({ time: Date.parse('2027-01-07T03:55+09:00') })
  await abroad.goto('/today')
  await expect(abroad.getByTestId('today-total')).toHaveText('1')
  await abroad.clock.fastForward('06:00')
  await expect(abroad.getByTestId('today-total')).toHaveText('0')
  await abroad.close()
})

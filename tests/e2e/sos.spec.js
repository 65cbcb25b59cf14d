import { expect, test } from './support/app'

test('the five steps keep time by the clock and save the ratings and the outcome', async ({ app, page }) => {
  await app.onboard()
  await app.id('open-sos').click()
  await page.getByRole('radio', { name: '8' }).click()
  expect(await app.stored('cravings/2027-01-06')).toMatchObject([{ intensityStart: 8, outcome: 'abandoned' }])

  await app.id('sos-next').click()
  await expect(app.text('Breath 1 of 5')).toBeVisible()
  await page.clock.fastForward(70_000)
  await expect(app.text('Nicely done')).toBeVisible()

  await app.id('sos-next').click()
  const idea = await app.id('distraction').textContent()
  await app.button('Another idea').click()
  await expect(app.id('distraction')).not.toHaveText(idea)

  await app.id('sos-next').click()
  await page.clock.fastForward('06:00')
  await expect(app.id('wave-time')).toHaveText(/^(04:00|03:[3-5]\d)$/)
  await page.clock.fastForward('05:00')
  await expect(app.text('Ten minutes have passed.')).toBeVisible()
  await page.getByRole('radio', { name: '3' }).click()

  await app.id('sos-next').click()
  await app.button('Log a puff').click()
  await app.expectRing(1, 200)
  expect(await app.stored('cravings/2027-01-06')).toMatchObject([
    { intensityStart: 8, intensityEnd: 3, outcome: 'puffed', usedContact: false },
  ])
})

test('with no contact, the buttons lead to the form and back, below the ring on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await app.onboard()
  await app.skipToSosActions()
  await app.button('Text a contact').click()
  await page.getByLabel('Name').fill('Home')
  await page.getByLabel('Phone number').fill('555')
  await expect(app.id('problem')).toHaveText('A phone number has 5 to 20 digits.')
  await page.getByLabel('Phone number').fill('555.555.0100')
  await app.save()
  const [ring, call] = [await app.id('sos-stage').boundingBox(), await app.button('Call Home').boundingBox()]
  expect(call.y).toBeGreaterThanOrEqual(ring.y + ring.height)
  await app.button('I got through it').click()
  await app.tab('Milestones')
  await expect(app.id('milestone')).toHaveCount(32)
  await expect(app.id('milestone').filter({ hasText: '1 craving passed' })).toContainText('Earned Jan 6, 2027')
})

for (const [locale, width, height] of [['en-US', 320, 568], ['de-DE', 360, 700], ['de-DE', 320, 568], ['fr-FR', 320, 568], ['pl-PL', 320, 568], ['ko-KR', 320, 568]]) {
  test.describe(`in ${locale} at ${width}×${height}`, () => {
    test.use({ locale, viewport: { width, height } })

    test('the ratings and the actions are in view without scrolling', async ({ app, page }) => {
      await app.onboard()
      await app.id('open-sos').click()
      for (const stepsToNext of [3, 1]) {
        await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 })
        await page.getByRole('radio').first().click()
        for (let step = 0; step < stepsToNext; step++) await app.id('sos-next').click()
      }
      await expect(app.id('sos-passed')).toBeInViewport({ ratio: 1 })
    })
  })
}

test('Back closes the contact form first, and then goes one step back', async ({ app, page }) => {
  await app.onboard()
  await app.skipToSosActions()
  await expect(app.id('sos-stage')).toBeEmpty()
  await app.button('Text a contact').click()
  await expect(app.sheet).toBeVisible()
  await page.keyboard.press('Escape')
  await expect(app.sheet).toHaveCount(0)
  await expect(app.text('What would help now?')).toBeVisible()
  await page.keyboard.press('Escape')
  await expect(app.text('Ride the wave')).toBeVisible()
})

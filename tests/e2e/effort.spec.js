import { expect, test } from './support/app'

/** Counts what reaches the page: each click, and each key on the keypad. */
async function countTaps({ page }, logging) {
  await page.evaluate(() => {
    window.taps = 0
    for (const type of ['click', 'keydown']) addEventListener(type, () => window.taps++, true)
  })
  await logging()
  return page.evaluate(() => window.taps)
}

async function typeInto(app, testID, text) {
  await app.id(testID).click()
  // A suggested figure is selected a moment after the tap.
  await expect.poll(() => app.id(testID).evaluate(field => field.selectionEnd - field.selectionStart === field.value.length)).toBe(true)
  await app.page.keyboard.type(text)
}

test('a day of 450 puffs takes 7 taps by counter, digits included', async ({ app, page }) => {
  await app.onboard({ time: '2027-01-06T22:00:00+01:00', baseline: 500 })
  await app.id('open-bulk').click()
  await app.id('open-counter').click()
  await typeInto(app, 'counter-input', '1000')
  await app.save()
  await app.openOnDay(2)
  await page.clock.fastForward(1000)
  const taps = await countTaps(app, async () => {
    await app.button('Counter reading').first().click()
    await typeInto(app, 'counter-input', '1450')
    await app.save()
  })
  await app.expectRing(450, 500)
  expect(taps).toBe(7)
})

test('120 puffs in 15 tagged bulk logs take 47 taps', async ({ app, page }) => {
  await app.onboard()
  const taps = await countTaps(app, async () => {
    for (let log = 0; log < 15; log++) {
      await app.id('open-bulk').click()
      if (log === 0)
        await typeInto(app, 'bulk-count', '8')
      await app.id('trigger-coffee').click()
      await app.save('bulk-save')
      await page.clock.fastForward('30:00')
    }
  })
  await app.expectRing(120, 200)
  expect(taps).toBe(47)
})

import AxeBuilder from '@axe-core/playwright'
import { expect, test } from './support/app'
import { layoutFaults } from './support/layout-faults'
import { settle, takeTour, TOURS } from './support/tour'

const SMALL = { width: 320, height: 568 }
const LAYOUTS = [
  ...['en-US', 'pl-PL', 'de-DE', 'fr-FR', 'ko-KR'].map(locale => ({ locale, viewport: SMALL, textSize: '100%' })),
  { locale: 'de-DE', viewport: SMALL, textSize: '200%' },
  { locale: 'fr-FR', viewport: { width: 820, height: 1180 }, textSize: '100%' },
]

for (const tour of TOURS) {
  for (const colorScheme of ['light', 'dark']) {
    test(`axe finds no violation: ${tour.name}, ${colorScheme}`, async ({ app, page }) => {
      await page.emulateMedia({ colorScheme })
      await takeTour(tour, { app }, async (screen) => {
        await settle(app)
        const { violations } = await new AxeBuilder({ page }).analyze()
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
            screen,
          )
          .toEqual([])
      })
    })
  }

  for (const { textSize, ...context } of LAYOUTS) {
    test.describe(() => {
      test.use(context)

      test(`nothing is cut off: ${tour.name}, ${context.locale}, ${context.viewport.width} wide, text at ${textSize}`, async ({
        app,
        page,
      }) => {
        await page.addInitScript(
          size => addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = size)),
          textSize,
        )
        await takeTour(tour, { app, language: context.locale.slice(0, 2) }, async (screen) => {
          await settle(app)
          expect.soft(await page.evaluate(layoutFaults), screen).toEqual([])
        })
      })
    })
  }
}

test('the smallest phone shows the ring and every control of Today without scrolling', async ({ app, page }) => {
  await page.setViewportSize(SMALL)
  await app.onboard({ baseline: 1500 })
  for (const testID of ['week-banner', 'today-total', 'log-puff', 'undo', 'open-bulk', 'open-sos'])
    await expect(app.id(testID)).toBeInViewport({ ratio: 1 })
  await app.id('open-bulk').click()
  await expect(app.id('bulk-save')).toBeInViewport({ ratio: 1 })
})

test('roles and names are enough to log, tag and undo, and the new count is announced', async ({ app, page }) => {
  await app.onboard()
  await app.button('Log a puff').press('Enter')
  await expect(page.locator('body > [aria-live]')).toContainText('1 of 200 today')
  await expect(app.button('Log a puff')).toBeFocused()
  await page.getByRole('checkbox', { name: 'Coffee' }).press('Enter')
  await expect(page.getByRole('checkbox', { name: 'Coffee' })).toBeChecked()
  await app.button('Undo').press('Enter')
  await expect(page.getByRole('img', { name: '0 of 200 today, 200 left' })).toBeVisible()
})

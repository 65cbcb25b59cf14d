// Takes the README's pictures from the web build, as the sample user.
import { test } from '../tests/e2e/support/app'
import { settle, tourApp } from '../tests/e2e/support/tour'

const PICTURES = { light: ['today', 'plan'], dark: ['tagging', 'progress'] }

for (const [colorScheme, screens] of Object.entries(PICTURES)) {
  test(colorScheme, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme })
    await tourApp(app, 'en', async (screen) => {
      await settle(app)
      if (screens.includes(screen))
        await page.screenshot({ path: `docs/images/${screen}.png` })
    })
  })
}

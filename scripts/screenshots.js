// Takes the README's pictures from the web build, as the sample user.
import { test } from '../tests/e2e/support/app'
import { settle, takeTour, TOURS } from '../tests/e2e/support/tour'

const THEME_OF = { today: 'light', plan: 'light', tagging: 'dark', progress: 'dark' }

for (const tour of TOURS) {
  test(tour.name, async ({ app, page }) => {
    await takeTour(tour, { app }, async (screen) => {
      if (!(screen in THEME_OF))
        return
      await page.emulateMedia({ colorScheme: THEME_OF[screen] })
      await settle(app)
      await page.screenshot({ path: `docs/images/${screen}.png` })
    })
  })
}

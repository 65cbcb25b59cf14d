import { readdirSync, readFileSync } from 'node:fs'
import { expect } from '@playwright/test'

function textsOf(language) {
  const folder = `src/locales/${language}`
  const files = readdirSync(folder).filter(name => name.endsWith('.json'))
  return Object.assign({}, ...files.map(name => JSON.parse(readFileSync(`${folder}/${name}`, 'utf8'))))
}

/** Every function that a file in `tests/e2e/tours` exports. Each starts the app afresh and stops at some screens. */
export const TOURS = readdirSync('tests/e2e/tours').flatMap(file => Object.values(require(`../tours/${file}`)))

/**
 * Calls `look(name, opener)` at each stop. A tour's `visit` stops at a route, and its `peek` in the sheet that a control opens.
 * With `only`, other sheets stay shut.
 */
export async function takeTour(tour, { app, language = 'en', only }, look) {
  const texts = textsOf(language)
  const peek = async (name, control) => {
    if (only && only !== name)
      return
    await control.first().click()
    await look(name, control.first())
    await app.sheet.getByRole('button', { name: texts.common.close }).click()
  }
  const visit = async (name) => {
    await app.page.goto(`/${name}`)
    await expect(app.page.getByRole('heading', { level: 1 })).toBeVisible()
    await look(name)
  }
  await tour({ app, texts, look, peek, visit })
}

/** Waits for the screen to be drawn, and for a sheet to finish rising. */
export async function settle({ page }) {
  await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible()
  let last
  await expect
    .poll(
      async () => {
        const previous = last
        last = await page.evaluate(() => document.querySelector('[role=dialog] h2')?.getBoundingClientRect().top ?? 0)
        return last === previous && last < page.viewportSize().height
      },
      { intervals: [120] },
    )
    .toBe(true)
}

import { readdirSync, readFileSync } from 'node:fs'
import { expect } from '@playwright/test'

function textsOf(language) {
  const folder = `src/locales/${language}`
  const files = readdirSync(folder).filter(name => name.endsWith('.json'))
  return Object.assign({}, ...files.map(name => JSON.parse(readFileSync(`${folder}/${name}`, 'utf8'))))
}

/** Visits each onboarding step, calling `look(name)` at every stop. */
export async function tourOnboarding(app, language, look) {
  const texts = textsOf(language)
  await app.launch()
  await expect(app.id('notice-accept')).toBeVisible()
  await look('welcome')
  await app.id('notice-accept').click()
  await app.id('baseline-input').fill('1600')
  await look('baseline')
  await app.button(texts.baseline.estimate).click()
  await app.page.getByLabel(texts.cost.puffsPerUnit).fill('5000')
  await app.page.getByLabel(texts.baseline.daysItLasts).fill('3')
  await app.id('use-estimate').scrollIntoViewIfNeeded()
  await look('estimator')
  await app.id('use-estimate').click()
  for (const step of ['goal', 'pace', 'cost', 'reminder']) {
    await app.id('step-next').click()
    if (step === 'cost')
      await app.id('price-input').fill('19,99')
    await look(step)
  }
  await app.id('step-skip').click()
  await look('first-day')
  await app.button(texts.prompt.setUpDay.action).click()
  await app.id('total-input').fill('1500')
  await look('day-total')
  await app.save()
  await app.page.reload()
  await app.expectRing(1500, 1500)
  await look('full-ring')
  await app.openOnDay(9)
  await look('review-prompt')
  await app.page.goto('/triggers')
  await look('triggers-locked')
  await app.button(texts.insights.unlock).click()
  await look('paywall')
}

/** Visits every other screen and sheet as the sample user. */
export async function tourApp(app, language, look) {
  const texts = textsOf(language)
  const peek = async (name, control) => {
    await control.first().click()
    await look(name)
    await app.sheet.getByRole('button', { name: texts.common.close }).click()
  }
  const visit = async (name) => {
    await app.page.goto(`/${name}`)
    await expect(app.page.getByRole('heading', { level: 1 })).toBeVisible()
    await look(name)
  }

  await app.launchSample()
  await look('today')
  await peek('bulk', app.id('open-bulk'))
  await peek('run', app.id('run'))
  await peek('day', app.button(texts.today.wholeDay))
  await app.tapSlowly(3)
  await app.id('trigger-coffee').click()
  await look('tagging')
  for (const name of ['progress', 'milestones', 'triggers', 'plan']) await visit(name)
  await peek('level', app.button(texts.level.title))
  await visit('review')
  await app.id('review-day').nth(2).click()
  await look('review-preview')
  await visit('history')
  await peek('entry', app.id('history-entry'))
  await peek('jump', app.button(texts.history.jump))
  await visit('my-triggers')
  await peek('new-trigger', app.button(texts.myTriggers.add))
  await visit('settings')
  const rows = {
    baseline: texts.settings.baseline,
    goal: texts.settings.goal,
    pace: texts.pace.label,
    hold: texts.settings.hold,
    costs: texts.settings.costs,
    contact: texts.contact.title,
    reminder: texts.reminder.channel,
    language: texts.settings.language,
    delete: texts.data.delete,
  }
  for (const [name, label] of Object.entries(rows)) await peek(`set-${name}`, app.button(new RegExp(`^${label}`)))
  await visit('sos')
  await app.page.getByRole('radio', { name: '7' }).click()
  for (const step of ['breathe', 'distract', 'wave', 'act']) {
    await app.id('sos-next').click()
    await look(`sos-${step}`)
  }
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

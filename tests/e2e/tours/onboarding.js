import { expect } from '@playwright/test'

export async function onboarding({ app, texts, look }) {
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
}

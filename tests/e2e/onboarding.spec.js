import { expect, test } from './support/app'

test.beforeEach(async ({ app }) => {
  await app.launch()
  await app.id('notice-accept').click()
})

test('numbers are read as people type them, or refused with the cause', async ({ app }) => {
  const causes = { '1,5': 'whole number', '-3': 'negative', '12abc': 'digits only', '0': 'from 1 to 1500' }
  for (const [typed, cause] of Object.entries(causes)) {
    await app.id('baseline-input').fill(typed)
    await expect(app.id('problem')).toContainText(cause)
    await expect(app.id('baseline-input')).toHaveValue(typed)
  }
  await app.id('baseline-input').fill(' 1.500 ')
  await app.id('step-next').click()
  await app.id('goal-input').fill('1500')
  await expect(app.id('problem')).toHaveText('Your goal must be lower than your baseline of 1500.')
})

test('going back keeps the answers, and a lower baseline checks the goal again', async ({ app }) => {
  await app.id('baseline-input').fill('200')
  await app.id('step-next').click()
  await app.id('goal-input').fill('80')
  await app.id('step-back').click()
  await expect(app.id('baseline-input')).toHaveValue('200')
  await app.id('baseline-input').fill('50')
  await app.id('step-next').click()
  await expect(app.id('goal-input')).toHaveValue('80')
  await expect(app.id('step-next')).toBeDisabled()
})

test('the estimator fills the baseline and the cost step, and each pace shows its goal date', async ({ app, page }) => {
  await app.button('Help me estimate').click()
  await page.getByLabel('Puffs in one device or pod').fill('600')
  await page.getByLabel('Days one lasts').fill('3')
  await app.button('Use 200 a day').click()
  await expect(app.id('baseline-input')).toHaveValue('200')
  await app.id('step-next').click()
  await app.id('step-next').click()
  await expect(app.id('pace-5')).toContainText('week 90')
  await expect(app.id('pace-10')).toContainText('week 53, around Jan 5, 2028')
  await expect(app.id('pace-15')).toContainText('week 38')
  await app.id('step-next').click()
  await expect(app.id('unit-puffs-input')).toHaveValue('600')
  await expect(app.id('step-next')).toBeEnabled()
  await expect(app.text('Without a price, savings aren’t shown.')).toBeVisible()
  await app.id('price-input').fill('1.234,50')
  await expect(app.text('Read as $1,234.50')).toBeVisible()
  await app.id('step-next').click()
  await page.getByLabel('Time').fill('21:30')
  await app.id('step-next').click()
  await app.tab('Settings')
  await expect(app.button('Daily reminder')).toContainText('9:30 PM')
})

test('an estimate over 1500 is explained', async ({ app, page }) => {
  await app.button('Help me estimate').click()
  await page.getByRole('radio', { name: 'By habit' }).click()
  await page.getByLabel('Times you vape a day').fill('100')
  await page.getByLabel('Puffs each time').fill('20')
  await expect(app.text('That comes to 2000 a day')).toBeVisible()
  await expect(app.id('use-estimate')).toHaveText('Use 1500 a day')
})

test('every screen is closed until onboarding is done', async ({ app, page }) => {
  for (const path of ['/today', '/history', '/sos', '/nowhere']) {
    await page.goto(path)
    await expect(app.id('notice-accept')).toBeVisible()
  }
})

// Roles and names alone, and the keyboard's Enter, as a screen reader has them.
import { expect, test } from './support/app'

const press = control => control.press('Enter')
const notice = app => app.id('notice')
const choice = (app, role, name) => app.page.getByRole(role, { name })

async function save(app) {
  await press(app.button('Save'))
  await expect(app.sheet).toHaveCount(0)
}

async function openFromSeveral(app, name) {
  await press(app.button('Log several puffs'))
  await press(app.sheet.getByRole('button', { name }))
}

async function typeReading(app, reading) {
  await openFromSeveral(app, 'Counter reading')
  await choice(app, 'textbox', 'Puff count on your device').fill(reading)
}

async function setTotal(app, total, date) {
  await openFromSeveral(app, 'Set a day’s total')
  if (date)
    await app.sheet.getByLabel('Date').fill(date)
  await choice(app, 'textbox', 'Total puffs for the day').fill(total)
  await save(app)
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme })

    test('counter readings add their rise, ask about a lower one, and refuse too high a one', async ({ app }) => {
      await app.onboard()
      await typeReading(app, '1000')
      await save(app)
      await app.expectRing(0, 200)
      await app.tapSlowly(2)
      await typeReading(app, '14500')
      await expect(app.sheet).toContainText('would add 13,498 and take a day past 10,000 puffs')
      await expect(app.button('Save')).toBeDisabled()
      await choice(app, 'textbox').fill('4500')
      await expect(app.sheet).toContainText('far more than usual')
      await choice(app, 'textbox').fill('1 150')
      await expect(app.sheet).toContainText('Adds 148 puffs · TodayThe counter rose by 150, and you logged 2 in between.')
      await save(app)
      await app.expectRing(150, 200)

      await app.openOnDay(2)
      await typeReading(app, '40')
      await expect(app.sheet).toContainText('Is it a new or reset device?')
      await expect(app.button('Save')).toBeDisabled()
      await press(choice(app, 'radio', 'New or reset device'))
      await expect(app.sheet).toContainText('Adds 40 puffs · Yesterday')
      await press(choice(app, 'radio', 'Today'))
      await save(app)
      await app.expectRing(40, 200)

      await app.openOnDay(5)
      await typeReading(app, '640')
      await expect(app.sheet).toContainText('Adds 600 puffs · Thu, Jan 7 – Yesterday')
      await save(app)
      await press(app.button('Undo'))
      await expect(notice(app)).toContainText('Took back 600 puffs · 3 days')
      await expect(app.button('Undo')).toBeDisabled()
      await press(app.button('Put back'))
      await expect(app.button('Undo')).toBeEnabled()
    })

    test('Undo says what it took back, and steps are put back one after another', async ({ app }) => {
      await app.onboard()
      await app.openOnDay(12)
      await app.tapSlowly(1)
      await setTotal(app, '6000')
      await setTotal(app, '600')
      await setTotal(app, '0', '2027-01-07')
      const notices = ['the total · Thu, Jan 7: 0', 'the total · Today: 6000', '5999 puffs · Today: 1', '1 puff · Today: 0']
      for (const text of notices) {
        await press(app.button('Undo'))
        await expect(notice(app)).toContainText(`Took back ${text}`)
      }
      await expect(app.button('Undo')).toBeDisabled()
      for (const total of ['1', '6000', '600']) {
        await press(app.button('Put back'))
        await expect(app.id('today-total')).toHaveText(total)
      }
    })

    test('a large number carries over to the day total, which History shows as one row that can be lowered', async ({ app }) => {
      await app.onboard()
      await app.tapSlowly(1)
      await press(app.button('Log several puffs'))
      await choice(app, 'textbox', 'Puffs').fill('5000')
      await press(app.button('Set 5000 as the day’s total'))
      await save(app)
      await setTotal(app, '6000')
      await press(app.button('All entries'))
      await expect(app.id('history-entry')).toHaveText(['No time5999 puffs', /1 puff$/])
      await press(app.button('No time'))
      await expect(choice(app, 'textbox', 'Total puffs')).toHaveValue('6000')
      await choice(app, 'textbox', 'Total puffs').fill('600')
      await save(app)
      await press(app.button('No time 599 puffs'))
      await press(app.button('Delete 599 puffs without a time'))
      await expect(app.id('history-day')).toContainText('1 of 200')
    })

    test('a run on an earlier day opens, is tagged without losing a tag, and is deleted whole', async ({ app }) => {
      await app.onboard()
      await app.tapSlowly(8)
      await press(choice(app, 'checkbox', 'Coffee'))
      await expect(app.button(/8 puffs Coffee, 1 of 8/)).toBeVisible()
      await app.openOnDay(2, '/history')
      const run = app.button(/ 8 puffs/)
      await expect(run).toContainText('Coffee, 1 of 8')
      await expect(app.id('history-entry')).toHaveCount(0)
      await press(run)
      await expect(run).toHaveAttribute('aria-expanded', 'true')

      await press(app.button('Edit all puffs from'))
      await press(choice(app, 'checkbox', 'Stress'))
      await press(app.button('Tag only the 7 without one'))
      await expect(app.id('history-entry')).toHaveText([/Coffee$/, ...Array.from({ length: 7 }).fill(/Stress$/)])
      await press(app.button('Edit all puffs from'))
      await press(choice(app, 'checkbox', 'Meal'))
      await press(app.button('Replace on all 8'))
      await expect(run).toHaveText(/8 puffsMeal$/)

      await press(app.button('Edit all puffs from'))
      await press(app.button('Delete 8 puffs'))
      await expect(run).toHaveCount(0)
      await press(notice(app).getByRole('button', { name: 'Undo' }))
      await expect(run).toHaveText(/8 puffsMeal$/)
    })
  })
}

test('with every trigger archived nothing offers to tag, and an entry keeps its own on offer', async ({ app, page }) => {
  await app.onboard()
  await app.id('open-bulk').click()
  await app.id('trigger-coffee').click()
  await app.save('bulk-save')
  await page.clock.fastForward('10:00')
  await app.tapSlowly(1)
  const triggers = ['coffee', 'stress'].map(id => ({ id, name: null, archived: true, intention: null }))
  await page.evaluate(text => localStorage.setItem('vape-tracker\\triggers', text), JSON.stringify(triggers))
  await page.reload()
  await expect(app.id('run')).toHaveText([/1 puff$/, /10 puffsCoffee$/])
  await app.id('open-bulk').click()
  await expect(app.sheet).toContainText('When')
  await expect(app.sheet).not.toContainText('Trigger')
  await page.goto('/history')
  await app.id('history-entry').last().click()
  await app.id('trigger-coffee').click()
  await expect(app.id('trigger-coffee')).not.toBeChecked()
})

test('Several, left open past midnight, saves to the day that it shows', async ({ app, page }) => {
  await app.onboard({ time: '2027-01-06T23:50:00+01:00' })
  await app.id('open-bulk').click()
  await page.clock.fastForward('11:00')
  await app.save('bulk-save')
  await expect(notice(app)).toHaveText('Added 10 puffs · Yesterday')
  await app.expectRing(0, 200)
})

test('a total far above the usual gets a caution, and can still be saved', async ({ app }) => {
  await app.onboard()
  await app.id('open-bulk').click()
  await app.id('bulk-count').fill('1900')
  await expect(app.sheet.getByLabel('Time')).toHaveCount(0)
  await app.id('open-day-total').click()
  await expect(app.sheet).toContainText('far more than usual')
  await expect(app.id('sheet-save')).toBeEnabled()
  await app.id('total-input').fill('190')
  await expect(app.sheet).not.toContainText('far more than usual')
})

test('the card about an empty yesterday takes a counter reading, and a new week’s budget follows it', async ({ app }) => {
  await app.onboard()
  await typeReading(app, '1000')
  await save(app)
  await app.openOnDay(8)
  await app.id('prompt-yesterday').getByRole('button', { name: 'Counter reading' }).click()
  await app.id('counter-input').fill('2050')
  await app.save()
  await app.expectRing(0, 135)
})

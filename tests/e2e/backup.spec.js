import { Buffer } from 'node:buffer'
import { readFileSync } from 'node:fs'
import { expect, test } from './support/app'
import { BACKUP_FIXTURE, pickBackup } from './support/backup'

const storeOf = page => page.evaluate(() => ({ ...localStorage }))

async function download(app) {
  await app.page.goto('/settings')
  const started = app.page.waitForEvent('download')
  await app.id('backup-save').click()
  const file = await started
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') }
}

async function screens({ page }) {
  const texts = []
  for (const path of ['today', 'progress', 'milestones', 'plan', 'history', 'triggers']) {
    await page.goto(`/${path}`)
    await expect(page.getByRole('heading').first()).toBeVisible()
    const lines = (await page.getByRole('main').last().ariaSnapshot()).split('\n')
    // How much of a long list is drawn depends on timing.
    texts.push(path === 'history' ? lines.slice(0, 8) : lines)
  }
  return texts
}

test('a saved backup, renamed and re-indented, brings every screen back on an empty phone', async ({ app, page }) => {
  await app.launchSample({ premium: false })
  await page.clock.setFixedTime(app.startedAt)
  const before = await screens(app)
  const { name, text } = await download(app)
  expect(name).toBe('vape-tracker-backup-2027-02-17.json')
  await expect(app.id('backup-save')).toContainText('Last: Feb 17, 2027')

  await app.restore({}, '/')
  const resaved = `\uFEFF${JSON.stringify(JSON.parse(text), null, 4).replaceAll('\n', '\r\n')}`
  await pickBackup(app, { name: 'copy.txt', mimeType: 'text/plain', buffer: Buffer.from(resaved) })
  await app.save('backup-confirm')
  await expect(app.id('log-puff')).toBeVisible()
  expect(await screens(app)).toEqual(before)
  expect(Object.keys(await storeOf(page)).filter(key => !key.startsWith('vape-tracker\\'))).toEqual([])
})

test('a restore that does not fit in the browser says so and changes nothing', async ({ app, page }) => {
  await app.launchSample()
  await page.goto('/settings')
  await pickBackup(app, BACKUP_FIXTURE)
  await page.evaluate(() => {
    for (let size = 2 ** 22, part = 0; size > 1000;) {
      try {
        localStorage.setItem(`ballast-${part++}`, 'x'.repeat(size))
      }
      catch {
        size /= 2
      }
    }
  })
  const before = await storeOf(page)
  await app.id('backup-confirm').click()
  await expect(app.id('problem')).toContainText('isn’t enough room')
  expect(await storeOf(page)).toEqual(before)
})

test('a year of taps replaces another, and a second tab follows', async ({ app, context }) => {
  await app.launchDemo(365, 163, '/today')
  const { text } = await download(app)
  await app.launchDemo(300, 150, '/settings')
  const other = await context.newPage()
  await other.goto('/settings')
  await pickBackup(app, { name: 'year.json', mimeType: 'application/json', buffer: Buffer.from(text) })
  await expect(app.id('backup-contents')).toContainText('365 days · 59,495 puffs')
  await expect(app.id('backup-replaces')).toContainText('300 days · 45,000 puffs')
  await app.save('backup-confirm')
  await expect(other.getByRole('button', { name: /^Baseline/ })).toContainText('163')
})

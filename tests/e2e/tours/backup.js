import { expect } from '@playwright/test'
import { BACKUP_FIXTURE, pickBackup } from '../support/backup'

export async function backup({ app, texts, look }) {
  await app.launchSample()
  await app.page.goto('/settings')
  await pickBackup(app, 'package.json')
  await expect(app.id('problem')).toBeVisible()
  await look('backup-refused')
  await app.sheet.getByRole('button', { name: texts.common.close }).click()
  await pickBackup(app, BACKUP_FIXTURE)
  await expect(app.id('backup-confirm')).toBeVisible()
  await look('backup-question')
}

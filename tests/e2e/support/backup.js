export const BACKUP_FIXTURE = 'tests/fixtures/backup-1.json'

/** `file` is a path, or a name with a type and contents. */
export async function pickBackup(app, file) {
  const chooser = app.page.waitForEvent('filechooser')
  await app.id('backup-restore').click()
  await (await chooser).setFiles(file)
}

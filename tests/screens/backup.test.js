import { readFileSync } from 'node:fs'
import { deleteExportedFiles, pickFile, shareFile } from '@/lib/export-file'
import { localReminders } from '@/lib/reminders/local-reminders'
import { disk } from '@/lib/storage/disk'
import { logPuff } from '@/stores/log-actions'
import { act, openApp, openSetUpApp, press, pressText, screen, wait } from '../support/render-app'

const TEXT = readFileSync('tests/fixtures/backup-1.json', 'utf8')

async function pick(text) {
  pickFile.mockResolvedValueOnce({ size: text.length, text: async () => text })
  await press('backup-restore')
}

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-20T12:00:00-07:00')))

it('restores from the welcome screen, asking for the reminder’s permission and scheduling it', async () => {
  localReminders.setPermission('undetermined')
  await openApp()
  await pick(TEXT)
  expect(screen.getByTestId('backup-contents')).toHaveTextContent(/Backup from Jan 20, 2027.*10 days · 1070 puffs.*Jan 4, 2027 – Jan 19, 2027/)
  expect(screen.queryByTestId('backup-replaces')).toBeNull()
  await press('backup-confirm')
  expect(screen.getByTestId('today-budget')).toHaveTextContent('120')
  expect(screen.getByText('Backup restored')).toBeOnTheScreen()
  expect(localReminders.scheduled()).toMatchObject([{ time: '20:30' }])
})

it('says so if the restored reminder is not allowed, in the backup’s language', async () => {
  localReminders.setPermission('undetermined', 'denied')
  await openApp()
  await pick(TEXT.replace('"language":null', '"language":"de"'))
  await press('backup-confirm')
  expect(screen.getByText(require('@/locales/de').de.reminder.notAllowed)).toBeOnTheScreen()
})

it('shows what it would replace, and replaces it, with its reminder and exports, only when told to', async () => {
  await openSetUpApp('/settings', { reminderTime: '08:30' })
  await act(async () => logPuff())
  const withoutReminder = TEXT.replace('"20:30"', 'null')
  await pick(withoutReminder)
  expect(screen.getByTestId('backup-replaces')).toHaveTextContent(/1 day · 1 puffJan 20, 2027$/)
  await pressText('Cancel')
  expect(disk.getString('contact')).toBeUndefined()

  deleteExportedFiles.mockClear()
  await pick(withoutReminder)
  await press('backup-confirm')
  expect(screen.getByText('민지')).toBeOnTheScreen()
  expect(localReminders.scheduled()).toEqual([])
  expect(deleteExportedFiles).toHaveBeenCalled()
})

it('names what is wrong with a file, and offers to pick another', async () => {
  await openApp()
  await pick(TEXT.replace('"goal":20', '"goal":900'))
  expect(screen.getByTestId('problem')).toHaveTextContent(/impossible value, at profile\.terms\.goal/)
  expect(screen.queryByTestId('backup-confirm')).toBeNull()
  pickFile.mockResolvedValueOnce({ size: 1, text: async () => TEXT })
  await pressText('Choose another file')
  expect(screen.getByTestId('backup-confirm')).toBeOnTheScreen()
})

it('saves a backup without premium, and notes the date only once it is shared', async () => {
  await openSetUpApp('/settings')
  shareFile.mockRejectedValueOnce(new Error('no space'))
  await press('backup-save')
  expect(screen.getByText('That didn’t work. Please try again.')).toBeOnTheScreen()
  expect(screen.getByTestId('backup-save')).toHaveTextContent(/None yet.*isn’t encrypted/)
  await wait(1000)
  await press('backup-save')
  expect(shareFile.mock.lastCall.slice(0, 2)).toEqual(['vape-tracker-backup-2027-01-20', 'json'])
  expect(screen.getByText('Last: Jan 20, 2027')).toBeOnTheScreen()
})

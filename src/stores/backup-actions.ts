import type { Backup } from '@/lib/backup/reader'
import type { Summary } from '@/lib/backup/summary'
import type { OnProgress } from '@/lib/pacer'
import { isoDate } from '@/domain/day'
import { summaryOf } from '@/lib/backup/summary'
import { shareFile } from '@/lib/export-file'
import { i18n } from '@/lib/i18n'
import { localDayOf } from '@/lib/local-day'
import { stage } from '@/lib/pacer'
import { phoneSettings } from '@/lib/region'
import { buildBackup } from './backup-builder'
import { applyBackup } from './backup-restorer'
import { clearExports } from './data-actions'
import { followClock } from './lifecycle'
import { refreshReminder, setReminder, useReminderStatus } from './reminder-store'
import { closeSheet } from './sheet-store'
import { showToast } from './toast-store'
import { saveRecord, useTrackerStore } from './tracker-store'

export async function saveBackup(onProgress: OnProgress): Promise<void> {
  followClock()
  const createdAt = Date.now()
  const parts = await buildBackup(createdAt, stage(onProgress, 0, 0.8))
  await shareFile(`vape-tracker-backup-${isoDate(localDayOf(createdAt))}`, 'json', parts, stage(onProgress, 0.8, 1))
  saveRecord('lastBackupAt', createdAt)
}

/** What a restore would replace. Null before set-up. */
export function currentSummary(): Summary | null {
  const { tracker } = useTrackerStore.getState()
  return tracker && summaryOf(tracker.profile.startDay, tracker.storedDays().map(day => ({ ...tracker.digestOn(day), day })))
}

async function restoreReminder(time: string | null): Promise<void> {
  await setReminder(time)
  // Screens that opened while the phone asked for permission found none, and cancelled it.
  await refreshReminder()
  if (time && useReminderStatus.getState().isRefused)
    showToast({ text: i18n.t('reminder.notAllowed') })
}

export async function restoreBackup(backup: Backup, onProgress: OnProgress): Promise<void> {
  await applyBackup(backup, onProgress)
  closeSheet()
  const { profile, preferences } = backup.head
  // The screens have yet to take up the backup's language.
  await i18n.changeLanguage(preferences.language ?? phoneSettings().language)
  // This also takes away any Undo, which would act on the data that is gone.
  showToast({ text: i18n.t('backup.restored') })
  // The data is restored whatever comes of these.
  await Promise.allSettled([restoreReminder(profile.reminderTime), clearExports()])
}

import { isoDate } from '@/domain/day'
import { now } from '@/lib/clock'
import { deleteExportedFiles, shareFile } from '@/lib/export-file'
import { reminders } from '@/lib/reminders'
import { wipeStore } from '@/lib/storage/store'
import { buildCsv } from './csv-builder'
import { launch } from './lifecycle'
import { closeSheet } from './sheet-store'
import { hideToast } from './toast-store'
import { trackerAt } from './tracker-store'

export async function exportCsv(triggerName: (id: string) => string, onProgress: (share: number) => void): Promise<void> {
  const tracker = trackerAt(now())
  await shareFile(`puffs-${isoDate(tracker.today)}`, 'csv', await buildCsv(tracker, triggerName, onProgress))
}

/** A shared file may still be read after the share sheet closes, so it waits for the next launch. */
export async function clearExports(): Promise<void> {
  deleteExportedFiles()
}

export async function deleteAllData(): Promise<void> {
  closeSheet()
  hideToast()
  // Each part goes ahead whether or not another fails.
  const wipe = async (): Promise<void> => {
    try {
      wipeStore()
    }
    finally {
      launch()
    }
  }
  await Promise.all([wipe(), reminders.cancel(), clearExports()])
}

import type { Tracker } from '@/domain/tracker'
import { csvHeader, csvRows } from '@/domain/csv'
import { phoneUsesDecimalComma } from '@/lib/region'

/** Work between two chances for the screen to draw. */
const ROWS_PER_SLICE = 5000

/** The whole log as CSV, one part for each day. */
export async function buildCsv(
  tracker: Tracker,
  triggerName: (id: string) => string,
  onProgress: (share: number) => void,
): Promise<string[]> {
  const delimiter = phoneUsesDecimalComma() ? ';' : ','
  const days = tracker.storedDays()
  const parts = [csvHeader(delimiter)]
  let rowsInSlice = 0
  for (const [position, day] of days.entries()) {
    const { entries } = tracker.logOn(day)
    parts.push(csvRows(day, entries, triggerName, delimiter))
    rowsInSlice += entries.length
    if (rowsInSlice >= ROWS_PER_SLICE) {
      rowsInSlice = 0
      onProgress((position + 1) / days.length)
      await new Promise(resolve => setTimeout(resolve))
    }
  }
  return parts
}

import type { Problem } from '@/domain/checked'
import type { Day } from '@/domain/day'
import type { DatedLog, Entry } from '@/domain/day-log'
import type { DatedEntry, EntryEdit } from '@/domain/entry-rules'
import { findEntry, removeEntries } from '@/domain/day-log'
import { applyEdit } from '@/domain/entry-rules'
import { changeBetween, reverse } from '@/domain/undo'
import { clock, now } from '@/lib/clock'
import { record, trackerAt } from './tracker-store'
import { followMove, once } from './undo-actions'

export function editEntry({ day, entry }: DatedEntry, edit: EntryEdit): Problem | undefined {
  const here = clock()
  const tracker = trackerAt(here.now)
  const source = { day, entry: findEntry(tracker.logOn(day), entry.id) ?? entry }
  const { value: edited, problem } = applyEdit(tracker, source, edit, here)
  if (edited) {
    record(tracker, { logs: edited.logs, measures: { tags: Number(edit.triggerId !== null) } })
    followMove(tracker.today, source, edited)
  }
  return problem
}

/** Gives a function that brings the entries back. */
export function deleteEntries(day: Day, entries: readonly Entry[]): () => void {
  const tracker = trackerAt(now())
  const logs: DatedLog[] = [[day, removeEntries(tracker.logOn(day), entries.map(({ id }) => id))]]
  const deletion = changeBetween(tracker.logOn, logs)
  record(tracker, { logs })
  return once(() => {
    const later = trackerAt(now())
    record(later, { logs: reverse(deletion, later.logOn) })
  })
}

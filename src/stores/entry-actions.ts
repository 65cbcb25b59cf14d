import type { PutBack } from './undo-actions'
import type { Problem } from '@/domain/checked'
import type { Day } from '@/domain/day'
import type { DatedLog, Entry } from '@/domain/day-log'
import type { DatedEntry, EntryEdit } from '@/domain/entry-rules'
import { findEntry, removeEntries } from '@/domain/day-log'
import { applyEdit } from '@/domain/entry-rules'
import { clock, now } from '@/lib/clock'
import { record, trackerAt } from './tracker-store'
import { followMove, putBackFrom } from './undo-actions'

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
export function deleteEntries(day: Day, entries: readonly Entry[]): PutBack {
  const tracker = trackerAt(now())
  const logs: DatedLog[] = [[day, removeEntries(tracker.logOn(day), entries.map(({ id }) => id))]]
  const putBack = putBackFrom(tracker, logs, (later, restored) => record(later, { logs: restored }))
  record(tracker, { logs })
  return putBack
}

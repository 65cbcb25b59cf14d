import type { Day } from '@/domain/day'
import type { DayLog, Entry } from '@/domain/day-log'
import { findEntry, tagEntries } from '@/domain/day-log'
import { untaggedAround } from '@/domain/tagging'
import { now } from '@/lib/clock'
import { extendTagWindow, useLogSession } from './log-session'
import { record, trackerAt } from './tracker-store'

export function tag(day: Day, entries: readonly Entry[], triggerId: string | null): void {
  const moment = now()
  const tracker = trackerAt(moment)
  const log = tagEntries(tracker.logOn(day), entries.map(({ id }) => id), triggerId, moment.at)
  record(tracker, { logs: [[day, log]], measures: { tags: Number(triggerId !== null) } })
}

function retagTarget(change: (day: Day, entry: Entry, log: DayLog) => void): void {
  const { tagTarget } = useLogSession.getState()
  const log = tagTarget && trackerAt(now()).logOn(tagTarget.day)
  const entry = log && findEntry(log, tagTarget.id)
  if (entry) {
    change(tagTarget.day, entry, log)
    extendTagWindow()
  }
}

/** Tags the latest tap. The same trigger again clears the tag. */
export function toggleTag(triggerId: string): void {
  retagTarget((day, entry) => tag(day, [entry], entry.triggerId === triggerId ? null : triggerId))
}

/** Gives the latest tap's tag to the puffs of its run that have none. */
export function spreadTagOverRun(): void {
  retagTarget((day, entry, log) => tag(day, untaggedAround(log, entry.id), entry.triggerId))
}

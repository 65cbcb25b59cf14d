import type { Day } from '@/domain/day'
import type { Entry } from '@/domain/day-log'
import { tagEntries } from '@/domain/day-log'
import { runAround } from '@/domain/runs'
import { now } from '@/lib/clock'
import { logOn } from './books'
import { extendTagWindow, useLogSession } from './log-session'
import { apply, trackerAt } from './tracker-store'

export function tag(day: Day, entries: readonly Entry[], triggerId: string | null): void {
  const moment = now()
  const tracker = trackerAt(moment)
  apply(tracker, {
    logs: [
      [
        day,
        tagEntries(
          tracker.logOn(day),
          entries.map(entry => entry.id),
          triggerId,
          moment.at,
        ),
      ],
    ],
  })
}

function retagTarget(change: (day: Day, entry: Entry) => void): void {
  const { tagTarget } = useLogSession.getState()
  const entry = tagTarget && logOn(tagTarget.day).entries.findLast(({ id }) => id === tagTarget.id)
  if (entry) {
    change(tagTarget.day, entry)
    extendTagWindow()
  }
}

/** Tags the latest tap. The same trigger again clears the tag. */
export function toggleTag(triggerId: string): void {
  retagTarget((day, entry) => tag(day, [entry], entry.triggerId === triggerId ? null : triggerId))
}

export function spreadTagOverRun(): void {
  retagTarget((day, entry) => tag(day, runAround(logOn(day).entries, entry.id), entry.triggerId))
}

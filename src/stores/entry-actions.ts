import type { Changes } from './tracker-store'
import type { Problem } from '@/domain/checked'
import type { Day, Moment, WallTime } from '@/domain/day'
import type { DayLog, DayMark, Entry } from '@/domain/day-log'
import { dayOf, momentAt, wallStamp, wallTimeOf } from '@/domain/day'
import { addEntry, checkEntryCount, checkEntryTime, earliestLoggableDay, putEntry, removeEntries } from '@/domain/day-log'
import { momentHere, now, offsetAt } from '@/lib/clock'
import { logOn } from './books'
import { forgetAdditionsOn } from './log-session'
import { apply, trackerAt } from './tracker-store'

export interface EntryEdit {
  count: number
  time: WallTime
  triggerId: string | null
}

function saveLogs(logs: NonNullable<Changes['logs']>): void {
  apply(trackerAt(now()), { logs })
  forgetAdditionsOn(logs.map(([day]) => day))
}

/** Ids are unique only within a day, so an entry that arrives from elsewhere may need a new one. */
function insert(log: DayLog, entry: Entry): DayLog {
  return log.entries.some(({ id }) => id === entry.id) ? addEntry(log, entry, entry.updatedAt) : putEntry(log, entry)
}

/** An entry from a trip keeps that place's clock, as long as it stays on its day. */
function editedMoment(entry: Entry, time: WallTime): Moment {
  const wasAbroad = offsetAt(entry.at) !== entry.offset && time.day === dayOf(entry)
  return wasAbroad ? momentAt(time, () => entry.offset) : momentHere(time)
}

export function earliestDayFor(entry: Entry, today: Day): Day {
  return earliestLoggableDay(Math.min(dayOf(entry), today) as Day)
}

export function editEntry(entry: Entry, { count, time, triggerId }: EntryEdit): Problem | undefined {
  const { problem: countProblem } = checkEntryCount(count)
  if (countProblem)
    return countProblem
  const moment = now()
  let edited: Entry = { ...entry, count, triggerId, updatedAt: moment.at }
  if (wallStamp(time) !== wallStamp(wallTimeOf(entry))) {
    const { value: when, problem } = checkEntryTime(editedMoment(entry, time), moment, earliestDayFor(entry, dayOf(moment)))
    if (problem)
      return problem
    // Part of a day total that is given a time of day becomes an ordinary entry.
    const isNowTimed = entry.kind === 'total' && time.minute !== wallTimeOf(entry).minute
    edited = { ...edited, ...when, kind: isNowTimed ? 'bulk' : entry.kind }
  }
  const [from, to] = [dayOf(entry), dayOf(edited)]
  saveLogs(
    from === to
      ? [[to, putEntry(logOn(to), edited)]]
      : [
          [from, removeEntries(logOn(from), [entry.id])],
          [to, insert(logOn(to), edited)],
        ],
  )
}

export function deleteEntry(entry: Entry): void {
  saveLogs([[dayOf(entry), removeEntries(logOn(dayOf(entry)), [entry.id])]])
}

/** Entries that are already back are skipped, so a second press doubles nothing. */
export function restoreEntries(day: Day, entries: readonly Entry[], mark: DayMark | null = logOn(day).mark): void {
  const log = { ...logOn(day), mark }
  const missing = entries.filter(entry => !log.entries.some(({ id, at }) => id === entry.id && at === entry.at))
  saveLogs([[day, missing.reduce(insert, log)]])
}

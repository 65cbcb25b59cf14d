import type { Problem } from '@/domain/checked'
import type { Day, WallTime } from '@/domain/day'
import type { DayLog, DayMark, Entry } from '@/domain/day-log'
import type { Tracker } from '@/domain/tracker'
import { dayOf } from '@/domain/day'
import {
  addEntry,
  addTap,
  checkEntryCount,
  checkEntryTime,
  earliestLoggableDay,
  newestEntry,
  puffsIn,
  setMark,
  setTotal,
  takeBackLast,
} from '@/domain/day-log'
import { momentHere, now } from '@/lib/clock'
import { useLogSession } from './log-session'
import { apply, trackerAt } from './tracker-store'

const NOON = 12 * 60

export interface BulkLog {
  count: number
  /** Null is the moment of saving. */
  time: WallTime | null
  triggerId: string | null
}

export interface Undone {
  day: Day
  puffs: number
  /** What the day is left with. */
  total: number
  /** Whole entries that were removed, so that they can be put back. */
  entries: Entry[]
  /** The day's mark before the undo, to be put back with them. */
  mark: DayMark | null
}

function saveAddition(tracker: Tracker, day: Day, log: DayLog, tappedAt: number | null): void {
  const before = tracker.logOn(day)
  apply(tracker, { logs: [[day, log]] })
  const { additions } = useLogSession.getState()
  const added
    = puffsIn(log.entries) > puffsIn(before.entries) ? [{ day, clearedMark: before.mark === log.mark ? null : before.mark }] : []
  useLogSession.setState({
    additions: [...additions, ...added],
    previousTap: tappedAt === null ? null : { day, at: tappedAt },
    tagTarget: tappedAt === null ? null : { day, id: newestEntry(log)!.id, since: tappedAt },
  })
}

/** Logs one puff, and has saved it when it returns. Gives today's new total. */
export function logPuff(): number {
  const moment = now()
  const tracker = trackerAt(moment)
  const { previousTap } = useLogSession.getState()
  const log = addTap(tracker.todayLog, moment, previousTap?.day === tracker.today ? previousTap.at : null)
  saveAddition(tracker, tracker.today, log, moment.at)
  return puffsIn(log.entries)
}

export function logSeveral({ count, time, triggerId }: BulkLog): Problem | undefined {
  const { problem: countProblem } = checkEntryCount(count)
  if (countProblem)
    return countProblem
  const moment = now()
  const tracker = trackerAt(moment)
  const { value: when, problem } = checkEntryTime(time ? momentHere(time) : moment, moment, earliestLoggableDay(tracker.today))
  if (when) {
    const day = dayOf(when)
    saveAddition(tracker, day, addEntry(tracker.logOn(day), { ...when, count, triggerId, kind: 'bulk' }, moment.at), null)
  }
  return problem
}

export function setDayTotal(day: Day, total: number): Problem | undefined {
  const moment = now()
  const tracker = trackerAt(moment)
  const when = checkEntryTime(
    day === tracker.today ? moment : momentHere({ day, minute: NOON }),
    moment,
    earliestLoggableDay(tracker.today),
  )
  if (when.problem)
    return when.problem
  const { value: log, problem } = setTotal(tracker.logOn(day), total, when.value, moment.at)
  if (log)
    saveAddition(tracker, day, log, null)
  return problem
}

export function markDay(day: Day, mark: DayMark | null): void {
  const tracker = trackerAt(now())
  apply(tracker, { logs: [[day, setMark(tracker.logOn(day), mark)]] })
}

/** Takes back the last tap, bulk log or day total. Null if there is none. */
export function undoLast(): Undone | null {
  const moment = now()
  const tracker = trackerAt(moment)
  const { additions } = useLogSession.getState()
  const { day, clearedMark } = additions.at(-1) ?? { day: tracker.today, clearedMark: null }
  const before = tracker.logOn(day)
  if (before.entries.length === 0)
    return null
  const after = takeBackLast(before, moment.at)
  apply(tracker, { logs: [[day, setMark(after, after.mark ?? clearedMark)]] })
  useLogSession.setState({ additions: additions.slice(0, -1), previousTap: null, tagTarget: null })
  const kept = new Set(after.entries.map(entry => entry.id))
  const total = puffsIn(after.entries)
  const entries = before.entries.filter(entry => !kept.has(entry.id))
  return { day, puffs: puffsIn(before.entries) - total, total, entries, mark: before.mark }
}

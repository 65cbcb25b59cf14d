import type { UndoStep } from './log-session'
import type { Problem } from '@/domain/checked'
import type { ReadingInput } from '@/domain/counter'
import type { Day, DayTime, Moment } from '@/domain/day'
import type { DatedLog, DayLog, DayMark } from '@/domain/day-log'
import type { Tracker } from '@/domain/tracker'
import type { Transaction } from '@/lib/storage/transaction'
import { takeReading } from '@/domain/counter'
import { addEntry, putEntries, setMark, setTotal, tapEntries } from '@/domain/day-log'
import { checkDayLimit, checkDayToState, checkEntryCount, checkEntryTime, earliestLoggableDay, momentDuring, untimedMoment } from '@/domain/entry-rules'
import { clock, now } from '@/lib/clock'
import { KEYS } from '@/lib/storage/keys'
import { latestUndoStep, useLogSession } from './log-session'
import { currentRecords, record, trackerAt } from './tracker-store'
import { recordAddition } from './undo-actions'

const FIRST_LOG = { logs: 1 }

interface TapOptions {
  canTag?: boolean
  alongside?: (transaction: Transaction) => void
}

export interface BulkLog {
  count: number
  /** Null is the moment of saving. */
  time: DayTime | null
  /** What the form showed. It stands in for the moment of saving once its day has ended. */
  shownTime?: DayTime
  triggerId: string | null
}

/** Saves one or more taps of `tracker`'s day as one change, each a step for Undo. With `canTag`, the chips tag the last. */
export function recordTaps(tracker: Tracker, taps: readonly Moment[], { canTag = false, alongside }: TapOptions): DayLog {
  const day = tracker.today
  const before = useLogSession.getState().previousTap
  const entries = tapEntries(tracker.todayLog, taps, before?.day === day ? before : null)
  const log = putEntries(tracker.todayLog, entries)
  const undoStep = entries.reduce(
    (earlier: UndoStep | null, entry) => ({ change: { counts: [{ day, entry, puffs: 1 }], statements: [] }, madeOn: day, earlier }),
    latestUndoStep(day),
  )
  record(tracker, { logs: [[day, log]], measures: FIRST_LOG }, alongside)
  const { id, updatedAt: at } = entries.at(-1)!
  const previousTap = { day, id, at }
  const tagTarget = canTag ? { day, id, since: at } : null
  useLogSession.setState({ previousTap, undoStep, tagTarget })
  return log
}

/** Logs one puff, and has saved it when it returns. Gives today's new total. */
export function logPuff(): number {
  const moment = now()
  return recordTaps(trackerAt(moment), [moment], { canTag: true }).total
}

export function logSeveral({ count, time: chosen, shownTime, triggerId }: BulkLog): Problem | undefined {
  const here = clock()
  const tracker = trackerAt(here.now)
  const { today, profile, logOn } = tracker
  const time = chosen ?? (shownTime?.day === today ? undefined : shownTime)
  const day = time?.day ?? today
  const moment = time ? momentDuring(time, profile.dayEnd, here) : here.now
  const logs: DatedLog[] = [[day, addEntry(logOn(day), { ...moment, count, triggerId, kind: 'bulk' }, here.now.at)]]
  const problem = checkEntryCount(count).problem
    ?? checkEntryTime(moment, day, here.now, { today, earliest: earliestLoggableDay(today) }).problem
    ?? checkDayLimit(logs, logOn).problem
  if (!problem)
    recordAddition(tracker, logs, { alongside: ({ write }) => write(KEYS.lastBulkCount, count) })
  return problem
}

export function setDayTotal(day: Day, total: number): Problem | undefined {
  const here = clock()
  const tracker = trackerAt(here.now)
  const { problem: dayProblem } = checkDayToState(tracker, day)
  if (dayProblem)
    return dayProblem
  const { value: log, problem } = setTotal(tracker.logOn(day), total, untimedMoment(tracker, day, here), here.now.at)
  if (log)
    recordAddition(tracker, [[day, log]])
  return problem
}

export function logReading(input: ReadingInput): Problem | undefined {
  const here = clock()
  const tracker = trackerAt(here.now)
  const before = currentRecords().counter
  const { value: taken, problem } = takeReading(tracker, before, input, here)
  if (taken)
    recordAddition(tracker, taken.logs, { counter: { before, after: taken.counter } })
  return problem
}

export function markDays(days: readonly Day[], mark: DayMark | null): void {
  const tracker = trackerAt(now())
  record(tracker, { logs: days.map(day => [day, setMark(tracker.logOn(day), mark)]) })
}

export function markDay(day: Day, mark: DayMark | null): void {
  markDays([day], mark)
}

import type { Problem } from '@/domain/checked'
import type { Day, DayTime } from '@/domain/day'
import type { DayMark } from '@/domain/day-log'
import { addEntry, putEntry, setMark, setTotal, tapEntry } from '@/domain/day-log'
import { checkDay, checkEntryCount, checkEntryTime, earliestDayToState, earliestLoggableDay, momentDuring } from '@/domain/entry-rules'
import { clock, now } from '@/lib/clock'
import { latestUndoStep, useLogSession } from './log-session'
import { record, trackerAt } from './tracker-store'
import { recordAddition } from './undo-actions'

const NOON = 12 * 60
const FIRST_LOG = { logs: 1 }

export interface BulkLog {
  count: number
  /** Null is the moment of saving. */
  time: DayTime | null
  triggerId: string | null
}

/** Logs one puff, and has saved it when it returns. Gives today's new total. */
export function logPuff(): number {
  const moment = now()
  const tracker = trackerAt(moment)
  const { today: day, todayLog } = tracker
  const { previousTap } = useLogSession.getState()
  const entry = tapEntry(todayLog, moment, previousTap?.day === day ? previousTap : null)
  const log = putEntry(todayLog, entry)
  record(tracker, { logs: [[day, log]], measures: FIRST_LOG })
  useLogSession.setState({
    previousTap: { day, id: entry.id, at: moment.at },
    tagTarget: { day, id: entry.id, since: moment.at },
    undoStep: { change: { counts: [{ day, entry, puffs: 1 }], statements: [] }, madeOn: day, earlier: latestUndoStep(day) },
  })
  return log.total
}

export function logSeveral({ count, time, triggerId }: BulkLog): Problem | undefined {
  const here = clock()
  const tracker = trackerAt(here.now)
  const day = time?.day ?? tracker.today
  const moment = time ? momentDuring(time, tracker.profile.dayEnd, here) : here.now
  const problem = checkEntryCount(count).problem ?? checkEntryTime(moment, day, here.now, earliestLoggableDay(tracker.today)).problem
  if (!problem)
    recordAddition(tracker, [[day, addEntry(tracker.logOn(day), { ...moment, count, triggerId, kind: 'bulk' }, here.now.at)]])
  return problem
}

export function setDayTotal(day: Day, total: number): Problem | undefined {
  const here = clock()
  const tracker = trackerAt(here.now)
  const { problem: dayProblem } = checkDay(day, tracker.today, earliestDayToState(tracker))
  if (dayProblem)
    return dayProblem
  // The moment only sorts these puffs among the others. It is never shown.
  const moment = day === tracker.today ? here.now : momentDuring({ day, minute: NOON }, tracker.profile.dayEnd, here)
  const { value: log, problem } = setTotal(tracker.logOn(day), total, moment, here.now.at)
  if (log)
    recordAddition(tracker, [[day, log]])
  return problem
}

export function markDays(days: readonly Day[], mark: DayMark | null): void {
  const tracker = trackerAt(now())
  record(tracker, { logs: days.map(day => [day, setMark(tracker.logOn(day), mark)]) })
}

export function markDay(day: Day, mark: DayMark | null): void {
  markDays([day], mark)
}

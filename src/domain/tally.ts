import type { Day } from './day'
import type { DayLog } from './day-log'
import type { DayStat } from './day-stat'
import type { Week } from './week'
import { cutPct } from './budget'
import { addDays, DAYS_IN_WEEK } from './day'
import { hasDayTotal } from './day-log'
import { isConfirmed, isWithin, puffsAvoided, puffsByHour, statOf } from './day-stat'
import { budgetOn } from './week'

const BREAK_DAYS = 14

/** Running figures over finished days, so that nothing has to read the whole log. */
export interface Tally {
  progressDays: number
  daysWithLog: number
  avoided: number
  loggedWeeks: number
  fullWeeks: number
  holdWeeks: number
  bestCutPct: number
  goalsReached: number
  lastConfirmedDay: Day
  lastBreak: { from: Day, until: Day } | null
}

export interface FinishedDay extends DayStat {
  /** Null unless the times cover the whole day. */
  hours: number[] | null
}

/** The cache for one week: its finished days, and the tally from set-up through them. */
export interface WeekTotals {
  days: FinishedDay[]
  tally: Tally
}

export function emptyTally(startDay: Day): Tally {
  const counts = {
    progressDays: 0,
    daysWithLog: 0,
    avoided: 0,
    loggedWeeks: 0,
    fullWeeks: 0,
    holdWeeks: 0,
    bestCutPct: 0,
    goalsReached: 0,
  }
  return { ...counts, lastConfirmedDay: startDay, lastBreak: null }
}

export function isBreak(lastConfirmedDay: Day, day: Day): boolean {
  return day - lastConfirmedDay > BREAK_DAYS
}

export function finishDay(log: DayLog, isSetUpDay: boolean): FinishedDay {
  const stat = statOf(log)
  const isTimed = stat.state === 'logged' && !isSetUpDay && !hasDayTotal(log)
  return { ...stat, hours: isTimed ? puffsByHour(log.entries) : null }
}

/** A budget that fell while nothing was logged is no achievement. */
function addStep(tally: Tally, { step, terms }: Week): Tally {
  if (!step?.usage)
    return tally
  return {
    ...tally,
    holdWeeks: tally.holdWeeks + Number(step.isHold),
    bestCutPct: Math.max(tally.bestCutPct, cutPct(step.budget, terms)),
    goalsReached: tally.goalsReached + Number(step.budget <= terms.goal),
  }
}

function addDay(tally: Tally, week: Week, day: Day, stat: DayStat): Tally {
  const endsBreak = isConfirmed(stat) && isBreak(tally.lastConfirmedDay, day)
  return {
    ...tally,
    progressDays: tally.progressDays + Number(isWithin(stat, budgetOn(week, day))),
    daysWithLog: tally.daysWithLog + Number(stat.total > 0),
    avoided: tally.avoided + puffsAvoided(stat, week.terms.baseline),
    lastConfirmedDay: isConfirmed(stat) ? day : tally.lastConfirmedDay,
    lastBreak: endsBreak ? { from: tally.lastConfirmedDay, until: day } : tally.lastBreak,
  }
}

export function addWeek(before: Tally, week: Week, days: readonly DayStat[]): Tally {
  const tally = days.reduce(
    (sum, stat, position) => addDay(sum, week, addDays(week.startDay, position), stat),
    addStep(before, week),
  )
  if (days.length < DAYS_IN_WEEK || !days.some(isConfirmed))
    return tally
  const isFull = tally.progressDays - before.progressDays === DAYS_IN_WEEK
  return { ...tally, loggedWeeks: tally.loggedWeeks + 1, fullWeeks: tally.fullWeeks + Number(isFull) }
}

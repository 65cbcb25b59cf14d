import type { Day, Moment } from './day'
import type { Week } from './week'
import { addDays, DAY_MS, dayFromIso, dayOf } from './day'
import { weekIndexOn } from './week'

/** Nobody lives for longer than this with a clock that is behind. */
const SETBACK_MEMORY_MS = 28 * DAY_MS
/** A clock that is set by hand is not exact, so a correction may fall a little short. */
const CORRECTION_SHARE = 0.9
const EARLIEST_REAL_DAY = dayFromIso('2020-01-01')

/** The clock fell back into weeks that were really lived, so it may be the one that is wrong. */
interface Setback {
  from: number
  to: number
  week: number
  /** Weeks that were planned again meanwhile, as they were before. */
  displaced: Week[]
}

/** How far the plan has got, and what the phone's clock showed on the way. */
export interface PlanClock {
  /** Weeks up to this one are planned. A later one in the store came from a wrong clock and is planned again. */
  week: number
  seenAt: number
  /** When the app was last seen before the latest week opened. */
  openedFrom: number
  setbacks: Setback[]
  /** The date that the clock has just fallen back to. Opens on it are not recorded. */
  doubtedDay: Day | null
}

export interface ClockReading {
  clock: PlanClock
  /** Weeks to put back, now that the clock is right again. */
  restored: Week[]
  /** Dates that the clock showed before it fell back. A false open would count as a day of no puffs. */
  withdrawnOpens: { first: Day, last: Day } | null
}

/** An earlier date comes from a clock that was never set. */
export function isRealDay(day: Day): boolean {
  return day >= EARLIEST_REAL_DAY
}

export function startClock(now: number): PlanClock {
  return { week: 1, seenAt: now, openedFrom: now, setbacks: [], doubtedDay: null }
}

/** Landing in the gap that the last jump skipped undoes that jump: its weeks were never lived. */
function undoesJump(clock: PlanClock, now: number): boolean {
  return now >= clock.openedFrom
}

function fallBack(clock: PlanClock, now: number, week: number): PlanClock {
  const setback = undoesJump(clock, now) ? [] : [{ from: clock.seenAt, to: now, week: clock.week, displaced: [] }]
  return { ...clock, week, seenAt: now, openedFrom: now, setbacks: [...clock.setbacks, ...setback] }
}

function moveOn(clock: PlanClock, now: Moment, week: number): Pick<ClockReading, 'clock' | 'restored'> {
  // Time that passes comes in small steps. A correction makes up the whole fall in one.
  const undone = clock.setbacks.filter(
    ({ from, to }) => now.at >= from && now.at - clock.seenAt >= (from - to) * CORRECTION_SHARE,
  )
  const planned = Math.max(clock.week, ...undone.map(setback => setback.week))
  return {
    clock: {
      ...clock,
      week: planned,
      seenAt: now.at,
      openedFrom: week > planned ? clock.seenAt : clock.openedFrom,
      setbacks: clock.setbacks.filter(({ from, to }) => now.at < from && now.at - to < SETBACK_MEMORY_MS),
    },
    restored: undone.flatMap(setback => setback.displaced).reverse(),
  }
}

/**
 * Squares the plan with the clock, before any new week is planned.
 * A flight west moves the date back but never the instant, so it reopens nothing.
 */
export function readClock(stored: PlanClock, now: Moment, startDay: Day): ClockReading {
  const today = dayOf(now)
  const week = weekIndexOn(today, startDay)
  if (week < 1)
    return { clock: stored, restored: [], withdrawnOpens: null }

  const seenDay = dayOf({ ...now, at: stored.seenAt })
  const hasDateFallen = today < seenDay
  const clock = { ...stored, doubtedDay: hasDateFallen || stored.doubtedDay === today ? today : null }
  const hasWeekFallen = now.at < clock.seenAt && week < clock.week
  const first = hasWeekFallen && undoesJump(clock, now.at) ? addDays(today, 1) : seenDay
  return {
    ...(hasWeekFallen ? { clock: fallBack(clock, now.at, week), restored: [] } : moveOn(clock, now, week)),
    withdrawnOpens: hasDateFallen ? { first, last: seenDay } : null,
  }
}

/** Notes that `week` is now planned, over `displaced` if the store held one. */
export function withWeekPlanned(clock: PlanClock, week: number, displaced: Week | undefined): PlanClock {
  const setbacks = clock.setbacks.map(setback =>
    displaced && week <= setback.week ? { ...setback, displaced: [...setback.displaced, displaced] } : setback,
  )
  return { ...clock, week, setbacks }
}

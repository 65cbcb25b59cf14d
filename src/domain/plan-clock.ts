import type { Day, Moment } from './day'
import type { Week } from './week'
import { DAY_MS, dayOf } from './day'
import { weekIndexOn } from './week'

/** Nobody lives for longer than this with a clock that is behind. */
const SETBACK_MEMORY_MS = 28 * DAY_MS

/** The clock fell back into weeks that were really lived, so it may be the one that is wrong. */
export interface Setback {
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
}

export interface ClockReading {
  clock: PlanClock
  /** Weeks to put back, now that the clock is right again. */
  restored: Week[]
}

export function startClock(now: number): PlanClock {
  return { week: 1, seenAt: now, openedFrom: now, setbacks: [] }
}

function fallBack(clock: PlanClock, now: number, week: number): PlanClock {
  // Landing in the gap that the last jump skipped undoes that jump: its weeks were never lived.
  const setback = now >= clock.openedFrom ? [] : [{ from: clock.seenAt, to: now, week: clock.week, displaced: [] }]
  return { week, seenAt: now, openedFrom: now, setbacks: [...clock.setbacks, ...setback] }
}

/**
 * Squares the plan with the clock, before any new week is planned.
 * A flight west moves the date back but never the instant, so it reopens nothing.
 */
export function readClock(clock: PlanClock, now: Moment, startDay: Day): ClockReading {
  const week = weekIndexOn(dayOf(now), startDay)
  if (week < 1)
    return { clock, restored: [] }
  if (now.at < clock.seenAt && week < clock.week) {
    return { clock: fallBack(clock, now.at, week), restored: [] }
  }

  // Time that passes comes in small steps. A correction makes up the whole fall in one.
  const undone = clock.setbacks.filter(({ from, to }) => now.at >= from && now.at - clock.seenAt >= from - to)
  const planned = Math.max(clock.week, ...undone.map(setback => setback.week))
  return {
    clock: {
      week: planned,
      seenAt: now.at,
      openedFrom: week > planned ? clock.seenAt : clock.openedFrom,
      setbacks: clock.setbacks.filter(({ from, to }) => now.at < from && now.at - to < SETBACK_MEMORY_MS),
    },
    restored: undone.flatMap(setback => setback.displaced).reverse(),
  }
}

/** Notes that `week` is now planned, over `displaced` if the store held one. */
export function withWeekPlanned(clock: PlanClock, week: number, displaced: Week | undefined): PlanClock {
  const setbacks = clock.setbacks.map(setback =>
    displaced && week <= setback.week ? { ...setback, displaced: [...setback.displaced, displaced] } : setback,
  )
  return { ...clock, week, setbacks }
}

import type { Day } from './day'
import type { DayLog } from './day-log'
import type { DayStat } from './day-stat'
import type { Profile } from './profile'
import type { Tally, WeekTotals } from './tally'
import type { Week } from './week'
import { statOf } from './day-stat'
import { budgetOn, weekIndexOn } from './week'

/** The cache of what Today needs from all earlier days. */
export interface Summary {
  /** It covers the days before this one. */
  day: Day
  tally: Tally
  saved: string
  usualHours: number[] | null
  lastPuffAt: number | null
  yesterday: DayStat | null
}

/** The user's data as the rules see it. The past is behind functions, so it is read only when asked for. */
export interface Tracker {
  today: Day
  todayLog: DayLog
  profile: Profile
  week: Week
  summary: Summary
  logOn: (day: Day) => DayLog
  weekAt: (index: number) => Week
  totalsAt: (index: number) => WeekTotals
  /** Every day with something stored, oldest first. */
  storedDays: () => Day[]
}

/** Null for a day outside the plan. */
export function budgetFor(tracker: Tracker, day: Day): number | null {
  const index = weekIndexOn(day, tracker.profile.startDay)
  return index < 1 || day > tracker.today ? null : budgetOn(tracker.weekAt(index), day)
}

export function todayBudget({ week, today }: Tracker): number {
  return budgetOn(week, today)
}

export function todayStat(tracker: Tracker): DayStat {
  return statOf(tracker.todayLog)
}

import type { Day } from './day'
import type { DatedDigest, DayDigest } from './day-digest'
import type { DayLog } from './day-log'
import type { DayStat } from './day-stat'
import type { Earned } from './milestones'
import type { Profile } from './profile'
import type { Progress } from './progress'
import type { Week } from './week'
import { statOf } from './day-stat'
import { budgetOn, daysOf, weekIndexOn } from './week'

/** The user's data as rules and screens see it. The past is behind functions, so it is read only when asked for. */
export interface Tracker {
  today: Day
  /** The first day that is not finished. It is today, but for a flight west or a date before the set-up day. */
  planDay: Day
  todayLog: DayLog
  profile: Profile
  /** The week of `planDay`. */
  week: Week
  progress: Progress
  earned: Earned
  logOn: (day: Day) => DayLog
  digestOn: (day: Day) => DayDigest
  weekAt: (index: number) => Week
  /** Every day with a stored log, oldest first. */
  storedDays: () => Day[]
}

export function finishedDays({ planDay, digestOn }: Pick<Tracker, 'planDay' | 'digestOn'>, week: Week): DatedDigest[] {
  return daysOf(week).filter(day => day < planDay).map(day => ({ ...digestOn(day), day }))
}

/** Null for a day outside the plan. */
export function budgetFor(tracker: Tracker, day: Day): number | null {
  const index = weekIndexOn(day, tracker.profile.startDay)
  return index < 1 || day > tracker.planDay ? null : budgetOn(tracker.weekAt(index), day)
}

/** The last finished day that the user vouched for, or else the set-up day. */
export function lastKnownDay({ progress, profile }: Tracker): Day {
  return progress.lastConfirmedDay ?? profile.startDay
}

export function todayBudget({ week, planDay }: Tracker): number {
  return budgetOn(week, planDay)
}

export function todayStat(tracker: Tracker): DayStat {
  return statOf(tracker.todayLog)
}

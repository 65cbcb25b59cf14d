import type { Usage } from './budget'
import type { Tracker } from './tracker'
import type { Week } from './week'
import { usageOf } from './budget'
import { finishedDays } from './tracker'

export interface WeekResult {
  week: Week
  /** Over finished days. Null for a week with no data. */
  usage: Usage | null
}

/** The latest `count` weeks, oldest first and ending with the current one. */
export function recentWeeks(tracker: Tracker, count: number): WeekResult[] {
  const first = Math.max(1, tracker.week.index - count + 1)
  return Array.from({ length: tracker.week.index - first + 1 }, (_, position) => {
    const week = tracker.weekAt(first + position)
    return { week, usage: usageOf(finishedDays(tracker, week)) }
  })
}

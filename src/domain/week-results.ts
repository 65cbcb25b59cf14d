import type { Usage } from './budget'
import type { Tracker } from './tracker'
import type { Week } from './week'
import { usageOf } from './budget'
import { isCounted } from './day-stat'
import { finishedDays } from './tracker'
import { budgetOn } from './week'

const OUTLIER_RATIO = 2.5
const MOST_OUTLIERS_SHARE = 0.25
/** A cut bar still stands clear of the tallest whole one. */
const HEADROOM = 1.3
/** Beside weeks of almost nothing, a few puffs a day are no outlier. */
const SMALLEST_SCALE = 4

export interface WeekResult {
  week: Week
  /** Over finished days. Null for a week with no data. */
  usage: Usage | null
}

/** At a budget of 0 there is nothing to log, so days that were only opened are a result too. */
export function usageIn(tracker: Tracker, week: Week): Usage | null {
  const days = finishedDays(tracker, week)
  const daysAtZero = days.filter(stat => isCounted(stat) && budgetOn(week, stat.day) === 0).length
  return usageOf(days) ?? (daysAtZero > 0 ? { puffs: 0, days: daysAtZero } : null)
}

/** Up to `count` weeks, oldest first and ending with week `last`. */
export function recentWeeks(tracker: Tracker, count: number, last = tracker.week.index): WeekResult[] {
  const first = Math.max(1, last - count + 1)
  return Array.from({ length: last - first + 1 }, (_, position) => {
    const week = tracker.weekAt(first + position)
    return { week, usage: usageIn(tracker, week) }
  })
}

/** The top of a scale for `figures`, if a few stand so far above the rest that they would flatten them. A budget is never one of those. */
export function ceilingBelowOutliers(figures: readonly number[], highestBudget = 0): number | undefined {
  const falling = figures.map(figure => Math.max(SMALLEST_SCALE, highestBudget, figure)).sort((one, other) => other - one)
  const candidates = falling.slice(0, Math.max(1, Math.floor(falling.length * MOST_OUTLIERS_SHARE)) + 1)
  const highestOfRest = candidates.findLast((figure, position) => position > 0 && candidates[position - 1]! > figure * OUTLIER_RATIO)
  return highestOfRest && Math.ceil(highestOfRest * HEADROOM)
}

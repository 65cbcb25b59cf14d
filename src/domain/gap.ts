import type { Day } from './day'
import type { DayStat } from './day-stat'
import type { Tracker } from './tracker'
import { addDays, daysFrom } from './day'
import { LOW_BUDGET } from './day-stat'
import { budgetFor, lastKnownDay, todayBudget } from './tracker'

/** Nobody can vouch for more with one tap, and a clock that is years ahead must not invite it. */
const LONGEST_GAP = 366

function isEmpty({ state }: DayStat): boolean {
  return state === 'unknown' || state === 'opened'
}

/** Yesterday, if the user has said nothing about it. At a budget of 0, an app open is all that a clear day needs. */
export function emptyYesterday(tracker: Tracker): Day | null {
  const { today, planDay, profile, digestOn } = tracker
  if (today !== planDay || today <= profile.startDay)
    return null
  const yesterday = addDays(today, -1)
  const stat = digestOn(yesterday)
  return isEmpty(stat) && !(stat.state === 'opened' && budgetFor(tracker, yesterday) === 0) ? yesterday : null
}

/**
 * Two or more empty days up to yesterday, at a budget so low that they may well have had no puffs.
 * Days with an app open already count at such a budget, so they make no gap by themselves.
 */
export function quietGap(tracker: Tracker): Day[] {
  const { today, planDay, digestOn } = tracker
  const lastKnown = lastKnownDay(tracker)
  const length = today - lastKnown - 1
  if (today !== planDay || todayBudget(tracker) > LOW_BUDGET || length < 2 || length > LONGEST_GAP)
    return []
  const days = daysFrom(addDays(lastKnown, 1), length)
  // A day marked Not fully logged probably had puffs.
  const gap = days.slice(days.findLastIndex(day => !isEmpty(digestOn(day))) + 1)
  const isQuiet = gap.length >= 2 && budgetFor(tracker, gap[0]!)! <= LOW_BUDGET && gap.some(day => digestOn(day).state === 'unknown')
  return isQuiet ? gap : []
}

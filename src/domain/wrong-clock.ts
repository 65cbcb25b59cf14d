// Limits the harm of what was logged or chosen under a wrong clock. The next thing logged or chosen applies these rules.
import type { Profile } from './profile'
import type { Stored } from './stored'
import type { Tracker } from './tracker'
import type { Week } from './week'
import { DAYS_IN_WEEK, daysFrom } from './day'
import { isConfirmed } from './day-stat'
import { withCost, withTerms } from './profile'
import { storedWeek } from './stored'
import { weekStartOf } from './week'

/** Fewer logged days than this can be the work of a wrong clock. */
const DAYS_OF_A_LIVED_WEEK = 3
/** Nobody goes on logging for longer than this under a clock that is behind. */
const WEEKS_OF_DOUBT = 4

function isLived({ profile, digestOn }: Tracker, index: number): boolean {
  return daysFrom(weekStartOf(index, profile.startDay), DAYS_IN_WEEK).map(digestOn).filter(isConfirmed).length >= DAYS_OF_A_LIVED_WEEK
}

/** This week, unless the clock has fallen back before weeks that were lived. */
export function latestLivedWeek(tracker: Tracker): number {
  let { index } = tracker.week
  while (isLived(tracker, index + 1)) index++
  return index
}

function holdsAChoice({ budgets, chosenOn, decision }: Week): boolean {
  return chosenOn !== null || Boolean(decision?.question?.answer) || new Set(budgets).size > 1
}

/** Next week, if it was planned before this one had ended. Without it, it is planned again when its time comes. */
export function prematureWeek(stored: Stored, tracker: Tracker): Week | undefined {
  const next = tracker.today === tracker.planDay ? storedWeek(stored, tracker.week.index + 1) : undefined
  return next && !holdsAChoice(next) && !isLived(tracker, next.index) ? next : undefined
}

/** `profile` itself, unless a change in it waits for a distant week, or a plan that was set aside has had its time. */
export function settledProfile(stored: Stored, { today, planDay, week }: Tracker, profile: Profile): Profile {
  if (today !== planDay)
    return profile
  const next = week.index + 1
  const isUnusedThrough = (last: number): boolean => {
    let index = next
    while (index <= last && !storedWeek(stored, index)) index++
    return last >= next && index > last
  }
  let settled = profile
  if (isUnusedThrough(profile.earlierCosts.at(-1)?.lastWeek ?? 0))
    settled = withCost(settled, profile.cost, next)
  // The old terms run through the week in which they were changed, and that one is stored.
  if (isUnusedThrough((profile.earlierTerms.at(-1)?.lastWeek ?? 0) - 1))
    settled = withTerms(settled, profile.terms, next)
  return profile.formerPlan && week.index > WEEKS_OF_DOUBT ? { ...settled, formerPlan: null } : settled
}

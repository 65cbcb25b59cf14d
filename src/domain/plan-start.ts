import type { Day } from './day'
import type { Profile } from './profile'
import { dayFromIso } from './day'
import { freshTimeline } from './profile'

const EARLIEST_REAL_DAY = dayFromIso('2020-01-01')

/** An earlier date comes from a clock that was never set. */
export function isRealDay(day: Day): boolean {
  return day >= EARLIEST_REAL_DAY
}

/** "Start from today", for a date before the set-up day. The plan so far is set aside, not erased. */
export function restartedOn(today: Day, profile: Profile): Profile {
  const { startDay, earlierTerms, earlierCosts } = profile
  return { ...profile, ...freshTimeline(today), formerPlan: profile.formerPlan ?? { startDay, earlierTerms, earlierCosts } }
}

/** The profile with another start, if the date shows that the plan began under a clock that was behind. */
export function withCorrectedStart(profile: Profile, lastSeen: Day, today: Day): Profile | undefined {
  const { startDay, formerPlan } = profile
  if (!isRealDay(startDay) && isRealDay(today))
    return { ...profile, ...freshTimeline(today) }
  // Time that passes reaches the former plan in small steps. A correction jumps further than the new plan has run.
  const jumpsBackIn = formerPlan && lastSeen < formerPlan.startDay && today >= formerPlan.startDay && today - lastSeen > lastSeen - startDay
  return jumpsBackIn ? { ...profile, ...formerPlan, formerPlan: null } : undefined
}

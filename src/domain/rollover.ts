import type { Count } from './count'
import type { Day, Moment } from './day'
import type { Profile } from './profile'
import type { Stored } from './stored'
import { countTo } from './count'
import { dayOf } from './day'
import { withCorrectedStart } from './plan-start'

function planDayAt(now: Moment, { profile, checkpoint }: Stored): Day {
  const today = dayOf(now, profile.dayEnd)
  // A date before the set-up day has no place in the plan. A flight west moves the date back, but never the instant.
  const waits = today < profile.startDay || (checkpoint && today < checkpoint.planDay && now.at >= checkpoint.reachedAt)
  return waits ? (checkpoint?.planDay ?? profile.startDay) : today
}

/** What changes because the clock shows `now`. Null while the plan is on the same day. */
export function rollOver(stored: Stored, now: Moment): (Count & { profile?: Profile }) | null {
  const { checkpoint } = stored
  const today = dayOf(now, stored.profile.dayEnd)
  const profile = withCorrectedStart(stored.profile, checkpoint?.planDay ?? stored.profile.startDay, today)
  if (profile)
    return { ...countTo({ ...stored, profile }, { planDay: today, reachedAt: now.at }), profile }
  const planDay = planDayAt(now, stored)
  if (planDay === checkpoint?.planDay)
    return null
  return countTo(stored, { planDay, reachedAt: now.at }, checkpoint && checkpoint.week.startDay <= planDay ? checkpoint : undefined)
}

import type { Terms } from '@/domain/budget'
import type { Answers, Profile } from '@/domain/profile'
import { dayOf } from '@/domain/day'
import { isRealDay } from '@/domain/plan-clock'
import { createProfile } from '@/domain/profile'
import { weekStartOf } from '@/domain/week'
import { now, refreshZone } from '@/lib/clock'
import { phoneCurrency } from '@/lib/region'
import { KEYS, storedWeeks } from '@/lib/storage/keys'
import { openRecords, read, reloadRecords, write } from '@/lib/storage/records'
import { commit } from '@/lib/storage/writer'
import { resetLogSession } from './log-session'
import { clearFreshMilestones } from './milestone-store'
import { startPlan } from './rollover'
import { loadSaved } from './saved-store'
import { openTracker, publish, trackerAt, useTrackerStore } from './tracker-store'

/** Every week holds its terms and its date, which is enough to carry on if the profile is damaged. */
function profileFromWeeks(): Profile | undefined {
  const planned = read(KEYS.planClock)?.week ?? Infinity
  for (const index of storedWeeks().filter(stored => stored <= planned)) {
    const week = read(KEYS.week(index))
    if (week) {
      const profile = createProfile(answersWith(week.terms), weekStartOf(2 - index, week.startDay))
      write(KEYS.profile, profile)
      return profile
    }
  }
}

function answersWith(terms: Terms): Answers {
  return {
    terms,
    deviceType: 'other',
    cost: null,
    currency: phoneCurrency(),
    reminderTime: null,
    disclaimerAcceptedAt: Date.now(),
  }
}

function openApp(profile: Profile): void {
  openTracker(profile, now(), { isAppOpen: true })
}

export function launch(): void {
  refreshZone()
  resetLogSession()
  clearFreshMilestones()
  if (!openRecords())
    return useTrackerStore.setState({ phase: 'newerFormat', tracker: null })
  loadSaved()
  const profile = read(KEYS.profile) ?? profileFromWeeks()
  if (profile)
    return openApp(profile)
  commit()
  useTrackerStore.setState({ phase: 'onboarding', tracker: null })
}

export function returnToForeground(): void {
  refreshZone()
  const { tracker } = useTrackerStore.getState()
  if (tracker)
    openApp(tracker.profile)
}

/** Rolls the day over if it has ended with the app open. That is not an app open. */
export function followClock(): void {
  refreshZone()
  if (useTrackerStore.getState().tracker)
    trackerAt(now())
}

/** Shows what another browser tab saved, so that the next tap here does not write over it. */
export function followOutsideChange(): void {
  reloadRecords()
  resetLogSession()
  const [profile, summary] = [read(KEYS.profile), read(KEYS.summary)]
  if (!profile || !summary)
    return launch()
  loadSaved()
  publish(profile, summary, summary.day)
}

export function finishOnboarding(answers: Answers): void {
  const moment = now()
  openTracker(startPlan(answers, moment), moment)
}

/** For a plan that was set up while the clock was ahead. Entries stay where they are. */
export function restartPlanToday(): void {
  const moment = now()
  // A date such as 1970 cannot be the right one, and starting from it would throw the real plan away.
  if (isRealDay(dayOf(moment)))
    openTracker(startPlan(trackerAt(moment).profile, moment), moment)
}

import type { Terms } from '@/domain/budget'
import type { Moment } from '@/domain/day'
import type { Answers, Profile } from '@/domain/profile'
import { dayFromIso, dayOf } from '@/domain/day'
import { startClock } from '@/domain/plan-clock'
import { createProfile } from '@/domain/profile'
import { firstWeek, weekStartOf } from '@/domain/week'
import { now, refreshZone } from '@/lib/clock'
import { phoneCurrency } from '@/lib/region'
import { KEYS, storedWeeks } from '@/lib/storage/keys'
import { forgetCachedRecords, openRecords, read, write } from '@/lib/storage/records'
import { commit } from '@/lib/storage/writer'
import { logOn, retotal } from './books'
import { ledgerAt, openLedger, publish, useLedgerStore } from './ledger-store'
import { resetLogSession } from './log-session'
import { clearFreshMilestones } from './milestone-store'
import { loadSaved } from './saved-store'

/** A set-up date before this came from a clock that was never set. */
const EARLIEST_REAL_DAY = dayFromIso('2020-01-01')

function beginPlan(answers: Answers, moment: Moment): void {
  const profile = createProfile(answers, dayOf(moment))
  write(KEYS.profile, profile)
  write(KEYS.week(1), firstWeek(profile.startDay, profile.terms))
  write(KEYS.planClock, startClock(moment.at))
  retotal({ profile, openDay: profile.startDay }, [])
  openLedger(profile, moment)
}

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

function recordOpen(profile: Profile): void {
  const moment = now()
  const today = dayOf(moment)
  if (profile.startDay < EARLIEST_REAL_DAY && today >= EARLIEST_REAL_DAY)
    return beginPlan(profile, moment)
  // The set-up day began before the plan did, so an open says nothing about it.
  if (today > profile.startDay && !logOn(today).opened) {
    write(KEYS.log(today), { ...logOn(today), opened: true })
  }
  openLedger(profile, moment)
}

export function launch(): void {
  refreshZone()
  resetLogSession()
  clearFreshMilestones()
  if (!openRecords())
    return useLedgerStore.setState({ phase: 'newerFormat', ledger: null })
  loadSaved()
  const profile = read(KEYS.profile) ?? profileFromWeeks()
  if (profile)
    return recordOpen(profile)
  commit()
  useLedgerStore.setState({ phase: 'onboarding', ledger: null })
}

export function returnToForeground(): void {
  refreshZone()
  const { ledger } = useLedgerStore.getState()
  if (ledger)
    recordOpen(ledger.profile)
}

/** Rolls the day over if it has ended with the app open. That is not an app open. */
export function followClock(): void {
  refreshZone()
  if (useLedgerStore.getState().ledger)
    ledgerAt(now())
}

/** Shows what another browser tab saved, so that the next tap here does not write over it. */
export function followOutsideChange(): void {
  forgetCachedRecords()
  resetLogSession()
  const [profile, summary] = [read(KEYS.profile), read(KEYS.summary)]
  if (!profile || !summary)
    return useLedgerStore.setState({ phase: 'onboarding', ledger: null })
  loadSaved()
  publish(profile, summary, summary.day)
}

export function finishOnboarding(answers: Answers): void {
  beginPlan(answers, now())
}

/** For a plan that was set up while the clock was ahead. Entries stay where they are. */
export function restartPlanToday(): void {
  const moment = now()
  beginPlan(ledgerAt(moment).profile, moment)
}

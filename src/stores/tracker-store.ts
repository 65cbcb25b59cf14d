import type { Day, Moment } from '@/domain/day'
import type { DayLog } from '@/domain/day-log'
import type { Profile } from '@/domain/profile'
import type { Summary, Tracker } from '@/domain/tracker'
import type { Week } from '@/domain/week'
import { create } from 'zustand'
import { dayOf } from '@/domain/day'
import { measuresOfLog } from '@/domain/milestones'
import { isRealDay } from '@/domain/plan-clock'
import { weekIndexOn } from '@/domain/week'
import { KEYS, storedDays } from '@/lib/storage/keys'
import { read, write } from '@/lib/storage/records'
import { commit } from '@/lib/storage/writer'
import { logOn, retotal, totalsAt, weekAt } from './books'
import { award, measuresOfSummary } from './milestone-store'
import { recordOpen, rollOver, startPlan } from './rollover'

interface TrackerState {
  phase: 'starting' | 'onboarding' | 'tracking' | 'newerFormat'
  /** A new object after every change. Null outside the tracking phase. */
  tracker: Tracker | null
}

export interface Changes {
  logs?: [Day, DayLog][]
  profile?: Profile
  week?: Week
}

export const useTrackerStore = create<TrackerState>(() => ({ phase: 'starting', tracker: null }))

export function publish(profile: Profile, summary: Summary, today: Day): Tracker {
  const books = { profile, openDay: summary.day }
  const week = weekAt(books, weekIndexOn(summary.day, profile.startDay))
  // A screen may still hold this tracker after Delete all data. Rebuilding its weeks would bring the plan back.
  const isDeleted = (): boolean => !read(KEYS.profile)
  const tracker: Tracker = {
    today,
    todayLog: logOn(today),
    profile,
    week,
    summary,
    logOn,
    weekAt: index => (isDeleted() ? week : weekAt(books, index)),
    totalsAt: index => (isDeleted() ? { days: [], tally: summary.tally } : totalsAt(books, index)),
    storedDays,
  }
  commit()
  useTrackerStore.setState({ phase: 'tracking', tracker })
  return tracker
}

export function openTracker(stored: Profile, now: Moment, { isAppOpen = false } = {}): Tracker {
  const today = dayOf(now)
  const isClockSetAtLast = !isRealDay(stored.startDay) && isRealDay(today)
  const { profile, summary } = rollOver(isClockSetAtLast ? startPlan(stored, now) : stored, now)
  if (isAppOpen)
    recordOpen(profile, today)
  award(measuresOfSummary(summary), today)
  return publish(profile, summary, today)
}

/** The tracker for an action, rolled over first if the date has changed. */
export function trackerAt(now: Moment): Tracker {
  const { tracker } = useTrackerStore.getState()
  if (!tracker)
    throw new Error('The plan is not set up yet')
  return tracker.today === dayOf(now) ? tracker : openTracker(tracker.profile, now)
}

/** Saves changes as one, with the totals and milestones that follow. A change to today's log alone is one write. */
export function apply(tracker: Tracker, { logs = [], profile, week }: Changes): void {
  for (const [day, log] of logs) {
    write(KEYS.log(day), log)
    award(measuresOfLog(log), tracker.today)
  }
  if (profile)
    write(KEYS.profile, profile)
  if (week)
    write(KEYS.week(week.index), week)

  const books = { profile: profile ?? tracker.profile, openDay: tracker.summary.day }
  // Of the days before the plan, only yesterday shows in the summary.
  const firstTotalled = Math.min(books.profile.startDay, books.openDay - 1)
  const finishedDays = logs.map(([day]) => day).filter(day => day >= firstTotalled && day < books.openDay)
  let { summary } = tracker
  if (profile || week || finishedDays.length > 0) {
    summary = retotal(books, finishedDays)
    award(measuresOfSummary(summary), tracker.today)
  }
  publish(books.profile, summary, tracker.today)
}

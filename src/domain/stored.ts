import type { Day } from './day'
import type { DayDigest } from './day-digest'
import type { DayLog } from './day-log'
import type { Earned } from './milestones'
import type { Profile } from './profile'
import type { Progress } from './progress'
import type { Tracker } from './tracker'
import type { Week } from './week'
import { digestOf } from './day-digest'
import { termsIn } from './profile'
import { finishedDays } from './tracker'
import { firstWeek, weekAfter, weekStartOf, withLevel } from './week'

/** The cache of how far the plan has been counted. Nothing is lost with it, so any clock may move it. */
export interface Checkpoint {
  planDay: Day
  /** When the plan reached that day. */
  reachedAt: number
  week: Week
  /** Over the weeks before `week`. */
  closed: Progress
  /** Over the days before `planDay`. */
  progress: Progress
  /** Milestones that those days prove, and that were not stored yet. */
  proven: Earned
}

/** What is stored, as the rules read it. */
export interface Stored {
  profile: Profile
  earned: Earned
  checkpoint: Checkpoint | undefined
  logOn: (day: Day) => DayLog
  cachedDigestOn: (day: Day) => DayDigest | undefined
  weekStarting: (day: Day) => Week | undefined
  cravingsPassed: () => number
  storedDays: () => Day[]
}

export function digestReader({ cachedDigestOn, logOn }: Stored): Tracker['digestOn'] {
  return day => cachedDigestOn(day) ?? digestOf(logOn(day))
}

export function storedWeek({ weekStarting, profile }: Stored, index: number): Week | undefined {
  const week = weekStarting(weekStartOf(index, profile.startDay))
  // A plan that was set aside can have a week on the same date.
  return week?.index === index ? week : undefined
}

/** Reads weeks up to `current`. One that is not stored follows from the one before, as it would have at the time. */
export function weekReader(stored: Stored, current: number, known?: Week): Tracker['weekAt'] {
  const { profile } = stored
  const past = { planDay: Infinity as Day, digestOn: digestReader(stored) }
  const derived = new Map(known && [[known.index, known]])
  const find = (index: number): Week | undefined => storedWeek(stored, index) ?? derived.get(index)

  const derive = (index: number): Week => {
    const [previous, terms] = [index > 1 ? find(index - 1) : undefined, termsIn(index, profile)]
    const week = previous ? weekAfter(previous, finishedDays(past, previous), terms) : firstWeek(profile.startDay, terms)
    // The week after a damaged one still knows the level at which it ended.
    const level = index < current ? storedWeek(stored, index + 1)?.decision?.previousBudget : undefined
    return level === undefined ? week : withLevel(week, level, week.startDay)
  }

  return (index) => {
    let found = index
    while (found > 0 && !find(found)) found--
    while (found < index) derived.set(++found, derive(found))
    return find(index)!
  }
}

export function earnedIn({ earned, checkpoint }: Stored): Earned {
  const proven = checkpoint?.proven ?? {}
  return Object.keys(proven).every(key => key in earned) ? earned : { ...proven, ...earned }
}

export function trackerOf(stored: Stored, { planDay, week, progress }: Checkpoint, today: Day): Tracker {
  const { profile, logOn, storedDays } = stored
  const weekAt = weekReader(stored, week.index, week)
  const past = { logOn, digestOn: digestReader(stored), weekAt, storedDays }
  return { today, planDay, todayLog: logOn(today), profile, week: weekAt(week.index), progress, earned: earnedIn(stored), ...past }
}

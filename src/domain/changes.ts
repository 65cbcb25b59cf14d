import type { Count } from './count'
import type { DatedLog } from './day-log'
import type { Earned, Measures } from './milestones'
import type { Profile } from './profile'
import type { Progress } from './progress'
import type { Stored } from './stored'
import type { Tracker } from './tracker'
import type { Week } from './week'
import { countTo } from './count'
import { isConfirmed } from './day-stat'
import { withAwards } from './milestones'
import { costIn } from './profile'
import { addProgress, losesLatestDay, progressIn } from './progress'
import { digestReader, storedWeek } from './stored'
import { finishedDays } from './tracker'
import { daysOf, weekIndexOn } from './week'

/** What the user logged or chose. */
export interface Changes {
  logs?: DatedLog[]
  profile?: Profile
  /** This week. */
  week?: Week
  /** What the action itself earns, such as a first tag. */
  measures?: Measures
}

/** The numbers of the weeks in which a finished day changes. */
function weeksCorrected({ planDay, profile: { startDay } }: Tracker, { logs = [] }: Changes): number[] {
  return [...new Set(logs.filter(([day]) => day >= startDay && day < planDay).map(([day]) => weekIndexOn(day, startDay)))]
}

/** A week is stored once something depends on it: the user acts in it, or corrects a day that it holds or follows from. */
export function weeksToKeep(stored: Stored, tracker: Tracker, changes: Changes): Week[] {
  const current = tracker.week.index
  const needed = new Set([current, ...weeksCorrected(tracker, changes).flatMap(index => [index, Math.min(current, index + 1)])])
  const unstored = [...needed].filter(index => !storedWeek(stored, index)).map(tracker.weekAt)
  return changes.week ? [...unstored, changes.week] : unstored
}

/** The caches once `changes` are made, which `readAfter` sees and `before` does not. Null if they still hold. */
export function recount(before: Tracker, readAfter: () => Stored, changes: Changes): Count | null {
  const corrected = weeksCorrected(before, changes)
  if (!changes.profile && !changes.week && corrected.length === 0)
    return null
  const after = readAfter()
  const [checkpoint, profile] = [after.checkpoint!, after.profile]
  // Saving any price makes a new list, also when the same price is applied to earlier weeks.
  if (profile.earlierCosts !== before.profile.earlierCosts)
    return countTo(after, checkpoint)

  let { closed } = checkpoint
  for (const week of corrected.filter(index => index < before.week.index).map(before.weekAt)) {
    const progressBy = (digestOn: Tracker['digestOn']): Progress =>
      progressIn(week, finishedDays({ planDay: before.planDay, digestOn }, week), costIn(week.index, profile))
    const [replaced, added] = [progressBy(before.digestOn), progressBy(digestReader(after))]
    if (losesLatestDay(closed, added, replaced))
      return countTo(after, checkpoint)
    closed = addProgress(closed, added, replaced)
  }
  return countTo(after, checkpoint, { ...checkpoint, closed })
}

/** What a change proves about earlier days is earned today. `earned` itself when nothing is new. */
export function earnedAfter({ earned, today, profile }: Tracker, { measures = {} }: Changes, count: Count | null): Earned {
  const proven = Object.entries(count?.checkpoint.proven ?? {}).map(([key, award]) => [key, { ...award, day: today }])
  return withAwards(proven.length > 0 ? { ...earned, ...Object.fromEntries(proven) } : earned, measures, today, profile.currency)
}

/** An open says nothing about the set-up day, which began before the plan did, or about a date that the log has passed. */
export function countsAsOpen(stored: Stored, { today, planDay, todayLog, week, profile, digestOn }: Tracker): boolean {
  if (todayLog.opened || today !== planDay || today === profile.startDay)
    return false
  return !storedWeek(stored, week.index + 1) && !daysOf(week).some(day => day > today && isConfirmed(digestOn(day)))
}

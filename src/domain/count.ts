import type { DatedDigest, DayDigest } from './day-digest'
import type { Earned } from './milestones'
import type { Profile } from './profile'
import type { Progress } from './progress'
import type { Checkpoint, Stored } from './stored'
import type { Week } from './week'
import { addDays } from './day'
import { withAwards } from './milestones'
import { costIn } from './profile'
import { addProgress, measuresOfProgress, measuresOfWeek, NO_PROGRESS, progressIn } from './progress'
import { digestReader, weekReader } from './stored'
import { finishedDays } from './tracker'
import { weekIndexOn } from './week'

/** The caches after a count. They follow from what is stored, so a wrong clock can do no harm through them. */
export interface Count {
  checkpoint: Checkpoint
  digests: DatedDigest[]
}

type Position = Pick<Checkpoint, 'planDay' | 'reachedAt'>

/** Counts a week's finished days on top of `closed`. A milestone is dated by the end of the day that proved it. */
function countWeek(profile: Profile, week: Week, days: DatedDigest[], from: { closed: Progress, earned: Earned }): { progress: Progress, earned: Earned } {
  const after = (count: number): Progress => addProgress(from.closed, progressIn(week, days.slice(0, count), costIn(week.index, profile)))
  const award = (earned: Earned, progress: Progress, count: number): Earned =>
    withAwards(earned, { ...measuresOfWeek(week), ...measuresOfProgress(progress) }, addDays(week.startDay, count), profile.currency)
  const progress = after(days.length)
  let { earned } = from
  if (award(earned, progress, days.length) !== earned) {
    for (let count = 0; count <= days.length; count++) earned = award(earned, after(count), count)
  }
  return { progress, earned }
}

/** Counts the weeks up to `position` in order, from `start` or else from week 1. */
export function countTo(stored: Stored, { planDay, reachedAt }: Position, start?: Pick<Checkpoint, 'week' | 'closed' | 'proven'>): Count {
  const { profile } = stored
  const current = weekIndexOn(planDay, profile.startDay)
  const weekAt = weekReader(stored, current, start?.week)
  const past = { planDay, digestOn: digestReader(stored) }
  const needsCache = ({ day, state }: DatedDigest): boolean => state !== 'unknown' && !stored.cachedDigestOn(day)
  const digests: DatedDigest[] = []

  let progress = start?.closed ?? NO_PROGRESS
  let closed = progress
  let earned = { ...Object.fromEntries(Object.entries(start?.proven ?? {}).filter(([, { day }]) => day <= planDay)), ...stored.earned }
  for (let index = start?.week.index ?? 1; index <= current; index++) {
    const week = weekAt(index)
    const days = finishedDays(past, week)
    digests.push(...days.filter(needsCache))
    closed = progress;
    ({ progress, earned } = countWeek(profile, week, days, { closed, earned }))
  }
  // These are earned as they happen. Looking again brings them back after the milestones were damaged.
  if (!start) {
    const { total, triggers }: DayDigest = past.digestOn(planDay)
    earned = withAwards(earned, { logs: total, tags: triggers.length, cravingsPassed: stored.cravingsPassed() }, planDay, profile.currency)
  }
  const proven = Object.fromEntries(Object.entries(earned).filter(([key]) => !(key in stored.earned)))
  return { checkpoint: { planDay, reachedAt, week: weekAt(current), closed, progress, proven }, digests }
}

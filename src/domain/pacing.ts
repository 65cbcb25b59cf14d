import type { Day, WallTime } from './day'
import type { DayDigest } from './day-digest'
import type { Tracker } from './tracker'
import { addDays, DAYS_IN_WEEK, daysFrom, MINUTE_MS } from './day'
import { hasTime } from './day-log'
import { isPuffFree } from './day-stat'
import { budgetFor } from './tracker'

const DAYS_NEEDED = 3
/** Bounds what a launch reads. Further back, the last puff is given in days. */
const CLEAR_DAYS_CHECKED = 100

/** How much is known about the last puff. With `onlyLogged`, later ones may have gone unlogged. */
export type LastPuff = { known: 'time', at: number } | { known: 'day' | 'onlyLogged', day: Day }

function wasLoggedAsItHappened({ state, total, hours }: DayDigest): boolean {
  return state === 'logged' && hours.reduce((sum, puffs) => sum + puffs, 0) === total
}

/** The mean count in each hour of the last seven days, once enough of them were logged as they happened. */
export function usualHours({ planDay, profile, digestOn }: Pick<Tracker, 'planDay' | 'profile' | 'digestOn'>): number[] | null {
  const recent = daysFrom(addDays(planDay, -DAYS_IN_WEEK), DAYS_IN_WEEK).filter(day => day > profile.startDay)
  const timed = recent.map(digestOn).filter(wasLoggedAsItHappened).map(({ hours }) => hours)
  if (timed.length < DAYS_NEEDED)
    return null
  return timed[0]!.map((_, hour) => timed.reduce((sum, hours) => sum + hours[hour]!, 0) / timed.length)
}

/** The usual count from the start of `today` to `time`. */
export function usualBy(time: WallTime, today: Day, hours: readonly number[], endHour: number): number {
  // Counted from the date, because a day that began before its end was moved later has the early hours twice.
  const elapsed = (time.date - today) * 24 + time.minute / 60 - endHour
  const elapsedShare = (hour: number): number => Math.min(1, Math.max(0, elapsed - ((hour - endHour + 24) % 24)))
  return Math.round(hours.reduce((sum, puffs, hour) => sum + puffs * elapsedShare(hour), 0))
}

function lastPuffBeforeToday(tracker: Tracker, day: Day): LastPuff {
  const { today, todayLog, digestOn } = tracker
  const digest = digestOn(day)
  const daysSince = today - day - 1
  const checked = Math.min(daysSince, CLEAR_DAYS_CHECKED)
  const isClear = digest.state === 'logged' && !todayLog.isLeftOut && daysFrom(addDays(today, -checked), checked).every(other => isPuffFree(digestOn(other), budgetFor(tracker, other) ?? Infinity))
  if (!isClear)
    return { known: 'onlyLogged', day }
  return wasLoggedAsItHappened(digest) && checked === daysSince ? { known: 'time', at: digest.lastPuffAt! } : { known: 'day', day }
}

/** Null when no puff is logged up to today. */
export function lastPuff(tracker: Tracker, now: number): LastPuff | null {
  const { today, planDay, todayLog, progress: { lastPuffDay }, digestOn } = tracker
  const latest = todayLog.entries.at(-1)
  // After a flight west, the latest puff can carry tomorrow's date.
  const aheadAt = planDay > today ? digestOn(planDay).lastPuffAt : null
  if (aheadAt !== null && aheadAt <= now && aheadAt > (latest?.at ?? -Infinity))
    return { known: 'time', at: aheadAt }
  // Puffs with no time sort by when they were entered, so a timed entry after them is the last.
  if (latest)
    return hasTime(latest) ? { known: 'time', at: latest.at } : { known: 'day', day: today }
  return lastPuffDay !== null && lastPuffDay < today ? lastPuffBeforeToday(tracker, lastPuffDay) : null
}

export function minutesSince(at: number, now: number): number {
  return Math.max(0, Math.floor((now - at) / MINUTE_MS))
}

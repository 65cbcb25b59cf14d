import type { DayDigest } from './day-digest'
import type { Entry } from './day-log'
import type { Tracker } from './tracker'
import { addDays, DAYS_IN_WEEK, daysFrom, MINUTE_MS } from './day'
import { hasTime } from './day-log'

const DAYS_NEEDED = 3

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

/** The usual count from the start of the day to `minute`. */
export function usualBy(minute: number, hours: readonly number[], endHour: number): number {
  const intoDay = (hour: number): number => (hour - endHour + 24) % 24
  const elapsedShare = (hour: number): number => Math.min(1, Math.max(0, intoDay(minute / 60) - intoDay(hour)))
  return Math.round(hours.reduce((sum, puffs, hour) => sum + puffs * elapsedShare(hour), 0))
}

export function lastPuffAt(entries: readonly Entry[]): number | null {
  return entries.findLast(hasTime)?.at ?? null
}

export function minutesSince(at: number, now: number): number {
  return Math.max(0, Math.floor((now - at) / MINUTE_MS))
}

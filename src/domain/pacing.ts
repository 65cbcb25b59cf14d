import type { Entry } from './day-log'
import type { FinishedDay } from './tally'
import { MINUTE_MS } from './day'

const DAYS_NEEDED = 3

/** The mean count in each hour, once enough days were logged as they happened. */
export function usualHours(recentDays: readonly FinishedDay[]): number[] | null {
  const timed = recentDays.flatMap(day => (day.hours ? [day.hours] : []))
  if (timed.length < DAYS_NEEDED)
    return null
  return timed[0]!.map((_, hour) => timed.reduce((sum, hours) => sum + hours[hour]!, 0) / timed.length)
}

export function usualBy(minute: number, hours: readonly number[]): number {
  const elapsedShare = (hour: number): number => Math.min(1, Math.max(0, minute / 60 - hour))
  return Math.round(hours.reduce((sum, puffs, hour) => sum + puffs * elapsedShare(hour), 0))
}

export function lastPuffAt(entries: readonly Entry[]): number | null {
  return entries.findLast(entry => entry.kind !== 'total')?.at ?? null
}

export function minutesSince(at: number, now: number): number {
  return Math.max(0, Math.floor((now - at) / MINUTE_MS))
}

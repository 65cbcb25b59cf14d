import type { Day } from '@/domain/day'
import type { DatedStat } from '@/domain/day-stat'
import { isConfirmed } from '@/domain/day-stat'

/** What a log holds, for the user to compare two of them. */
export interface Summary {
  firstDay: Day
  lastDay: Day
  /** Those with puffs, or marked No puffs. */
  days: number
  puffs: number
}

export function summaryOf(startDay: Day, stats: readonly DatedStat[]): Summary {
  const logged = stats.filter(stat => stat.total > 0 || isConfirmed(stat))
  const dates = logged.map(({ day }) => day).sort((one, other) => one - other)
  return {
    firstDay: Math.min(startDay, dates[0] ?? startDay) as Day,
    lastDay: dates.at(-1) ?? startDay,
    days: logged.length,
    puffs: logged.reduce((sum, { total }) => sum + total, 0),
  }
}

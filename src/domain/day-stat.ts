import type { DayLog, Entry } from './day-log'
import { wallTimeOf } from './day'
import { puffsIn } from './day-log'

export const DAY_STATES = ['unknown', 'opened', 'logged', 'noPuffs', 'notFullyLogged'] as const

export interface DayStat {
  total: number
  state: (typeof DAY_STATES)[number]
}

export function statOf(log: DayLog): DayStat {
  const total = puffsIn(log.entries)
  const unlogged = log.opened ? 'opened' : 'unknown'
  return { total, state: log.mark ?? (total > 0 ? 'logged' : unlogged) }
}

/** The user vouched for the total, with an entry or a No puffs mark. */
export function isConfirmed({ state }: DayStat): boolean {
  return state === 'logged' || state === 'noPuffs'
}

/** Only counted days enter the average, earn a progress day or save money. */
export function isCounted(stat: DayStat): boolean {
  return isConfirmed(stat) || stat.state === 'opened'
}

export function isWithin(stat: DayStat, budget: number): boolean {
  return isCounted(stat) && stat.total <= budget
}

export function puffsAvoided(stat: DayStat, baseline: number): number {
  return isCounted(stat) ? Math.max(0, baseline - stat.total) : 0
}

export function puffsByHour(entries: readonly Entry[]): number[] {
  const hours = Array.from<number>({ length: 24 }).fill(0)
  for (const entry of entries) {
    if (entry.kind !== 'total')
      hours[Math.floor(wallTimeOf(entry).minute / 60)]! += entry.count
  }
  return hours
}

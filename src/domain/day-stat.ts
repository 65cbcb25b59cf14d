import type { Day } from './day'
import type { DayLog } from './day-log'
import { markOf } from './day-log'

export const DAY_STATES = ['unknown', 'opened', 'logged', 'noPuffs', 'notFullyLogged'] as const

/** Up to this budget, a day without puffs is ordinary enough to believe from an app open alone. */
export const LOW_BUDGET = 10

export interface DayStat {
  total: number
  state: (typeof DAY_STATES)[number]
  /** The user gave this total outright, or marked the day No puffs. */
  isStated: boolean
}

export interface DatedStat extends DayStat {
  day: Day
}

export function statOf(log: DayLog): DayStat {
  const { total } = log
  const unlogged = log.opened ? 'opened' : 'unknown'
  return { total, state: markOf(log) ?? (total > 0 ? 'logged' : unlogged), isStated: log.statedTotal === total }
}

/** The user vouched for the total, with an entry or a No puffs mark. */
export function isConfirmed({ state }: DayStat): boolean {
  return state === 'logged' || state === 'noPuffs'
}

/** Only counted days enter the weekly average. */
export function isCounted(stat: DayStat): boolean {
  return isConfirmed(stat) || stat.state === 'opened'
}

/** Only these days can earn a progress day or save money. */
function isCredited(stat: DayStat, budget: number): boolean {
  return isConfirmed(stat) || (stat.state === 'opened' && budget <= LOW_BUDGET)
}

export function isProgressDay(stat: DayStat, budget: number): boolean {
  return isCredited(stat, budget) && stat.total <= budget
}

export function isPuffFree(stat: DayStat, budget: number): boolean {
  return stat.total === 0 && isCredited(stat, budget)
}

export function puffsAvoided(stat: DayStat, budget: number, baseline: number): number {
  return isCredited(stat, budget) ? Math.max(0, baseline - stat.total) : 0
}

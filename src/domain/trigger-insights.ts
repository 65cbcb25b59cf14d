import type { Day } from './day'
import type { Tracker } from './tracker'
import { daysFrom } from './day'
import { emptyHours } from './day-digest'

export type Digests = Pick<Tracker, 'today' | 'digestOn'>

interface TriggerShare {
  triggerId: string
  puffs: number
}

export interface TriggerInsights {
  puffs: number
  untagged: number
  /** Most puffs first. */
  shares: TriggerShare[]
  hours: number[]
}

export function sumOf(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0)
}

export function sumHours(days: readonly { hours: number[] }[]): number[] {
  return emptyHours().map((_, hour) => sumOf(days.map(({ hours }) => hours[hour]!)))
}

/** Over the days from `first` to `last`, both included. */
export function insightsOf(tracker: Digests, first: Day, last: Day = tracker.today): TriggerInsights {
  const digests = daysFrom(first, Math.max(0, last - first + 1)).map(tracker.digestOn)
  const byTrigger = new Map<string, number>()
  for (const { id, puffs } of digests.flatMap(({ triggers }) => triggers)) byTrigger.set(id, (byTrigger.get(id) ?? 0) + puffs)
  const shares = [...byTrigger].map(([triggerId, puffs]) => ({ triggerId, puffs })).sort((one, other) => other.puffs - one.puffs)
  const puffs = sumOf(digests.map(({ total }) => total))
  return { puffs, untagged: puffs - sumOf([...byTrigger.values()]), shares, hours: sumHours(digests) }
}

/** Null when nothing in those days is tagged. */
export function topTrigger(tracker: Digests, first: Day, last: Day): TriggerShare | null {
  return insightsOf(tracker, first, last).shares[0] ?? null
}

/** The first hour with the most puffs, and its share of them all. Null when there are none. */
export function busiestHour(hours: readonly number[]): { hour: number, share: number, isTied: boolean } | null {
  const most = Math.max(...hours)
  const hour = hours.indexOf(most)
  return most === 0 ? null : { hour, share: most / sumOf(hours), isTied: hours.lastIndexOf(most) !== hour }
}

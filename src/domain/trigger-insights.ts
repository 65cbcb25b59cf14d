import type { Day } from './day'
import type { Tracker } from './tracker'
import { daysFrom } from './day'
import { emptyHours } from './day-digest'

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

/** Over the days from `first` to `last`, both included. */
export function insightsOf(tracker: Pick<Tracker, 'today' | 'digestOn'>, first: Day, last: Day = tracker.today): TriggerInsights {
  const byTrigger = new Map<string, number>()
  const hours = emptyHours()
  let puffs = 0
  for (const digest of daysFrom(first, Math.max(0, last - first + 1)).map(tracker.digestOn)) {
    puffs += digest.total
    digest.hours.forEach((count, hour) => (hours[hour]! += count))
    digest.triggers.forEach(({ id, puffs: tagged }) => byTrigger.set(id, (byTrigger.get(id) ?? 0) + tagged))
  }
  const shares = [...byTrigger]
    .map(([triggerId, tagged]) => ({ triggerId, puffs: tagged }))
    .sort((one, other) => other.puffs - one.puffs)
  return { puffs, untagged: shares.reduce((left, share) => left - share.puffs, puffs), shares, hours }
}

/** Null when nothing in those days is tagged. */
export function topTrigger(tracker: Pick<Tracker, 'today' | 'digestOn'>, first: Day, last: Day): TriggerShare | null {
  return insightsOf(tracker, first, last).shares[0] ?? null
}

import type { Day } from './day'
import type { Tracker } from './tracker'
import { daysFrom } from './day'
import { puffsByHour } from './day-stat'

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

/** Over the days from `first` to today. */
export function insightsOf(tracker: Tracker, first: Day): TriggerInsights {
  const entries = daysFrom(first, Math.max(0, tracker.today - first + 1)).flatMap(day => tracker.logOn(day).entries)
  const byTrigger = new Map<string, number>()
  let puffs = 0
  let untagged = 0
  for (const { triggerId, count } of entries) {
    puffs += count
    if (triggerId === null)
      untagged += count
    else byTrigger.set(triggerId, (byTrigger.get(triggerId) ?? 0) + count)
  }
  const shares = [...byTrigger]
    .map(([triggerId, tagged]) => ({ triggerId, puffs: tagged }))
    .sort((one, other) => other.puffs - one.puffs)
  return { puffs, untagged, shares, hours: puffsByHour(entries) }
}

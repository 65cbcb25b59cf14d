import type { Day } from './day'
import type { DayLog } from './day-log'
import type { DayStat } from './day-stat'
import { wallTimeOf } from './day'
import { hasTime } from './day-log'
import { statOf } from './day-stat'

interface TriggerDigest {
  id: string
  puffs: number
  hours: number[]
}

/** All that figures and charts need from a day, at a size that does not depend on how much was logged. */
export interface DayDigest extends DayStat {
  /** Puffs in each hour of the clock. Those with no time are in none. */
  hours: number[]
  triggers: TriggerDigest[]
  lastPuffAt: number | null
}

export interface DatedDigest extends DayDigest {
  day: Day
}

const digests = new WeakMap<DayLog, DayDigest>()

export function emptyHours(): number[] {
  return Array.from<number>({ length: 24 }).fill(0)
}

function digest(log: DayLog): DayDigest {
  const hours = emptyHours()
  const triggers = new Map<string, TriggerDigest>()
  for (const entry of log.entries) {
    const { triggerId: id, count } = entry
    if (id !== null && !triggers.has(id))
      triggers.set(id, { id, puffs: 0, hours: emptyHours() })
    const trigger = id === null ? undefined : triggers.get(id)
    if (trigger)
      trigger.puffs += count
    if (hasTime(entry)) {
      const hour = Math.floor(wallTimeOf(entry).minute / 60)
      hours[hour]! += count
      if (trigger)
        trigger.hours[hour]! += count
    }
  }
  return { ...statOf(log), hours, triggers: [...triggers.values()], lastPuffAt: log.entries.findLast(hasTime)?.at ?? null }
}

export function digestOf(log: DayLog): DayDigest {
  return digests.get(log) ?? digests.set(log, digest(log)).get(log)!
}

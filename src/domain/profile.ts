import type { Terms } from './budget'
import type { Day } from './day'

export const DEVICE_TYPES = ['disposable', 'pod', 'other'] as const
type DeviceType = (typeof DEVICE_TYPES)[number]

export interface Cost {
  unitPrice: string
  puffsPerUnit: number
}

export interface Profile {
  startDay: Day
  /** What the user has chosen. The next week takes them up. */
  terms: Terms
  deviceType: DeviceType
  cost: Cost | null
  costSinceWeek: number
  /** Oldest first, so that a new price never rewrites past savings. */
  earlierCosts: { lastWeek: number, cost: Cost }[]
  currency: string
  reminderTime: string | null
  disclaimerAcceptedAt: number
}

export type Answers = Omit<Profile, 'startDay' | 'costSinceWeek' | 'earlierCosts'>

export type CostDetails = Pick<Profile, 'cost' | 'currency' | 'deviceType'>

export interface Contact {
  name: string
  phone: string
}

export function createProfile(answers: Answers, startDay: Day): Profile {
  return { ...answers, startDay, costSinceWeek: 1, earlierCosts: [] }
}

/** A price that is replaced within the week it was entered was a slip, and leaves no trace. */
export function withCost(profile: Profile, cost: Cost | null, week: number): Profile {
  const ended = profile.cost && profile.costSinceWeek < week ? [{ lastWeek: week - 1, cost: profile.cost }] : []
  // A price entered under a clock that ran ahead must not outlast this one.
  const earlier = profile.earlierCosts.map(period => ({ ...period, lastWeek: Math.min(period.lastWeek, week - 1) }))
  return { ...profile, cost, costSinceWeek: week, earlierCosts: [...earlier, ...ended] }
}

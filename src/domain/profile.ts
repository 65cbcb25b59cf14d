import type { Terms } from './budget'
import type { Day, DayEnd } from './day'
import { MIDNIGHT } from './day'

export const DEVICE_TYPES = ['disposable', 'pod', 'other'] as const
type DeviceType = (typeof DEVICE_TYPES)[number]

export interface Cost {
  unitPrice: string
  puffsPerUnit: number
}

/** Values that have since been replaced, oldest first, so that a change never rewrites the past. */
type Earlier<Value> = { lastWeek: number, value: Value }[]

/** The part of the profile that counts in week numbers. */
export interface Timeline {
  startDay: Day
  earlierTerms: Earlier<Terms>
  earlierCosts: Earlier<Cost>
}

export interface Profile extends Timeline {
  /** What the user has chosen. The next week takes them up. */
  terms: Terms
  deviceType: DeviceType
  cost: Cost | null
  currency: string
  reminderTime: string | null
  disclaimerAcceptedAt: number
  dayEnd: DayEnd
  /** The plan that "Start from today" set aside, in case it was the clock that was wrong. */
  formerPlan: Timeline | null
  /** The budget once halved on light days without a question, and no level has been chosen since. */
  hasCollapsedBudget: boolean
}

export type CostDetails = Pick<Profile, 'cost' | 'currency' | 'deviceType'>

export type Answers = CostDetails & Pick<Profile, 'terms' | 'reminderTime' | 'disclaimerAcceptedAt'>

export interface Contact {
  name: string
  phone: string
}

export function freshTimeline(startDay: Day): Timeline {
  return { startDay, earlierTerms: [], earlierCosts: [] }
}

export function createProfile(answers: Answers, startDay: Day): Profile {
  return { ...answers, ...freshTimeline(startDay), dayEnd: MIDNIGHT, formerPlan: null, hasCollapsedBudget: false }
}

function valueIn<Value>(week: number, earlier: Earlier<Value>): Value | undefined {
  return earlier.find(({ lastWeek }) => week <= lastWeek)?.value
}

/** Keeps what applied through `lastWeek`. Whatever was to follow it never applied, and leaves no trace. */
function endAfter<Value>(lastWeek: number, earlier: Earlier<Value>, latest: Value | null): Earlier<Value> {
  const value = valueIn(lastWeek, earlier) ?? latest
  return [...earlier.filter(period => period.lastWeek < lastWeek), ...(value && lastWeek > 0 ? [{ lastWeek, value }] : [])]
}

export function termsIn(week: number, profile: Profile): Terms {
  return valueIn(week, profile.earlierTerms) ?? profile.terms
}

export function costIn(week: number, profile: Profile): Cost | null {
  return valueIn(week, profile.earlierCosts) ?? profile.cost
}

export function withTerms(profile: Profile, terms: Terms, fromWeek: number): Profile {
  return { ...profile, terms, earlierTerms: endAfter(fromWeek - 1, profile.earlierTerms, profile.terms) }
}

/** Weeks that had no price take the next one entered. */
export function withCost(profile: Profile, cost: Cost | null, fromWeek: number): Profile {
  return { ...profile, cost, earlierCosts: endAfter(fromWeek - 1, profile.earlierCosts, profile.cost) }
}

// Version 1 of the file, but for its days. It shares no schema with the store, which may change while old files must still open.
import type { Day } from '@/domain/day'
import type { Range } from '@/domain/limits'
import * as z from 'zod/mini'
import { BUDGET_REASONS } from '@/domain/budget'
import { CRAVING_OUTCOMES, URGE_LEVELS } from '@/domain/craving'
import { dayFromIso, DAYS_IN_WEEK, isoDate } from '@/domain/day'
import { ANSWERS } from '@/domain/decision'
import { BASELINE, COUNTER_READING, DAY_END_HOURS, ENTRY_COUNT, HOLD_INTERVALS, MAX_PRICE, PACE_PCT, PUFFS_PER_UNIT } from '@/domain/limits'
import { DEVICE_TYPES } from '@/domain/profile'
import { LANGUAGES } from '@/locales/languages'
import { THEME_CHOICES } from '@/theme/choices'
import { impossibleAt } from './refusal'

export const FORMAT_NAME = 'vape-reduction-tracker-backup'
export const VERSION = 1

/** Wide enough for any wrong clock, and narrow enough to count every week in it. */
export const INSTANTS: Range = { min: Date.UTC(1960, 0), max: Date.UTC(2200, 0) }
const MOST_PUFFS_IN_DAY = 100_000

function within({ min, max }: Range): z.ZodMiniInt {
  return z.int().check(z.gte(min), z.lte(max))
}

function oneOf(numbers: readonly number[]): z.ZodMiniLiteral<number> {
  return z.literal(numbers)
}

export function isTriggerId(id: unknown): boolean {
  return typeof id === 'string' && /^[\w-]{1,64}$/.test(id) && !(id in Object.prototype)
}

export const puffs = within({ min: 0, max: MOST_PUFFS_IN_DAY })
export const date = z.codec(
  z.iso.date().check(z.refine(text => Date.parse(text) >= INSTANTS.min && Date.parse(text) <= INSTANTS.max)),
  z.custom<Day>(),
  { decode: dayFromIso, encode: isoDate },
)
const instant = within(INSTANTS)
const ordinal = z.int().check(z.positive())
const currency = z.string().check(z.regex(/^[A-Z]{3}$/))

const terms = z.object({
  baseline: within(BASELINE),
  goal: puffs,
  pacePct: within(PACE_PCT),
  holdEvery: oneOf(HOLD_INTERVALS),
}).check(z.refine(({ goal, baseline }) => goal < baseline, { path: ['goal'] }))
const cost = z.object({
  unitPrice: z.string().check(z.regex(/^\d{1,9}(\.\d{1,4})?$/), z.refine(price => Number(price) > 0 && Number(price) <= MAX_PRICE)),
  puffsPerUnit: within(PUFFS_PER_UNIT),
})
const timeline = z.object({
  startDay: date,
  earlierTerms: z.array(z.object({ lastWeek: ordinal, value: terms })),
  earlierCosts: z.array(z.object({ lastWeek: ordinal, value: cost })),
})
const profile = z.extend(timeline, {
  terms,
  deviceType: z.enum(DEVICE_TYPES),
  cost: z.nullable(cost),
  currency,
  reminderTime: z.nullable(z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/))),
  disclaimerAcceptedAt: instant,
  dayEnd: z.object({ hour: oneOf(DAY_END_HOURS), begunDay: z.nullable(date) }),
  formerPlan: z.nullable(timeline),
  hasCollapsedBudget: z.boolean(),
})

const outcome = z.object({ budget: puffs, reason: z.enum(BUDGET_REASONS) })
const decision = z.extend(outcome, {
  isHold: z.boolean(),
  previousBudget: puffs,
  usage: z.nullable(z.object({ puffs: within({ min: 0, max: MOST_PUFFS_IN_DAY * DAYS_IN_WEEK }), days: within({ min: 1, max: DAYS_IN_WEEK }) })),
  question: z.nullable(z.object({ lightDays: z.array(date), emptyDays: z.array(date), planned: outcome, ifComplete: outcome, answer: z.nullable(z.enum(ANSWERS)) })),
  isThin: z.boolean(),
})
const week = z.object({
  index: ordinal,
  startDay: date,
  budgets: z.array(puffs).check(z.length(DAYS_IN_WEEK)),
  terms,
  decision: z.nullable(decision),
  chosenOn: z.nullable(date),
})

const milestones = z.record(z.string().check(z.regex(/^[a-z]{1,32}-\d{1,6}$/i)), z.object({ day: date, currency: z.optional(currency) }))
const urge = z.nullable(oneOf(URGE_LEVELS))

export const head = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.literal(VERSION),
  createdAt: instant,
  profile,
  /** The first day that the plan had not finished, since when, and what the days before it prove. */
  reached: z.object({ day: date, at: instant, milestones }),
  weeks: z.array(week),
  milestones,
  cravings: z.array(z.object({ startedAt: instant, intensityStart: urge, intensityEnd: urge, outcome: z.enum(CRAVING_OUTCOMES), usedContact: z.boolean() })),
  triggers: z.array(z.object({ id: z.string().check(z.refine(isTriggerId)), name: z.nullable(z.string()), archived: z.boolean(), intention: z.nullable(z.string()) })),
  contact: z.nullable(z.object({ name: z.string(), phone: z.string() })),
  counter: z.nullable(z.object({ reading: within(COUNTER_READING), at: instant, day: date, untimed: puffs, startedAt: instant })),
  lastBulkCount: within(ENTRY_COUNT),
  answered: z.record(z.string().check(z.maxLength(64)), z.string().check(z.maxLength(64))),
  preferences: z.object({ language: z.nullable(z.enum(LANGUAGES)), theme: z.enum(THEME_CHOICES) }),
})

export type Head = z.output<typeof head>

export function decode<Value>(schema: z.ZodMiniType<Value>, json: unknown, ...path: PropertyKey[]): Value {
  const { data, error } = schema.safeParse(json)
  if (error)
    throw impossibleAt([...path, ...error.issues[0]!.path])
  return data
}

export function encodeHead(values: Omit<Head, 'format' | 'version'>): object {
  return z.encode(head, { ...values, format: FORMAT_NAME, version: VERSION })
}

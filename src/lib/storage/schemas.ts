import type { Day } from '@/domain/day'
import type { Range } from '@/domain/limits'
import * as z from 'zod/mini'
import { BUDGET_REASONS } from '@/domain/budget'
import { CRAVING_OUTCOMES } from '@/domain/craving'
import { dayFromIso, DAYS_IN_WEEK } from '@/domain/day'
import { DAY_STATES } from '@/domain/day-stat'
import { ANSWERS } from '@/domain/decision'
import { BASELINE, DAY_END_HOURS, HOLD_INTERVALS, PACE_PCT, PUFFS_PER_UNIT } from '@/domain/limits'
import { DEVICE_TYPES } from '@/domain/profile'
import { PROGRESS_COUNTS } from '@/domain/progress'
import { LANGUAGES } from '@/locales/languages'
import { THEME_CHOICES } from '@/theme/choices'

const LAST_DAY = dayFromIso('9999-12-31')

function within({ min, max }: Range): z.ZodMiniInt {
  return z.int().check(z.gte(min), z.lte(max))
}

export const count = z.int().check(z.nonnegative())
export const ordinal = z.int().check(z.positive())
export const instant = z.int()
export const day = z.custom<Day>(value => Number.isInteger(value) && Math.abs(value as number) <= LAST_DAY)
const decimal = z.string().check(z.regex(/^\d+(\.\d+)?$/))
// One plain check, not a schema for each hour: every cached day has several of these.
const hours = z.custom<number[]>(value => Array.isArray(value) && value.length === 24 && value.every(Number.isFinite))
export const cost = z.object({ unitPrice: decimal, puffsPerUnit: within(PUFFS_PER_UNIT) })
export const terms = z.object({
  baseline: within(BASELINE),
  goal: count,
  pacePct: within(PACE_PCT),
  holdEvery: z.literal(HOLD_INTERVALS),
})

const currency = z.string().check(z.regex(/^[A-Z]{3}$/))
const timeline = z.object({
  startDay: day,
  earlierTerms: z.array(z.object({ lastWeek: count, value: terms })),
  earlierCosts: z.array(z.object({ lastWeek: count, value: cost })),
})

export const profile = z.extend(timeline, {
  terms,
  deviceType: z.enum(DEVICE_TYPES),
  cost: z.nullable(cost),
  currency,
  reminderTime: z.nullable(z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/))),
  disclaimerAcceptedAt: instant,
  dayEnd: z.object({ hour: z.literal(DAY_END_HOURS), begunDay: z.nullable(day) }),
  formerPlan: z.nullable(timeline),
  hasCollapsedBudget: z.boolean(),
})

const outcome = z.object({ budget: count, reason: z.enum(BUDGET_REASONS) })
const question = z.object({ lightDays: z.array(day), emptyDays: z.array(day), planned: outcome, ifComplete: outcome, answer: z.nullable(z.enum(ANSWERS)) })
const decision = z.extend(outcome, {
  isHold: z.boolean(),
  previousBudget: count,
  usage: z.nullable(z.object({ puffs: count, days: ordinal })),
  question: z.nullable(question),
  isThin: z.boolean(),
})

export const week = z.object({
  index: ordinal,
  startDay: day,
  budgets: z.array(count).check(z.length(DAYS_IN_WEEK)),
  terms,
  decision: z.nullable(decision),
  chosenOn: z.nullable(day),
})

export const earned = z.record(z.string(), z.object({ day, currency: z.optional(currency) }))

const progressCounts = Object.fromEntries(PROGRESS_COUNTS.map(name => [name, count])) as Record<(typeof PROGRESS_COUNTS)[number], typeof count>
const progress = z.object({ ...progressCounts, lastPuffDay: z.nullable(day), lastConfirmedDay: z.nullable(day), saved: decimal })
export const checkpoint = z.object({ planDay: day, reachedAt: instant, week, closed: progress, progress, proven: earned })

export const digest = z.object({
  total: count,
  state: z.enum(DAY_STATES),
  isStated: z.boolean(),
  hours,
  triggers: z.array(z.object({ id: z.string(), puffs: count, hours })),
  lastPuffAt: z.nullable(instant),
})

export const counter = z.nullable(z.object({ reading: count, at: instant, day, untimed: count, startedAt: instant }))
export const pressIds = z.array(z.string())
export const instantOrNever = z.nullable(instant)
export const preferences = z.object({ language: z.nullable(z.enum(LANGUAGES)), theme: z.enum(THEME_CHOICES) })
export const triggers = z.array(z.object({ id: z.string(), name: z.nullable(z.string()), archived: z.boolean(), intention: z.nullable(z.string()) }))
export const answered = z.record(z.string(), z.string())
export const contact = z.nullable(z.object({ name: z.string(), phone: z.string().check(z.regex(/^\+?\d+$/)) }))
export const entitlement = z.object({ premium: z.boolean(), expiresAt: z.nullable(z.number()) })

export const cravings = z.array(
  z.object({
    startedAt: instant,
    intensityStart: z.nullable(ordinal),
    intensityEnd: z.nullable(ordinal),
    outcome: z.enum(CRAVING_OUTCOMES),
    usedContact: z.boolean(),
  }),
)

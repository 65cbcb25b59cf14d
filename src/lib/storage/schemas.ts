import type { Day } from '@/domain/day'
import type { Range } from '@/domain/limits'
import * as z from 'zod/mini'
import { STEP_REASONS } from '@/domain/budget'
import { CRAVING_OUTCOMES } from '@/domain/craving'
import { dayFromIso, DAYS_IN_WEEK } from '@/domain/day'
import { DAY_STATES } from '@/domain/day-stat'
import { BASELINE, HOLD_INTERVALS, PACE_PCT, PUFFS_PER_UNIT } from '@/domain/limits'
import { DEVICE_TYPES } from '@/domain/profile'
import { LANGUAGES } from '@/locales/languages'
import { THEME_CHOICES } from '@/theme/choices'

const LAST_DAY = dayFromIso('9999-12-31')

function within({ min, max }: Range): z.ZodMiniInt {
  return z.int().check(z.gte(min), z.lte(max))
}

const count = z.int().check(z.nonnegative())
const ordinal = z.int().check(z.positive())
const instant = z.int()
const day = z.custom<Day>(value => Number.isInteger(value) && Math.abs(value as number) <= LAST_DAY)
const decimal = z.string().check(z.regex(/^\d+(\.\d+)?$/))
// One plain check, not a schema for each hour: every launch and every cached day has these.
const hours = z.nullable(z.custom<number[]>(value => Array.isArray(value) && value.length === 24 && value.every(Number.isFinite)))
const dayStat = z.object({ total: count, state: z.enum(DAY_STATES) })
const cost = z.object({ unitPrice: decimal, puffsPerUnit: within(PUFFS_PER_UNIT) })
const terms = z.object({
  baseline: within(BASELINE),
  goal: count,
  pacePct: within(PACE_PCT),
  holdEvery: z.literal(HOLD_INTERVALS),
})

const tally = z.object({
  progressDays: count,
  daysWithLog: count,
  avoided: count,
  loggedWeeks: count,
  fullWeeks: count,
  holdWeeks: count,
  bestCutPct: count,
  goalsReached: count,
  lastConfirmedDay: day,
  lastBreak: z.nullable(z.object({ from: day, until: day })),
})

export const profile = z.object({
  startDay: day,
  terms,
  deviceType: z.enum(DEVICE_TYPES),
  cost: z.nullable(cost),
  costSinceWeek: ordinal,
  earlierCosts: z.array(z.object({ lastWeek: count, cost })),
  currency: z.string().check(z.regex(/^[A-Z]{3}$/)),
  reminderTime: z.nullable(z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/))),
  disclaimerAcceptedAt: instant,
})

export const week = z.object({
  index: ordinal,
  startDay: day,
  budgets: z.array(count).check(z.length(DAYS_IN_WEEK)),
  terms,
  step: z.nullable(
    z.object({
      budget: count,
      isHold: z.boolean(),
      reason: z.enum(STEP_REASONS),
      previousBudget: count,
      usage: z.nullable(z.object({ puffs: count, days: ordinal })),
    }),
  ),
})

export const planClock = z.object({
  week: ordinal,
  seenAt: instant,
  openedFrom: instant,
  setbacks: z.array(z.object({ from: instant, to: instant, week: ordinal, displaced: z.array(week) })),
  doubtedDay: z.nullable(day),
})

export const weekTotals = z.object({ days: z.array(z.extend(dayStat, { hours })).check(z.maxLength(DAYS_IN_WEEK)), tally })
export const summary = z.object({
  day,
  tally,
  saved: decimal,
  usualHours: hours,
  lastPuffAt: z.nullable(instant),
  yesterday: z.nullable(dayStat),
})
export const preferences = z.object({ language: z.nullable(z.enum(LANGUAGES)), theme: z.enum(THEME_CHOICES) })
export const triggers = z.array(z.object({ id: z.string(), name: z.nullable(z.string()), archived: z.boolean() }))
export const earned = z.record(z.string(), day)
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

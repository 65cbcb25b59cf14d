// The shapes of format 1, and their conversion. Nothing else knows them.
import type { Write } from './writer'
import type { Day } from '@/domain/day'
import type { DatedStat } from '@/domain/day-stat'
import type { Profile } from '@/domain/profile'
import type { Week } from '@/domain/week'
import * as z from 'zod/mini'
import { BUDGET_REASONS } from '@/domain/budget'
import { DAYS_IN_WEEK, daysFrom, isoDate, MIDNIGHT } from '@/domain/day'
import { EMPTY_LOG } from '@/domain/day-log'
import { statOf } from '@/domain/day-stat'
import { decideBudget } from '@/domain/decision'
import { KEYS, utcDateOf } from './keys'
import { decodeLog } from './log-format'
import { cost, count, cravings, day, ordinal, terms } from './schemas'
import { setAside } from './transaction'
import { commit, keysUnder, readText } from './writer'

const oldLog = z.object({
  entries: z.array(z.array(z.unknown())),
  mark: z.nullable(z.enum(['noPuffs', 'notFullyLogged'])),
  opened: z.boolean(),
})
const oldWeek = z.object({
  index: ordinal,
  startDay: day,
  budgets: z.array(count).check(z.length(DAYS_IN_WEEK)),
  terms,
  step: z.nullable(z.object({
    budget: count,
    isHold: z.boolean(),
    reason: z.enum(BUDGET_REASONS),
    previousBudget: count,
    usage: z.nullable(z.object({ puffs: count, days: ordinal })),
  })),
})
const oldClock = z.object({ week: ordinal, setbacks: z.array(z.object({ week: ordinal, displaced: z.array(oldWeek) })) })
const oldProfile = z.looseObject({ currency: z.string(), costSinceWeek: ordinal, earlierCosts: z.array(z.object({ lastWeek: count, cost })) })
const oldTriggers = z.array(z.strictObject({ id: z.string(), name: z.nullable(z.string()), archived: z.boolean() }))
const oldMilestones = z.record(z.string(), day)

/** Undefined for a value that is missing, damaged or converted already. Such a value is left where it is. */
function parse<Value>(key: string, decode: (json: unknown) => Value): Value | undefined {
  try {
    return decode(JSON.parse(readText(key)!))
  }
  catch {
    return undefined
  }
}

function put(key: string, value: unknown): Write {
  return { key, text: JSON.stringify(value) }
}

function removal(key: string): Write {
  return { key, text: null }
}

/** Removes a key that format 2 lacks. A damaged value is kept aside. */
function retire(key: string, schema: z.ZodMiniType): Write[] {
  const text = readText(key)
  if (text === undefined)
    return []
  return parse(key, json => schema.parse(json)) ? [removal(key)] : [setAside(key, text), removal(key)]
}

/** A log with no mark and no day total reads the same in both formats. */
function convertLog(key: string): void {
  const log = /"total"|"mark":"/.test(readText(key)!) ? parse(key, json => oldLog.parse(json)) : undefined
  if (!log)
    return
  const idOf = (row: unknown[]): number => Number(row[5] ?? row[0])
  const statedAt = Math.max(...log.entries.filter(row => row[4] === 'total').map(idOf))
  const stated = log.entries.reduce((sum, row) => sum + (idOf(row) <= statedAt ? Number(row[2]) : 0), 0)
  const { entries, opened, mark } = log
  commit([put(key, { entries, opened, statedTotal: mark === 'noPuffs' ? 0 : stated || null, isLeftOut: mark === 'notFullyLogged' })])
}

function convertWeek({ step, ...week }: z.infer<typeof oldWeek>): Week {
  const level = week.budgets.at(-1)!
  const isChosen = level !== (step?.budget ?? week.terms.baseline)
  const chosenOn = isChosen ? ((week.startDay + week.budgets.findLastIndex(budget => budget !== level) + 1) as Day) : null
  return { ...week, decision: step && { ...step, question: null, isThin: false }, chosenOn }
}

/** The weeks that were really reached, oldest first. Later ones were left by a clock that ran ahead. */
function livedWeeks(keys: readonly string[]): Week[] {
  const clock = parse('plan-clock', json => oldClock.parse(json))
  const setbacks = clock?.setbacks ?? []
  const last = Math.max(clock?.week ?? Infinity, ...setbacks.map(({ week }) => week))
  const stored = keys.flatMap(key => parse(key, json => oldWeek.parse(json)) ?? [])
  const byIndex = new Map([...stored, ...setbacks.flatMap(({ displaced }) => displaced).reverse()].map(week => [week.index, week]))
  return [...byIndex.values()].filter(({ index }) => index <= last).sort((one, other) => one.index - other.index).map(convertWeek)
}

function daysBefore(week: Week): Day[] {
  return daysFrom((week.startDay - DAYS_IN_WEEK) as Day, DAYS_IN_WEEK)
}

function hasCollapsed(week: Week): boolean {
  const { decision, index } = week
  if (!decision || decision.budget * 2 >= decision.previousBudget)
    return false
  const days = daysBefore(week).map((date): DatedStat => ({ ...statOf(parse(KEYS.log(date).name, decodeLog) ?? EMPTY_LOG), day: date }))
  return decideBudget(index, decision.previousBudget, days, week.terms).question !== null
}

function convertProfile({ costSinceWeek, earlierCosts, ...kept }: z.infer<typeof oldProfile>, weeks: readonly Week[]): Partial<Profile> {
  const lastOfTheirTerms = weeks.filter((week, position) => JSON.stringify(week.terms) !== JSON.stringify(weeks[position + 1]?.terms))
  // A price entered after the clock fell back left periods of no weeks.
  const pricesThatApplied = earlierCosts.filter(({ lastWeek }, position) => lastWeek > (earlierCosts[position - 1]?.lastWeek ?? 0))
  return {
    ...kept,
    earlierTerms: lastOfTheirTerms.map(week => ({ lastWeek: week.index, value: week.terms })),
    earlierCosts: pricesThatApplied.map(period => ({ lastWeek: period.lastWeek, value: period.cost })),
    dayEnd: MIDNIGHT,
    formerPlan: null,
    hasCollapsedBudget: weeks.slice(weeks.findLastIndex(({ chosenOn }) => chosenOn !== null) + 1).some(hasCollapsed),
  }
}

function planWrites(): Write[] {
  const oldKeys = keysUnder('week/').filter(key => /^week\/\d+$/.test(key))
  const weeks = livedWeeks(oldKeys)
  const logs = new Set(keysUnder('log/'))
  // Any other week follows from the one before it, and needs no key.
  const isNeeded = (week: Week): boolean =>
    week.index === 1 || week.chosenOn !== null || [...daysBefore(week), ...daysFrom(week.startDay, DAYS_IN_WEEK)].some(date => logs.has(`log/${isoDate(date)}`))
  const profile = parse('profile', json => oldProfile.parse(json))
  const milestones = parse('milestones', json => oldMilestones.parse(json))
  const awards = Object.entries(milestones ?? {}).map(([key, date]) => [key, { day: date, currency: key.startsWith('saved-') ? profile?.currency : undefined }])
  return [
    ...oldKeys.flatMap(key => retire(key, oldWeek)),
    ...weeks.filter(isNeeded).map(week => put(KEYS.week(week.startDay).name, week)),
    ...(profile ? [put('profile', convertProfile(profile, weeks))] : []),
    ...(milestones ? [put('milestones', Object.fromEntries(awards))] : []),
    ...retire('plan-clock', oldClock),
  ]
}

/** The user's own triggers move ahead of Other. */
function triggerWrites(): Write[] {
  const triggers = parse('triggers', json => oldTriggers.parse(json))?.map(trigger => ({ ...trigger, intention: null }))
  return triggers ? [put('triggers', [...triggers.filter(({ id }) => id !== 'other'), ...triggers.filter(({ id }) => id === 'other')])] : []
}

function cravingWrites(): Write[] {
  const all = parse('cravings', json => cravings.parse(json)) ?? []
  const days = [...new Set(all.map(({ startedAt }) => utcDateOf(startedAt)))]
  return [...days.map(date => put(KEYS.cravings(date).name, all.filter(({ startedAt }) => utcDateOf(startedAt) === date))), ...retire('cravings', cravings)]
}

export function fromFormat1(): Write[] {
  // The old caches go first, which makes room on a full store.
  commit([...keysUnder('totals/'), ...keysUnder('summary')].map(key => ({ ...removal(key), role: 'cache' })))
  keysUnder('log/').forEach(convertLog)
  return keysUnder('').length === 0 ? [] : [...planWrites(), ...triggerWrites(), ...cravingWrites()]
}

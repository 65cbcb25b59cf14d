import type { Step, Terms } from './budget'
import type { Day } from './day'
import type { DayStat } from './day-stat'
import { nextStep, usageOf } from './budget'
import { addDays, DAYS_IN_WEEK, daysFrom } from './day'

export interface Week {
  index: number
  startDay: Day
  /** One for each day, because a level chosen mid-week leaves finished days as they were. */
  budgets: number[]
  terms: Terms
  /** How the rule set this week. Week 1 has none. */
  step: Step | null
}

export type WeekKind = 'normal' | 'hold' | 'maintaining'

function everyDay(budget: number): number[] {
  return Array.from<number>({ length: DAYS_IN_WEEK }).fill(budget)
}

export function weekIndexOn(day: Day, startDay: Day): number {
  return Math.floor((day - startDay) / DAYS_IN_WEEK) + 1
}

export function weekStartOf(index: number, startDay: Day): Day {
  return addDays(startDay, (index - 1) * DAYS_IN_WEEK)
}

export function daysOf(week: Week): Day[] {
  return daysFrom(week.startDay, DAYS_IN_WEEK)
}

/** The level at which the week ends, and so the one that the next week starts from. */
export function budgetOf(week: Week): number {
  return week.budgets.at(-1)!
}

export function budgetOn(week: Week, day: Day): number {
  return week.budgets[day - week.startDay] ?? budgetOf(week)
}

export function kindOf(week: Week): WeekKind {
  if (budgetOf(week) <= week.terms.goal)
    return 'maintaining'
  return week.step?.isHold ? 'hold' : 'normal'
}

export function firstWeek(startDay: Day, terms: Terms): Week {
  return { index: 1, startDay, budgets: everyDay(terms.baseline), terms, step: null }
}

export function stepAfter(week: Week, days: readonly DayStat[], terms: Terms): Step {
  return nextStep(week.index + 1, budgetOf(week), usageOf(days), terms)
}

export function weekAfter(week: Week, days: readonly DayStat[], terms: Terms): Week {
  const step = stepAfter(week, days, terms)
  return { index: week.index + 1, startDay: addDays(week.startDay, DAYS_IN_WEEK), budgets: everyDay(step.budget), terms, step }
}

export function withLevel(week: Week, level: number, from: Day): Week {
  return { ...week, budgets: week.budgets.map((budget, position) => (week.startDay + position < from ? budget : level)) }
}

import type { Terms } from './budget'
import type { Day } from './day'
import type { DatedStat } from './day-stat'
import type { Decision } from './decision'
import { addDays, DAYS_IN_WEEK, daysFrom } from './day'
import { decideBudget } from './decision'

export interface Week {
  index: number
  startDay: Day
  /** One for each day, because a level chosen mid-week leaves finished days as they were. */
  budgets: number[]
  terms: Terms
  /** How the rule set this week. Week 1 has none. */
  decision: Decision | null
  /** The day on which the user last chose a level. */
  chosenOn: Day | null
}

type WeekKind = 'normal' | 'hold' | 'maintaining'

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
  return week.decision?.isHold ? 'hold' : 'normal'
}

export function firstWeek(startDay: Day, terms: Terms): Week {
  return { index: 1, startDay, budgets: everyDay(terms.baseline), terms, decision: null, chosenOn: null }
}

/** After a chosen level, only the days from that choice on say how it went. */
export function daysThatDecide<Stat extends DatedStat>(week: Week, days: readonly Stat[]): Stat[] {
  return days.filter(({ day }) => day >= (week.chosenOn ?? week.startDay))
}

export function decisionAfter(week: Week, days: readonly DatedStat[], terms: Terms): Decision {
  return decideBudget(week.index + 1, budgetOf(week), daysThatDecide(week, days), terms)
}

export function weekAfter(week: Week, days: readonly DatedStat[], terms: Terms): Week {
  const decision = decisionAfter(week, days, terms)
  const startDay = addDays(week.startDay, DAYS_IN_WEEK)
  return { index: week.index + 1, startDay, budgets: everyDay(decision.budget), terms, decision, chosenOn: null }
}

export function withLevel(week: Week, level: number, from: Day): Week {
  return { ...week, budgets: week.budgets.map((budget, position) => (week.startDay + position < from ? budget : level)) }
}

export function withChosenLevel(week: Week, level: number, from: Day): Week {
  return { ...withLevel(week, level, from), chosenOn: from }
}

/** A later decision, such as a recalculation, replaces a level that was chosen before it. */
export function withDecision(week: Week, decision: Decision, from: Day): Week {
  return { ...withLevel(week, decision.budget, from), decision, chosenOn: null }
}

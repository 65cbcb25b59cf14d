import type { Usage } from './budget'
import type { Day } from './day'
import type { ProjectedWeek } from './projection'
import type { Tracker } from './tracker'
import type { Week } from './week'
import Big from 'big.js'
import { usageOf } from './budget'
import { puffsAvoided } from './day-stat'
import { priceOfPuffs } from './money'
import { projectWeeks } from './projection'
import { todayStat } from './tracker'
import { budgetOf, weekStartOf } from './week'

export interface WeekResult {
  week: Week
  /** Over finished days. Null for a week with no data. */
  usage: Usage | null
}

export interface Outlook {
  weeks: ProjectedWeek[]
  /** Whether next week's figure follows days logged this week, or assumes that the budget is met. */
  followsLog: boolean
  nextHold: { index: number, day: Day } | null
  /** Null when the goal is already reached. */
  goal: { index: number, day: Day } | null
}

export interface Savings {
  today: Big
  week: Big
  total: Big
}

/** The latest `count` weeks, oldest first and ending with the current one. */
export function recentWeeks(tracker: Tracker, count: number): WeekResult[] {
  const first = Math.max(1, tracker.week.index - count + 1)
  return Array.from({ length: tracker.week.index - first + 1 }, (_, position) => ({
    week: tracker.weekAt(first + position),
    usage: usageOf(tracker.totalsAt(first + position).days),
  }))
}

export function outlookOf(tracker: Tracker): Outlook {
  const {
    week,
    profile: { terms, startDay },
  } = tracker
  const usage = usageOf(tracker.totalsAt(week.index).days)
  const weeks = projectWeeks({ index: week.index, budget: budgetOf(week) }, terms, usage)
  const dated = (found?: ProjectedWeek): Outlook['goal'] =>
    found ? { index: found.index, day: weekStartOf(found.index, startDay) } : null
  return {
    weeks,
    followsLog: usage !== null,
    nextHold: dated(weeks.find(({ reason }) => reason === 'hold')),
    goal: budgetOf(week) <= terms.goal ? null : dated(weeks.at(-1)),
  }
}

/** Null without costs. */
export function savingsOf(tracker: Tracker): Savings | null {
  const {
    week,
    profile: { cost, startDay },
    summary,
  } = tracker
  if (!cost)
    return null
  const avoidedToday = tracker.today < startDay ? 0 : puffsAvoided(todayStat(tracker), week.terms.baseline)
  const avoidedEarlier = tracker.totalsAt(week.index).days.reduce((sum, day) => sum + puffsAvoided(day, week.terms.baseline), 0)
  const today = priceOfPuffs(avoidedToday, cost)
  return { today, week: priceOfPuffs(avoidedEarlier + avoidedToday, cost), total: new Big(summary.saved).plus(today) }
}

import type Big from 'big.js'
import type { Usage } from './budget'
import type { Day } from './day'
import type { DatedDigest } from './day-digest'
import type { Decision } from './decision'
import type { Tracker } from './tracker'
import type { Week } from './week'
import { usageOf } from './budget'
import { isCounted } from './day-stat'
import { withAnswer } from './decision'
import { priceOfPuffs } from './money'
import { costIn } from './profile'
import { progressIn } from './progress'
import { finishedDays } from './tracker'
import { budgetOf, budgetOn, daysThatDecide, decisionAfter } from './week'
import { usageIn } from './week-results'

type DayVerdict = 'noData' | 'leftOut' | 'opened' | 'openedAsZero' | 'light' | 'noPuffs' | 'within' | 'over'

export interface ReviewedDay extends DatedDigest {
  budget: number
  verdict: DayVerdict
  /** It came before a chosen level, and so has no part in the decision. */
  isBeforeChoice: boolean
}

/** A closed week as it stands now, and the week that it set. */
export interface Review {
  week: Week
  following: Week
  decision: Decision
  days: ReviewedDay[]
  /** Over whole weeks, as in the chart. After a chosen level, the decision rests on fewer days. */
  usage: Usage | null
  usageBefore: Usage | null
  progressDays: number
  /** The days were changed after the decision was made from them. */
  isCorrected: boolean
}

/** What the rule gives this week from last week as it stands now. Null in week 1. */
export function recalculate(tracker: Tracker): Decision | null {
  if (tracker.week.index === 1)
    return null
  const previous = tracker.weekAt(tracker.week.index - 1)
  const decision = decisionAfter(previous, finishedDays(tracker, previous), tracker.week.terms)
  // An answer holds for as long as no other day has become light.
  const asked = tracker.week.decision?.question
  return asked?.answer && decision.question?.lightDays.every(day => asked.lightDays.includes(day)) ? withAnswer(decision, asked.answer) : decision
}

/** The budget that corrections to last week would give, if it differs from the one that the rule set. */
export function correctedBudget(tracker: Tracker): number | null {
  const budget = recalculate(tracker)?.budget ?? null
  return budget !== tracker.week.decision?.budget && budget !== budgetOf(tracker.week) ? budget : null
}

/** This week's decision, in last week's latest figures for as long as they give the same budget. */
export function currentDecision(tracker: Tracker): Decision | null {
  const latest = recalculate(tracker)
  return latest?.budget === tracker.week.decision?.budget ? latest : tracker.week.decision
}

/** On a week's first day, yesterday's total is the last thing that its budget waits for. */
export function followsYesterday({ today, week }: Tracker): boolean {
  return today === week.startDay && week.index > 1 && week.chosenOn === null
}

function verdictOn(stat: DatedDigest, budget: number, isAveraged: boolean, { question }: Decision): DayVerdict {
  if (!isCounted(stat))
    return stat.state === 'unknown' ? 'noData' : 'leftOut'
  if (stat.state === 'opened')
    return isAveraged ? 'openedAsZero' : 'opened'
  if (stat.state === 'noPuffs')
    return 'noPuffs'
  if (stat.total > budget)
    return 'over'
  return question?.answer !== 'yes' && question?.lightDays.includes(stat.day) && stat.total * 2 < budget ? 'light' : 'within'
}

export function reviewOf(tracker: Tracker, index: number): Review {
  const [week, following] = [tracker.weekAt(index), tracker.weekAt(index + 1)]
  const decision = (following.index === tracker.week.index ? currentDecision(tracker) : following.decision)!
  const stats = finishedDays(tracker, week)
  const deciding = daysThatDecide(week, stats)
  const decidingUsage = usageOf(deciding)
  const days = stats.map((stat) => {
    const [budget, decides] = [budgetOn(week, stat.day), deciding.includes(stat)]
    return { ...stat, budget, verdict: verdictOn(stat, budget, decides && decidingUsage !== null, decision), isBeforeChoice: !decides && isCounted(stat) }
  })
  return {
    week,
    following,
    decision,
    days,
    usage: usageIn(tracker, week),
    usageBefore: index > 1 ? usageIn(tracker, tracker.weekAt(index - 1)) : null,
    progressDays: progressIn(week, stats, null).progressDays,
    isCorrected: decidingUsage?.puffs !== decision.usage?.puffs || decidingUsage?.days !== decision.usage?.days,
  }
}

/** What `days` of a closed week have earned, and would give up while they are left out. */
export function earningsOf(tracker: Tracker, week: Week, days: readonly Day[]): { progressDays: number, saved: Big | null } {
  const cost = tracker.profile.cost && costIn(week.index, tracker.profile)
  const { progressDays, avoided } = progressIn(week, finishedDays(tracker, week).filter(({ day }) => days.includes(day)), null)
  return { progressDays, saved: cost && avoided > 0 ? priceOfPuffs(avoided, cost) : null }
}

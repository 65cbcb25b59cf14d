import type { Day } from './day'
import type { DayStat } from './day-stat'
import type { Decision } from './decision'
import type { Tracker } from './tracker'
import type { Week } from './week'
import { averageOf, usageOf } from './budget'
import { statOf } from './day-stat'
import { withAnswer } from './decision'
import { finishedDays } from './tracker'
import { budgetOf, budgetOn, decisionAfter } from './week'

const FAR_BELOW_SHARE = 0.5
const PART_DAY_SHARE = 0.75
const LOW_WEEK_SHARE = 0.6
/** Under this, halving from one day to the next is ordinary. */
const SMALL_COUNT = 10

type Doubt = 'openedOnly' | 'partDay' | 'farBelow'

export interface ReviewedDay extends DayStat {
  day: Day
  budget: number
  /** Why the day looks incomplete, if it does. */
  doubt: Doubt | null
}

/** Which days the user has left out (true) or put back (false), before anything is saved. */
export type LeftOut = Partial<Record<Day, boolean>>

function median(values: number[]): number | undefined {
  return values.sort((one, other) => one - other)[Math.floor(values.length / 2)]
}

function doubtAbout(stat: DayStat, usual: number, isPartDay: boolean): Doubt | null {
  if (stat.state === 'opened')
    return 'openedOnly'
  if (stat.state !== 'logged')
    return null
  if (isPartDay && stat.total < usual * PART_DAY_SHARE)
    return 'partDay'
  return usual >= SMALL_COUNT && stat.total < usual * FAR_BELOW_SHARE ? 'farBelow' : null
}

export function reviewDays(tracker: Tracker, week: Week): ReviewedDay[] {
  const stats = finishedDays(tracker, week)
  return stats.map((stat) => {
    const { day } = stat
    const budget = budgetOn(week, day)
    const others = stats.filter(other => other !== stat && other.state === 'logged').map(other => other.total)
    const isPartDay = day === tracker.profile.startDay && !stat.isStated
    return { ...stat, budget, doubt: doubtAbout(stat, median(others) ?? budget, isPartDay) }
  })
}

/** Logging half of every day makes no single day stand out. */
export function looksUnderLogged(week: Week, days: readonly DayStat[]): boolean {
  const usage = usageOf(days)
  const hasEntries = days.some(day => day.state === 'logged')
  return usage !== null && hasEntries && budgetOf(week) >= SMALL_COUNT && averageOf(usage) <= budgetOf(week) * LOW_WEEK_SHARE
}

export function hasDoubtsAboutLastWeek(tracker: Tracker): boolean {
  if (!tracker.week.decision?.usage)
    return false
  const week = tracker.weekAt(tracker.week.index - 1)
  const days = reviewDays(tracker, week)
  return days.some(({ doubt }) => doubt) || looksUnderLogged(week, days)
}

/** What the rule gives this week from last week as it stands now, with `leftOut` applied. Null in week 1. */
export function recalculate(tracker: Tracker, leftOut: LeftOut = {}): Decision | null {
  if (tracker.week.index === 1)
    return null
  const previous = tracker.weekAt(tracker.week.index - 1)
  const days = finishedDays(tracker, previous).map((stat) => {
    const { day } = stat
    const choice = leftOut[day]
    return choice === undefined ? stat : { ...statOf({ ...tracker.logOn(day), isLeftOut: choice }), day }
  })
  const decision = decisionAfter(previous, days, tracker.week.terms)
  // An answer holds for as long as no other day has become light.
  const asked = tracker.week.decision?.question
  return asked?.answer && decision.question?.lightDays.every(day => asked.lightDays.includes(day)) ? withAnswer(decision, asked.answer) : decision
}

/** The budget that corrections to last week would give, if it differs from the one that the rule set. */
export function correctedBudget(tracker: Tracker): number | null {
  const budget = recalculate(tracker)?.budget ?? null
  return budget !== tracker.week.decision?.budget && budget !== budgetOf(tracker.week) ? budget : null
}

export function isLeftOut({ day, state }: ReviewedDay, leftOut: LeftOut): boolean {
  return leftOut[day] ?? state === 'notFullyLogged'
}

/** Keeps only choices that differ from what is saved, so that a day put back keeps its No puffs mark. */
export function withLeftOut(days: readonly ReviewedDay[], choices: LeftOut): LeftOut {
  const changed = days.filter(day => day.state !== 'unknown' && isLeftOut(day, choices) !== isLeftOut(day, {}))
  return Object.fromEntries(changed.map(({ day }) => [day, choices[day]]))
}

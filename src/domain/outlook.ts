import type { Terms } from './budget'
import type { Day } from './day'
import type { ProjectedWeek } from './projection'
import type { Tracker } from './tracker'
import { projectWeeks } from './projection'
import { finishedDays } from './tracker'
import { budgetOf, decisionAfter, weekStartOf } from './week'

export interface Outlook {
  weeks: ProjectedWeek[]
  /** Whether next week's figure follows days logged this week, or assumes that the budget is met. */
  followsLog: boolean
  /** Next week's budget after a yes, if the days so far would raise the question. */
  ifComplete: number | null
  nextHold: { index: number, day: Day } | null
  /** Null when the goal is already reached. */
  goal: { index: number, day: Day } | null
}

export function outlookOf(tracker: Tracker, terms: Terms = tracker.profile.terms): Outlook {
  const { week, profile: { startDay } } = tracker
  const next = decisionAfter(week, finishedDays(tracker, week), terms)
  const followsLog = next.usage !== null && next.question === null
  const weeks = projectWeeks({ index: week.index, budget: budgetOf(week) }, terms, followsLog ? next : undefined)
  const dated = (found?: ProjectedWeek): Outlook['goal'] =>
    found ? { index: found.index, day: weekStartOf(found.index, startDay) } : null
  return {
    weeks,
    followsLog,
    ifComplete: next.question?.ifComplete.budget ?? null,
    nextHold: dated(weeks.find(({ reason }) => reason === 'hold')),
    goal: budgetOf(week) <= terms.goal ? null : dated(weeks.at(-1)),
  }
}

import type { Changes } from './changes'
import type { DatedLog } from './day-log'
import type { Answer, Decision } from './decision'
import type { Tracker } from './tracker'
import { markOf, setMark } from './day-log'
import { withAnswer } from './decision'
import { recalculate } from './review'
import { withDecision } from './week'

/**
 * This week's decision, if it has a question about light days that no chosen level has overtaken. Its figures follow corrections to last week,
 * except after a yes, which changed those days itself.
 */
export function questionedDecision(tracker: Tracker): Decision | null {
  const { decision, chosenOn } = tracker.week
  if (!decision?.question || chosenOn !== null)
    return null
  const latest = decision.question.answer === 'yes' ? decision : recalculate(tracker)
  return latest?.question ? latest : null
}

/** Yes marks the empty days No puffs. Taking a yes back clears those marks again. */
export function changesForAnswer(tracker: Tracker, answer: Answer | null): Changes | null {
  const decision = questionedDecision(tracker)
  if (!decision?.question)
    return null
  const mark = answer === 'yes' ? 'noPuffs' : null
  const logs = decision.question.emptyDays
    .filter(day => markOf(tracker.logOn(day)) === (mark ? null : 'noPuffs'))
    .map((day): DatedLog => [day, setMark(tracker.logOn(day), mark)])
  return { logs, week: withDecision(tracker.week, withAnswer(decision, answer), tracker.planDay) }
}

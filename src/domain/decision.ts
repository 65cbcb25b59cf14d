import type { Outcome, Terms, Usage } from './budget'
import type { Day } from './day'
import type { DatedStat } from './day-stat'
import { isHoldWeek, nextBudget, plannedBudget, usageOf } from './budget'
import { isConfirmed, isCounted } from './day-stat'

/** With fewer days than this, even stated ones are too little to go on. */
const ENOUGH_DAYS = 3
/** A cut that goes no further than this past the planned one is not worth a question. */
const SMALL_GAP = 2

export const ANSWERS = ['yes', 'no'] as const
export type Answer = (typeof ANSWERS)[number]

/** "Were these days complete?" */
export interface Question {
  lightDays: Day[]
  /** The light days that Yes marks No puffs. */
  emptyDays: Day[]
  planned: Outcome
  ifComplete: Outcome
  answer: Answer | null
}

/** How a week's budget was set, with what is needed to explain it. */
export interface Decision extends Outcome {
  isHold: boolean
  previousBudget: number
  usage: Usage | null
  question: Question | null
  /** A few light days that were not worth a question. They prove nothing either. */
  isThin: boolean
}

export function lightDaysIn(days: readonly DatedStat[], budget: number): DatedStat[] {
  const counted = days.filter(isCounted)
  return counted.filter(({ total, isStated }) => total * 2 < budget && !(isStated && counted.length >= ENOUGH_DAYS))
}

/** The weekly rule. A cut that rests on light days waits for a yes. */
export function decideBudget(index: number, previousBudget: number, days: readonly DatedStat[], terms: Terms): Decision {
  const usage = usageOf(days)
  const basis = { isHold: isHoldWeek(index, terms), previousBudget, usage }
  const ifComplete = nextBudget(index, previousBudget, usage, terms)
  const planned = plannedBudget(index, previousBudget, terms)
  const light = lightDaysIn(days, previousBudget)
  if (light.length === 0 || planned.budget - ifComplete.budget <= SMALL_GAP)
    return { ...basis, ...ifComplete, question: null, isThin: usage !== null && light.length > 0 && days.filter(isConfirmed).length < ENOUGH_DAYS }
  const lightDays = light.map(({ day }) => day)
  const emptyDays = light.filter(({ state }) => state === 'opened').map(({ day }) => day)
  return { ...basis, ...planned, question: { lightDays, emptyDays, planned, ifComplete, answer: null }, isThin: false }
}

export function withAnswer(decision: Decision, answer: Answer | null): Decision {
  const { question } = decision
  return question ? { ...decision, ...(answer === 'yes' ? question.ifComplete : question.planned), question: { ...question, answer } } : decision
}

/** Whether the budget can earn a milestone: a logged week, beyond doubt, lowered it or stayed within it. */
export function isAchieved({ usage, question, isThin, budget, previousBudget }: Decision): boolean {
  if (!usage || isThin || (question && question.answer !== 'yes'))
    return false
  return budget < previousBudget || usage.puffs <= previousBudget * usage.days
}

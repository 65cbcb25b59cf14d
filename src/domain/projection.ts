import type { Outcome, Terms } from './budget'
import { plannedBudget } from './budget'

export interface ProjectedWeek extends Outcome {
  index: number
}

/** The weeks after `from`, up to the one that reaches the goal. Unless `next` is given, each budget is met exactly. */
export function projectWeeks(from: { index: number, budget: number }, terms: Terms, next?: Outcome): ProjectedWeek[] {
  const weeks: ProjectedWeek[] = []
  let { index, budget } = from
  do {
    index++
    const outcome = (weeks.length === 0 && next) || plannedBudget(index, budget, terms)
    budget = outcome.budget
    weeks.push({ index, budget, reason: outcome.reason })
  } while (budget > terms.goal)
  return weeks
}

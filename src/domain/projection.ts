import type { Step, Terms, Usage } from './budget'
import { nextStep } from './budget'

export interface ProjectedWeek extends Step {
  index: number
}

/**
 * The weeks after `from`, up to the one that reaches the goal.
 * The first follows `usage` if there is any; the rest assume that each budget is met exactly.
 */
export function projectWeeks(from: { index: number, budget: number }, terms: Terms, usage: Usage | null = null): ProjectedWeek[] {
  const weeks: ProjectedWeek[] = []
  let { index, budget } = from
  do {
    const used = (weeks.length === 0 && usage) || { puffs: budget, days: 1 }
    const step = nextStep(++index, budget, used, terms)
    weeks.push({ ...step, index })
    budget = step.budget
  } while (budget > terms.goal)
  return weeks
}

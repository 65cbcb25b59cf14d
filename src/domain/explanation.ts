import type { Decision } from './decision'
import { averageOf } from './budget'

type Basis = 'averaged' | 'doubted' | 'nothing'
type Step = 'taper' | 'capped' | 'holdLevel' | 'holdAverage' | 'lastSteps' | 'goal' | 'maintaining' | 'raisedGoal'

interface Explanation {
  sentences: (Basis | Step | 'rose')[]
  figures: { average: number, count: number, previous: number, budget: number, pct: number }
}

function basisOf({ usage, question, reason }: Decision): Basis[] {
  if (question && question.answer !== 'yes')
    return ['doubted']
  if (usage)
    return ['averaged']
  return reason === 'maintaining' ? [] : ['nothing']
}

function stepOf({ reason, budget, previousBudget }: Decision): Step {
  if (reason === 'hold')
    return budget === previousBudget ? 'holdLevel' : 'holdAverage'
  return reason === 'maintaining' && budget > previousBudget ? 'raisedGoal' : reason
}

/** Which sentences tell how a budget came about: what the rule started from, and what it did with that. */
export function explain(decision: Decision, pacePct: number): Explanation {
  const { usage, reason, budget, previousBudget: previous } = decision
  return {
    sentences: [...basisOf(decision), stepOf(decision), ...(budget > previous && reason !== 'maintaining' ? (['rose'] as const) : [])],
    figures: { average: usage ? averageOf(usage) : 0, count: usage?.days ?? 0, previous, budget, pct: pacePct },
  }
}

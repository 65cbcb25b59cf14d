import type { DayStat } from './day-stat'
import { isConfirmed, isCounted } from './day-stat'

/** The settings that shape a week. Each week keeps the ones that were in force. */
export interface Terms {
  baseline: number
  goal: number
  pacePct: number
  holdEvery: number
}

/** A week's puffs over its counted days: the average, kept as an exact fraction. */
export interface Usage {
  puffs: number
  days: number
}

export const STEP_REASONS = ['taper', 'capped', 'hold', 'lastSteps', 'goal', 'maintaining'] as const

/** One application of the weekly rule, with what is needed to explain it. */
export interface Step {
  budget: number
  isHold: boolean
  reason: (typeof STEP_REASONS)[number]
  previousBudget: number
  usage: Usage | null
}

const MAX_RISE_PCT = 20

/** Null when nothing was logged: opens alone would read as a week of zero puffs. */
export function usageOf(days: readonly DayStat[]): Usage | null {
  if (!days.some(isConfirmed))
    return null
  const counted = days.filter(isCounted)
  return { puffs: counted.reduce((sum, day) => sum + day.total, 0), days: counted.length }
}

export function averageOf({ puffs, days }: Usage): number {
  return puffs / days
}

/** Rounded down, so that a cut is never overstated. Negative for a budget above the baseline. */
export function cutPct(budget: number, { baseline }: Terms): number {
  return Math.floor(((baseline - budget) * 100) / baseline)
}

function isHoldWeek(index: number, { holdEvery }: Terms): boolean {
  return index % holdEvery === 0
}

/** Whole numbers throughout, because floating point rounds 232.5 the wrong way. */
function divideHalfUp(numerator: number, denominator: number): number {
  return Math.floor((2 * numerator + denominator) / (2 * denominator))
}

function applyFormula(previousBudget: number, usage: Usage | null, pacePct: number | null): Pick<Step, 'budget' | 'reason'> {
  const { puffs, days } = usage ?? { puffs: previousBudget, days: 1 }
  const allowed = previousBudget * days
  if (pacePct === null) {
    return { budget: divideHalfUp(Math.min(puffs, allowed), days), reason: 'hold' }
  }

  const ceiling = allowed * (100 + MAX_RISE_PCT)
  const budget = divideHalfUp(Math.min(puffs * 100, ceiling) * (100 - pacePct), days * 100 * 100)
  // At small budgets rounding cancels the cut, which would stall someone who meets every budget.
  if (usage && puffs <= allowed && budget >= previousBudget)
    return { budget: previousBudget - 1, reason: 'lastSteps' }
  return { budget, reason: puffs * 100 > ceiling ? 'capped' : 'taper' }
}

/** The weekly rule: the budget for week `index`, from the week before it. */
export function nextStep(index: number, previousBudget: number, usage: Usage | null, terms: Terms): Step {
  const isHold = isHoldWeek(index, terms)
  const basis = { isHold, previousBudget, usage }
  if (previousBudget <= terms.goal)
    return { ...basis, budget: terms.goal, reason: 'maintaining' }
  const formula = applyFormula(previousBudget, usage, isHold ? null : terms.pacePct)
  return formula.budget <= terms.goal ? { ...basis, budget: terms.goal, reason: 'goal' } : { ...basis, ...formula }
}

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

export const BUDGET_REASONS = ['taper', 'capped', 'hold', 'lastSteps', 'goal', 'maintaining'] as const

/** A budget, and the part of the rule that gave it. */
export interface Outcome {
  budget: number
  reason: (typeof BUDGET_REASONS)[number]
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

export function directionOf(figure: number, before: number): 'down' | 'same' | 'up' {
  if (figure === before)
    return 'same'
  return figure < before ? 'down' : 'up'
}

/** Rounded down, so that a cut is never overstated. Negative for a budget above the baseline. */
export function cutPct(budget: number, { baseline }: Terms): number {
  return Math.floor(((baseline - budget) * 100) / baseline)
}

export function isHoldWeek(index: number, { holdEvery }: Terms): boolean {
  return index % holdEvery === 0
}

/** Whole numbers throughout, because floating point rounds 232.5 the wrong way. */
function divideHalfUp(numerator: number, denominator: number): number {
  return Math.floor((2 * numerator + denominator) / (2 * denominator))
}

function applyFormula(previousBudget: number, usage: Usage | null, pacePct: number | null): Outcome {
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

/** The weekly formula: the budget for week `index`, taking `usage` at its word. */
export function nextBudget(index: number, previousBudget: number, usage: Usage | null, terms: Terms): Outcome {
  if (previousBudget <= terms.goal)
    return { budget: terms.goal, reason: 'maintaining' }
  const outcome = applyFormula(previousBudget, usage, isHoldWeek(index, terms) ? null : terms.pacePct)
  return outcome.budget <= terms.goal ? { budget: terms.goal, reason: 'goal' } : outcome
}

/** The budget for someone who met the previous one exactly. */
export function plannedBudget(index: number, previousBudget: number, terms: Terms): Outcome {
  return nextBudget(index, previousBudget, { puffs: previousBudget, days: 1 }, terms)
}

import type { Ledger } from './ledger'
import type { Range } from './limits'
import { averageOf } from './budget'
import { BASELINE } from './limits'
import { budgetBeforeBreak } from './prompts'

export interface LevelChoice {
  source: 'beforeBreak' | 'lastWeek' | 'baseline'
  level: number
}

export function levelRange({ week }: Ledger): Range {
  return { min: week.terms.goal, max: BASELINE.max }
}

/** Levels that the user is likely to want to continue from. */
export function levelChoices(ledger: Ledger): LevelChoice[] {
  const { min, max } = levelRange(ledger)
  const usage = ledger.week.step?.usage
  const candidates = [
    ['beforeBreak', budgetBeforeBreak(ledger)],
    ['lastWeek', usage ? Math.round(averageOf(usage)) : null],
    ['baseline', ledger.profile.terms.baseline],
  ] as const
  return candidates.flatMap(([source, level]) => (level !== null && level >= min && level <= max ? [{ source, level }] : []))
}

import type { Range } from './limits'
import type { Tracker } from './tracker'
import { averageOf } from './budget'
import { BASELINE } from './limits'
import { budgetBeforeBreak } from './prompts'

export interface LevelChoice {
  source: 'beforeBreak' | 'lastWeek' | 'baseline'
  level: number
}

export function levelRange({ week }: Tracker): Range {
  return { min: week.terms.goal, max: BASELINE.max }
}

/** Levels that the user is likely to want to continue from. */
export function levelChoices(tracker: Tracker): LevelChoice[] {
  const { min, max } = levelRange(tracker)
  const usage = tracker.week.decision?.usage
  const candidates = [
    ['beforeBreak', budgetBeforeBreak(tracker)],
    ['lastWeek', usage ? Math.round(averageOf(usage)) : null],
    ['baseline', tracker.profile.terms.baseline],
  ] as const
  return candidates.flatMap(([source, level]) => (level !== null && level >= min && level <= max ? [{ source, level }] : []))
}

import type { Day } from './day'

const TARGETS = {
  logs: [1],
  tags: [1],
  daysWithLog: [7, 30],
  noPuffDays: [1],
  progressDays: [1, 3, 10, 25, 50, 100, 200],
  loggedWeeks: [1, 4, 12, 26],
  holdWeeks: [1],
  fullWeeks: [1],
  bestCutPct: [10, 25, 50, 75, 90],
  goalsReached: [1],
  cravingsPassed: [1, 10, 25, 50],
  saved: [10, 50, 100, 500],
} as const

export type Measure = keyof typeof TARGETS
export type Measures = Partial<Record<Measure, number>>

export interface Milestone {
  key: string
  measure: Measure
  target: number
}

/** When a milestone was earned. One for money also keeps the currency of that day. */
export interface Award {
  day: Day
  currency?: string
}

/** By milestone key. */
export type Earned = Record<string, Award>

export const MILESTONES: Milestone[] = (Object.keys(TARGETS) as Measure[]).flatMap(measure =>
  TARGETS[measure].map(target => ({ key: `${measure}-${target}`, measure, target })),
)

function newlyEarned(earned: Earned, measures: Measures): Milestone[] {
  return MILESTONES.filter(({ key, measure, target }) => (measures[measure] ?? 0) >= target && !(key in earned))
}

/** `earned` itself when the measures add nothing. */
export function withAwards(earned: Earned, measures: Measures, day: Day, currency: string): Earned {
  const awards = newlyEarned(earned, measures).map(({ key, measure }) => [key, measure === 'saved' ? { day, currency } : { day }])
  return awards.length === 0 ? earned : { ...earned, ...Object.fromEntries(awards) }
}

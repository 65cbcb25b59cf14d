import { MINUTE_MS } from './day'

export const CRAVING_OUTCOMES = ['passed', 'puffed', 'abandoned'] as const
export const URGE_LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const
export const WAVE_MS = 10 * MINUTE_MS
export const BREATH_CYCLES = 5

const BREATH_PHASES = [
  { name: 'in', ms: 4000 },
  { name: 'hold', ms: 4000 },
  { name: 'out', ms: 6000 },
] as const
const CYCLE_MS = BREATH_PHASES.reduce((sum, phase) => sum + phase.ms, 0)

export interface Craving {
  /** Also its id. */
  startedAt: number
  intensityStart: number | null
  intensityEnd: number | null
  /** `abandoned` until the user says otherwise, so that a closed app leaves a true record. */
  outcome: (typeof CRAVING_OUTCOMES)[number]
  usedContact: boolean
}

interface Breath {
  phase: (typeof BREATH_PHASES)[number]['name']
  cycle: number
  remainingMs: number
}

/** Null once every cycle is done. */
export function breathAt(elapsedMs: number): Breath | null {
  const cycle = Math.floor(elapsedMs / CYCLE_MS) + 1
  let remainingMs = -(elapsedMs % CYCLE_MS)
  const phase = BREATH_PHASES.find(({ ms }) => (remainingMs += ms) > 0)!
  return cycle > BREATH_CYCLES ? null : { phase: phase.name, cycle, remainingMs }
}

export function newCraving(startedAt: number): Craving {
  return { startedAt, intensityStart: null, intensityEnd: null, outcome: 'abandoned', usedContact: false }
}

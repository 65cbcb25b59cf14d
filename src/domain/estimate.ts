import Big from 'big.js'

export const MAX_DAYS_PER_UNIT = 365
export const TIMES_A_DAY = { min: 1, max: 500 }
export const PUFFS_EACH_TIME = { min: 1, max: 200 }

export function estimateFromUnit(puffsPerUnit: number, daysItLasts: string): number {
  return Math.max(1, new Big(puffsPerUnit).div(daysItLasts).round().toNumber())
}

export function estimateFromHabit(timesADay: number, puffsEachTime: number): number {
  return timesADay * puffsEachTime
}

export interface Range {
  min: number
  max: number
}

export const BASELINE: Range = { min: 1, max: 1500 }
export const ENTRY_COUNT: Range = { min: 1, max: 200 }
export const DAY_TOTAL: Range = { min: 0, max: 10_000 }
export const COUNTER_READING: Range = { min: 0, max: 9_999_999 }
export const PACE_PCT: Range = { min: 1, max: 25 }
export const PUFFS_PER_UNIT: Range = { min: 1, max: 100_000 }
export const PHONE_DIGITS: Range = { min: 5, max: 20 }
export const MAX_PRICE = 100_000_000
export const MAX_TRIGGER_NAME = 24
export const MAX_CONTACT_NAME = 40
export const BACKDATE_DAYS = 7
export const MAX_COUNTER_GAP_DAYS = 31
export const DAY_END_HOURS = [0, 1, 2, 3, 4, 5, 6] as const

export const FREE_PACES = [5, 10, 15] as const
export const HOLD_INTERVALS = [3, 4, 5, 6] as const
export const FREE_HOLD_INTERVAL = 4

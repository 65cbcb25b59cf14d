import type { Day } from './day'

/** The last reading of a device's own puff counter. */
export interface CounterReading {
  reading: number
  at: number
  day: Day
}

import type { Moment } from '@/domain/day'
import type { Clock } from '@/domain/entry-rules'
import { getCalendars } from 'expo-localization'
import { MINUTE_MS } from '@/domain/day'

/** Offsets change only on the quarter hour, so one look-up serves many taps. */
const OFFSET_STEP_MS = 15 * MINUTE_MS

let zone: string | null = null
let zoneClock: Intl.DateTimeFormat | null = null
let lastLookUp = { step: Number.NaN, offset: 0 }

function clockIn(timeZone: string | null): Intl.DateTimeFormat | null {
  const digits = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' } as const
  try {
    return timeZone ? new Intl.DateTimeFormat('en-US', { ...digits, timeZone, hour12: false }) : null
  }
  catch {
    // Hermes rejects some names that phones report (facebook/hermes#1607). `Date` still has the zone from launch.
    return null
  }
}

function lookUpOffset(at: number): number {
  const shown = zoneClock?.format(at)
  if (!shown)
    return 0 - new Date(at).getTimezoneOffset()
  const [month = 1, day, year = 0, hour = 0, minute] = shown.match(/\d+/g)!.map(Number)
  // On iOS the phone's own 12-hour setting can override the format that is asked for.
  const hourOfDay = /[ap]m/i.test(shown) ? (hour % 12) + (/pm/i.test(shown) ? 12 : 0) : hour % 24
  return Math.round((Date.UTC(year, month - 1, day, hourOfDay, minute) - at) / MINUTE_MS)
}

/** Hermes keeps `Date` in the old zone until a restart, so the zone comes from the phone instead. */
export function refreshZone(): void {
  const { timeZone } = getCalendars()[0]
  if (timeZone !== zone) {
    zone = timeZone
    zoneClock = clockIn(timeZone)
    lastLookUp = { step: Number.NaN, offset: 0 }
  }
}

export function offsetAt(at: number): number {
  const step = Math.floor(at / OFFSET_STEP_MS)
  if (step !== lastLookUp.step) {
    lastLookUp = { step, offset: lookUpOffset(step * OFFSET_STEP_MS) }
  }
  return lastLookUp.offset
}

export function now(): Moment {
  const at = Date.now()
  return { at, offset: offsetAt(at) }
}

export function clock(): Clock {
  return { now: now(), offsetAt }
}

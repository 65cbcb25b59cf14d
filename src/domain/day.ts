export const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS
export const DAYS_IN_WEEK = 7

/** A calendar date, counted from 1 January 1970. It has no zone, so daylight saving cannot skew its arithmetic. */
export type Day = number & { readonly calendarDay: unique symbol }

/** An instant, with the UTC offset in minutes that applied where it happened. */
export interface Moment {
  at: number
  offset: number
}

/** What a calendar and a wall clock show. */
export interface WallTime {
  day: Day
  minute: number
}

export function addDays(day: Day, count: number): Day {
  return (day + count) as Day
}

export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, position) => addDays(first, position))
}

export function dayOf({ at, offset }: Moment): Day {
  return Math.floor((at + offset * MINUTE_MS) / DAY_MS) as Day
}

export function wallTimeOf(moment: Moment): WallTime {
  const day = dayOf(moment)
  return { day, minute: Math.floor((moment.at - day * DAY_MS) / MINUTE_MS) + moment.offset }
}

/** The wall time as a UTC timestamp, which is how pickers take a time with no zone. */
export function wallStamp({ day, minute }: WallTime): number {
  return day * DAY_MS + minute * MINUTE_MS
}

/** A wall time that occurs twice takes its first instant. One that the clocks skip keeps the earlier offset. */
export function momentAt(wall: WallTime, offsetAt: (instant: number) => number): Moment {
  const stamp = wallStamp(wall)
  const withOffset = (offset: number): Moment => ({ at: stamp - offset * MINUTE_MS, offset })
  const before = withOffset(offsetAt(stamp - DAY_MS))
  const after = withOffset(offsetAt(stamp + DAY_MS))
  return [before, after].find(moment => offsetAt(moment.at) === moment.offset) ?? before
}

export function isoDate(day: Day): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10)
}

export function dayFromIso(date: string): Day {
  return (Date.parse(date) / DAY_MS) as Day
}

/** A minute of the day as `HH:mm`. */
export function clockText(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map(part => String(part).padStart(2, '0')).join(':')
}

export function minuteFromClockText(text: string): number {
  return Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5))
}

export const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS
export const DAYS_IN_WEEK = 7

/** A date on the calendar, counted from 1 January 1970. It has no zone, so daylight saving cannot skew its arithmetic. */
export type CalendarDate = number & { readonly calendarDate: unique symbol }

/** A tracking day, numbered as the date on which it begins. It can run past midnight. */
export type Day = number & { readonly trackingDay: unique symbol }

/** An instant, with the UTC offset in minutes that applied where it happened. */
export interface Moment {
  at: number
  offset: number
}

/** What a calendar and a wall clock show. */
export interface WallTime {
  date: CalendarDate
  minute: number
}

/** What a wall clock shows during a tracking day. */
export interface DayTime {
  day: Day
  minute: number
}

export interface DayEnd {
  hour: number
  /** A day that had already begun when the hour was moved later. Its early hours stay its own. */
  begunDay: Day | null
}

export const MIDNIGHT: DayEnd = { hour: 0, begunDay: null }

export function addDays(day: Day, count: number): Day {
  return (day + count) as Day
}

export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, position) => addDays(first, position))
}

export function wallTimeOf({ at, offset }: Moment): WallTime {
  const date = Math.floor((at + offset * MINUTE_MS) / DAY_MS) as CalendarDate
  return { date, minute: Math.floor((at - date * DAY_MS) / MINUTE_MS) + offset }
}

function dayAtWallTime({ date, minute }: WallTime, { hour, begunDay }: DayEnd): Day {
  return (minute < hour * 60 && date !== (begunDay as number | null) ? date - 1 : date) as Day
}

export function dayOf(moment: Moment, dayEnd: DayEnd): Day {
  return dayAtWallTime(wallTimeOf(moment), dayEnd)
}

/** A time before the day's end falls on the next date. */
export function wallTimeDuring({ day, minute }: DayTime, dayEnd: DayEnd): WallTime {
  const sameDate = { date: day as number as CalendarDate, minute }
  return dayAtWallTime(sameDate, dayEnd) === day ? sameDate : { date: (day + 1) as CalendarDate, minute }
}

/** Never takes today back a date. */
export function withEndHour(dayEnd: DayEnd, hour: number, now: Moment): DayEnd {
  const today = dayOf(now, dayEnd)
  return { hour, begunDay: dayOf(now, { hour, begunDay: null }) < today ? today : null }
}

/** A wall time that occurs twice takes its first instant. One that the clocks skip keeps the earlier offset. */
export function momentAt({ date, minute }: WallTime, offsetAt: (instant: number) => number): Moment {
  const stamp = date * DAY_MS + minute * MINUTE_MS
  const withOffset = (offset: number): Moment => ({ at: stamp - offset * MINUTE_MS, offset })
  const before = withOffset(offsetAt(stamp - DAY_MS))
  const after = withOffset(offsetAt(stamp + DAY_MS))
  return [before, after].find(moment => offsetAt(moment.at) === moment.offset) ?? before
}

export function isoDate(day: Day | CalendarDate): string {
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

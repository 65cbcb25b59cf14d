import type { Day } from '@/domain/day'
import type { DayLog } from '@/domain/day-log'
import type { Profile } from '@/domain/profile'
import type { WeekTotals } from '@/domain/tally'
import type { Summary } from '@/domain/tracker'
import type { Week } from '@/domain/week'
import { addDays, DAYS_IN_WEEK } from '@/domain/day'
import { EMPTY_LOG } from '@/domain/day-log'
import { statOf } from '@/domain/day-stat'
import { savedThrough } from '@/domain/money'
import { lastPuffAt, usualHours } from '@/domain/pacing'
import { addWeek, emptyTally, finishDay } from '@/domain/tally'
import { daysOf, firstWeek, weekAfter, weekIndexOn, withLevel } from '@/domain/week'
import { KEYS } from '@/lib/storage/keys'
import { read, write } from '@/lib/storage/records'

/** The stored weeks and the totals cached from the log. Whatever is missing is worked out again. */
export interface Books {
  profile: Profile
  /** The first day that is not finished. */
  openDay: Day
}

export function logOn(day: Day): DayLog {
  return read(KEYS.log(day)) ?? EMPTY_LOG
}

export function planWeek(books: Books, index: number, terms = books.profile.terms): Week {
  const { startDay } = books.profile
  const week
    = index === 1 ? firstWeek(startDay, terms) : weekAfter(weekAt(books, index - 1), totalsAt(books, index - 1).days, terms)
  write(KEYS.week(index), week)
  return week
}

/** The week after a damaged one remembers its budget, and has nearer terms than today's. */
function rebuildWeek(books: Books, index: number): Week {
  const next = index < weekIndexOn(books.openDay, books.profile.startDay) ? read(KEYS.week(index + 1)) : undefined
  const planned = planWeek(books, index, next?.terms)
  if (!next?.step)
    return planned
  const week = withLevel(planned, next.step.previousBudget, planned.startDay)
  write(KEYS.week(index), week)
  return week
}

export function weekAt(books: Books, index: number): Week {
  return read(KEYS.week(index)) ?? rebuildWeek(books, index)
}

/** Reads the log only for stale days; the others keep their cached figures. */
export function totalUp(books: Books, index: number, isStale: (day: Day) => boolean): WeekTotals {
  const { startDay } = books.profile
  const week = weekAt(books, index)
  const cached = read(KEYS.totals(index))?.days ?? []
  const days = daysOf(week)
    .filter(day => day < books.openDay)
    .map((day, position) => (!isStale(day) && cached[position]) || finishDay(logOn(day), day === startDay))
  const totals = { days, tally: addWeek(index === 1 ? emptyTally(startDay) : totalsAt(books, index - 1).tally, week, days) }
  write(KEYS.totals(index), totals)
  return totals
}

export function totalsAt(books: Books, index: number): WeekTotals {
  return read(KEYS.totals(index)) ?? totalUp(books, index, () => true)
}

export function summarise(books: Books): Summary {
  const { profile, openDay } = books
  const index = weekIndexOn(openDay, profile.startDay)
  const { days, tally } = totalsAt(books, index)
  const recentDays = [...(index > 1 ? totalsAt(books, index - 1).days : []), ...days].slice(-DAYS_IN_WEEK)
  const yesterday = logOn(addDays(openDay, -1))
  const summary = {
    day: openDay,
    tally,
    saved: savedThrough(index, profile, week => (week < 1 ? 0 : totalsAt(books, week).tally.avoided)).toFixed(),
    usualHours: usualHours(recentDays),
    lastPuffAt: lastPuffAt(yesterday.entries),
    yesterday: openDay > profile.startDay ? statOf(yesterday) : null,
  }
  write(KEYS.summary, summary)
  return summary
}

/** Brings the caches up to date after finished days, or this week's budget, have changed. */
export function retotal(books: Books, changedDays: readonly Day[]): Summary {
  const { startDay } = books.profile
  const first = weekIndexOn(Math.min(books.openDay, ...changedDays) as Day, startDay)
  for (let index = Math.max(1, first); index <= weekIndexOn(books.openDay, startDay); index++)
    totalUp(books, index, day => changedDays.includes(day))
  return summarise(books)
}

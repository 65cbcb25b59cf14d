import type { Day } from './day'
import type { DayMark, Entry } from './day-log'
import type { DayStat } from './day-stat'
import type { Tracker } from './tracker'
import { daysFrom } from './day'
import { markOf } from './day-log'
import { statOf } from './day-stat'
import { budgetFor } from './tracker'

export interface DayRow {
  type: 'day'
  day: Day
  stat: DayStat
  mark: DayMark | null
  budget: number | null
  isFolded: boolean
}

export interface EntryRow {
  type: 'entry'
  day: Day
  entry: Entry
  isLast: boolean
}

/** Newest first: every day of the plan, and any day outside it that holds entries. */
export function historyDays(tracker: Tracker): Day[] {
  const {
    today,
    profile: { startDay },
  } = tracker
  const planDays = today < startDay ? [] : daysFrom(startDay, today - startDay + 1)
  const outside = tracker.storedDays().filter(day => (day < startDay || day > today) && tracker.logOn(day).entries.length > 0)
  return [...planDays, ...outside].sort((one, other) => other - one)
}

function historyRows(tracker: Tracker, day: Day, isFolded: boolean): (DayRow | EntryRow)[] {
  const log = tracker.logOn(day)
  const header: DayRow = { type: 'day', day, stat: statOf(log), mark: markOf(log), budget: budgetFor(tracker, day), isFolded }
  const entries = isFolded
    ? []
    : log.entries.map((entry, position): EntryRow => ({ type: 'entry', day, entry, isLast: position === 0 }))
  return [header, ...entries.reverse()]
}

/** Rows for as many whole days as it takes to reach `wanted`, so that older days stay unread. */
export function historyPage(tracker: Tracker, days: readonly Day[], folded: readonly Day[], wanted: number): (DayRow | EntryRow)[] {
  const rows: (DayRow | EntryRow)[][] = []
  for (let count = 0; count < wanted && rows.length < days.length; count += rows.at(-1)!.length) {
    const day = days[rows.length]!
    rows.push(historyRows(tracker, day, folded.includes(day)))
  }
  return rows.flat()
}

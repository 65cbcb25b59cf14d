import type { Day } from './day'
import type { DayLog, DayMark, Entry } from './day-log'
import type { DayStat } from './day-stat'
import type { Run } from './runs'
import type { Tracker } from './tracker'
import { daysFrom } from './day'
import { markOf, untimedIn } from './day-log'
import { statOf } from './day-stat'
import { checkDayToState } from './entry-rules'
import { latestRuns } from './runs'
import { budgetFor } from './tracker'

export interface DayRow {
  type: 'day'
  day: Day
  stat: DayStat
  mark: DayMark | null
  budget: number | null
  isFolded: boolean
}

interface LineRow {
  day: Day
  /** The last line of its day. */
  isLast: boolean
}

export interface EntryRow extends LineRow {
  type: 'entry'
  entry: Entry
  isInRun: boolean
}

export interface RunRow extends LineRow {
  type: 'run'
  run: Run
  isOpen: boolean
}

/** All of a day's puffs that have no time. */
export interface UntimedRow extends LineRow {
  type: 'untimed'
  entries: Entry[]
}

export type HistoryRow = DayRow | EntryRow | RunRow | UntimedRow

/** What the user has folded and opened. */
interface HistoryView {
  folded: readonly Day[]
  /** Every entry of the open runs, so that a run stays open when its first entry is deleted. */
  openIds: ReadonlySet<number>
}

const SHORTEST_GROUP = 4
/** Reading this many entries counts as much as drawing a row. */
const ENTRIES_PER_ROW = 50

const parts = new WeakMap<DayLog, { runs: Run[], untimed: Entry[] }>()

function partsOf(log: DayLog): { runs: Run[], untimed: Entry[] } {
  return parts.get(log) ?? parts.set(log, { runs: latestRuns(log.entries), untimed: untimedIn(log) }).get(log)!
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

function linesOn(tracker: Tracker, day: Day, { openIds }: HistoryView): Exclude<HistoryRow, DayRow>[] {
  const { runs, untimed } = partsOf(tracker.logOn(day))
  const line = { day, isLast: false }
  const entryRows = (entries: Entry[], isInRun: boolean): EntryRow[] =>
    entries.map((entry): EntryRow => ({ ...line, type: 'entry', entry, isInRun })).reverse()
  const runRows = (run: Run): (RunRow | EntryRow)[] => {
    const isOpen = openIds.has(run[0].id)
    return run.length < SHORTEST_GROUP ? entryRows(run, false) : [{ ...line, type: 'run', run, isOpen }, ...(isOpen ? entryRows(run, true) : [])]
  }
  // A day that a wrong clock made takes no total, so its puffs are listed singly, to be moved.
  const untimedRows = untimed.length > 0 && !checkDayToState(tracker, day).problem
    ? [{ ...line, type: 'untimed' as const, entries: untimed }]
    : entryRows(untimed, false)
  const lines = [...untimedRows, ...runs.flatMap(runRows)]
  return lines.map((row, position) => (position === lines.length - 1 ? { ...row, isLast: true } : row))
}

/** Rows for as many whole days as it takes for their `size` to reach `wanted`, so that older days stay unread. */
export function historyPage(tracker: Tracker, days: readonly Day[], view: HistoryView, wanted: number): { rows: HistoryRow[], size: number } {
  const rows: HistoryRow[][] = []
  let size = 0
  while (size < wanted && rows.length < days.length) {
    const day = days[rows.length]!
    const log = tracker.logOn(day)
    const isFolded = view.folded.includes(day)
    const header: DayRow = { type: 'day', day, stat: statOf(log), mark: markOf(log), budget: budgetFor(tracker, day), isFolded }
    const lines = isFolded ? [] : linesOn(tracker, day, view)
    rows.push([header, ...lines])
    // Opening a run adds nothing to the size, so it drops no day from the page.
    size += 1 + lines.filter(row => row.type !== 'entry' || !row.isInRun).length + log.entries.length / ENTRIES_PER_ROW
  }
  return { rows: rows.flat(), size }
}

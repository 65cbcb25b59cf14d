import type { Checked } from './checked'
import type { Day } from './day'
import type { DatedLog, DayLog, Entry, Statement } from './day-log'
import type { DatedEntry } from './entry-rules'
import type { Tracker } from './tracker'
import { dayOf } from './day'
import { findEntry, putEntry } from './day-log'
import { checkDayLimit, entryCountRange } from './entry-rules'

interface CountChange extends DatedEntry {
  /** Negative when puffs were taken away. */
  puffs: number
}

interface StatementChange {
  day: Day
  before: Statement
  after: Statement
}

/** What one action did to the log. It names entries by id, so that it can be reversed after they are tagged or edited. */
export interface LogChange {
  counts: CountChange[]
  statements: StatementChange[]
}

type LogReader = Tracker['logOn']

function statementOf({ statedTotal, isLeftOut }: DayLog): Statement {
  return { statedTotal, isLeftOut }
}

function isSame(one: Statement, other: Statement): boolean {
  return one.statedTotal === other.statedTotal && one.isLeftOut === other.isLeftOut
}

export function changeBetween(logOn: LogReader, logs: readonly DatedLog[]): LogChange {
  const change: LogChange = { counts: [], statements: [] }
  for (const [day, after] of logs) {
    const before = logOn(day)
    const left = new Map(before.entries.map(entry => [entry.id, entry]))
    for (const entry of after.entries) {
      const puffs = entry.count - (left.get(entry.id)?.count ?? 0)
      left.delete(entry.id)
      if (puffs !== 0)
        change.counts.push({ day, entry, puffs })
    }
    left.forEach(entry => change.counts.push({ day, entry, puffs: -entry.count }))
    if (!isSame(before, after))
      change.statements.push({ day, before: statementOf(before), after: statementOf(after) })
  }
  return change
}

/** A total that was given again changes nothing, but it is still the latest thing that the user did. */
export function restatement(day: Day, log: DayLog): LogChange {
  return { counts: [], statements: [{ day, before: statementOf(log), after: statementOf(log) }] }
}

export function isEmptyChange({ counts, statements }: LogChange): boolean {
  return counts.length + statements.length === 0
}

/** A bulk log goes whole, whatever its count was edited to. */
function countAfterReversing(current: Entry | undefined, { entry, puffs }: CountChange): number {
  return entry.kind === 'bulk' && puffs > 0 ? 0 : Math.min(entryCountRange(entry).max, Math.max(0, (current?.count ?? 0) - puffs))
}

function statementAfterReversing(current: Statement, { before, after }: StatementChange): Statement {
  return {
    statedTotal: (current.statedTotal === after.statedTotal ? before : current).statedTotal,
    isLeftOut: (current.isLeftOut === after.isLeftOut ? before : current).isLeftOut,
  }
}

/** False once all that it did has been deleted or restated. */
export function stands({ counts, statements }: LogChange, logOn: LogReader): boolean {
  return counts.some(({ day, entry, puffs }) => puffs < 0 || findEntry(logOn(day), entry.id))
    || statements.some(({ day, after }) => logOn(day).statedTotal === after.statedTotal)
}

/** The logs with `change` reversed. What was deleted or restated since is left as it is. */
export function reverse(change: LogChange, logOn: LogReader): DatedLog[] {
  const logs = new Map<Day, DayLog>()
  const latest = (day: Day): DayLog => logs.get(day) ?? logOn(day)
  for (const part of change.counts) {
    const log = latest(part.day)
    const current = findEntry(log, part.entry.id)
    if (current || part.puffs < 0)
      logs.set(part.day, putEntry(log, { ...(current ?? part.entry), count: countAfterReversing(current, part) }))
  }
  for (const part of change.statements)
    logs.set(part.day, { ...latest(part.day), ...statementAfterReversing(latest(part.day), part) })
  return [...logs]
}

/**
 * The way back from `logs`, to be taken on the log as it is by then.
 * A day may always return to the total that it had, and taps are never refused.
 */
export function wayBack(logOn: LogReader, logs: readonly DatedLog[]): (later: LogReader) => Checked<DatedLog[]> {
  const change = changeBetween(logOn, logs)
  const before = new Map(logs.map(([day]) => [day, logOn(day)]))
  const isAllTaps = change.counts.every(({ entry }) => entry.kind === 'tap')
  return (later) => {
    const reversed = new Map(reverse(change, later))
    const restored = logs.map(([day]): DatedLog => [day, reversed.get(day) ?? later(day)])
    return isAllTaps ? { value: restored } : checkDayLimit(restored, day => before.get(day)!)
  }
}

export function withEntryMoved(change: LogChange, from: DatedEntry, to: DatedEntry): LogChange {
  const isMoved = ({ day, entry }: DatedEntry): boolean => day === from.day && entry.id === from.entry.id
  return { ...change, counts: change.counts.map(part => (isMoved(part) ? { day: to.day, entry: to.entry, puffs: part.puffs } : part)) }
}

/** The entry last added to today, which is all that Undo knows after a restart. One moved in from an earlier day is not an addition. */
export function latestEntryToday({ today, todayLog, profile }: Tracker): Entry | undefined {
  const entry = todayLog.entries.reduce<Entry | undefined>((newest, other) => (newest && newest.id > other.id ? newest : other), undefined)
  return entry && (entry.id === entry.at || dayOf({ at: entry.id, offset: entry.offset }, profile.dayEnd) >= today) ? entry : undefined
}

/** The action that last added to `entry`, as far as the log tells. */
export function additionOf({ day, entry }: DatedEntry, log: DayLog): LogChange {
  const after = statementOf(log)
  return {
    counts: [{ day, entry, puffs: entry.kind === 'tap' ? 1 : entry.count }],
    statements: entry.kind === 'total' ? [{ day, before: { ...after, statedTotal: null }, after }] : [],
  }
}

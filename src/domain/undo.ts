import type { Day } from './day'
import type { DatedLog, DayLog, Entry, Statement } from './day-log'
import type { DatedEntry } from './entry-rules'
import type { Tracker } from './tracker'
import { dayOf } from './day'
import { findEntry, putEntry } from './day-log'

interface CountChange extends DatedEntry {
  /** Negative when puffs were taken away. */
  puffs: number
}

/** What one action did to the log. It names entries by id, so that it can be reversed after they are tagged or edited. */
export interface LogChange {
  counts: CountChange[]
  statements: { day: Day, before: Statement, after: Statement }[]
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

export function isEmptyChange({ counts, statements }: LogChange): boolean {
  return counts.length + statements.length === 0
}

/** A bulk log goes whole, whatever its count was edited to. */
function countAfterReversing(current: Entry | undefined, { entry, puffs }: CountChange): number {
  return entry.kind === 'bulk' && puffs > 0 ? 0 : Math.max(0, (current?.count ?? 0) - puffs)
}

/** The logs with `change` reversed. What was deleted or restated since is left as it is. */
export function reverse(change: LogChange, logOn: LogReader): DatedLog[] {
  const logs = new Map<Day, DayLog>()
  const latest = (day: Day): DayLog => logs.get(day) ?? logOn(day)
  for (const part of change.counts) {
    const log = latest(part.day)
    const current = findEntry(log, part.entry.id)
    logs.set(part.day, putEntry(log, { ...(current ?? part.entry), count: countAfterReversing(current, part) }))
  }
  for (const { day, before, after } of change.statements) {
    if (isSame(latest(day), after))
      logs.set(day, { ...latest(day), ...before })
  }
  return [...logs]
}

export function withEntryMoved(change: LogChange, from: DatedEntry, to: DatedEntry): LogChange {
  const isMoved = ({ day, entry }: DatedEntry): boolean => day === from.day && entry.id === from.entry.id
  return { ...change, counts: change.counts.map(part => (isMoved(part) ? { day: to.day, entry: to.entry, puffs: part.puffs } : part)) }
}

/** What today's log alone tells of the latest addition, which is all that is left after a restart. */
export function latestAdditionToday({ today, todayLog, profile }: Tracker): LogChange {
  const entry = todayLog.entries.reduce<Entry | undefined>((newest, other) => (newest && newest.id > other.id ? newest : other), undefined)
  const isFromToday = entry && dayOf({ at: entry.id, offset: entry.offset }, profile.dayEnd) >= today
  return { counts: isFromToday ? [{ day: today, entry, puffs: entry.kind === 'tap' ? 1 : entry.count }] : [], statements: [] }
}

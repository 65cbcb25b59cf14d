import type { Checked } from './checked'
import type { Day, Moment } from './day'
import { refuse } from './checked'
import { DAY_TOTAL, ENTRY_COUNT } from './limits'

const MERGE_WINDOW_MS = 300

export const ENTRY_KINDS = ['tap', 'bulk', 'total', 'counter'] as const
export const DAY_MARKS = ['noPuffs', 'notFullyLogged'] as const
export type DayMark = (typeof DAY_MARKS)[number]

export interface Entry extends Moment {
  /** When it was created, raised where needed so that ids rise within a day. */
  id: number
  count: number
  triggerId: string | null
  kind: (typeof ENTRY_KINDS)[number]
  updatedAt: number
}

export type EntryDraft = Omit<Entry, 'id' | 'updatedAt'>

/** What the user has said about a day as a whole. */
export interface Statement {
  /** The total that they gave outright; 0 is No puffs. It holds for as long as the entries add up to it. */
  statedTotal: number | null
  /** Not fully logged. */
  isLeftOut: boolean
}

export interface DayLog extends Statement {
  /** Oldest first. */
  entries: Entry[]
  opened: boolean
  /** These two follow the entries, so that a tap need not go through them. */
  total: number
  lastId: number
}

export type DatedLog = [Day, DayLog]

export const EMPTY_LOG: DayLog = { entries: [], statedTotal: null, isLeftOut: false, opened: false, total: 0, lastId: -Infinity }

export function puffsIn(entries: readonly Entry[]): number {
  return entries.reduce((sum, entry) => sum + entry.count, 0)
}

/** Null stands for the untagged. */
export function puffsByTrigger(entries: readonly Entry[]): Map<string | null, number> {
  return entries.reduce((sums, { triggerId, count }) => sums.set(triggerId, (sums.get(triggerId) ?? 0) + count), new Map<string | null, number>())
}

/** A day total or a counter reading says that there were puffs, but not when. */
export function hasTime({ kind }: Entry): boolean {
  return kind === 'tap' || kind === 'bulk'
}

export function untimedIn({ entries }: DayLog): Entry[] {
  return entries.filter(entry => !hasTime(entry))
}

export function withEntries(log: DayLog, entries: Entry[]): DayLog {
  return { ...log, entries, total: puffsIn(entries), lastId: entries.reduce((last, { id }) => Math.max(last, id), log.lastId) }
}

export function findEntry(log: DayLog, id: number): Entry | undefined {
  return id > log.lastId ? undefined : log.entries.findLast(entry => entry.id === id)
}

/** Puts each entry in its place, over any earlier version of it. A count of 0 removes it. */
export function putEntries(log: DayLog, changed: readonly Entry[]): DayLog {
  // Hermes copies an array several times faster this way than with `slice` or a spread.
  const next = { ...log, entries: log.entries.concat() }
  const { entries } = next
  for (const entry of changed) {
    const replaced = findEntry(next, entry.id)
    if (replaced)
      entries.splice(entries.lastIndexOf(replaced), 1)
    if (entry.count > 0) {
      const previous = entries.findLastIndex(other => other.at < entry.at || (other.at === entry.at && other.id < entry.id))
      entries.splice(previous + 1, 0, entry)
    }
    next.total += entry.count - (replaced?.count ?? 0)
    next.lastId = Math.max(next.lastId, entry.id)
  }
  return next
}

export function putEntry(log: DayLog, entry: Entry): DayLog {
  return putEntries(log, [entry])
}

export function newEntry({ lastId }: Pick<DayLog, 'lastId'>, draft: EntryDraft, now: number): Entry {
  return { ...draft, id: Math.max(now, lastId + 1), updatedAt: now }
}

export function addEntry(log: DayLog, draft: EntryDraft, now: number): DayLog {
  return putEntry(log, newEntry(log, draft, now))
}

/** A stated total goes with the puffs that it added. */
export function removeEntries(log: DayLog, ids: readonly number[]): DayLog {
  const removed = new Set(ids)
  const statedTotal = log.entries.some(({ id, kind }) => kind === 'total' && removed.has(id)) ? null : log.statedTotal
  return withEntries({ ...log, statedTotal }, log.entries.filter(entry => !removed.has(entry.id)))
}

export function tagEntries(log: DayLog, ids: readonly number[], triggerId: string | null, now: number): DayLog {
  const tagged = new Set(ids)
  return { ...log, entries: log.entries.map(entry => (tagged.has(entry.id) ? { ...entry, triggerId, updatedAt: now } : entry)) }
}

/** For each tap, the entry that holds it once it is made. `previous` is null unless the last thing logged was a tap on this day. */
export function tapEntries(log: DayLog, taps: readonly Moment[], previous: { id: number, at: number } | null): Entry[] {
  let { lastId } = log
  let entry = previous ? findEntry(log, previous.id) : undefined
  let previousAt = previous?.at ?? -Infinity
  return taps.map(({ at, offset }) => {
    const isQuick = at >= previousAt && at - previousAt < MERGE_WINDOW_MS
    entry = isQuick && entry && entry.count < ENTRY_COUNT.max
      ? { ...entry, count: entry.count + 1, updatedAt: at }
      : newEntry({ lastId }, { at, offset, count: 1, triggerId: null, kind: 'tap' }, at)
    lastId = Math.max(lastId, entry.id)
    previousAt = at
    return entry
  })
}

/** Raises or lowers the puffs that have no time, newest first. A day with a stated total is fully logged. */
export function setTotal(log: DayLog, total: number, moment: Moment, now: number): Checked<DayLog> {
  const timed = puffsIn(log.entries.filter(hasTime))
  if (!Number.isInteger(total) || total > DAY_TOTAL.max)
    return refuse('outOfRange', DAY_TOTAL)
  if (total < timed)
    return refuse('belowLogged', { min: timed })
  let value: DayLog = { ...log, statedTotal: total, isLeftOut: false }
  if (total > log.total)
    return { value: addEntry(value, { ...moment, count: total - log.total, triggerId: null, kind: 'total' }, now) }
  for (const entry of untimedIn(log).sort((one, other) => other.id - one.id)) {
    if (value.total > total)
      value = putEntry(value, { ...entry, count: Math.max(0, entry.count - (value.total - total)), updatedAt: now })
  }
  return { value }
}

export function markOf({ isLeftOut, statedTotal, total }: DayLog): DayMark | null {
  if (isLeftOut)
    return 'notFullyLogged'
  return statedTotal === 0 && total === 0 ? 'noPuffs' : null
}

/** Null clears the mark that shows. A day that is left out keeps its No puffs for when it is put back. */
export function setMark(log: DayLog, mark: DayMark | null): DayLog {
  if (mark === 'noPuffs')
    return log.total > 0 ? log : { ...log, statedTotal: 0, isLeftOut: false }
  if (mark === null && markOf(log) === 'noPuffs')
    return { ...log, statedTotal: null }
  return { ...log, isLeftOut: mark !== null }
}

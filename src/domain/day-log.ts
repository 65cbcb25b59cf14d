import type { Checked } from './checked'
import type { Day, Moment } from './day'
import { refuse } from './checked'
import { addDays, dayOf } from './day'
import { BACKDATE_DAYS, DAY_TOTAL, ENTRY_COUNT } from './limits'

const MERGE_WINDOW_MS = 300

/** A `total` entry tops up a day's count, so its time of day means nothing. */
export const ENTRY_KINDS = ['tap', 'bulk', 'total'] as const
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

export interface DayLog {
  /** Oldest first. */
  entries: Entry[]
  mark: DayMark | null
  opened: boolean
}

export const EMPTY_LOG: DayLog = { entries: [], mark: null, opened: false }

export function puffsIn(entries: readonly Entry[]): number {
  return entries.reduce((sum, entry) => sum + entry.count, 0)
}

export function hasDayTotal(log: DayLog): boolean {
  return log.entries.some(entry => entry.kind === 'total')
}

/** The entry that was logged last, which a back-dated one can be without coming last. */
export function newestEntry(log: DayLog): Entry | undefined {
  return log.entries.reduce<Entry | undefined>((newest, entry) => (newest && newest.id > entry.id ? newest : entry), undefined)
}

/** Puts an entry in its place, over any earlier version of it. */
export function putEntry(log: DayLog, entry: Entry): DayLog {
  const entries = log.entries.filter(other => other.id !== entry.id)
  const previous = entries.findLastIndex(other => other.at < entry.at || (other.at === entry.at && other.id < entry.id))
  entries.splice(previous + 1, 0, entry)
  return { ...log, entries, mark: log.mark === 'noPuffs' ? null : log.mark }
}

export function addEntry(log: DayLog, draft: EntryDraft, now: number): DayLog {
  const id = Math.max(now, (newestEntry(log)?.id ?? -1) + 1)
  return putEntry(log, { ...draft, id, updatedAt: now })
}

export function removeEntries(log: DayLog, ids: readonly number[]): DayLog {
  const removed = new Set(ids)
  return { ...log, entries: log.entries.filter(entry => !removed.has(entry.id)) }
}

export function tagEntries(log: DayLog, ids: readonly number[], triggerId: string | null, now: number): DayLog {
  const tagged = new Set(ids)
  return { ...log, entries: log.entries.map(entry => (tagged.has(entry.id) ? { ...entry, triggerId, updatedAt: now } : entry)) }
}

/** `previousTapAt` is null unless the last thing logged was a tap on this day. */
export function addTap(log: DayLog, now: Moment, previousTapAt: number | null): DayLog {
  const gap = now.at - (previousTapAt ?? -Infinity)
  const burst = gap >= 0 && gap < MERGE_WINDOW_MS ? newestEntry(log) : undefined
  if (burst && burst.count < ENTRY_COUNT.max)
    return putEntry(log, { ...burst, count: burst.count + 1, updatedAt: now.at })
  return addEntry(log, { ...now, count: 1, triggerId: null, kind: 'tap' }, now.at)
}

/** Tops the day up to `total`. A day with a stated total is fully logged. */
export function setTotal(log: DayLog, total: number, moment: Moment, now: number): Checked<DayLog> {
  const logged = puffsIn(log.entries)
  if (total > DAY_TOTAL.max)
    return refuse('outOfRange', DAY_TOTAL)
  if (total < logged)
    return refuse('belowLogged', { min: logged })
  let value: DayLog = { ...log, mark: total === 0 ? 'noPuffs' : null }
  for (let missing = total - logged; missing > 0; missing -= ENTRY_COUNT.max) {
    value = addEntry(value, { ...moment, count: Math.min(missing, ENTRY_COUNT.max), triggerId: null, kind: 'total' }, now)
  }
  return { value }
}

export function setMark(log: DayLog, mark: DayMark | null): DayLog {
  return mark === 'noPuffs' && log.entries.length > 0 ? log : { ...log, mark }
}

/** Takes back the last addition: one puff of a tap, a whole bulk log, or every entry of a day total. */
export function takeBackLast(log: DayLog, now: number): DayLog {
  const newest = newestEntry(log)
  if (!newest)
    return log
  if (newest.kind === 'tap' && newest.count > 1)
    return putEntry(log, { ...newest, count: newest.count - 1, updatedAt: now })
  const ids = [newest.id]
  const isEarlierPart = (entry: Entry): boolean => entry.kind === 'total' && entry.id === newest.id - ids.length
  while (newest.kind === 'total' && log.entries.some(isEarlierPart)) ids.push(newest.id - ids.length)
  return removeEntries(log, ids)
}

export function earliestLoggableDay(from: Day): Day {
  return addDays(from, -BACKDATE_DAYS)
}

/** A count outside the range would make its whole day unreadable. */
export function checkEntryCount(count: number): Checked<number> {
  const isValid = Number.isInteger(count) && count >= ENTRY_COUNT.min && count <= ENTRY_COUNT.max
  return isValid ? { value: count } : refuse('outOfRange', ENTRY_COUNT)
}

export function checkEntryTime(moment: Moment, now: Moment, earliest: Day): Checked<Moment> {
  if (moment.at > now.at)
    return refuse('future')
  return dayOf(moment) < earliest ? refuse('tooOld', { max: BACKDATE_DAYS }) : { value: moment }
}

// One day in version 1 of the file.
import type { Day } from '@/domain/day'
import type { DatedLog, DayLog, Entry } from '@/domain/day-log'
import type { Range } from '@/domain/limits'
import * as z from 'zod/mini'
import { DAY_MS, isoDate } from '@/domain/day'
import { EMPTY_LOG, ENTRY_KINDS, hasTime, withEntries } from '@/domain/day-log'
import { DAY_TOTAL, ENTRY_COUNT } from '@/domain/limits'
import { date, decode, INSTANTS, isTriggerId, puffs } from './format'
import { demand, impossibleAt } from './refusal'

/** A plain tap stops after `count`. */
type Row = [at: number, offset: number, count: number, triggerId?: string | null, kind?: Entry['kind'], id?: number, updatedAt?: number]

const OFFSETS: Range = { min: -18 * 60, max: 18 * 60 }
const UNTIMED_COUNT: Range = { ...ENTRY_COUNT, max: DAY_TOTAL.max }

// Rows get plain checks, since a schema for each of half a million would take many times as long.
const fileDay = z.object({ date, opened: z.boolean(), statedTotal: z.nullable(puffs), isLeftOut: z.boolean(), entries: z.custom<unknown[]>(Array.isArray) })

function isIn(value: number, { min, max }: Range): boolean {
  return Number.isInteger(value) && value >= min && value <= max
}

function entryOf(row: unknown): Entry | undefined {
  if (!Array.isArray(row) || (row.length !== 3 && row.length !== 7))
    return undefined
  const at = row[0]
  return row.length === 3
    ? { at, offset: row[1], count: row[2], triggerId: null, kind: 'tap', id: at, updatedAt: at }
    : { at, offset: row[1], count: row[2], triggerId: row[3], kind: row[4], id: row[5], updatedAt: row[6] }
}

function isPossible(entry: Entry, aroundItsDay: Range): boolean {
  return (
    ENTRY_KINDS.includes(entry.kind)
    && isIn(entry.at, hasTime(entry) ? aroundItsDay : INSTANTS)
    && isIn(entry.count, hasTime(entry) ? ENTRY_COUNT : UNTIMED_COUNT)
    && isIn(entry.offset, OFFSETS)
    && isIn(entry.id, INSTANTS)
    && isIn(entry.updatedAt, INSTANTS)
    && (entry.triggerId === null || isTriggerId(entry.triggerId))
  )
}

export function decodeDay(json: unknown, position: number): DatedLog {
  const { date: day, entries: rows, ...flags } = decode(fileDay, json, 'days', position)
  // Zones and a late end of the day move an entry by less than this.
  const aroundItsDay = { min: (day - 1) * DAY_MS, max: (day + 3) * DAY_MS }
  const ids = new Set<number>()
  let latest = -Infinity
  const entries = rows.map((row, index) => {
    const entry = entryOf(row)
    if (!entry || !isPossible(entry, aroundItsDay) || ids.has(entry.id) || entry.at < latest)
      throw impossibleAt(['days', isoDate(day), 'entries', index])
    ids.add(entry.id)
    latest = entry.at
    return entry
  })
  const log = withEntries({ ...EMPTY_LOG, ...flags }, entries)
  demand(puffs.safeParse(log.total).success, 'days', isoDate(day), 'entries')
  return [day, log]
}

function rowOf({ at, offset, count, triggerId, kind, id, updatedAt }: Entry): Row {
  const isPlainTap = kind === 'tap' && triggerId === null && id === at && updatedAt === at
  return isPlainTap ? [at, offset, count] : [at, offset, count, triggerId, kind, id, updatedAt]
}

export function encodeDay(day: Day, log: DayLog): object {
  const { opened, statedTotal, isLeftOut } = log
  return { date: isoDate(day), opened, statedTotal, isLeftOut, entries: log.entries.map(rowOf) }
}

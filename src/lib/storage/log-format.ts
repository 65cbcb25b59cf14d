import type { DayLog, Entry } from '@/domain/day-log'
import * as z from 'zod/mini'
import { DAY_MARKS, ENTRY_KINDS } from '@/domain/day-log'
import { ENTRY_COUNT } from '@/domain/limits'

/** A plain tap, which most entries are, stops after `count`. */
type Row = [
  at: number,
  offset: number,
  count: number,
  triggerId?: string | null,
  kind?: Entry['kind'],
  id?: number,
  updatedAt?: number,
]

const DAY_MINUTES = 24 * 60
const LAST_INSTANT = Date.UTC(9999, 0)

function isIntegerIn(value: unknown, min: number, max: number): boolean {
  return Number.isInteger(value) && (value as number) >= min && (value as number) <= max
}

function isInstant(value: unknown): boolean {
  return isIntegerIn(value, -LAST_INSTANT, LAST_INSTANT)
}

function hasDetails(row: unknown[]): boolean {
  return (
    row.length === 7
    && (row[3] === null || typeof row[3] === 'string')
    && (ENTRY_KINDS as readonly unknown[]).includes(row[4])
    && isInstant(row[5])
    && isInstant(row[6])
  )
}

// One plain check, not a schema for each field: an export runs it on every entry ever logged.
function isRow(row: unknown): boolean {
  return (
    Array.isArray(row)
    && isInstant(row[0])
    && isIntegerIn(row[1], -DAY_MINUTES, DAY_MINUTES)
    && isIntegerIn(row[2], ENTRY_COUNT.min, ENTRY_COUNT.max)
    && (row.length === 3 || hasDetails(row))
  )
}

const storedLog = z.object({
  entries: z.custom<Row[]>(rows => Array.isArray(rows) && rows.every(isRow)),
  mark: z.nullable(z.enum(DAY_MARKS)),
  opened: z.boolean(),
})

function rowOf({ at, offset, count, triggerId, kind, id, updatedAt }: Entry): Row {
  const isPlainTap = kind === 'tap' && triggerId === null && id === at && updatedAt === at
  return isPlainTap ? [at, offset, count] : [at, offset, count, triggerId, kind, id, updatedAt]
}

function entryOf(row: Row): Entry {
  const at = row[0]
  return {
    at,
    offset: row[1],
    count: row[2],
    triggerId: row[3] ?? null,
    kind: row[4] ?? 'tap',
    id: row[5] ?? at,
    updatedAt: row[6] ?? at,
  }
}

export function encodeLog(log: DayLog): z.infer<typeof storedLog> {
  return { ...log, entries: log.entries.map(rowOf) }
}

export function decodeLog(json: unknown): DayLog {
  const log = storedLog.parse(json)
  return { ...log, entries: log.entries.map(entryOf) }
}

import type { DayLog, Entry } from '@/domain/day-log'
import * as z from 'zod/mini'
import { EMPTY_LOG, ENTRY_KINDS, withEntries } from '@/domain/day-log'
import { DAY_TOTAL } from '@/domain/limits'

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
    && isIntegerIn(row[2], 1, DAY_TOTAL.max)
    && (row.length === 3 || hasDetails(row))
  )
}

const storedLog = z.object({
  entries: z.custom<Row[]>(rows => Array.isArray(rows) && rows.every(isRow)),
  opened: z.boolean(),
  statedTotal: z.nullish(z.int().check(z.nonnegative())),
  isLeftOut: z.optional(z.boolean()),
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

const OPENING = '{"entries":['

/** The rows of the log that the next tap is likely to join, without the newest, which that tap may change. */
let settled: { entries: Entry[], rows: string } = { entries: [], rows: '' }

function startsWith(entries: readonly Entry[], first: readonly Entry[]): boolean {
  const { length } = first
  let position = 0
  while (position < length && entries[position] === first[position]) position++
  return position === length && entries.length > length
}

function encodeRows(entries: readonly Entry[]): string {
  return JSON.stringify(entries.map(rowOf)).slice(1, -1)
}

function encodeEnding({ entries, opened, statedTotal, isLeftOut }: DayLog): string {
  const flags = JSON.stringify({ opened, statedTotal: statedTotal ?? undefined, isLeftOut: isLeftOut || undefined })
  return `${encodeRows(entries.slice(-1))}],${flags.slice(1)}`
}

/** A tap encodes its own row, not the whole day again. */
export function encodeLog(log: DayLog): string {
  if (!startsWith(log.entries, settled.entries))
    settled = { entries: [], rows: '' }
  const added = log.entries.slice(settled.entries.length, -1)
  if (added.length > 0) {
    added.forEach(entry => settled.entries.push(entry))
    settled.rows += `${encodeRows(added)},`
  }
  return OPENING + settled.rows + encodeEnding(log)
}

/** Takes the rows from the text of the latest log read, so that the first tap after a launch is spared the whole day too. */
function settleFrom(log: DayLog, text: string): void {
  if ((log.entries[0]?.at ?? -Infinity) < (settled.entries[0]?.at ?? -Infinity) || !text.startsWith(OPENING))
    return
  const ending = encodeEnding(log)
  if (text.endsWith(ending))
    settled = { entries: log.entries.slice(0, -1), rows: text.slice(OPENING.length, -ending.length) }
}

export function decodeLog(json: unknown, text = ''): DayLog {
  const { entries, opened, statedTotal = null, isLeftOut = false } = storedLog.parse(json)
  const log = withEntries({ ...EMPTY_LOG, opened, statedTotal, isLeftOut }, entries.map(entryOf))
  settleFrom(log, text)
  return log
}

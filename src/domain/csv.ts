import type { Day } from './day'
import type { Entry } from './day-log'
import { unparse } from 'papaparse'
import { clockText, isoDate, wallTimeOf } from './day'
import { hasTime } from './day-log'

// Excel reads a file as UTF-8 only if it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF'
const FORMULA_START = /^[=+\-@\t\r\uFF1D\uFF0B\uFF0D\uFF20]/

/** Spreadsheets split on a semicolon where the decimal mark is a comma. */
export type Delimiter = ',' | ';'

function csvLines(rows: (string | number)[][], delimiter: Delimiter): string {
  // Text is always quoted, so that the other delimiter inside a name cannot start a new cell.
  const quotes = (cell: unknown, column: number): boolean => column === 3 && cell !== ''
  return rows.length === 0 ? '' : `${unparse(rows, { delimiter, quotes, escapeFormulae: FORMULA_START })}\r\n`
}

export function csvHeader(delimiter: Delimiter): string {
  return `${BYTE_ORDER_MARK}${['date', 'time', 'count', 'trigger'].join(delimiter)}\r\n`
}

export function csvRows(day: Day, entries: readonly Entry[], triggerName: (id: string) => string, delimiter: Delimiter): string {
  return csvLines(
    entries.map((entry) => {
      const { date, minute } = wallTimeOf(entry)
      const when = hasTime(entry) ? [isoDate(date), clockText(minute)] : [isoDate(day), '']
      return [...when, entry.count, entry.triggerId === null ? '' : triggerName(entry.triggerId)]
    }),
    delimiter,
  )
}

import type { Day } from './day'
import type { Entry } from './day-log'
import { unparse } from 'papaparse'
import { clockText, isoDate, wallTimeOf } from './day'
import { hasTime, puffsByTrigger } from './day-log'

// Excel reads a file as UTF-8 only if it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF'
const FORMULA_START = /^[=+\-@\t\r\uFF1D\uFF0B\uFF0D\uFF20]/

/** Spreadsheets split on a semicolon where the decimal mark is a comma. */
type Delimiter = ',' | ';'

function csvLines(rows: (string | number)[][], delimiter: Delimiter): string {
  // Text is always quoted, so that the other delimiter inside a name cannot start a new cell.
  const quotes = (cell: unknown, column: number): boolean => column === 3 && cell !== ''
  return rows.length === 0 ? '' : `${unparse(rows, { delimiter, quotes, escapeFormulae: FORMULA_START })}\r\n`
}

export function csvHeader(delimiter: Delimiter): string {
  return `${BYTE_ORDER_MARK}${['date', 'time', 'count', 'trigger'].join(delimiter)}\r\n`
}

/** The puffs that have no time come last, as one row for each trigger. */
export function csvRows(day: Day, entries: readonly Entry[], triggerName: (id: string) => string, delimiter: Delimiter): string {
  const nameOf = (id: string | null): string => (id === null ? '' : triggerName(id))
  const timed = entries.filter(hasTime).map((entry) => {
    const { date, minute } = wallTimeOf(entry)
    return [isoDate(date), clockText(minute), entry.count, nameOf(entry.triggerId)]
  })
  const untimed = [...puffsByTrigger(entries.filter(entry => !hasTime(entry)))].map(([id, puffs]) => [isoDate(day), '', puffs, nameOf(id)])
  return csvLines([...timed, ...untimed], delimiter)
}

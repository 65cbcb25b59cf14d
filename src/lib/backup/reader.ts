import type { Head } from './format'
import type { Outline } from './outline'
import type { Reason } from './refusal'
import type { Summary } from './summary'
import type { Day } from '@/domain/day'
import type { DayDigest } from '@/domain/day-digest'
import type { PickedFile } from '@/lib/file-types'
import type { OnProgress } from '@/lib/pacer'
import { isoDate } from '@/domain/day'
import { digestOf } from '@/domain/day-digest'
import { lengthOf, pacer, stage } from '@/lib/pacer'
import { encodeLog } from '@/lib/storage/log-format'
import { decodeDay } from './day-format'
import { decode, FORMAT_NAME, head as headSchema, VERSION } from './format'
import { filledIn, outlineOf, parseJson, pieceAt } from './outline'
import { demand, Refusal } from './refusal'
import { checkedHead } from './rules'
import { summaryOf } from './summary'

const MAX_BYTES = 100_000_000
const OPENING = `{"format":"${FORMAT_NAME}"`
const CSV_HEADER = /^"?date"?[,;\t]"?time"?[,;\t]"?count/
/** What UTF-16 and a wrongly saved accent look like when read as UTF-8. */
const NAME_IN_UTF16 = [...FORMAT_NAME].join('\0')
const UNDECODED = '\uFFFD'

/** A file that passed every check. Each day's log is held as the store's text, which takes the least memory. */
export interface Backup {
  head: Head
  days: Map<Day, { text: string, digest: DayDigest }>
  summary: Summary
}

function whatElse(text: string): Reason {
  if (text === '')
    return 'empty'
  if (CSV_HEADER.test(text))
    return 'csv'
  if (text.includes(NAME_IN_UTF16))
    return 'encoding'
  return OPENING.startsWith(text.slice(0, 200).replace(/\s/g, '')) ? 'cutShort' : 'foreign'
}

function headOf({ fields, pieces }: Outline): Head {
  if (fields.format !== FORMAT_NAME)
    throw new Refusal('foreign')
  if (Number.isInteger(fields.version) && (fields.version as number) > VERSION)
    throw new Refusal('newer')
  const json = Object.fromEntries(Object.keys(headSchema.shape).map(name => [name, filledIn(fields[name], pieces)]))
  return checkedHead(decode(headSchema, json))
}

async function daysOf({ fields, pieces }: Outline, onProgress: OnProgress): Promise<Backup['days']> {
  demand(Array.isArray(fields.days), 'days')
  const days: Backup['days'] = new Map()
  const pace = pacer(lengthOf(pieces), onProgress)
  for (const [position, value] of fields.days.entries()) {
    const piece = pieceAt(value, pieces)
    demand(piece !== undefined, 'days', position)
    const [day, log] = decodeDay(parseJson(piece), position)
    demand(!days.has(day), 'days', isoDate(day))
    days.set(day, { text: encodeLog(log), digest: digestOf(log) })
    await pace(piece.length)
  }
  return days
}

/** Checks the whole text and changes nothing. Rejects with a `Refusal`. */
export async function readBackup(whole: string, onProgress: OnProgress): Promise<Backup> {
  // A byte-order mark counts as space.
  const text = whole.trim()
  if (!text.startsWith('{') || !text.includes(`"${FORMAT_NAME}"`))
    throw new Refusal(whatElse(text))
  const outline = await outlineOf(text, stage(onProgress, 0, 0.15))
  if (text.includes(UNDECODED))
    throw new Refusal('encoding')
  const head = headOf(outline)
  const days = await daysOf(outline, stage(onProgress, 0.15, 1))
  return { head, days, summary: summaryOf(head.profile.startDay, [...days].map(([day, { digest }]) => ({ ...digest, day }))) }
}

export async function readBackupFile(file: PickedFile, onProgress: OnProgress): Promise<Backup> {
  let text: string
  try {
    if (file.size > MAX_BYTES)
      throw new Refusal('tooLarge')
    text = await file.text().catch(() => Promise.reject(new Refusal('unreadable')))
  }
  finally {
    // A copy that cannot be deleted is no reason to refuse the backup.
    file.release?.().catch(console.warn)
  }
  return readBackup(text, onProgress)
}

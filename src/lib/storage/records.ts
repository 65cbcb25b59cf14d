import type * as z from 'zod/mini'
import type { Write } from './writer'
import { readText } from './writer'

/** A month of days and then some. The limit keeps an export or a long scroll from filling the heap. */
const REMEMBERED_RECORDS = 192

export interface RecordKey<Value> extends Pick<Write, 'role'> {
  name: string
  /** Throws on anything that is not a valid value. */
  decode: (json: unknown, text?: string) => Value
  encode?: (value: Value) => string
}

/** Undefined if the key is missing or damaged. */
export type Read = <Value>(key: RecordKey<Value>) => Value | undefined

const remembered = new Map<string, unknown>()
/** The text of values that did not parse, until a transaction sets them aside. */
export const damaged = new Map<string, string>()
let reportDamage = (): void => {}

export function recordKey<Value>(name: string, schema: z.ZodMiniType<Value>, role?: Write['role']): RecordKey<Value> {
  return { name, role, decode: json => schema.parse(json) }
}

/** Reads happen while React renders, so `listener` must put off any change of its own. */
export function onDamageFound(listener: () => void): void {
  reportDamage = listener
}

export function remember<Value>(name: string, value: Value): Value {
  remembered.delete(name)
  remembered.set(name, value)
  if (remembered.size > REMEMBERED_RECORDS)
    remembered.delete(remembered.keys().next().value!)
  return value
}

export function forgetRecords(): void {
  remembered.clear()
  damaged.clear()
}

function load<Value>(key: RecordKey<Value>): Value | undefined {
  const text = readText(key.name)
  if (text === undefined)
    return undefined
  try {
    return key.decode(JSON.parse(text), text)
  }
  catch {
    damaged.set(key.name, text)
    reportDamage()
    return undefined
  }
}

/** Reads what is committed. It never writes, whatever it finds. */
export const read: Read = <Value>(key: RecordKey<Value>) =>
  remember(key.name, remembered.has(key.name) ? (remembered.get(key.name) as Value | undefined) : load(key))

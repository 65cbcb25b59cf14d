import * as z from 'zod/mini'
import { scrubDisk } from './disk'
import { useStorageHealth } from './health'
import { commit, discardStaged, JOURNAL_KEY, readText, resumeJournal, stage } from './writer'

const FORMAT_VERSION = 1
/** A month of days and then some. The limit keeps an export or a long scroll from filling the heap. */
const CACHED_RECORDS = 96
/** Without this record, every total is worked out again from the entries. */
export const SUMMARY_KEY = 'summary'

export interface RecordKey<Value> {
  name: string
  /** Throws on anything that is not a valid value. */
  decode: (json: unknown) => Value
  encode?: (value: Value) => unknown
}

export function recordKey<Value>(name: string, schema: z.ZodMiniType<Value>): RecordKey<Value> {
  return { name, decode: json => schema.parse(json) }
}

const FORMAT = recordKey('format', z.int().check(z.positive()))
const JOURNAL = recordKey(JOURNAL_KEY, z.array(z.tuple([z.string(), z.nullable(z.string())])))

const cache = new Map<string, unknown>()
let isNewerFormat = false

function remember<Value>(name: string, value: Value): Value {
  cache.delete(name)
  cache.set(name, value)
  if (cache.size > CACHED_RECORDS)
    cache.delete(cache.keys().next().value!)
  return value
}

function setAside(name: string, text: string): void {
  let copy = 1
  while (readText(`set-aside/${name}/${copy}`) !== undefined) copy++
  stage(`set-aside/${name}/${copy}`, text)
  stage(name, null)
  // Reads happen while React renders, when no state may change.
  setTimeout(() => {
    commit()
    useStorageHealth.setState({ foundDamage: true })
  })
}

function load<Value>(key: RecordKey<Value>): Value | undefined {
  const text = readText(key.name)
  if (text === undefined)
    return undefined
  try {
    return key.decode(JSON.parse(text))
  }
  catch {
    setAside(key.name, text)
    return undefined
  }
}

/** Undefined if the key is missing, or was damaged and has been set aside. */
export function read<Value>(key: RecordKey<Value>): Value | undefined {
  if (isNewerFormat)
    return undefined
  return remember(key.name, cache.has(key.name) ? (cache.get(key.name) as Value | undefined) : load(key))
}

/** Stages a value for the next `commit`. */
export function write<Value>(key: RecordKey<Value>, value: Value): void {
  if (isNewerFormat)
    return
  // Reading first sets a damaged value aside before it can be overwritten.
  read(key)
  stage(key.name, JSON.stringify(key.encode ? key.encode(value) : value))
  remember(key.name, value)
}

/** Forgets what was read. If a newer version of the app made the store, nothing more is read or written. */
export function reloadRecords(): void {
  cache.clear()
  isNewerFormat = (load(FORMAT) ?? FORMAT_VERSION) > FORMAT_VERSION
  if (isNewerFormat)
    discardStaged()
}

/** False, with nothing written, if a newer version of the app made the store. */
export function openRecords(): boolean {
  reloadRecords()
  if (isNewerFormat)
    return false
  if (readText(JOURNAL_KEY) !== undefined) {
    // A damaged journal may have been half applied, so the totals cannot be trusted.
    resumeJournal(load(JOURNAL) ?? [[SUMMARY_KEY, null]])
  }
  if (read(FORMAT) === undefined)
    write(FORMAT, FORMAT_VERSION)
  return true
}

export function wipeRecords(): void {
  try {
    scrubDisk()
  }
  finally {
    discardStaged()
    useStorageHealth.setState({ hasUnsaved: false, foundDamage: false })
  }
}

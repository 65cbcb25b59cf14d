import { disk } from './disk'
import { useStorageHealth } from './health'

export const JOURNAL_KEY = 'journal'
const RETRY_MS = 2000

export interface Write {
  key: string
  /** Null removes the key. */
  text: string | null
  /** A cache can be worked out again, a digest is a cache that the app can do without, and a day's log can be shortened to make room. */
  role?: 'cache' | 'digest' | 'log'
}

/** Committed, and not on the disk yet. It is empty unless a write has failed. */
const unsaved = new Map<string, Write>()
/** Unsaved logs that must not be saved apart, since an entry may have moved between them. */
const joinedLogs = new Set<string>()
let isJournalOnDisk = false
let retry: ReturnType<typeof setTimeout> | undefined

export function readText(key: string): string | undefined {
  const write = unsaved.get(key)
  return write ? (write.text ?? undefined) : disk.getString(key)
}

export function keysUnder(prefix: string): string[] {
  return [...new Set([...disk.getAllKeys(), ...unsaved.keys()])].filter(key => key.startsWith(prefix) && unsaved.get(key)?.text !== null)
}

/** MMKV does not throw when a removal fails. A journal left behind would be replayed over later taps. */
function remove(key: string): void {
  if (!disk.remove(key) && disk.getString(key) !== undefined)
    throw new Error(`Could not remove ${key}`)
}

function put({ key, text }: Write): void {
  if (text === null)
    remove(key)
  else disk.set(key, text)
}

function succeeds(write: () => void): boolean {
  try {
    write()
    return true
  }
  catch {
    return false
  }
}

function isCache({ role }: Write): boolean {
  return role === 'cache' || role === 'digest'
}

function unsavedCaches(): Write[] {
  return [...unsaved.values()].filter(isCache)
}

/** On a full store, digests leave the room to puffs. */
function putCaches(caches: readonly Write[]): void {
  if (!succeeds(() => caches.forEach(put)))
    caches.forEach(cache => put(cache.role === 'digest' ? { ...cache, text: null } : cache))
}

/** Caches are removed first and written last, so that a kill leaves them missing and never wrong. */
function writeUnsaved(): void {
  const caches = unsavedCaches()
  const facts = [...unsaved.values()].filter(write => !isCache(write))
  if (facts.length > 0)
    caches.forEach(({ key }) => remove(key))
  // MMKV has no transactions. A change to several keys is written whole first, so that a launch can finish it.
  if (facts.length > 1 || isJournalOnDisk) {
    disk.set(JOURNAL_KEY, JSON.stringify(facts.map(({ key, text }) => [key, text])))
    isJournalOnDisk = true
  }
  facts.forEach(put)
  if (isJournalOnDisk)
    remove(JOURNAL_KEY)
  isJournalOnDisk = false
  facts.forEach(({ key }) => unsaved.delete(key))
  putCaches(caches)
  discardUnsaved()
}

/** A full store has no room for a journal. A shorter log needs none, and makes room. */
function makeRoomWith(log: Write): void {
  if (joinedLogs.has(log.key) || (log.text?.length ?? 0) >= (disk.getString(log.key)?.length ?? 0))
    return
  unsavedCaches().forEach(({ key }) => remove(key))
  put(log)
  unsaved.delete(log.key)
}

export function discardUnsaved(): void {
  clearTimeout(retry)
  unsaved.clear()
  joinedLogs.clear()
  isJournalOnDisk = false
}

/** Saves all of `writes` or none, with any that failed before. After a failure they stay readable, and are tried again. */
export function commit(writes: readonly Write[] = []): void {
  const logs = writes.filter(({ role }) => role === 'log')
  writes.forEach(write => unsaved.set(write.key, write))
  if (!succeeds(writeUnsaved)) {
    if (logs.length > 1)
      logs.forEach(({ key }) => joinedLogs.add(key))
    else if (logs[0])
      succeeds(() => makeRoomWith(logs[0]!))
    clearTimeout(retry)
    retry = setTimeout(() => commit(), RETRY_MS)
  }
  const hasUnsaved = unsaved.size > 0 || isJournalOnDisk
  if (hasUnsaved !== useStorageHealth.getState().hasUnsaved)
    useStorageHealth.setState({ hasUnsaved })
}

/** Finishes a commit that was cut short. */
export function replayJournal(writes: readonly Write[]): void {
  isJournalOnDisk = true
  commit(writes)
}

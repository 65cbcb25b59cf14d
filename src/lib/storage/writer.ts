import { disk } from './disk'
import { useStorageHealth } from './health'

export const JOURNAL_KEY = 'journal'
const RETRY_MS = 2000

/** Null removes the key. */
export type Change = [key: string, text: string | null]

const staged = new Map<string, string | null>()
let isJournalOnDisk = false
let retry: ReturnType<typeof setTimeout> | undefined

export function readText(key: string): string | undefined {
  return staged.has(key) ? (staged.get(key) ?? undefined) : disk.getString(key)
}

export function keysUnder(prefix: string): string[] {
  return [...new Set([...disk.getAllKeys(), ...staged.keys()])].filter(key => key.startsWith(prefix) && staged.get(key) !== null)
}

export function stage(key: string, text: string | null): void {
  staged.set(key, text)
}

/** Takes up the changes of a commit that was cut short. */
export function resumeJournal(changes: Change[]): void {
  // The commit replaces a damaged journal. Removing it midway would leave the rest unprotected.
  staged.delete(JOURNAL_KEY)
  changes.forEach(change => stage(...change))
  isJournalOnDisk = true
}

/** MMKV does not throw when a removal fails. A journal left behind would be replayed over later taps. */
function remove(key: string): void {
  if (!disk.remove(key) && disk.getString(key) !== undefined)
    throw new Error(`Could not remove ${key}`)
}

function writeStaged(): void {
  // MMKV has no transactions. A change to several keys is written whole first, so that a launch can finish it.
  if (staged.size > 1 || isJournalOnDisk) {
    disk.set(JOURNAL_KEY, JSON.stringify([...staged]))
    isJournalOnDisk = true
  }
  for (const [key, text] of staged) {
    if (text === null)
      remove(key)
    else disk.set(key, text)
  }
  if (isJournalOnDisk)
    remove(JOURNAL_KEY)
}

export function discardStaged(): void {
  clearTimeout(retry)
  staged.clear()
  isJournalOnDisk = false
}

/** Saves every staged change or none. After a failure they stay readable, and are tried again. */
export function commit(): void {
  try {
    writeStaged()
    discardStaged()
  }
  catch {
    clearTimeout(retry)
    retry = setTimeout(commit, RETRY_MS)
  }
  const hasUnsaved = staged.size > 0
  if (hasUnsaved !== useStorageHealth.getState().hasUnsaved)
    useStorageHealth.setState({ hasUnsaved })
}

import type { Replacement } from './disk'
import type { Write } from './writer'
import * as z from 'zod/mini'
import { beginReplacement, findDisk, scrubDisk, settleDisk } from './disk'
import { useStorageHealth } from './health'
import { KEYS } from './keys'
import { FORMAT_VERSION, migrate } from './migrations'
import { forgetRecords, read, recordKey } from './records'
import { setAside, transact } from './transaction'
import { commit, discardUnsaved, JOURNAL_KEY, keysUnder, readText, replayJournal } from './writer'

/** Every format writes its journal in this shape, and a migration's journal holds the new version. */
const JOURNAL = recordKey(JOURNAL_KEY, z.array(z.tuple([z.string(), z.nullable(z.string())])))

let isFirstLoad = true

/** A damaged journal may have been half applied, so no cache can be trusted. */
function writesAfterDamage(text: string): Write[] {
  const caches = [KEYS.checkpoint.name, ...keysUnder('digest/')]
  useStorageHealth.setState({ foundDamage: true })
  return [setAside(JOURNAL_KEY, text), ...caches.map((key): Write => ({ key, text: null, role: 'cache' }))]
}

/** Forgets what was read. True if a newer version of the app made the store, which must then be left as it is. */
export function isFromNewerApp(): boolean {
  findDisk()
  forgetRecords()
  const versions = [read(KEYS.format), read(JOURNAL)?.find(([key]) => key === KEYS.format.name)?.[1]]
  const isNewer = versions.some(version => Number(version) > FORMAT_VERSION)
  forgetRecords()
  if (isNewer)
    discardUnsaved()
  return isNewer
}

/** Finishes a change that was cut short, and brings the store to the current format. */
export function prepareStore(): void {
  // A later load, for a widget or another tab, must leave a restore that is under way alone.
  if (isFirstLoad)
    settleDisk()
  isFirstLoad = false
  const journal = readText(JOURNAL_KEY)
  if (journal !== undefined) {
    // What this run could not save yet is newer than the journal that it left.
    if (useStorageHealth.getState().hasUnsaved)
      commit()
    else replayJournal(read(JOURNAL)?.map(([key, text]) => ({ key, text })) ?? writesAfterDamage(journal))
    forgetRecords()
  }
  if (read(KEYS.format) !== FORMAT_VERSION)
    migrate(read(KEYS.format) ?? 1)
  // MMKV overwrites a store of one key in place, which a kill can empty. This keeps a second key beside the format.
  if (!read(KEYS.preferences))
    transact(({ write }) => write(KEYS.preferences, { language: null, theme: 'system' }))
}

function forgetOldData(): void {
  discardUnsaved()
  forgetRecords()
  useStorageHealth.setState({ hasUnsaved: false, foundDamage: false })
}

export function wipeStore(): void {
  try {
    scrubDisk()
  }
  finally {
    forgetOldData()
  }
}

/**
 * Replaces all but the premium status with what `fill` writes, or changes nothing and gives false.
 * Until then the app goes on with the old data. `reload` runs before anything else can see the new.
 */
export async function replaceStore(fill: (set: Replacement['set']) => Promise<void>, reload: () => void): Promise<boolean> {
  try {
    const replacement = beginReplacement()
    await fill(replacement.set)
    replacement.set(KEYS.format.name, String(FORMAT_VERSION))
    const entitlement = readText(KEYS.entitlement.name)
    if (entitlement !== undefined)
      replacement.set(KEYS.entitlement.name, entitlement)
    replacement.commit()
  }
  catch {
    return false
  }
  finally {
    settleDisk()
  }
  forgetOldData()
  reload()
  return true
}

// MMKV can only be scrubbed whole, so data that replaces everything is first written to a second store.
import type { MMKV } from 'react-native-mmkv'
import { createMMKV } from 'react-native-mmkv'

const FILLER_BYTES = 64 * 1024
/** Kept in the spare, and missing while the spare is clean. Both values are as long, so a full store can still switch. */
const SPARE_STATE = 'spare-state'
const IN_USE = 'inUse'
const STALE = 'stale'

// Without recovery, one bad checksum makes MMKV discard the whole store.
const home = createMMKV({ id: 'vape-tracker', recoveryStrategy: 'recover-on-error' })
const spare = createMMKV({ id: 'vape-tracker-spare', recoveryStrategy: 'recover-on-error' })
let current = home

/** The store that holds the data. That is the spare only between a restore and the move home. */
export const disk: Pick<MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys' | 'clearAll'> = {
  getString: key => current.getString(key),
  set: (key, text) => current.set(key, text),
  remove: key => current.remove(key),
  getAllKeys: () => current.getAllKeys(),
  clearAll: () => current.clearAll(),
}

export interface Replacement {
  set: (key: string, text: string) => void
  /** One write, after which the new data is the app's. */
  commit: () => void
}

/** Clearing leaves old text in MMKV's file, so filler is written over it. */
function scrub(store: MMKV): void {
  store.clearAll()
  store.set('filler', '0'.repeat(FILLER_BYTES))
  store.clearAll()
}

function dataKeys(store: MMKV): string[] {
  return store.getAllKeys().filter(key => key !== SPARE_STATE)
}

/** Another browser tab may have switched stores. */
export function findDisk(): void {
  current = spare.getString(SPARE_STATE) === IN_USE ? spare : home
}

/** Starts to fill the store that is not in use. Whatever comes of it, `settleDisk` follows. */
export function beginReplacement(): Replacement {
  const next = current === home ? spare : home
  const written = new Set<string>()
  scrub(next)
  if (next === spare)
    spare.set(SPARE_STATE, STALE)
  return {
    set(key, text) {
      if (next === current)
        throw new Error('The store came into use while it was written')
      next.set(key, text)
      written.add(key)
    },
    commit() {
      if (dataKeys(next).length !== written.size)
        throw new Error('The new data was cleared while it was written')
      spare.set(SPARE_STATE, next === spare ? IN_USE : STALE)
      current = next
    },
  }
}

function moveHome(): void {
  try {
    const replacement = beginReplacement()
    dataKeys(spare).forEach(key => replacement.set(key, spare.getString(key)!))
    replacement.commit()
  }
  catch {
    // With no room for two copies, the app lives in the spare.
    scrub(home)
  }
}

/** Leaves one copy of the data, at home, and nothing else. Cut short at any point, it can be run again. */
export function settleDisk(): void {
  try {
    if (current === spare)
      moveHome()
    if (spare.getString(SPARE_STATE) === STALE)
      scrub(spare)
  }
  catch {
    // The data is whole in the store in use, and the next launch tries again.
  }
}

/** Home goes first: once the spare is empty, whatever is at home counts as the data. */
export function scrubDisk(): void {
  current = home
  try {
    scrub(home)
  }
  finally {
    scrub(spare)
  }
}

import { createMMKV } from 'react-native-mmkv'

const FILLER_BYTES = 64 * 1024

// Without recovery, one bad checksum makes MMKV discard the whole store.
export const disk = createMMKV({ id: 'vape-tracker', recoveryStrategy: 'recover-on-error' })

/** Clearing leaves old text in MMKV's file, so filler is written over it. */
export function scrubDisk(): void {
  disk.clearAll()
  disk.set('filler', '0'.repeat(FILLER_BYTES))
  disk.clearAll()
}

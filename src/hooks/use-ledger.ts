import type { Ledger } from '@/domain/ledger'
import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'
import { useLedgerStore } from '@/stores/ledger-store'

/** One part of the ledger. Only for screens behind the onboarding guard. */
export function useLedgerPart<Part>(select: (ledger: Ledger) => Part): Part {
  return useLedgerStore(state => select(state.ledger!))
}

function ignoreChanges(): () => void {
  return () => {}
}

/** The whole ledger, which changes with every tap. A screen that is out of sight catches up when it is shown. */
export function useLedger(): Ledger {
  return useSyncExternalStore(useIsFocused() ? useLedgerStore.subscribe : ignoreChanges, () => useLedgerStore.getState().ledger!)
}

import type { Prompt, PromptKind } from '@/domain/prompts'
import { useShallow } from 'zustand/react/shallow'
import { openPrompt } from '@/domain/prompts'
import { useSaved } from '@/stores/saved-store'
import { useLedgerPart } from './use-ledger'

/** The most important prompt, among `kinds`, that the user has not answered. */
export function usePrompt(kinds?: readonly PromptKind[]): Prompt | null {
  const answered = useSaved(saved => saved.answered)
  return useLedgerPart(useShallow(ledger => openPrompt(ledger, answered, kinds)))
}

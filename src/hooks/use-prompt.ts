import type { Prompt, PromptKind } from '@/domain/prompts'
import { useShallow } from 'zustand/react/shallow'
import { duePrompt } from '@/domain/prompts'
import { useRecord } from './use-record'
import { useTrackerPart } from './use-tracker'

/** The most important prompt, among `kinds`, that the user has not answered. */
export function usePrompt(kinds?: readonly PromptKind[]): Prompt | null {
  const answered = useRecord('answered')
  return useTrackerPart(useShallow(tracker => duePrompt(tracker, answered, kinds)))
}

import type { Prompt, PromptKind } from '@/domain/prompts'
import { duePrompt } from '@/domain/prompts'
import { useRecord } from './use-record'
import { useTrackerPart } from './use-tracker'

/** The first prompt in line, among `kinds`, that the user has not answered. */
export function usePrompt(kinds?: readonly PromptKind[]): Prompt | null {
  const answered = useRecord('answered')
  return useTrackerPart(tracker => duePrompt(tracker, answered, kinds))
}

import type { Terms } from '@/domain/budget'
import type { Decision } from '@/domain/decision'
import { useTranslation } from 'react-i18next'
import { explain } from '@/domain/explanation'

/** The rule's arithmetic in plain words. Every figure comes from the decision itself. */
export function useDecisionText(): (decision: Decision, terms: Terms) => string {
  const { t } = useTranslation()
  return (decision, { pacePct }) => {
    const { sentences, figures } = explain(decision, pacePct)
    return sentences.map(sentence => t(`step.${sentence}`, figures)).join(' ')
  }
}

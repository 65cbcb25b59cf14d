import type { Terms } from '@/domain/budget'
import type { Decision } from '@/domain/decision'
import { useTranslation } from 'react-i18next'
import { averageOf } from '@/domain/budget'

/** The rule's arithmetic in plain words. Every figure comes from the decision itself. */
export function useDecisionText(): (decision: Decision, terms: Terms) => string {
  const { t } = useTranslation()
  return ({ usage, reason, budget, previousBudget: previous }, { pacePct: pct }) =>
    [
      usage ? t('step.averaged', { average: averageOf(usage), count: usage.days }) : t('step.nothing', { previous }),
      t(`step.${reason}`, { budget, previous, pct }),
      ...(budget > previous && reason !== 'maintaining' ? [t('step.rose')] : []),
    ].join(' ')
}

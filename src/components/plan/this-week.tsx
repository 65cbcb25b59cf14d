import type { ReactNode } from 'react'
import type { Week } from '@/domain/week'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { LeadCard } from '@/components/ui/lead-card'
import { cutPct } from '@/domain/budget'
import { budgetOf } from '@/domain/week'
import { useDecisionText } from '@/hooks/use-decision-text'
import { useFormat } from '@/hooks/use-language'
import { openSheet } from '@/stores/sheet-store'
import { LevelSheet } from './level-sheet'

export function ThisWeek({ week }: { week: Week }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const decisionText = useDecisionText()
  const { baseline } = week.terms
  const budget = budgetOf(week)
  const planned = week.decision ? decisionText(week.decision, week.terms) : t('plan.firstWeek')
  const isChosen = budget !== (week.decision?.budget ?? baseline)
  const share = format.percent(cutPct(budget, week.terms) / 100)

  return (
    <LeadCard label={t('plan.thisWeek')} figure={budget} testID="plan-budget">
      <Copy>{isChosen ? t('plan.chosen') : planned}</Copy>
      {budget !== baseline && (
        <Copy type="small" tone="soft">
          {t(budget < baseline ? 'plan.down' : 'plan.rose', { share, baseline })}
        </Copy>
      )}
      <Button look="secondary" label={t('level.title')} onPress={() => openSheet(<LevelSheet />)} />
    </LeadCard>
  )
}

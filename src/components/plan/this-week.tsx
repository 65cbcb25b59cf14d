import type { ReactNode } from 'react'
import type { Tracker } from '@/domain/tracker'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { cutPct } from '@/domain/budget'
import { currentDecision } from '@/domain/review'
import { budgetOf } from '@/domain/week'
import { useFormat } from '@/hooks/use-language'
import { openSheet } from '@/stores/sheet-store'
import { BudgetCard } from './budget-card'
import { LevelSheet } from './level-sheet'

export function ThisWeek({ tracker }: { tracker: Tracker }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { week } = tracker
  const cut = cutPct(budgetOf(week), week.terms)

  return (
    <BudgetCard label={t('plan.thisWeek')} testID="plan-budget" week={week} decision={currentDecision(tracker)}>
      {cut !== 0 && budgetOf(week) > 0 && (
        <Copy type="small" tone="soft">
          {t(cut > 0 ? 'plan.down' : 'plan.rose', { share: format.percent(cut / 100), baseline: week.terms.baseline })}
        </Copy>
      )}
      <Button testID="change-budget" look="secondary" label={t('level.title')} onPress={() => openSheet(<LevelSheet />)} />
    </BudgetCard>
  )
}

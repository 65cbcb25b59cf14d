import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Copy } from '@/components/ui/copy'
import { Column } from '@/components/ui/layout'
import { Ring } from '@/components/ui/ring'
import { todayBudget } from '@/domain/tracker'
import { useTrackerPart } from '@/hooks/use-tracker'
import { textSize } from '@/theme/text-size'

const ROOMY_SIZE = 190

export function BudgetRing({ size }: { size: number }): ReactNode {
  const { t } = useTranslation()
  const total = useTrackerPart(tracker => tracker.todayLog.total)
  const budget = useTrackerPart(todayBudget)
  const balance = t(total > budget ? 'today.overBy' : 'today.left', { puffs: Math.abs(budget - total) })
  const digitSize = Math.round(size * (total < 10_000 ? 0.25 : 0.2))
  const isRoomy = size >= ROOMY_SIZE

  return (
    // A budget of 0 is met from the start, and any puff shows as the neutral second lap.
    <Ring size={size} share={budget > 0 ? total / budget : 1 + Math.min(1, total)}>
      <Column
        accessible
        role="img"
        aria-label={`${t('today.spoken', { total, budget })}, ${balance}`}
        centered
        style={{ maxWidth: '100%' }}
      >
        <Copy testID="today-total" type="display" maxScale={1} style={textSize(digitSize, digitSize * 1.15, 1)}>
          {total}
        </Copy>
        <Copy type={isRoomy ? 'label' : 'smallLabel'} tone="soft" maxScale={1}>
          {'/ '}
          <Copy testID="today-budget" type={isRoomy ? 'label' : 'smallLabel'} tone="soft" maxScale={1}>
            {budget}
          </Copy>
        </Copy>
        <Copy
          type={isRoomy ? 'smallLabel' : 'caption'}
          tone={total > budget ? 'soft' : 'accent'}
          centered
          maxScale={1}
          style={{ marginTop: size / 40 }}
        >
          {balance}
        </Copy>
      </Column>
    </Ring>
  )
}

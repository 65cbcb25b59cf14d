import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { WeeklyBars } from '@/components/plan/weekly-bars'
import { NextMilestone } from '@/components/progress/next-milestone'
import { ProgressLinks } from '@/components/progress/progress-links'
import { SavingsCard } from '@/components/progress/savings-card'
import { TabPage } from '@/components/shell/tab-page'
import { Copy } from '@/components/ui/copy'
import { LeadCard } from '@/components/ui/lead-card'
import { LOW_BUDGET } from '@/domain/day-stat'
import { todayBudget } from '@/domain/tracker'
import { useTracker } from '@/hooks/use-tracker'

export default function Progress(): ReactNode {
  const { t } = useTranslation()
  const tracker = useTracker()
  return (
    <TabPage title={t('tab.progress')}>
      <LeadCard label={t('progress.days')} figure={tracker.progress.progressDays} testID="progress-days">
        <Copy type="small" tone="soft">
          {todayBudget(tracker) > LOW_BUDGET ? t('progress.daysBody') : t('progress.daysBodyLow', { budget: LOW_BUDGET })}
        </Copy>
      </LeadCard>
      <WeeklyBars tracker={tracker} />
      <ProgressLinks tracker={tracker} />
      <SavingsCard tracker={tracker} />
      <NextMilestone tracker={tracker} />
    </TabPage>
  )
}

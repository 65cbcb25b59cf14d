import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { WeeklyBars } from '@/components/plan/weekly-bars'
import { NextMilestone } from '@/components/progress/next-milestone'
import { ProgressLinks } from '@/components/progress/progress-links'
import { SavingsCard } from '@/components/progress/savings-card'
import { TabPage } from '@/components/shell/tab-page'
import { Copy } from '@/components/ui/copy'
import { LeadCard } from '@/components/ui/lead-card'
import { useLedger } from '@/hooks/use-ledger'

export default function Progress(): ReactNode {
  const { t } = useTranslation()
  const ledger = useLedger()
  return (
    <TabPage title={t('tab.progress')}>
      <LeadCard label={t('progress.days')} figure={ledger.summary.tally.progressDays} testID="progress-days">
        <Copy type="small" tone="soft">
          {t('progress.daysBody')}
        </Copy>
      </LeadCard>
      <WeeklyBars ledger={ledger} />
      <ProgressLinks ledger={ledger} />
      <SavingsCard ledger={ledger} />
      <NextMilestone ledger={ledger} />
    </TabPage>
  )
}

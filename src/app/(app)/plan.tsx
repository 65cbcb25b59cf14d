import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { OutlookCard } from '@/components/plan/outlook-card'
import { ThisWeek } from '@/components/plan/this-week'
import { ComingWeeks, PastWeeks } from '@/components/plan/week-lists'
import { WeeklyBars } from '@/components/plan/weekly-bars'
import { BackHeader, Page } from '@/components/ui/page'
import { outlookOf } from '@/domain/outlook'
import { useLedger } from '@/hooks/use-ledger'

export default function Plan(): ReactNode {
  const { t } = useTranslation()
  const ledger = useLedger()
  const outlook = outlookOf(ledger)
  return (
    <Page header={<BackHeader title={t('plan.title')} />}>
      <ThisWeek week={ledger.week} />
      <OutlookCard ledger={ledger} outlook={outlook} />
      {outlook.goal && <ComingWeeks weeks={outlook.weeks} startDay={ledger.profile.startDay} />}
      {ledger.week.index > 1 && (
        <>
          <WeeklyBars ledger={ledger} />
          <PastWeeks ledger={ledger} />
        </>
      )}
    </Page>
  )
}

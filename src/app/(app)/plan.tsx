import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { OutlookCard } from '@/components/plan/outlook-card'
import { QuestionCard } from '@/components/plan/question-card'
import { ThisWeek } from '@/components/plan/this-week'
import { ComingWeeks, PastWeeks } from '@/components/plan/week-lists'
import { WeeklyBars } from '@/components/plan/weekly-bars'
import { BackHeader, Page } from '@/components/ui/page'
import { outlookOf } from '@/domain/outlook'
import { useTracker } from '@/hooks/use-tracker'

export default function Plan(): ReactNode {
  const { t } = useTranslation()
  const tracker = useTracker()
  const outlook = outlookOf(tracker)
  return (
    <Page header={<BackHeader title={t('plan.title')} />}>
      <ThisWeek tracker={tracker} />
      <QuestionCard tracker={tracker} />
      <OutlookCard tracker={tracker} outlook={outlook} />
      {outlook.goal && <ComingWeeks weeks={outlook.weeks} startDay={tracker.profile.startDay} />}
      {tracker.week.index > 1 && (
        <>
          <WeeklyBars tracker={tracker} />
          <PastWeeks tracker={tracker} />
        </>
      )}
    </Page>
  )
}

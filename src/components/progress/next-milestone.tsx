import type { ReactNode } from 'react'
import type { Tracker } from '@/domain/tracker'
import Award from 'lucide-react-native/icons/award'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Feature } from '@/components/ui/feature'
import { Meter } from '@/components/ui/figures'
import { nextMilestone } from '@/domain/milestones'
import { useMilestoneText } from '@/hooks/use-milestone-text'
import { useRecord } from '@/hooks/use-record'
import { measuresOfSummary } from '@/stores/milestone-store'

export function NextMilestone({ tracker }: { tracker: Tracker }): ReactNode {
  const { t } = useTranslation()
  const textOf = useMilestoneText()
  const earned = useRecord('earned')
  const { saved, ...measures } = measuresOfSummary(tracker.summary)
  const next = nextMilestone(earned, { logs: 0, ...measures, ...(tracker.profile.cost && { saved }) })
  if (!next)
    return null
  const { title, condition } = textOf(next.milestone)
  return (
    <Card title={t('progress.nextMilestone')}>
      <Feature icon={Award} title={title} body={condition} />
      <Meter share={next.share} />
    </Card>
  )
}

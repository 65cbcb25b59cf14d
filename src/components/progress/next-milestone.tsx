import type { ReactNode } from 'react'
import type { Tracker } from '@/domain/tracker'
import Award from 'lucide-react-native/icons/award'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Feature } from '@/components/ui/feature'
import { Meter } from '@/components/ui/figures'
import { nextMilestone } from '@/domain/milestones'
import { measuresOfProgress, measuresOfWeek } from '@/domain/progress'
import { useMilestoneText } from '@/hooks/use-milestone-text'

export function NextMilestone({ tracker }: { tracker: Tracker }): ReactNode {
  const { t } = useTranslation()
  const textOf = useMilestoneText()
  const { saved, tags, noPuffDays, ...measures } = measuresOfProgress(tracker.progress)
  const next = nextMilestone(tracker.earned, { holdWeeks: 0, goalsReached: 0, bestCutPct: 0, ...measuresOfWeek(tracker.week), ...measures, ...(tracker.profile.cost && { saved }) })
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

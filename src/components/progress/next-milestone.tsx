import type { ReactNode } from 'react'
import type { Ledger } from '@/domain/ledger'
import Award from 'lucide-react-native/icons/award'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Feature } from '@/components/ui/feature'
import { Meter } from '@/components/ui/figures'
import { nextMilestone } from '@/domain/milestones'
import { useMilestoneText } from '@/hooks/use-milestone-text'
import { measuresOfSummary } from '@/stores/milestone-store'
import { useSaved } from '@/stores/saved-store'

export function NextMilestone({ ledger }: { ledger: Ledger }): ReactNode {
  const { t } = useTranslation()
  const textOf = useMilestoneText()
  const earned = useSaved(saved => saved.earned)
  const { saved, ...measures } = measuresOfSummary(ledger.summary)
  const next = nextMilestone(earned, { logs: 0, ...measures, ...(ledger.profile.cost && { saved }) })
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

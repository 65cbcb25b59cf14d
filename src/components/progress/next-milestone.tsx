import type { ReactNode } from 'react'
import type { Tracker } from '@/domain/tracker'
import Award from 'lucide-react-native/icons/award'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { Feature } from '@/components/ui/feature'
import { Meter } from '@/components/ui/figures'
import { nextMilestone } from '@/domain/next-milestone'
import { useFormat } from '@/hooks/use-language'
import { useMilestoneText } from '@/hooks/use-milestone-text'

export function NextMilestone({ tracker }: { tracker: Tracker }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const textOf = useMilestoneText()
  const next = nextMilestone(tracker)
  if (!next)
    return null
  const { measure, target } = next.milestone
  const { title, condition } = textOf(next.milestone)
  const figure = (value: number): string => {
    if (measure === 'saved')
      return format.wholeMoney(Math.floor(value), tracker.profile.currency)
    return measure === 'bestCutPct' ? format.percent(value / 100) : format.number(value)
  }
  return (
    <Card testID="next-milestone" title={t('progress.nextMilestone')}>
      <Feature icon={Award} title={title} body={condition} />
      {next.done > 0 && (
        <>
          <Meter share={next.done / target} />
          <Copy type="caption" tone="soft">{t('progress.soFar', { done: figure(next.done), target: figure(target) })}</Copy>
        </>
      )}
    </Card>
  )
}

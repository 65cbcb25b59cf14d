import type { ReactNode } from 'react'
import type { Usage } from '@/domain/budget'
import type { Review } from '@/domain/review'
import type { Tracker } from '@/domain/tracker'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Tile, Tiles } from '@/components/ui/figures'
import { averageOf } from '@/domain/budget'
import { topTrigger } from '@/domain/trigger-insights'
import { useFormat } from '@/hooks/use-language'
import { useTriggerName } from '@/hooks/use-trigger-name'

/** Averages are shown to one decimal, and their difference must agree with them. */
function shownAverage(usage: Usage): number {
  return Math.round(averageOf(usage) * 10) / 10
}

export function ReviewFigures({ tracker, review: { days, usage, usageBefore, progressDays } }: { tracker: Tracker, review: Review }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const nameOf = useTriggerName()
  if (!usage)
    return null
  const [first, last] = [days[0]!.day, days.at(-1)!.day]
  const top = topTrigger(tracker, first, last)
  const change = usageBefore && shownAverage(usage) - shownAverage(usageBefore)
  return (
    <Card title={`${format.shortDate(first)} – ${format.shortDate(last)}`}>
      <Tiles>
        <Tile testID="review-average" figure={format.number(shownAverage(usage))} label={t('review.average')} />
        {change !== null && (
          <Tile testID="review-change" figure={`${['−', '±', '+'][Math.sign(change) + 1]}${format.number(Math.abs(change))}`} label={t('review.sinceWeekBefore')} />
        )}
        <Tile figure={`${progressDays}/${days.length}`} label={t('review.progressDays')} />
        {top && <Tile testID="review-trigger" figure={nameOf(top.triggerId)} label={t('review.topTrigger', { puffs: t('common.puffs', { count: top.puffs }) })} />}
      </Tiles>
    </Card>
  )
}

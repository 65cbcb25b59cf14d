import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import type { Usage } from '@/domain/budget'
import type { Review } from '@/domain/review'
import type { Tracker } from '@/domain/tracker'
import Equal from 'lucide-react-native/icons/equal'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import { useTranslation } from 'react-i18next'
import { triggerIcon } from '@/components/triggers/trigger-icon'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { Tile, Tiles } from '@/components/ui/figures'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { averageOf, directionOf } from '@/domain/budget'
import { topTrigger } from '@/domain/trigger-insights'
import { useFormat } from '@/hooks/use-language'
import { useTriggerName } from '@/hooks/use-trigger-name'

const TREND_ICONS = { down: TrendingDown, up: TrendingUp, same: Equal }

/** Averages are shown to one decimal, and their difference must agree with them. */
function shownAverage(usage: Usage): number {
  return Math.round(averageOf(usage) * 10) / 10
}

function Fact({ icon, testID, children }: { icon: LucideIcon, testID: string, children: string }): ReactNode {
  return (
    <Row>
      <Icon shape={icon} tone="soft" size={18} />
      <Copy testID={testID} type="small">{children}</Copy>
    </Row>
  )
}

function Trend({ average, before }: { average: number, before: number }): ReactNode {
  const { t } = useTranslation()
  const direction = directionOf(average, before)
  return <Fact testID="review-change" icon={TREND_ICONS[direction]}>{t(`review.trend.${direction}`, { puffs: Math.abs(average - before) })}</Fact>
}

export function ReviewFigures({ tracker, review: { days, usage, usageBefore, progressDays } }: { tracker: Tracker, review: Review }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const nameOf = useTriggerName()
  if (!usage)
    return null
  const [first, last] = [days[0]!.day, days.at(-1)!.day]
  const top = topTrigger(tracker, first, last)
  return (
    <Card title={`${format.shortDate(first)} – ${format.shortDate(last)}`}>
      <Tiles>
        <Tile testID="review-average" figure={format.number(shownAverage(usage))} label={t('review.average')} />
        <Tile figure={`${progressDays}/${days.length}`} label={t('review.progressDays')} />
      </Tiles>
      {usageBefore && <Trend average={shownAverage(usage)} before={shownAverage(usageBefore)} />}
      {top && (
        <Fact testID="review-trigger" icon={triggerIcon(top.triggerId)}>
          {t('review.topTrigger', { trigger: nameOf(top.triggerId), puffs: t('common.puffs', { count: top.puffs }) })}
        </Fact>
      )}
    </Card>
  )
}

import type { ReactNode } from 'react'
import type { TriggerInsights } from '@/domain/trigger-insights'
import { router } from 'expo-router'
import Clock from 'lucide-react-native/icons/clock'
import Tag from 'lucide-react-native/icons/tag'
import { useTranslation } from 'react-i18next'
import { BarChart } from '@/components/ui/bar-chart'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { EmptyState } from '@/components/ui/empty-state'
import { Meter } from '@/components/ui/figures'
import { Column, Row } from '@/components/ui/layout'
import { addDays } from '@/domain/day'
import { insightsOf } from '@/domain/trigger-insights'
import { useFormat } from '@/hooks/use-language'
import { useTracker } from '@/hooks/use-tracker'
import { useTriggerName } from '@/hooks/use-trigger-name'

const AXIS_HOURS = [0, 6, 12, 18]

function ByTrigger({ insights: { puffs, untagged, shares } }: { insights: TriggerInsights }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const nameOf = useTriggerName()
  const [top] = shares
  if (!top) {
    return (
      <EmptyState
        icon={Tag}
        title={t('insights.noTagsTitle')}
        body={t('insights.noTagsBody')}
        action={{ label: t('common.goToToday'), run: () => router.dismissTo('/today') }}
      />
    )
  }

  return (
    <>
      <Copy type="small" tone="soft">
        {t('insights.byTagSentence', {
          trigger: nameOf(top.triggerId),
          share: format.percent(top.puffs / puffs),
          untagged: format.percent(untagged / puffs),
        })}
      </Copy>
      {[...shares, { triggerId: null, puffs: untagged }].map(share => (
        <Column key={share.triggerId} accessible gap="xs">
          <Row spread wrap>
            <Copy type="smallLabel">{nameOf(share.triggerId)}</Copy>
            <Copy type="small" tone="soft">
              {`${t('common.puffs', { count: share.puffs })} · ${format.percent(share.puffs / puffs)}`}
            </Copy>
          </Row>
          <Meter share={share.puffs / puffs} neutral={share.triggerId === null} />
        </Column>
      ))}
    </>
  )
}

function ByHour({ hours }: { hours: number[] }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const timed = hours.reduce((sum, puffs) => sum + puffs, 0)
  if (timed === 0)
    return <EmptyState icon={Clock} title={t('insights.noHoursTitle')} body={t('insights.noHoursBody')} />

  const peak = Math.max(...hours)
  const spoken = hours.flatMap((count, hour) => (count > 0 ? `${format.hour(hour)}: ${t('common.puffs', { count })}` : []))
  return (
    <>
      <Copy type="small" tone="soft">
        {t('insights.byHourSentence', { hour: format.hour(hours.indexOf(peak)), share: format.percent(peak / timed) })}
      </Copy>
      <Column gap="xs">
        <BarChart bars={hours.map((value, hour) => ({ key: hour, value }))} description={spoken.join('; ')} />
        <Row aria-hidden gap="xs">
          {AXIS_HOURS.map(hour => (
            <Column key={hour} fill>
              <Copy type="caption" tone="soft" maxScale={1}>
                {format.hour(hour)}
              </Copy>
            </Column>
          ))}
        </Row>
      </Column>
    </>
  )
}

export function InsightCharts({ days }: { days: number }): ReactNode {
  const { t } = useTranslation()
  const tracker = useTracker()
  const insights = insightsOf(tracker, addDays(tracker.today, 1 - days))
  return (
    <>
      <Card title={t('insights.byTag')}>
        <ByTrigger insights={insights} />
      </Card>
      <Card title={t('insights.byHour')}>
        <ByHour hours={insights.hours} />
      </Card>
    </>
  )
}

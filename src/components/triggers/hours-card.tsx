import type { ReactNode } from 'react'
import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'
import { BarChart } from '@/components/ui/bar-chart'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { EmptyState } from '@/components/ui/empty-state'
import { Column, Row } from '@/components/ui/layout'
import { busiestHour, sumOf } from '@/domain/trigger-insights'
import { useFormat } from '@/hooks/use-language'
import { useShareText } from '@/hooks/use-share-text'

const AXIS_HOURS = [0, 6, 12, 18]

/** `puffs` includes those that have no time of day. */
export function HoursCard({ hours, puffs }: { hours: number[], puffs: number }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const shareText = useShareText()
  const busiest = busiestHour(hours)
  if (!busiest) {
    return (
      <Card title={t('insights.byHour')}>
        <EmptyState icon={Clock} title={t('insights.noHoursTitle')} body={t('insights.noHoursBody')} />
      </Card>
    )
  }

  const untimed = puffs - sumOf(hours)
  const spoken = hours.flatMap((count, hour) => (count > 0 ? `${format.hour(hour)}: ${t('common.puffs', { count })}` : []))
  return (
    <Card title={t('insights.byHour')}>
      <Copy type="small" tone="soft">
        {t(busiest.isTied ? 'insights.byHourTie' : 'insights.byHourSentence', { hour: format.hour(busiest.hour), share: shareText(busiest.share) })}
      </Copy>
      <Column gap="xs">
        <BarChart bars={hours.map((value, hour) => ({ key: hour, value }))} description={spoken.join('; ')} scale />
        <Row aria-hidden gap="xs">
          {AXIS_HOURS.map(hour => (
            <Column key={hour} fill>
              <Copy type="caption" tone="soft" maxScale={1}>{format.hour(hour)}</Copy>
            </Column>
          ))}
        </Row>
      </Column>
      {untimed > 0 && <Copy type="caption" tone="soft">{t('insights.untimed', { puffs: t('common.puffs', { count: untimed }) })}</Copy>}
    </Card>
  )
}

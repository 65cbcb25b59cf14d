import type { ReactNode } from 'react'
import type { Trend, Weekdays } from '@/domain/trigger-pattern'
import { useTranslation } from 'react-i18next'
import { BarChart } from '@/components/ui/bar-chart'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { Column, Row } from '@/components/ui/layout'
import { useFormat } from '@/hooks/use-language'
import { useShareText } from '@/hooks/use-share-text'

const NO_FIGURE = '–'
/** From here on, a decimal adds nothing and would not fit above its bar. */
const WHOLE_FROM = 10

export function WeekdaysCard({ weekdays: { averages, verdict, peaks } }: { weekdays: Weekdays }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const figureOf = (puffs: number): string => format.number(puffs < WHOLE_FROM ? puffs : Math.round(puffs))
  const bars = averages.map(({ day, puffs }) => ({ key: day, value: puffs, top: puffs === null ? NO_FIGURE : figureOf(puffs), bottom: format.shortWeekday(day) }))
  const spoken = averages.map(({ day, puffs }) => `${format.weekday(day)}: ${puffs === null ? t('common.noData') : figureOf(puffs)}`)
  return (
    <Card title={t('pattern.byWeekday')}>
      <Copy type="small" tone="soft">{t(`pattern.weekdays.${verdict}`, { days: peaks.map(format.weekday).join(', ') })}</Copy>
      {verdict !== 'tooLittle' && (
        <>
          <BarChart bars={bars} description={spoken.join('; ')} />
          <Copy type="caption" tone="soft">{t('pattern.weekdays.note')}</Copy>
        </>
      )}
    </Card>
  )
}

export function TrendCard({ trend: { weeks, change } }: { trend: Trend }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const shareText = useShareText()
  if (!change) {
    return (
      <Card title={t('pattern.byWeek')}>
        <Copy type="small" tone="soft">{t('pattern.trend.tooLittle')}</Copy>
      </Card>
    )
  }

  // Eight percent signs do not fit across a small phone, so the note names the unit.
  const bars = weeks.map(({ first, share }) => ({ key: first, value: share && share * 100, top: share === null ? NO_FIGURE : format.number(Math.round(share * 100)) }))
  const spoken = weeks.map(({ first, share }) =>
    `${t('pattern.trend.weekFrom', { date: format.longDate(first) })}: ${share === null ? t('common.noData') : shareText(share)}`)
  return (
    <Card title={t('pattern.byWeek')}>
      <Copy type="small" tone="soft">
        {t(`pattern.trend.${change.direction}`, { before: shareText(change.before), after: shareText(change.after), date: format.longDate(change.since) })}
      </Copy>
      <Column gap="xs">
        <BarChart bars={bars} description={spoken.join('; ')} />
        <Row aria-hidden spread>
          <Copy type="caption" tone="soft" maxScale={1}>{format.shortDate(weeks[0]!.first)}</Copy>
          <Copy type="caption" tone="soft" maxScale={1}>{t('common.today')}</Copy>
        </Row>
      </Column>
      <Copy type="caption" tone="soft">{t('pattern.trend.note')}</Copy>
    </Card>
  )
}

import type { ReactNode } from 'react'
import type { Tracker } from '@/domain/tracker'
import { useTranslation } from 'react-i18next'
import { BarChart } from '@/components/ui/bar-chart'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { averageOf } from '@/domain/budget'
import { budgetOf } from '@/domain/week'
import { recentWeeks } from '@/domain/week-results'
import { useUsageText } from '@/hooks/use-usage-text'

const WEEKS_SHOWN = 7

export function WeeklyBars({ tracker }: { tracker: Tracker }): ReactNode {
  const { t } = useTranslation()
  const usageText = useUsageText()
  const results = recentWeeks(tracker, WEEKS_SHOWN)
  const bars = results.map(({ week, usage }) => ({
    key: week.index,
    value: usage && averageOf(usage),
    limit: budgetOf(week),
    top: usage ? String(Math.round(averageOf(usage))) : '–',
    bottom: t('progress.weekShort', { index: week.index }),
  }))
  return (
    <Card title={t('progress.weeks')}>
      <BarChart
        bars={bars}
        description={results.map(result => `${t('common.week', { index: result.week.index })}: ${usageText(result)}`).join('; ')}
      />
      <Copy type="small" tone="soft">
        {t(results.some(({ usage }) => usage) ? 'progress.weeksLegend' : 'progress.weeksEmpty')}
      </Copy>
    </Card>
  )
}

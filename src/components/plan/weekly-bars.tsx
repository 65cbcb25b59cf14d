import type { ReactNode } from 'react'
import type { Day } from '@/domain/day'
import type { Tracker } from '@/domain/tracker'
import type { WeekResult } from '@/domain/week-results'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { WeekPager } from '@/components/progress/week-pager'
import { BarChart } from '@/components/ui/bar-chart'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { Segments } from '@/components/ui/segments'
import { averageOf } from '@/domain/budget'
import { budgetOf, weekStartOf } from '@/domain/week'
import { ceilingBelowOutliers, recentWeeks } from '@/domain/week-results'
import { useFormat } from '@/hooks/use-language'
import { useUsageText } from '@/hooks/use-usage-text'

/** Only the weeks on show are read, so the chart costs the same at any age. */
const SHORT_SPAN = 7
const YEAR_SPAN = 53

function figuresOf({ week, usage }: WeekResult): number[] {
  return [budgetOf(week), ...(usage ? [averageOf(usage)] : [])]
}

function Legend({ results, latestData }: { results: WeekResult[], latestData: Day | null }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const withData = results.filter(({ usage }) => usage).length
  const emptyText = latestData === null ? t('progress.weeksEmpty') : t('progress.weeksGap', { date: format.fullDate(latestData) })
  const legend = [t('progress.weeksLegend'), ...(withData < results.length ? [t('progress.weeksOutline')] : [])]
  return <Copy type="small" tone="soft">{withData === 0 ? emptyText : legend.join(' ')}</Copy>
}

function Bars({ results }: { results: WeekResult[] }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const usageText = useUsageText()
  const describe = (some: WeekResult[]): string =>
    some.map(result => t('progress.weekResult', { index: result.week.index, result: usageText(result) })).join('; ')
  const hasLabels = results.length <= SHORT_SPAN
  const ceiling = ceilingBelowOutliers(results.flatMap(figuresOf), Math.max(...results.map(({ week }) => budgetOf(week))))
  const cut = results.filter(result => Math.max(...figuresOf(result)) > (ceiling ?? Infinity))
  // A few puffs in a week must not read as none.
  const figure = (average: number): string => format.number(average < 10 ? average : Math.round(average))
  const bars = results.map(({ week, usage }) => ({
    key: week.index,
    value: usage && averageOf(usage),
    limit: budgetOf(week),
    ...(hasLabels && { top: usage ? figure(averageOf(usage)) : '', bottom: t('progress.weekShort', { index: week.index }) }),
  }))
  return (
    <>
      <BarChart bars={bars} description={describe(results)} ceiling={ceiling} scale={!hasLabels} />
      {cut.length > 0 && <Copy type="small" tone="soft">{t('progress.weeksCut', { weeks: describe(cut) })}</Copy>}
    </>
  )
}

export function WeeklyBars({ tracker }: { tracker: Tracker }): ReactNode {
  const { t } = useTranslation()
  const { week: { index: current }, progress: { lastConfirmedDay }, profile } = tracker
  const [chosenSpan, setChosenSpan] = useState<number>()
  const [weeksBack, setWeeksBack] = useState(0)
  // After a long time away, the chart opens wide enough to show the weeks before it.
  const wasAway = lastConfirmedDay !== null && lastConfirmedDay < weekStartOf(current - SHORT_SPAN + 1, profile.startDay)
  const span = chosenSpan ?? (wasAway ? YEAR_SPAN : SHORT_SPAN)
  const last = Math.min(current, Math.max(span, current - weeksBack))
  const results = recentWeeks(tracker, span, last)
  const longName = t(current > YEAR_SPAN ? 'progress.span.year' : 'progress.span.all')

  const chooseSpan = (next: number): void => {
    setChosenSpan(next)
    setWeeksBack(0)
  }

  return (
    <Card title={t('progress.weeks')}>
      {current > SHORT_SPAN && (
        <>
          <Segments
            label={t('progress.weeksShown')}
            options={[SHORT_SPAN, YEAR_SPAN]}
            value={span}
            nameOf={option => (option === SHORT_SPAN ? t('progress.span.short') : longName)}
            onChange={chooseSpan}
          />
          <WeekPager first={results[0]!.week} last={last} current={current} onTurn={pages => setWeeksBack(Math.max(0, current - last - pages * span))} />
        </>
      )}
      <Bars results={results} />
      <Legend results={results} latestData={lastConfirmedDay} />
    </Card>
  )
}

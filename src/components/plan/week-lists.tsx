import type { ReactNode } from 'react'
import type { Day } from '@/domain/day'
import type { ProjectedWeek } from '@/domain/projection'
import type { Tracker } from '@/domain/tracker'
import { router } from 'expo-router'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { List, ListRow } from '@/components/ui/list'
import { weekStartOf } from '@/domain/week'
import { recentWeeks } from '@/domain/week-results'
import { useFormat } from '@/hooks/use-language'
import { useUsageText } from '@/hooks/use-usage-text'

const FIRST_ROWS = 4
const MORE_ROWS = 26

function GrowingList({ title, length, rows }: { title: string, length: number, rows: (count: number) => ReactNode }): ReactNode {
  const { t } = useTranslation()
  const [count, setCount] = useState(FIRST_ROWS)
  return (
    <List title={title}>
      {rows(count)}
      {count < length && (
        <ListRow label={t('common.showMore')} tone="accent" endIcon={ChevronDown} onPress={() => setCount(count + MORE_ROWS)} />
      )}
    </List>
  )
}

export function ComingWeeks({ weeks, startDay }: { weeks: ProjectedWeek[], startDay: Day }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const notes: Partial<Record<ProjectedWeek['reason'], string>> = { hold: t('plan.holdWeek'), goal: t('plan.goalWeek') }
  const rows = (count: number): ReactNode =>
    weeks
      .slice(0, count)
      .map(({ index, budget, reason }) => (
        <ListRow
          key={index}
          label={t('common.week', { index })}
          value={t('common.perDay', { budget })}
          detail={[format.fullDate(weekStartOf(index, startDay)), ...(notes[reason] ? [notes[reason]] : [])].join(' · ')}
        />
      ))
  return <GrowingList title={t('plan.coming')} length={weeks.length} rows={rows} />
}

export function PastWeeks({ tracker }: { tracker: Tracker }): ReactNode {
  const { t } = useTranslation()
  const usageText = useUsageText()
  const rows = (count: number): ReactNode =>
    recentWeeks(tracker, count + 1)
      .slice(0, -1)
      .reverse()
      .map((result) => {
        const { index } = result.week
        return (
          <ListRow
            key={index}
            label={t('review.title', { index })}
            detail={usageText(result)}
            onPress={() => router.navigate({ pathname: '/review', params: { week: index } })}
          />
        )
      })
  return <GrowingList title={t('plan.past')} length={tracker.week.index - 1} rows={rows} />
}

import type { ReactNode } from 'react'
import { router } from 'expo-router'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import Gauge from 'lucide-react-native/icons/gauge'
import ListIcon from 'lucide-react-native/icons/list'
import { useTranslation } from 'react-i18next'
import { CounterSheet } from '@/components/logging/counter-sheet'
import { DaySheet } from '@/components/logging/day-sheet'
import { List, ListRow } from '@/components/ui/list'
import { canCountFrom } from '@/domain/counter'
import { markOf } from '@/domain/day-log'
import { useRecord } from '@/hooks/use-record'
import { useTrackerPart } from '@/hooks/use-tracker'
import { openSheet } from '@/stores/sheet-store'

export function DayLinks(): ReactNode {
  const { t } = useTranslation()
  const today = useTrackerPart(tracker => tracker.today)
  const mark = useTrackerPart(tracker => markOf(tracker.todayLog))
  const usesCounter = canCountFrom(useRecord('counter'), today)
  return (
    <List>
      {usesCounter && <ListRow icon={Gauge} label={t('counter.title')} onPress={() => openSheet(<CounterSheet />)} />}
      <ListRow
        icon={CalendarCheck}
        label={t('day.edit')}
        value={mark ? t(`day.${mark}`) : undefined}
        onPress={() => openSheet(<DaySheet day={today} />)}
      />
      <ListRow icon={ListIcon} label={t('today.allEntries')} onPress={() => router.navigate('/history')} />
    </List>
  )
}

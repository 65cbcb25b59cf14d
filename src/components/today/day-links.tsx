import type { ReactNode } from 'react'
import { router } from 'expo-router'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import ListIcon from 'lucide-react-native/icons/list'
import { useTranslation } from 'react-i18next'
import { DaySheet } from '@/components/logging/day-sheet'
import { List, ListRow } from '@/components/ui/list'
import { markOf } from '@/domain/day-log'
import { useTrackerPart } from '@/hooks/use-tracker'
import { openSheet } from '@/stores/sheet-store'

export function DayLinks(): ReactNode {
  const { t } = useTranslation()
  const today = useTrackerPart(tracker => tracker.today)
  const mark = useTrackerPart(tracker => markOf(tracker.todayLog))
  return (
    <List>
      <ListRow
        icon={CalendarCheck}
        label={t('today.wholeDay')}
        value={mark ? t(`day.${mark}`) : undefined}
        onPress={() => openSheet(<DaySheet day={today} />)}
      />
      <ListRow icon={ListIcon} label={t('today.allEntries')} onPress={() => router.navigate('/history')} />
    </List>
  )
}

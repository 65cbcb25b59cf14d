import type { ReactNode } from 'react'
import type { Day } from '@/domain/day'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { CheckRow } from '@/components/ui/check-row'
import { List } from '@/components/ui/list'
import { Sheet } from '@/components/ui/sheet'
import { DAY_MARKS, markOf } from '@/domain/day-log'
import { checkDayToState } from '@/domain/entry-rules'
import { useDayName } from '@/hooks/use-day-name'
import { useTrackerPart } from '@/hooks/use-tracker'
import { markDay } from '@/stores/log-actions'
import { openSheet } from '@/stores/sheet-store'
import { DayTotalSheet } from './day-total-sheet'

export function DaySheet({ day }: { day: Day }): ReactNode {
  const { t } = useTranslation()
  const dayName = useDayName()
  const takesTotal = useTrackerPart(tracker => !checkDayToState(tracker, day).problem)
  const log = useTrackerPart(tracker => tracker.logOn(day))
  const marks = DAY_MARKS.filter(mark => mark !== 'noPuffs' || log.entries.length === 0)

  return (
    <Sheet title={dayName(day)}>
      <List>
        {marks.map(mark => (
          <CheckRow
            key={mark}
            label={t(`day.${mark}`)}
            detail={t(`day.${mark}Detail`)}
            checked={markOf(log) === mark}
            onPress={() => markDay(day, markOf(log) === mark ? null : mark)}
          />
        ))}
      </List>
      {takesTotal && (
        <Button label={t('day.totalTitle')} onPress={() => openSheet(<DayTotalSheet day={day} />)} />
      )}
    </Sheet>
  )
}

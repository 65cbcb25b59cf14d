import type { Day } from '@/domain/day'
import { useTranslation } from 'react-i18next'
import { isoDate } from '@/domain/day'
import { useFormat } from './use-language'
import { useTrackerPart } from './use-tracker'

export function useDayName(): (day: Day) => string {
  const { t } = useTranslation()
  const format = useFormat()
  const today = useTrackerPart(tracker => tracker.today)
  return (day) => {
    if (day === today || day === today - 1)
      return t(day === today ? 'common.today' : 'common.yesterday')
    return isoDate(day).slice(0, 4) === isoDate(today).slice(0, 4) ? format.dayAndDate(day) : format.fullDate(day)
  }
}

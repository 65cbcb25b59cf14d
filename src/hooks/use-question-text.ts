import type { Day } from '@/domain/day'
import { useTranslation } from 'react-i18next'
import { DAYS_IN_WEEK } from '@/domain/day'
import { useFormat } from './use-language'

const MOST_FULL_NAMES = 3

/** "Tuesday and Friday look light. Was that everything?" */
export function useQuestionText(): (lightDays: readonly Day[]) => string {
  const { t } = useTranslation()
  const format = useFormat()
  return (lightDays) => {
    if (lightDays.length === DAYS_IN_WEEK)
      return t('prompt.question.wholeWeek')
    const names = lightDays.map(lightDays.length > MOST_FULL_NAMES ? format.shortWeekday : format.weekday)
    const days = names.length > 1 ? t('prompt.question.list', { others: names.slice(0, -1).join(', '), last: names.at(-1) }) : names[0]
    return t('prompt.question.title', { days, count: names.length })
  }
}

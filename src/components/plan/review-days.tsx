import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import type { Day } from '@/domain/day'
import type { LeftOut, ReviewedDay } from '@/domain/review'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'
import { List, ListRow } from '@/components/ui/list'
import { isLeftOut } from '@/domain/review'
import { useFormat } from '@/hooks/use-language'

interface ReviewDaysProps {
  days: ReviewedDay[]
  leftOut: LeftOut
  /** Absent for a week that can no longer change a budget. */
  onToggle?: (day: Day, isLeftOut: boolean) => void
}

function noteOn(day: ReviewedDay, isOut: boolean, t: TFunction): string | undefined {
  if (isOut)
    return t('review.leftOut')
  if (day.doubt)
    return t(`review.${day.doubt}`)
  if (day.state === 'noPuffs')
    return t('day.noPuffs')
  if (day.state === 'unknown')
    return undefined
  return day.total <= day.budget ? t('review.within') : t('review.over', { puffs: day.total - day.budget })
}

export function ReviewDays({ days, leftOut, onToggle }: ReviewDaysProps): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <List title={t('review.days')}>
      {days.map((day) => {
        const isOut = isLeftOut(day, leftOut)
        const hasData = day.state !== 'unknown'
        const toggle
          = onToggle && hasData && ({ 'role': 'checkbox', 'aria-checked': !isOut, 'onPress': () => onToggle(day.day, !isOut) } as const)
        return (
          <ListRow
            key={day.day}
            testID="review-day"
            label={format.dayAndDate(day.day)}
            value={hasData ? t('day.ofBudget', { total: day.total, budget: day.budget }) : t('common.noData')}
            detail={noteOn(day, isOut, t)}
            tone={isOut || !hasData ? 'soft' : day.doubt ? 'accent' : 'text'}
            endIcon={isOut ? Circle : CircleCheck}
            {...toggle}
          />
        )
      })}
    </List>
  )
}

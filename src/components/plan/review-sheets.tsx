import type { ReactNode } from 'react'
import type { Day } from '@/domain/day'
import type { DayMark } from '@/domain/day-log'
import type { ReviewedDay } from '@/domain/review'
import type { Week } from '@/domain/week'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleMinus from 'lucide-react-native/icons/circle-minus'
import Hash from 'lucide-react-native/icons/hash'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'
import { DayTotalSheet } from '@/components/logging/day-total-sheet'
import { Copy } from '@/components/ui/copy'
import { FormSheet } from '@/components/ui/form-sheet'
import { List, ListRow } from '@/components/ui/list'
import { Sheet } from '@/components/ui/sheet'
import { isCounted } from '@/domain/day-stat'
import { earningsOf } from '@/domain/review'
import { useFormat } from '@/hooks/use-language'
import { useTrackerPart } from '@/hooks/use-tracker'
import { markDay, markDays } from '@/stores/log-actions'
import { closeSheet, openSheet } from '@/stores/sheet-store'
import { showToast } from '@/stores/toast-store'

/** What leaving `days` out does to progress days and savings. */
function useLeavingOutText(week: Week, days: readonly Day[]): string {
  const { t } = useTranslation()
  const format = useFormat()
  const tracker = useTrackerPart(whole => whole)
  const { progressDays: count, saved } = earningsOf(tracker, week, days)
  const losses = [
    ...(count > 0 ? [t('review.losesDays', { count })] : []),
    ...(saved ? [t('review.losesMoney', { amount: format.money(saved, tracker.profile.currency) })] : []),
  ]
  return losses.length > 0 ? [...losses, t('review.reversible')].join(' ') : t('review.losesNothing')
}

/** Each choice is saved at once. The budget changes only when the recalculation is taken. */
export function ReviewDaySheet({ week, day: reviewed }: { week: Week, day: ReviewedDay }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { day, state, total } = reviewed
  const leavingOut = useLeavingOutText(week, [day])
  const mark = (value: DayMark | null) => (): void => {
    closeSheet()
    markDay(day, value)
  }
  return (
    <Sheet title={format.dayAndDate(day)}>
      <List>
        <ListRow testID="review-total" icon={Hash} label={t('review.giveTotal')} onPress={() => openSheet(<DayTotalSheet day={day} />)} />
        {total === 0 && state !== 'noPuffs' && <ListRow icon={CircleCheck} label={t('day.noPuffs')} onPress={mark('noPuffs')} />}
        {isCounted(reviewed) && <ListRow testID="review-leave-out" icon={CircleMinus} label={t('review.leaveOut')} detail={leavingOut} onPress={mark('notFullyLogged')} />}
        {state === 'notFullyLogged' && <ListRow testID="review-put-back" icon={Undo2} label={t('review.putBack')} onPress={mark(null)} />}
      </List>
    </Sheet>
  )
}

export function LeaveOutWeekSheet({ week, days }: { week: Week, days: Day[] }): ReactNode {
  const { t } = useTranslation()
  const leavingOut = useLeavingOutText(week, days)
  const leaveOut = (): void => {
    markDays(days, 'notFullyLogged')
    showToast({ text: t('review.weekLeftOut'), action: { label: t('common.undo'), run: () => markDays(days, null) } })
  }
  return (
    <FormSheet title={t('review.leaveOutWeek')} saveLabel={t('review.leaveOut')} value onSave={leaveOut}>
      <Copy>{t('review.leaveOutWeekBody')}</Copy>
      <Copy tone="soft">{leavingOut}</Copy>
    </FormSheet>
  )
}

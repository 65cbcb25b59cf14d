import type { ReactNode } from 'react'
import type { Problem } from '@/domain/checked'
import type { Day } from '@/domain/day'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FormSheet } from '@/components/ui/form-sheet'
import { Row } from '@/components/ui/layout'
import { Picker } from '@/components/ui/picker'
import { TextField } from '@/components/ui/text-field'
import { earliestLoggableDay } from '@/domain/entry-rules'
import { DAY_TOTAL } from '@/domain/limits'
import { parseWhole } from '@/domain/typed-input'
import { useDayName } from '@/hooks/use-day-name'
import { useTrackerPart } from '@/hooks/use-tracker'
import { useTypedForm } from '@/hooks/use-typed-form'
import { setDayTotal } from '@/stores/log-actions'
import { showToast } from '@/stores/toast-store'

export function DayTotalSheet({ day: firstDay, onSaved }: { day: Day, onSaved?: () => void }): ReactNode {
  const { t } = useTranslation()
  const dayName = useDayName()
  const [day, setDay] = useState(firstDay)
  const today = useTrackerPart(tracker => tracker.today)
  const logged = useTrackerPart(tracker => tracker.logOn(day).total)
  const form = useTypedForm({ total: '' })
  const total = parseWhole(form.texts.total, DAY_TOTAL)

  const save = (value: { day: Day, total: number }): Problem | undefined => {
    const problem = setDayTotal(value.day, value.total)
    if (!problem) {
      showToast({ text: t('day.totalSaved', { day: dayName(value.day), total: value.total }) })
      onSaved?.()
    }
    return problem
  }

  return (
    <FormSheet
      title={t('day.totalTitle')}
      isDirty={form.isDirty}
      value={total.problem ? undefined : { day, total: total.value }}
      onSave={save}
    >
      <Row>
        <Picker
          mode="date"
          label={t('common.date')}
          value={{ day, minute: 0 }}
          days={{ min: earliestLoggableDay(today), max: today }}
          onChange={time => setDay(time.day)}
        />
      </Row>
      <TextField
        testID="total-input"
        large
        label={t('day.total')}
        hint={t('day.totalHint', { logged })}
        problem={total.problem}
        {...form.field('total')}
      />
    </FormSheet>
  )
}

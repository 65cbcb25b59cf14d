import type { ReactNode } from 'react'
import type { Problem } from '@/domain/checked'
import type { Day } from '@/domain/day'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { FormSheet } from '@/components/ui/form-sheet'
import { Row } from '@/components/ui/layout'
import { Picker } from '@/components/ui/picker'
import { TextField } from '@/components/ui/text-field'
import { looksMistyped } from '@/domain/counter'
import { puffsIn, untimedIn } from '@/domain/day-log'
import { earliestDayToState } from '@/domain/entry-rules'
import { DAY_TOTAL } from '@/domain/limits'
import { parseWhole } from '@/domain/typed-input'
import { useDayName } from '@/hooks/use-day-name'
import { useDeleteEntries } from '@/hooks/use-delete-entries'
import { useTrackerPart } from '@/hooks/use-tracker'
import { useTypedForm } from '@/hooks/use-typed-form'
import { setDayTotal } from '@/stores/log-actions'
import { showToast } from '@/stores/toast-store'

interface DayTotalSheetProps {
  day: Day
  /** What the field starts with. */
  suggested?: number
  onSaved?: () => void
}

export function DayTotalSheet({ day: firstDay, suggested, onSaved }: DayTotalSheetProps): ReactNode {
  const { t } = useTranslation()
  const dayName = useDayName()
  const remove = useDeleteEntries()
  const [day, setDay] = useState(firstDay)
  const today = useTrackerPart(tracker => tracker.today)
  const earliest = useTrackerPart(earliestDayToState)
  const log = useTrackerPart(tracker => tracker.logOn(day))
  const untimedEntries = untimedIn(log)
  const untimed = puffsIn(untimedEntries)
  const form = useTypedForm({ total: String(suggested ?? '') })
  const total = parseWhole(form.texts.total, DAY_TOTAL)
  const isUnusual = useTrackerPart(tracker => looksMistyped(tracker, total.value ?? 0))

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
      footer={untimed > 0 && <Button look="danger" label={t('day.deleteUntimed', { count: untimed })} onPress={() => remove(day, untimedEntries)} />}
    >
      <Row>
        <Picker
          mode="date"
          label={t('common.date')}
          value={{ day, minute: 0 }}
          days={{ min: earliest, max: today }}
          onChange={time => setDay(time.day)}
        />
      </Row>
      <TextField
        testID="total-input"
        large
        label={t('day.total')}
        hint={untimed > 0 ? t('day.changeHint', { logged: log.total, timed: log.total - untimed }) : t('day.totalHint', { logged: log.total })}
        problem={total.problem}
        {...form.field('total')}
      />
      {isUnusual && <Copy type="small" tone="accent" aria-live="polite">{t('counter.unusual')}</Copy>}
    </FormSheet>
  )
}

import type { ReactNode } from 'react'
import type { Problem } from '@/domain/checked'
import type { DayTime } from '@/domain/day'
import type { BulkLog } from '@/stores/log-actions'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { FormSheet } from '@/components/ui/form-sheet'
import { wallTimeOf } from '@/domain/day'
import { earliestLoggableDay } from '@/domain/entry-rules'
import { ENTRY_COUNT } from '@/domain/limits'
import { parseWhole } from '@/domain/typed-input'
import { useDayName } from '@/hooks/use-day-name'
import { useTrackerPart } from '@/hooks/use-tracker'
import { useTypedForm } from '@/hooks/use-typed-form'
import { now } from '@/lib/clock'
import { logSeveral } from '@/stores/log-actions'
import { openSheet } from '@/stores/sheet-store'
import { showToast } from '@/stores/toast-store'
import { DayTotalSheet } from './day-total-sheet'
import { CountField, TriggerField, WhenField } from './entry-fields'

export function BulkSheet(): ReactNode {
  const { t } = useTranslation()
  const dayName = useDayName()
  const today = useTrackerPart(tracker => tracker.today)
  const form = useTypedForm({ count: '10' })
  const [openedAt] = useState(() => ({ day: today, minute: wallTimeOf(now()).minute }))
  const [time, setTime] = useState<DayTime | null>(null)
  const [triggerId, setTriggerId] = useState<string | null>(null)
  const count = parseWhole(form.texts.count, ENTRY_COUNT)
  const shownTime = time ?? openedAt

  const save = (bulk: BulkLog): Problem | undefined => {
    const problem = logSeveral(bulk)
    if (!problem)
      showToast({ text: t('bulk.saved', { count: bulk.count, day: dayName(time?.day ?? today) }) })
    return problem
  }

  return (
    <FormSheet
      title={t('bulk.title')}
      isDirty={form.isDirty}
      value={count.problem ? undefined : { count: count.value, time, triggerId }}
      onSave={save}
      saveTestID="bulk-save"
      footer={(
        <Button
          look="quiet"
          compact
          label={t('bulk.setTotal')}
          onPress={() => openSheet(<DayTotalSheet day={shownTime.day} />)}
        />
      )}
    >
      <CountField testID="bulk-count" field={form.field('count')} count={count} />
      <WhenField value={shownTime} days={{ min: earliestLoggableDay(today), max: today }} onChange={setTime} />
      <TriggerField value={triggerId} onChange={setTriggerId} />
    </FormSheet>
  )
}

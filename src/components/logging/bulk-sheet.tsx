import type { ReactNode } from 'react'
import type { Checked, Problem } from '@/domain/checked'
import type { DayTime } from '@/domain/day'
import type { BulkLog } from '@/stores/log-actions'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/ui/button'
import { FormSheet } from '@/components/ui/form-sheet'
import { Row } from '@/components/ui/layout'
import { refuse } from '@/domain/checked'
import { wallTimeOf } from '@/domain/day'
import { earliestLoggableDay } from '@/domain/entry-rules'
import { DAY_TOTAL, ENTRY_COUNT } from '@/domain/limits'
import { parseWhole } from '@/domain/typed-input'
import { useDayName } from '@/hooks/use-day-name'
import { useRecord } from '@/hooks/use-record'
import { useTrackerPart } from '@/hooks/use-tracker'
import { useTypedForm } from '@/hooks/use-typed-form'
import { now } from '@/lib/clock'
import { logSeveral } from '@/stores/log-actions'
import { openSheet } from '@/stores/sheet-store'
import { showToast } from '@/stores/toast-store'
import { CounterSheet } from './counter-sheet'
import { DayTotalSheet } from './day-total-sheet'
import { CountField, TriggerField, WhenField } from './entry-fields'

const styles = StyleSheet.create({ other: { flexGrow: 1 } })

export function BulkSheet(): ReactNode {
  const { t } = useTranslation()
  const dayName = useDayName()
  const today = useTrackerPart(tracker => tracker.today)
  const form = useTypedForm({ count: String(useRecord('lastBulkCount')) })
  const [openedAt] = useState(() => ({ day: today, minute: wallTimeOf(now()).minute }))
  const [time, setTime] = useState<DayTime | null>(null)
  const [triggerId, setTriggerId] = useState<string | null>(null)
  const shownTime = time ?? openedAt
  const { value: overflow } = parseWhole(form.texts.count, { min: ENTRY_COUNT.max + 1, max: DAY_TOTAL.max })
  const count: Checked<number> = overflow ? refuse('overEntry', ENTRY_COUNT) : parseWhole(form.texts.count, ENTRY_COUNT)

  const save = (bulk: BulkLog): Problem | undefined => {
    const problem = logSeveral(bulk)
    if (!problem)
      showToast({ text: t('bulk.saved', { count: bulk.count, day: dayName(shownTime.day) }) })
    return problem
  }
  const openTotal = (): void => openSheet(<DayTotalSheet day={shownTime.day} suggested={overflow} />)
  const other = { look: 'quiet', compact: true, style: styles.other } as const

  return (
    <FormSheet
      title={t('bulk.title')}
      isDirty={form.isDirty}
      value={count.problem ? undefined : { count: count.value, time, shownTime, triggerId }}
      onSave={save}
      saveTestID="bulk-save"
      footer={(
        <Row wrap gap="xs">
          {!overflow && <Button {...other} testID="open-day-total" label={t('day.totalTitle')} onPress={openTotal} />}
          <Button {...other} testID="open-counter" label={t('counter.title')} onPress={() => openSheet(<CounterSheet />)} />
        </Row>
      )}
    >
      <CountField testID="bulk-count" field={form.field('count')} count={count} />
      {overflow === undefined
        ? (
            <>
              <WhenField value={shownTime} days={{ min: earliestLoggableDay(today), max: today }} onChange={setTime} />
              <TriggerField value={triggerId} onChange={setTriggerId} />
            </>
          )
        : <Button testID="open-day-total" label={t('bulk.useAsTotal', { total: overflow })} onPress={openTotal} />}
    </FormSheet>
  )
}

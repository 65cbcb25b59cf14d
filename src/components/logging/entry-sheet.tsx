import type { ReactNode } from 'react'
import type { DatedEntry } from '@/domain/entry-rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { FormSheet } from '@/components/ui/form-sheet'
import { wallTimeOf } from '@/domain/day'
import { earliestDayToMoveTo } from '@/domain/entry-rules'
import { ENTRY_COUNT } from '@/domain/limits'
import { parseWhole } from '@/domain/typed-input'
import { useTrackerPart } from '@/hooks/use-tracker'
import { useTypedForm } from '@/hooks/use-typed-form'
import { deleteEntries, editEntry } from '@/stores/entry-actions'
import { closeSheet } from '@/stores/sheet-store'
import { showToast } from '@/stores/toast-store'
import { CountField, TriggerField, WhenField } from './entry-fields'

export function EntrySheet({ day, entry }: DatedEntry): ReactNode {
  const { t } = useTranslation()
  const today = useTrackerPart(tracker => tracker.today)
  const form = useTypedForm({ count: String(entry.count) })
  const [time, setTime] = useState(() => ({ day, minute: wallTimeOf(entry).minute }))
  const [triggerId, setTriggerId] = useState(entry.triggerId)
  const count = parseWhole(form.texts.count, ENTRY_COUNT)

  const remove = (): void => {
    const restore = deleteEntries(day, [entry])
    closeSheet()
    showToast({
      text: t('history.deleted', { count: entry.count }),
      action: { label: t('common.undo'), run: restore },
    })
  }

  return (
    <FormSheet
      title={t('history.edit')}
      isDirty={form.isDirty}
      value={count.problem ? undefined : { count: count.value, time, triggerId }}
      onSave={edit => editEntry({ day, entry }, edit)}
      footer={<Button look="danger" label={t('history.delete')} onPress={remove} />}
    >
      <CountField testID="entry-count" field={form.field('count')} count={count} />
      <WhenField value={time} days={{ min: earliestDayToMoveTo(day, today), max: today }} onChange={setTime} />
      <TriggerField value={triggerId} onChange={setTriggerId} />
    </FormSheet>
  )
}

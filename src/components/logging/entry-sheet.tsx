import type { ReactNode } from 'react'
import type { Entry } from '@/domain/day-log'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { FormSheet } from '@/components/ui/form-sheet'
import { dayOf, wallTimeOf } from '@/domain/day'
import { ENTRY_COUNT } from '@/domain/limits'
import { parseWhole } from '@/domain/typed-input'
import { useTrackerPart } from '@/hooks/use-tracker'
import { useTypedForm } from '@/hooks/use-typed-form'
import { deleteEntry, earliestDayFor, editEntry, restoreEntries } from '@/stores/entry-actions'
import { closeSheet } from '@/stores/sheet-store'
import { showToast } from '@/stores/toast-store'
import { CountField, TriggerField, WhenField } from './entry-fields'

export function EntrySheet({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation()
  const today = useTrackerPart(tracker => tracker.today)
  const form = useTypedForm({ count: String(entry.count) })
  const [time, setTime] = useState(() => wallTimeOf(entry))
  const [triggerId, setTriggerId] = useState(entry.triggerId)
  const count = parseWhole(form.texts.count, ENTRY_COUNT)

  const remove = (): void => {
    deleteEntry(entry)
    closeSheet()
    showToast({
      text: t('history.deleted', { count: entry.count }),
      action: { label: t('common.undo'), run: () => restoreEntries(dayOf(entry), [entry]) },
    })
  }

  return (
    <FormSheet
      title={t('history.edit')}
      isDirty={form.isDirty}
      value={count.problem ? undefined : { count: count.value, time, triggerId }}
      onSave={edit => editEntry(entry, edit)}
      footer={<Button look="danger" label={t('history.delete')} onPress={remove} />}
    >
      <CountField testID="entry-count" field={form.field('count')} count={count} />
      <WhenField value={time} days={{ min: earliestDayFor(entry, today), max: today }} onChange={setTime} />
      <TriggerField value={triggerId} onChange={setTriggerId} />
    </FormSheet>
  )
}

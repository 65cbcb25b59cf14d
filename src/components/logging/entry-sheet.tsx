import type { ReactNode } from 'react'
import type { DatedEntry } from '@/domain/entry-rules'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { FormSheet } from '@/components/ui/form-sheet'
import { wallTimeOf } from '@/domain/day'
import { hasTime } from '@/domain/day-log'
import { earliestDayToMoveTo, entryCountRange } from '@/domain/entry-rules'
import { parseWhole } from '@/domain/typed-input'
import { useDeleteEntries } from '@/hooks/use-delete-entries'
import { useTrackerPart } from '@/hooks/use-tracker'
import { useTypedForm } from '@/hooks/use-typed-form'
import { editEntry } from '@/stores/entry-actions'
import { CountField, TriggerField, WhenField } from './entry-fields'

export function EntrySheet({ day, entry }: DatedEntry): ReactNode {
  const { t } = useTranslation()
  const today = useTrackerPart(tracker => tracker.today)
  const remove = useDeleteEntries()
  const form = useTypedForm({ count: String(entry.count) })
  const [time, setTime] = useState(() => ({ day, minute: wallTimeOf(entry).minute }))
  const [triggerId, setTriggerId] = useState(entry.triggerId)
  const count = parseWhole(form.texts.count, entryCountRange(entry))

  return (
    <FormSheet
      title={t('history.edit')}
      isDirty={form.isDirty}
      value={count.problem ? undefined : { count: count.value, time, triggerId }}
      onSave={edit => editEntry({ day, entry }, edit)}
      footer={<Button look="danger" label={t('history.delete')} onPress={() => remove(day, [entry])} />}
    >
      <CountField testID="entry-count" field={form.field('count')} count={count} />
      <WhenField isDateOnly={!hasTime(entry)} value={time} days={{ min: earliestDayToMoveTo(day, today), max: today }} onChange={setTime} />
      <TriggerField value={triggerId} onChange={setTriggerId} />
    </FormSheet>
  )
}

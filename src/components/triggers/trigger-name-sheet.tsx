import type { ReactNode } from 'react'
import type { Trigger } from '@/domain/triggers'
import { useTranslation } from 'react-i18next'
import { FormSheet } from '@/components/ui/form-sheet'
import { TextField } from '@/components/ui/text-field'
import { parseTriggerName } from '@/domain/triggers'
import { useRecord } from '@/hooks/use-record'
import { useTriggerName } from '@/hooks/use-trigger-name'
import { useTypedForm } from '@/hooks/use-typed-form'
import { addTrigger, changeTrigger } from '@/stores/trigger-actions'

/** Renames `trigger`, or adds a new one. */
export function TriggerNameSheet({ trigger }: { trigger?: Trigger }): ReactNode {
  const { t } = useTranslation()
  const nameOf = useTriggerName()
  const others = useRecord('triggers').filter(({ id }) => id !== trigger?.id)
  const form = useTypedForm({ name: trigger?.name ?? '' })
  const name = parseTriggerName(
    form.texts.name,
    others.map(({ id }) => nameOf(id)),
  )

  return (
    <FormSheet
      title={trigger ? t('myTriggers.rename', { name: trigger.name }) : t('myTriggers.add')}
      isDirty={form.isDirty}
      value={name.value}
      onSave={value => (trigger ? changeTrigger(trigger.id, { name: value }) : addTrigger(value))}
    >
      <TextField
        label={t('myTriggers.name')}
        hint={t('myTriggers.nameHint')}
        inputMode="text"
        problem={name.problem}
        {...form.field('name')}
      />
    </FormSheet>
  )
}

import type { ReactNode } from 'react'
import type { Problem } from '@/domain/checked'
import type { Trigger } from '@/domain/triggers'
import type { FieldBinding } from '@/hooks/use-typed-form'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import { use, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { ReportFaultContext } from '@/components/ui/field-faults'
import { FormSheet } from '@/components/ui/form-sheet'
import { Column } from '@/components/ui/layout'
import { TextField } from '@/components/ui/text-field'
import { MAX_TRIGGER_NAME } from '@/domain/limits'
import { activeTriggers, isBuiltIn, MAX_INTENTION, ownerOfName, parseIntention, parseTriggerName } from '@/domain/triggers'
import { useLimitNotice } from '@/hooks/use-limit-notice'
import { useRecord } from '@/hooks/use-record'
import { useColors } from '@/hooks/use-theme'
import { useTriggerName } from '@/hooks/use-trigger-name'
import { useTypedForm } from '@/hooks/use-typed-form'
import { announce } from '@/lib/screen-reader'
import { APP_TRIGGER_NAMES } from '@/locales/trigger-names'
import { closeSheet } from '@/stores/sheet-store'
import { addTrigger, changeTrigger } from '@/stores/trigger-actions'

type Owner = Trigger | 'untagged'
type Draft = Pick<Trigger, 'name' | 'intention'>

/** Says whose name was typed. An archived trigger can come back instead, and takes `intention` along if there is one. */
function NameClash({ owner, intention }: { owner: Owner, intention?: string | null }): ReactNode {
  const { t } = useTranslation()
  const sayLimit = useLimitNotice()
  const name = useTriggerName()(owner === 'untagged' ? null : owner.id)
  const text = owner === 'untagged' ? t('myTriggers.clash.untagged') : t(`myTriggers.clash.${owner.archived ? 'archived' : 'translation'}`, { name })
  const reportFault = use(ReportFaultContext)
  useEffect(() => reportFault?.({ label: t('myTriggers.name'), isEmpty: false }), [reportFault, t])
  useEffect(() => announce(text), [text])

  const restore = (id: string): void => {
    closeSheet()
    if (!changeTrigger(id, { archived: false, ...(intention && { intention }) }))
      sayLimit()
  }

  return (
    <>
      <Copy testID="problem" type="small" tone="danger">{text}</Copy>
      {owner !== 'untagged' && owner.archived && (
        <Button look="secondary" icon={ArchiveRestore} label={t('myTriggers.restore', { name })} onPress={() => restore(owner.id)} />
      )}
    </>
  )
}

function useNameCheck(typed: string, trigger?: Trigger): { value?: string | null, problem?: Problem, owner?: Owner } {
  const nameOf = useTriggerName()
  const others = useRecord('triggers').filter(({ id }) => id !== trigger?.id)
  // A name that was allowed when it was saved may stay.
  if (trigger && typed === (trigger.name ?? ''))
    return { value: trigger.name }
  const name = parseTriggerName(typed, activeTriggers(others).map(({ id }) => nameOf(id)))
  const owner = name.value === undefined ? undefined : ownerOfName(name.value, others, APP_TRIGGER_NAMES)
  return owner ? { owner } : name
}

function IntentionField({ triggerId = '', ...field }: FieldBinding & { triggerId?: string }): ReactNode {
  const { t } = useTranslation()
  return (
    <TextField
      testID="intention-input"
      label={t('intention.title')}
      hint={t('intention.hint', { max: MAX_INTENTION })}
      placeholder={t(`intention.start.${isBuiltIn(triggerId) ? triggerId : 'other'}`)}
      placeholderTextColor={useColors().soft}
      inputMode="text"
      autoCorrect
      multiline
      numberOfLines={3}
      textAlignVertical="top"
      submitBehavior="blurAndSubmit"
      problem={parseIntention(field.value).problem}
      {...field}
    />
  )
}

function draftOf(name: string | null | undefined, intention: string | null | undefined): Draft | undefined {
  return name === undefined || intention === undefined ? undefined : { name, intention }
}

/** Edits `trigger`, or adds a new one. A built-in trigger keeps its name. */
export function TriggerSheet({ trigger }: { trigger?: Trigger }): ReactNode {
  const { t } = useTranslation()
  const nameOf = useTriggerName()
  const saved = { name: '', intention: '', ...trigger }
  const form = useTypedForm({ name: saved.name ?? '', intention: saved.intention ?? '' })
  const name = useNameCheck(form.texts.name, trigger)
  const intention = parseIntention(form.texts.intention).value

  const save = (draft: Draft): void => {
    if (trigger)
      changeTrigger(trigger.id, draft)
    else addTrigger(draft.name!, draft.intention)
  }

  return (
    <FormSheet title={trigger ? nameOf(trigger.id) : t('myTriggers.add')} isDirty={form.isDirty} value={draftOf(name.value, intention)} onSave={save}>
      {saved.name !== null && (
        <Column gap="sm">
          <TextField
            label={t('myTriggers.name')}
            hint={name.owner ? undefined : t('myTriggers.nameHint', { max: MAX_TRIGGER_NAME })}
            inputMode="text"
            problem={name.problem}
            {...(name.owner && { 'aria-invalid': true })}
            {...form.field('name')}
          />
          {name.owner && <NameClash owner={name.owner} intention={trigger ? null : intention} />}
        </Column>
      )}
      <IntentionField triggerId={trigger?.id} {...form.field('intention')} />
    </FormSheet>
  )
}

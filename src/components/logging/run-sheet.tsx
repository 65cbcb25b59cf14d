import type { ReactNode } from 'react'
import type { Day } from '@/domain/day'
import type { Entry } from '@/domain/day-log'
import type { Run } from '@/domain/runs'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { Column } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { wallTimeOf } from '@/domain/day'
import { puffsIn } from '@/domain/day-log'
import { triggersIn } from '@/domain/runs'
import { useDeleteEntries } from '@/hooks/use-delete-entries'
import { useIntention } from '@/hooks/use-intention'
import { useFormat } from '@/hooks/use-language'
import { useTagSummary } from '@/hooks/use-tag-summary'
import { announce } from '@/lib/screen-reader'
import { closeSheet } from '@/stores/sheet-store'
import { tag } from '@/stores/tag-actions'
import { showToast } from '@/stores/toast-store'
import { TriggerField } from './entry-fields'

function ReplaceQuestion({ run, onTag }: { run: Run, onTag: (entries: Entry[]) => void }): ReactNode {
  const { t } = useTranslation()
  const untagged = run.filter(({ triggerId }) => triggerId === null)
  const question = t('run.alreadyTagged')
  useEffect(() => announce(question), [question])
  return (
    <Column gap="sm">
      <Copy type="small">{question}</Copy>
      {untagged.length > 0 && <Button label={t('run.tagRest', { puffs: puffsIn(untagged) })} onPress={() => onTag(untagged)} />}
      <Button look="secondary" label={t('run.replace', { puffs: puffsIn(run) })} onPress={() => onTag(run)} />
    </Column>
  )
}

/** Tags or deletes a run whole. */
export function RunSheet({ day, run }: { day: Day, run: Run }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const summary = useTagSummary()(run)
  const remove = useDeleteEntries()
  const intentionOf = useIntention()
  const tags = triggersIn(run)
  const isMixed = tags.length > 1
  const [asked, setAsked] = useState<string | null>(null)
  const count = puffsIn(run)

  const apply = (entries: Entry[], triggerId: string | null): void => {
    tag(day, entries, triggerId)
    closeSheet()
    const intention = intentionOf(triggerId)
    if (intention !== null)
      showToast({ text: intention })
  }
  // A tag that the whole run shares shows on its chip. Any other is replaced only when the user says so.
  const choose = (triggerId: string | null): void =>
    isMixed && tags.some(id => id !== null && id !== triggerId) ? setAsked(triggerId) : apply(run, triggerId)

  return (
    <Sheet title={`${format.time(wallTimeOf(run[0]).minute)} · ${t('common.puffs', { count })}`}>
      {isMixed && <Copy type="smallLabel" tone="accent">{summary}</Copy>}
      <TriggerField label={t('run.trigger')} value={isMixed ? asked : tags[0]!} onChange={choose} />
      {asked === null
        ? <Button look="danger" label={t('run.delete', { count })} onPress={() => remove(day, run)} />
        : <ReplaceQuestion run={run} onTag={entries => apply(entries, asked)} />}
    </Sheet>
  )
}

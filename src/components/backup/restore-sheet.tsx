import type { ReactNode } from 'react'
import type { Backup } from '@/lib/backup/reader'
import type { Refusal } from '@/lib/backup/refusal'
import type { Summary } from '@/lib/backup/summary'
import type { PickedFile } from '@/lib/file-types'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { Meter } from '@/components/ui/figures'
import { Column } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { useFormat } from '@/hooks/use-language'
import { useRestore } from '@/hooks/use-restore'
import { useColors } from '@/hooks/use-theme'
import { localDayOf } from '@/lib/local-day'
import { announce } from '@/lib/screen-reader'
import { currentSummary } from '@/stores/backup-actions'
import { closeSheet } from '@/stores/sheet-store'
import { RADIUS, SPACE } from '@/theme/metrics'

function Contents({ title, summary: { firstDay, lastDay, days, puffs }, testID }: { title: string, summary: Summary, testID: string }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const colors = useColors()
  return (
    <Column accessible testID={testID} gap="xs" style={{ backgroundColor: colors.fill, borderRadius: RADIUS.tile, padding: SPACE.md }}>
      <Copy type="smallLabel" tone="soft">{title}</Copy>
      <Copy type="label">{`${t('common.days', { count: days })} · ${t('common.puffs', { count: puffs })}`}</Copy>
      <Copy type="small" tone="soft">{[...new Set([firstDay, lastDay])].map(format.fullDate).join(' – ')}</Copy>
    </Column>
  )
}

function Question({ backup, onConfirm }: { backup: Backup, onConfirm: () => void }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const [current] = useState(currentSummary)
  const title = t('backup.inFile', { date: format.fullDate(localDayOf(backup.head.createdAt)) })
  useEffect(() => announce(title), [title])
  return (
    <>
      <Column gap="sm">
        <Contents testID="backup-contents" title={title} summary={backup.summary} />
        {current && <Contents testID="backup-replaces" title={t('backup.onPhone')} summary={current} />}
      </Column>
      <Copy>{t(current ? 'backup.replaces' : 'backup.replaceNothing')}</Copy>
      <Column gap="sm">
        <Button testID="backup-confirm" look={current ? 'danger' : 'primary'} label={t(current ? 'backup.confirmReplace' : 'backup.confirm')} onPress={onConfirm} />
        <Button look={current ? 'primary' : 'secondary'} label={t('common.cancel')} onPress={closeSheet} />
      </Column>
    </>
  )
}

function Refused({ refusal: { reason, place }, onPickAgain }: { refusal: Refusal, onPickAgain: () => void }): ReactNode {
  const { t } = useTranslation()
  const text = t(`backup.refusal.${reason}`, { place })
  useEffect(() => announce(text), [text])
  return (
    <>
      <Column gap="sm">
        <Copy tone="danger" testID="problem">{text}</Copy>
        <Copy tone="soft">{t('backup.unchanged')}</Copy>
      </Column>
      <Button look="secondary" label={t('backup.another')} onPress={onPickAgain} />
    </>
  )
}

export function RestoreSheet({ file, onPickAgain }: { file: PickedFile, onPickAgain: () => void }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { step, confirm } = useRestore(file)
  return (
    <Sheet title={t('backup.restore')} isDirty={'share' in step}>
      {'share' in step && (
        <Column gap="sm">
          <Copy>{t(`backup.${step.name}`, { share: format.percent(step.share) })}</Copy>
          <Meter share={step.share} />
        </Column>
      )}
      {step.name === 'asking' && <Question backup={step.backup} onConfirm={() => confirm(step.backup)} />}
      {step.name === 'refused' && <Refused refusal={step.refusal} onPickAgain={onPickAgain} />}
    </Sheet>
  )
}

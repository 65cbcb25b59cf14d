import type { ReactNode } from 'react'
import type { OnProgress } from '@/lib/pacer'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import Save from 'lucide-react-native/icons/save'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ui/list'
import { useAttempt } from '@/hooks/use-attempt'
import { useFormat } from '@/hooks/use-language'
import { useRecord } from '@/hooks/use-record'
import { localDayOf } from '@/lib/local-day'
import { startRestore } from './start-restore'

interface BackupRowsProps {
  /** A file is being written, from data that must stay until it is done. */
  isBusy: boolean
  onBusy: (isBusy: boolean) => void
}

function saveBackup(onProgress: OnProgress): Promise<void> {
  // eslint-disable-next-line ts/no-require-imports -- an import would build the file's schemas at launch
  return (require('@/stores/backup-actions') as typeof import('@/stores/backup-actions')).saveBackup(onProgress)
}

export function BackupRows({ isBusy, onBusy }: BackupRowsProps): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const attempt = useAttempt()
  const lastBackupAt = useRecord('lastBackupAt')
  const [saved, setSaved] = useState<number | null>(null)

  const save = async (): Promise<void> => {
    if (isBusy)
      return
    onBusy(true)
    setSaved(0)
    await attempt(saveBackup(setSaved))
    setSaved(null)
    onBusy(false)
  }

  const last = lastBackupAt === null ? t('backup.never') : t('backup.last', { date: format.fullDate(localDayOf(lastBackupAt)) })
  return (
    <>
      <ListRow
        testID="backup-save"
        icon={Save}
        label={t('backup.save')}
        value={saved === null ? last : t('backup.saving', { share: format.percent(saved) })}
        detail={t('backup.notEncrypted')}
        aria-busy={saved !== null}
        onPress={save}
      />
      <ListRow testID="backup-restore" icon={ArchiveRestore} label={t('backup.restore')} disabled={isBusy} onPress={startRestore} />
    </>
  )
}

import type { ReactNode } from 'react'
import { router } from 'expo-router'
import Download from 'lucide-react-native/icons/download'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackupRows } from '@/components/backup/backup-rows'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { List, ListRow } from '@/components/ui/list'
import { Sheet } from '@/components/ui/sheet'
import { WaryButton } from '@/components/ui/wary-button'
import { useAttempt } from '@/hooks/use-attempt'
import { useFormat } from '@/hooks/use-language'
import { useIsPremium } from '@/hooks/use-premium'
import { useTriggerName } from '@/hooks/use-trigger-name'
import { deleteAllData, exportCsv } from '@/stores/data-actions'
import { closeSheet, openSheet } from '@/stores/sheet-store'

function DeleteSheet(): ReactNode {
  const { t } = useTranslation()
  const attempt = useAttempt()
  return (
    <Sheet title={t('data.delete')}>
      <Copy>{t('data.deleteBody')}</Copy>
      <WaryButton
        testID="delete-confirm"
        look="danger"
        label={t('data.deleteConfirm')}
        onPress={() => attempt(deleteAllData())}
      />
      <Button label={t('common.cancel')} onPress={closeSheet} />
    </Sheet>
  )
}

export function DataSettings(): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const attempt = useAttempt()
  const nameOf = useTriggerName()
  const isPremium = useIsPremium()
  const [exported, setExported] = useState<number | null>(null)
  const [isBackingUp, setIsBackingUp] = useState(false)
  const isBusy = isBackingUp || exported !== null

  const startExport = async (): Promise<void> => {
    if (!isPremium)
      return router.navigate('/paywall')
    setExported(0)
    await attempt(exportCsv(nameOf, setExported))
    setExported(null)
  }

  const idleText = isPremium ? undefined : t('common.premium')
  return (
    <List title={t('data.title')}>
      <BackupRows isBusy={isBusy} onBusy={setIsBackingUp} />
      <ListRow
        icon={Download}
        label={t('data.export')}
        value={exported === null ? idleText : t('data.exporting', { share: format.percent(exported) })}
        onPress={isBusy ? undefined : startExport}
      />
      <ListRow
        icon={Trash}
        tone="danger"
        label={t('data.delete')}
        onPress={isBusy ? undefined : () => openSheet(<DeleteSheet />)}
      />
    </List>
  )
}

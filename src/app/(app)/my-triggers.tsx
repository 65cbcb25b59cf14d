import type { ReactNode } from 'react'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { TriggerList } from '@/components/triggers/trigger-list'
import { TriggerNameSheet } from '@/components/triggers/trigger-name-sheet'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { BackHeader, Page } from '@/components/ui/page'
import { openSheet } from '@/stores/sheet-store'

export default function MyTriggers(): ReactNode {
  const { t } = useTranslation()
  return (
    <Page
      header={<BackHeader title={t('myTriggers.title')} />}
      footer={<Button icon={Plus} label={t('myTriggers.add')} onPress={() => openSheet(<TriggerNameSheet />)} />}
    >
      <TriggerList archived={false} />
      <Copy type="small" tone="soft">
        {t('myTriggers.archiveNote')}
      </Copy>
      <TriggerList archived />
    </Page>
  )
}

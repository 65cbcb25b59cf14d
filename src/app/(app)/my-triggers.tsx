import type { ReactNode } from 'react'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import Plus from 'lucide-react-native/icons/plus'
import Tag from 'lucide-react-native/icons/tag'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TriggerList, TriggerOrder } from '@/components/triggers/trigger-list'
import { TriggerSheet } from '@/components/triggers/trigger-sheet'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { EmptyState } from '@/components/ui/empty-state'
import { BackHeader, Page } from '@/components/ui/page'
import { activeTriggers, hasRoom } from '@/domain/triggers'
import { useLimitNotice } from '@/hooks/use-limit-notice'
import { useRecord } from '@/hooks/use-record'
import { openSheet } from '@/stores/sheet-store'

export default function MyTriggers(): ReactNode {
  const { t } = useTranslation()
  const sayLimit = useLimitNotice()
  const [isOrdering, setIsOrdering] = useState(false)
  const triggers = useRecord('triggers')
  const active = activeTriggers(triggers)
  const archived = triggers.filter(trigger => trigger.archived)
  const header = <BackHeader title={t('myTriggers.title')} />
  const intro = <Copy type="small" tone="soft">{t('myTriggers.intro')}</Copy>
  const add = (): void => (hasRoom(triggers) ? openSheet(<TriggerSheet />) : sayLimit())

  if (isOrdering) {
    return (
      <Page header={header} footer={<Button label={t('common.done')} onPress={() => setIsOrdering(false)} />}>
        {intro}
        <TriggerOrder triggers={active} />
      </Page>
    )
  }

  return (
    <Page header={header} footer={<Button icon={Plus} label={t('myTriggers.add')} onPress={add} />}>
      {active.length > 0 && intro}
      {active.length > 0
        ? <TriggerList triggers={active} />
        : <EmptyState icon={Tag} title={t('myTriggers.noneTitle')} body={t('myTriggers.noneBody')} />}
      {active.length > 1 && <Button look="secondary" icon={ArrowUpDown} label={t('myTriggers.reorder')} onPress={() => setIsOrdering(true)} />}
      {archived.length > 0 && <TriggerList title={t('myTriggers.archived')} triggers={archived} />}
      <Copy type="small" tone="soft">{t('myTriggers.archiveNote')}</Copy>
    </Page>
  )
}

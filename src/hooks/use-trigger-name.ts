import { useTranslation } from 'react-i18next'
import { isBuiltIn } from '@/domain/triggers'
import { useRecord } from './use-record'

export function useTriggerName(): (id: string | null) => string {
  const { t } = useTranslation()
  const triggers = useRecord('triggers')
  return (id) => {
    if (id === null)
      return t('trigger.untagged')
    return isBuiltIn(id) ? t(`trigger.${id}`) : (triggers.find(trigger => trigger.id === id)?.name ?? t('trigger.unknown'))
  }
}

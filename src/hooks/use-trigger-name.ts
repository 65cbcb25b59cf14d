import { useTranslation } from 'react-i18next'
import { isBuiltIn } from '@/domain/triggers'
import { useRecord } from './use-record'

export function useTriggerName(): (id: string | null) => string {
  const { t } = useTranslation()
  const triggers = useRecord('triggers')
  const names = new Map(triggers.map(({ id, name }) => [id, isBuiltIn(id) ? t(`trigger.${id}`) : name]))
  return id => (id === null ? t('trigger.untagged') : (names.get(id) ?? t('trigger.unknown')))
}

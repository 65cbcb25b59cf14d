import { useTranslation } from 'react-i18next'
import { isBuiltIn } from '@/domain/triggers'
import { useSaved } from '@/stores/saved-store'

export function useTriggerName(): (id: string | null) => string {
  const { t } = useTranslation()
  const triggers = useSaved(saved => saved.triggers)
  const names = new Map(triggers.map(({ id, name }) => [id, isBuiltIn(id) ? t(`trigger.${id}`) : name]))
  return id => (id === null ? t('trigger.untagged') : (names.get(id) ?? t('trigger.unknown')))
}

import { useTranslation } from 'react-i18next'
import { MAX_ACTIVE_TRIGGERS } from '@/domain/triggers'
import { showToast } from '@/stores/toast-store'

/** Gives a function that says why no more triggers can be added or restored. */
export function useLimitNotice(): () => void {
  const { t } = useTranslation()
  // A notice with an action stays long enough to be read.
  return () => showToast({ text: t('myTriggers.full', { max: MAX_ACTIVE_TRIGGERS }), action: { label: t('common.ok'), run: () => {} } })
}

import { useTranslation } from 'react-i18next'
import { showToast } from '@/stores/toast-store'

/** Runs work that the phone can refuse, and tells the user if it does. */
export function useAttempt(): (work: Promise<unknown>) => Promise<unknown> {
  const { t } = useTranslation()
  return work => work.catch(() => showToast({ text: t('trouble.action') }))
}

import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useLanguage } from '@/hooks/use-language'
import { billing } from '@/lib/billing'
import { refreshEntitlement } from '@/stores/premium-actions'
import { refreshReminder } from '@/stores/reminder-store'

function nowAndOnForeground(refresh: () => Promise<void>): () => void {
  const run = (): void => void refresh().catch(console.warn)
  run()
  const subscription = AppState.addEventListener('change', state => state === 'active' && run())
  return () => subscription.remove()
}

/** Keeps premium and the reminder in step with changes made outside the app. */
export function usePhoneServices(): void {
  const language = useLanguage()
  useEffect(() => billing.onChange(() => void refreshEntitlement()), [])
  useEffect(() => nowAndOnForeground(refreshEntitlement), [])
  useEffect(() => nowAndOnForeground(refreshReminder), [language])
}

import { useEffect } from 'react'
import { useLanguage } from '@/hooks/use-language'
import { onForeground } from '@/lib/app-state'
import { billing } from '@/lib/billing'
import { refreshEntitlement } from '@/stores/premium-actions'
import { refreshReminder } from '@/stores/reminder-store'

function nowAndOnForeground(refresh: () => Promise<void>): () => void {
  const run = (): void => void refresh().catch(console.warn)
  run()
  return onForeground(run)
}

/** Keeps premium and the reminder in step with changes made outside the app. */
export function usePhoneServices(): void {
  const language = useLanguage()
  useEffect(() => billing.onChange(() => void refreshEntitlement()), [])
  useEffect(() => nowAndOnForeground(refreshEntitlement), [])
  useEffect(() => nowAndOnForeground(refreshReminder), [language])
}

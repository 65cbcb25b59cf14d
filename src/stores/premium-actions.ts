import type { Billing, Entitlement } from '@/lib/billing/types'
import { billing } from '@/lib/billing'
import { save, useSaved } from './saved-store'

export function isPremium({ premium, expiresAt }: Entitlement, now: number): boolean {
  return premium && now < (expiresAt ?? 0)
}

/** No answer from the store leaves the cached entitlement in force. */
export async function refreshEntitlement(): Promise<void> {
  const answer = await billing.entitlement()
  const cached = useSaved.getState().entitlement
  if (answer && (answer.premium !== cached.premium || answer.expiresAt !== cached.expiresAt))
    save('entitlement', answer)
}

export async function buyPremium(): ReturnType<Billing['purchase']> {
  const outcome = await billing.purchase()
  if (outcome === 'success')
    await refreshEntitlement()
  return outcome
}

export async function restorePremium(): ReturnType<Billing['restore']> {
  const outcome = await billing.restore()
  if (outcome === 'restored')
    await refreshEntitlement()
  return outcome
}

import type { Billing } from '@/lib/billing/types'
import { billing } from '@/lib/billing'
import { currentRecords, saveRecord } from './tracker-store'

/** No answer from the store leaves the cached entitlement in force. */
export async function refreshEntitlement(): Promise<void> {
  const answer = await billing.entitlement()
  const cached = currentRecords().entitlement
  if (answer && (answer.premium !== cached.premium || answer.expiresAt !== cached.expiresAt))
    saveRecord('entitlement', answer)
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

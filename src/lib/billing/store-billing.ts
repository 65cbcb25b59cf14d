import type { StoreModule } from './store-module'
import type { Billing, Offer, PurchaseOutcome, RestoreOutcome } from './types'
import type { Entitlement } from '@/domain/entitlement'
import { reachStore } from './reach-store'
import { entitlementFrom } from './store-entitlement'

const PERIODS: Record<string, Offer['period']> = { P1M: 'month', P12M: 'year', P1Y: 'year' }

/** Premium on StoreKit 2 or Play Billing. The native module relays what the store says; the decisions are here. */
export function createStoreBilling(store: StoreModule, productId: string): Billing {
  let queries = 0
  let newest: { query: number, entitlement: Entitlement } | undefined
  let openPurchase: Promise<PurchaseOutcome> | undefined

  async function findPlan(): Promise<{ id: string, offer: Offer } | null> {
    for (const { id, price, period, isPromotion } of (await reachStore(store.loadPlans(productId))) ?? []) {
      const knownPeriod = PERIODS[period]
      if (knownPeriod && !isPromotion) {
        return { id, offer: { price, period: knownPeriod } }
      }
    }
    return null
  }

  async function queryEntitlement(): Promise<Entitlement> {
    const query = ++queries
    const paid = (await store.currentPurchases()).filter(
      purchase => purchase.state === 'purchased' && purchase.productIds.includes(productId),
    )
    for (const { unacknowledgedToken } of paid) {
      // Play refunds what is not acknowledged in three days. After a failure, the next query tries again.
      if (unacknowledgedToken)
        store.acknowledge?.(unacknowledgedToken).catch(() => {})
    }
    // A slow answer from before a purchase must not undo it.
    if (!newest || query > newest.query) {
      newest = { query, entitlement: entitlementFrom(paid, Date.now()) }
    }
    return newest.entitlement
  }

  const entitlement = (): Promise<Entitlement | null> => reachStore(queryEntitlement())

  async function buy(): Promise<PurchaseOutcome> {
    const plan = await findPlan()
    if (!plan)
      return 'unavailable'
    // No time limit: the user may be typing card details.
    const result = await store.purchase(plan.id).catch(() => 'unavailable' as const)
    if (result !== 'purchased' && result !== 'alreadyOwned')
      return result
    if ((await entitlement())?.premium)
      return 'success'
    // Paid but not listed yet: a later query unlocks it.
    return result === 'purchased' ? 'pending' : 'unavailable'
  }

  async function restore(): Promise<RestoreOutcome> {
    // The sign-in sheet has no time limit, so first see that the store answers.
    if (!(await reachStore(store.loadPlans(productId))))
      return 'unavailable'
    const signIn = await store.sync?.().catch(() => 'unavailable' as const)
    if (signIn === 'cancelled' || signIn === 'unavailable')
      return signIn
    const answer = await entitlement()
    if (!answer)
      return 'unavailable'
    return answer.premium ? 'restored' : 'nothing'
  }

  return {
    chargesMoney: true,
    getOffer: async () => (await findPlan())?.offer ?? null,
    purchase() {
      openPurchase ??= buy().finally(() => {
        openPurchase = undefined
      })
      return openPurchase
    },
    restore,
    entitlement,
    onChange(listener) {
      const subscription = store.addListener('onPurchasesChanged', () => listener())
      return () => subscription.remove()
    },
  }
}

import type { Entitlement } from '@/domain/entitlement'

export interface Offer {
  /** Formatted by the store, in the buyer's currency. */
  price: string
  period: 'month' | 'year'
}

export type PurchaseOutcome = 'success' | 'cancelled' | 'pending' | 'unavailable'

export type RestoreOutcome = 'restored' | 'nothing' | 'cancelled' | 'unavailable'

/** No method rejects. */
export interface Billing {
  chargesMoney: boolean
  /** Null when the store is unavailable. */
  getOffer: () => Promise<Offer | null>
  purchase: () => Promise<PurchaseOutcome>
  restore: () => Promise<RestoreOutcome>
  /** Null when the store gave no answer, so a cached entitlement stands. */
  entitlement: () => Promise<Entitlement | null>
  /** Reports late purchases and those made outside the app. Returns a function that unsubscribes. */
  onChange: (listener: () => void) => () => void
}

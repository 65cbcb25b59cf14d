/** One way to pay for the product. */
interface StorePlan {
  id: string
  price: string
  /** An ISO 8601 duration, such as P1Y. */
  period: string
  /** Play lists trials and discounts beside the base plan. */
  isPromotion: boolean
}

export interface StorePurchase {
  productIds: string[]
  state: 'purchased' | 'pending' | 'suspended' | 'unverified'
  /** App Store only, in epoch milliseconds. */
  expiresAt?: number
  /** App Store only, while a declined renewal is being retried. */
  graceEndsAt?: number
  /** Play only, until the purchase is acknowledged. */
  unacknowledgedToken?: string | null
}

/** What `modules/store-billing` exposes. Every call rejects when the store refuses it. */
export interface StoreModule {
  loadPlans: (productId: string) => Promise<StorePlan[]>
  /** Opens the payment sheet for a plan that `loadPlans` returned. */
  purchase: (planId: string) => Promise<'purchased' | 'pending' | 'cancelled' | 'alreadyOwned'>
  currentPurchases: () => Promise<StorePurchase[]>
  /** Play only. */
  acknowledge?: (token: string) => Promise<void>
  /** App Store only. It asks the user to sign in. */
  sync?: () => Promise<'synced' | 'cancelled'>
  addListener: (event: 'onPurchasesChanged', listener: () => void) => { remove: () => void }
}

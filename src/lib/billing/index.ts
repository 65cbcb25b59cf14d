import type { StoreModule } from './store-module'
import type { Billing } from './types'
import { requireNativeModule } from 'expo'
import { PRODUCT } from '@/config/product'
import { localBilling } from './local-billing'
import { createStoreBilling } from './store-billing'

// __DEV__ is fixed when the bundle is made, so no setting or variant can give a release build free premium.
export const billing: Billing = __DEV__
  ? localBilling
  : createStoreBilling(requireNativeModule<StoreModule>('StoreBilling'), PRODUCT.premiumProductId)

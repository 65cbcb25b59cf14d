import type { Billing } from './types'
import { createLocalBilling } from './local-billing'

export const billing: Billing = createLocalBilling(() => navigator.onLine)

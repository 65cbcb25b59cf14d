import type { StorePurchase } from './store-module'
import type { Entitlement } from '@/domain/entitlement'

import { DAY_MS } from '@/domain/day'

/** Play does not tell the app when a subscription ends, so each answer renews a lease. */
const PLAY_LEASE_MS = 7 * DAY_MS

/** The App Store lists a subscription past its expiry during a grace period, whose end cannot always be read. */
const UNDATED_GRACE_MS = DAY_MS

function endOf({ expiresAt, graceEndsAt = 0 }: StorePurchase, now: number): number {
  if (expiresAt === undefined)
    return now + PLAY_LEASE_MS
  const end = Math.max(expiresAt, graceEndsAt)
  return end > now ? end : now + UNDATED_GRACE_MS
}

export function entitlementFrom(paid: StorePurchase[], now: number): Entitlement {
  if (paid.length === 0)
    return { premium: false, expiresAt: null }
  return { premium: true, expiresAt: Math.floor(Math.max(...paid.map(purchase => endOf(purchase, now)))) }
}

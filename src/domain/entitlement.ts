export interface Entitlement {
  premium: boolean
  /** Epoch milliseconds. Always set when `premium` is true. */
  expiresAt: number | null
}

export function isPremium({ premium, expiresAt }: Entitlement, now: number): boolean {
  return premium && now < (expiresAt ?? 0)
}

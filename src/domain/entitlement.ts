export interface Entitlement {
  premium: boolean
  expiresAt: number | null
}

export function isPremium({ premium, expiresAt }: Entitlement, now: number): boolean {
  return premium && now < (expiresAt ?? 0)
}

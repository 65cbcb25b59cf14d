import { MINUTE_MS } from '@/domain/day'
import { isPremium } from '@/stores/premium-actions'
import { useSaved } from '@/stores/saved-store'
import { useNow } from './use-now'

export function useIsPremium(): boolean {
  return isPremium(
    useSaved(saved => saved.entitlement),
    useNow(MINUTE_MS),
  )
}

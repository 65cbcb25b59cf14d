import { MINUTE_MS } from '@/domain/day'
import { isPremium } from '@/domain/entitlement'
import { useNow } from './use-now'
import { useRecord } from './use-record'

export function useIsPremium(): boolean {
  return isPremium(
    useRecord('entitlement'),
    useNow(MINUTE_MS),
  )
}

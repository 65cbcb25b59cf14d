import type { Saved } from '@/stores/saved-store'
import { useSaved } from '@/stores/saved-store'

/** One of the small records that are held in memory whole. */
export function useRecord<Name extends keyof Saved>(name: Name): Saved[Name] {
  return useSaved(saved => saved[name])
}

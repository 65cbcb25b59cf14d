import type { Records } from '@/stores/repository'
import { useTrackerStore } from '@/stores/tracker-store'

/** One of the small records that are held in memory whole. */
export function useRecord<Name extends keyof Records>(name: Name): Records[Name] {
  return useTrackerStore(state => state.records[name])
}

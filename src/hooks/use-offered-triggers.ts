import { useRecord } from './use-record'

/** The ids of the triggers that can be chosen. `kept` is among them even if it has been archived. */
export function useOfferedTriggers(kept: string | null = null): string[] {
  return useRecord('triggers').filter(({ id, archived }) => !archived || id === kept).map(({ id }) => id)
}

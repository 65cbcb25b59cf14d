import { useRecord } from './use-record'

/** Gives a trigger's note to self, if it has one. */
export function useIntention(): (triggerId: string | null) => string | null {
  const triggers = useRecord('triggers')
  return triggerId => triggers.find(({ id }) => id === triggerId)?.intention ?? null
}

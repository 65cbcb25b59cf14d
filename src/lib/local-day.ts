import type { Day } from '@/domain/day'
import { dayOf, MIDNIGHT } from '@/domain/day'
import { offsetAt } from './clock'

/** The date of an instant in the phone's zone. */
export function localDayOf(at: number): Day {
  return dayOf({ at, offset: offsetAt(at) }, MIDNIGHT)
}

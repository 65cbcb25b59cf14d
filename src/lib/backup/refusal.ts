export type Reason
  = 'tooLarge' | 'unreadable' | 'empty' | 'csv' | 'foreign' | 'encoding' | 'cutShort' | 'damaged' | 'newer' | 'impossible' | 'noRoom'

/** Why a file was not restored. `place` is the path of an impossible value. */
export class Refusal extends Error {
  constructor(readonly reason: Reason, readonly place = '') {
    super(`${reason} ${place}`.trim())
  }
}

/** A path from a file can be of any length, and is shown to the user. */
const LONGEST_PLACE = 60

export function impossibleAt(path: readonly PropertyKey[]): Refusal {
  return new Refusal('impossible', path.join('.').slice(0, LONGEST_PLACE))
}

export function demand(holds: boolean, ...path: PropertyKey[]): asserts holds {
  if (!holds)
    throw impossibleAt(path)
}

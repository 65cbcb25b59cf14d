import type { DayLog, Entry } from './day-log'
import { runAround } from './runs'

/** The entries of one entry's run that have no tag, oldest first. */
export function untaggedAround({ entries }: DayLog, id: number): Entry[] {
  return runAround(entries, id).filter(({ triggerId }) => triggerId === null)
}

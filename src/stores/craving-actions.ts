import type { Craving } from '@/domain/craving'
import type { Transaction } from '@/lib/storage/transaction'
import { now } from '@/lib/clock'
import { KEYS, utcDateOf } from '@/lib/storage/keys'
import { read } from '@/lib/storage/records'
import { readCravingsPassed } from './repository'
import { record, trackerAt, update } from './tracker-store'

/** Adds the craving, or replaces its earlier state. */
export function saveCraving(craving: Craving): void {
  const key = KEYS.cravings(utcDateOf(craving.startedAt))
  const sameDay = read(key) ?? []
  const earlier = sameDay.find(({ startedAt }) => startedAt === craving.startedAt)
  const cravingsPassed = readCravingsPassed(read) + Number(craving.outcome === 'passed') - Number(earlier?.outcome === 'passed')
  const save = ({ write }: Transaction): void => {
    write(key, [...sameDay.filter(other => other !== earlier), craving])
    write(KEYS.cravingsPassed, cravingsPassed)
  }
  // Merely opening SOS vouches for no date.
  if (craving.outcome === 'passed')
    record(trackerAt(now()), { measures: { cravingsPassed } }, save)
  else update(save)
}

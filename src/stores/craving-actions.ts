import type { Craving } from '@/domain/craving'
import { dayOf } from '@/domain/day'
import { now } from '@/lib/clock'
import { KEYS } from '@/lib/storage/keys'
import { read, write } from '@/lib/storage/records'
import { commit } from '@/lib/storage/writer'
import { award } from './milestone-store'

/** Adds the craving, or replaces its earlier state. */
export function saveCraving(craving: Craving): void {
  const others = (read(KEYS.cravings) ?? []).filter(({ startedAt }) => startedAt !== craving.startedAt)
  const cravings = [...others, craving]
  write(KEYS.cravings, cravings)
  award({ cravingsPassed: cravings.filter(({ outcome }) => outcome === 'passed').length }, dayOf(now()))
  commit()
}

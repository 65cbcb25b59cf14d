import type { Write } from './writer'
import { fromFormat1 } from './format-1'
import { useStorageHealth } from './health'
import { KEYS } from './keys'
import { damaged, forgetRecords } from './records'
import { setAside } from './transaction'
import { commit } from './writer'

/**
 * One step for each released format. A step may first save single keys that it would leave alone if it ran again.
 * The writes that it returns are committed together with the new version.
 */
const STEPS: (() => Write[])[] = [fromFormat1]

export const FORMAT_VERSION = STEPS.length + 1

export function migrate(from: number): void {
  for (let version = from; version < FORMAT_VERSION; version++) {
    const unreadable = [...damaged].map(([key, text]) => setAside(key, text))
    const writes = [...STEPS[version - 1]!(), ...unreadable]
    commit([...writes, { key: KEYS.format.name, text: String(version + 1) }])
    if (writes.some(({ key }) => key.startsWith('set-aside/')))
      useStorageHealth.setState({ foundDamage: true })
    forgetRecords()
  }
}

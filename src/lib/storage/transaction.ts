import type { Read, RecordKey } from './records'
import type { Write } from './writer'
import { useStorageHealth } from './health'
import { damaged, read, remember } from './records'
import { commit, readText } from './writer'

export interface Transaction {
  /** Sees the transaction's own changes. Everyone else sees none of them until it ends. */
  read: Read
  write: <Value>(key: RecordKey<Value>, value: Value) => void
  remove: (key: RecordKey<any>) => void // eslint-disable-line ts/no-explicit-any -- the value's type plays no part
}

export function setAside(name: string, text: string): Write {
  let copy = 1
  while (readText(`set-aside/${name}/${copy}`) !== undefined) copy++
  return { key: `set-aside/${name}/${copy}`, text }
}

/** Runs `action` and commits all that it changed, or nothing if it throws. Gives the names of the keys written. */
export function transact(action: (transaction: Transaction) => void): string[] {
  const changes = new Map<string, { write: Write, value: unknown }>()
  const change = <Value>(key: RecordKey<Value>, value: Value | undefined): void => {
    // Reading first finds a damaged value, which is then set aside and not overwritten.
    const isStored = read(key) !== undefined
    const text = value === undefined ? null : (key.encode ?? JSON.stringify)(value)
    if (isStored || text !== null)
      changes.set(key.name, { write: { key: key.name, text, role: key.role }, value })
    else changes.delete(key.name)
  }
  action({
    read: <Value>(key: RecordKey<Value>) => (changes.has(key.name) ? (changes.get(key.name)!.value as Value | undefined) : read(key)),
    write: change,
    remove: key => change(key, undefined),
  })

  const rescues = [...damaged].flatMap(([key, text]) => [setAside(key, text), { key, text: null }])
  const writes = [...rescues, ...[...changes.values()].map(({ write }) => write)]
  damaged.clear()
  changes.forEach(({ value }, name) => remember(name, value))
  commit(writes)
  if (rescues.length > 0)
    useStorageHealth.setState({ foundDamage: true })
  return writes.map(({ key }) => key)
}

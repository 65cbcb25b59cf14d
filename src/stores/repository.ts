import type { CounterReading } from '@/domain/counter'
import type { Entitlement } from '@/domain/entitlement'
import type { Earned } from '@/domain/milestones'
import type { Contact } from '@/domain/profile'
import type { Answered } from '@/domain/prompts'
import type { Stored } from '@/domain/stored'
import type { Trigger } from '@/domain/triggers'
import type { Preferences } from '@/lib/storage/keys'
import type { Read, RecordKey } from '@/lib/storage/records'
import { EMPTY_LOG } from '@/domain/day-log'
import { DEFAULT_TRIGGERS } from '@/domain/triggers'
import { KEYS, storedCravingDates, storedDays } from '@/lib/storage/keys'

/** The small records, which are held in memory whole. None of them bears on the plan. */
export interface Records {
  preferences: Preferences
  triggers: Trigger[]
  answered: Answered
  contact: Contact | null
  counter: CounterReading | null
  lastBulkCount: number
  lastBackupAt: number | null
  entitlement: Entitlement
}

export const DEFAULT_RECORDS: Records = {
  preferences: { language: null, theme: 'system' },
  triggers: DEFAULT_TRIGGERS,
  answered: {},
  contact: null,
  counter: null,
  lastBulkCount: 10,
  lastBackupAt: null,
  entitlement: { premium: false, expiresAt: null },
}

export const RECORD_KEYS: { [Name in keyof Records]: RecordKey<Records[Name]> } = KEYS
const NOTHING_EARNED: Earned = {}

export function readRecords(read: Read): Records {
  const readOne = <Name extends keyof Records>(name: Name): [Name, Records[Name]] => [name, read(RECORD_KEYS[name]) ?? DEFAULT_RECORDS[name]]
  return Object.fromEntries((Object.keys(DEFAULT_RECORDS) as (keyof Records)[]).map(readOne)) as unknown as Records
}

export function readCravingsPassed(read: Read): number {
  return read(KEYS.cravingsPassed)
    ?? storedCravingDates().flatMap(date => read(KEYS.cravings(date)) ?? []).filter(({ outcome }) => outcome === 'passed').length
}

/** The plan and the log, for the rules. Undefined before set-up. */
export function readStored(read: Read): Stored | undefined {
  const profile = read(KEYS.profile)
  return profile && {
    profile,
    earned: read(KEYS.earned) ?? NOTHING_EARNED,
    checkpoint: read(KEYS.checkpoint),
    logOn: day => read(KEYS.log(day)) ?? EMPTY_LOG,
    cachedDigestOn: day => read(KEYS.digest(day)),
    weekStarting: day => read(KEYS.week(day)),
    cravingsPassed: () => readCravingsPassed(read),
    storedDays,
  }
}

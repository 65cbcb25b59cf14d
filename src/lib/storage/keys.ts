import type { RecordKey } from './records'
import type { CounterReading } from '@/domain/counter'
import type { Craving } from '@/domain/craving'
import type { CalendarDate, Day } from '@/domain/day'
import type { DayDigest } from '@/domain/day-digest'
import type { DayLog } from '@/domain/day-log'
import type { Entitlement } from '@/domain/entitlement'
import type { Earned } from '@/domain/milestones'
import type { Contact, Profile } from '@/domain/profile'
import type { Answered } from '@/domain/prompts'
import type { Checkpoint } from '@/domain/stored'
import type { Trigger } from '@/domain/triggers'
import type { Week } from '@/domain/week'
import type { Language } from '@/locales/languages'
import type { ThemeChoice } from '@/theme/choices'
import { dayFromIso, isoDate, wallTimeOf } from '@/domain/day'
import { decodeLog, encodeLog } from './log-format'
import { recordKey } from './records'
import * as schemas from './schemas'
import { keysUnder } from './writer'

export interface Preferences {
  /** Null follows the phone. */
  language: Language | null
  theme: ThemeChoice
}

export const KEYS = {
  format: recordKey<number>('format', schemas.ordinal),
  preferences: recordKey<Preferences>('preferences', schemas.preferences),
  profile: recordKey<Profile>('profile', schemas.profile),
  triggers: recordKey<Trigger[]>('triggers', schemas.triggers),
  earned: recordKey<Earned>('milestones', schemas.earned),
  answered: recordKey<Answered>('prompts', schemas.answered),
  contact: recordKey<Contact | null>('contact', schemas.contact),
  counter: recordKey<CounterReading | null>('counter', schemas.counter),
  lastBulkCount: recordKey<number>('last-bulk-count', schemas.ordinal),
  lastBackupAt: recordKey<number | null>('last-backup', schemas.instantOrNever),
  entitlement: recordKey<Entitlement>('entitlement', schemas.entitlement),
  log: (day: Day): RecordKey<DayLog> => ({ name: `log/${isoDate(day)}`, role: 'log', decode: decodeLog, encode: encodeLog }),
  week: (startDay: Day): RecordKey<Week> => recordKey<Week>(`week/${isoDate(startDay)}`, schemas.week),
  cravings: (utcDate: CalendarDate): RecordKey<Craving[]> => recordKey(`cravings/${isoDate(utcDate)}`, schemas.cravings),
  takenPresses: (utcDate: CalendarDate): RecordKey<string[]> => recordKey(`presses/${isoDate(utcDate)}`, schemas.pressIds),

  checkpoint: recordKey<Checkpoint>('checkpoint', schemas.checkpoint, 'cache'),
  cravingsPassed: recordKey<number>('cravings-passed', schemas.count, 'cache'),
  digest: (day: Day): RecordKey<DayDigest> => recordKey<DayDigest>(`digest/${isoDate(day)}`, schemas.digest, 'digest'),
}

export function utcDateOf(at: number): CalendarDate {
  return wallTimeOf({ at, offset: 0 }).date
}

function storedDates(prefix: string): number[] {
  return keysUnder(prefix).map(key => dayFromIso(key.slice(prefix.length))).filter(Number.isInteger).sort((one, other) => one - other)
}

// Each of these lists is oldest first.
export function storedDays(): Day[] {
  return storedDates('log/') as Day[]
}

export function storedWeekStarts(): Day[] {
  return storedDates('week/') as Day[]
}

export function storedCravingDates(): CalendarDate[] {
  return storedDates('cravings/') as CalendarDate[]
}

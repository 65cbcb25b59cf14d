import type { RecordKey } from './records'
import type { Craving } from '@/domain/craving'
import type { Day } from '@/domain/day'
import type { DayLog } from '@/domain/day-log'
import type { Earned } from '@/domain/milestones'
import type { PlanClock } from '@/domain/plan-clock'
import type { Contact, Profile } from '@/domain/profile'
import type { Answered } from '@/domain/prompts'
import type { WeekTotals } from '@/domain/tally'
import type { Summary } from '@/domain/tracker'
import type { Trigger } from '@/domain/triggers'
import type { Week } from '@/domain/week'
import type { Entitlement } from '@/lib/billing/types'
import type { Language } from '@/locales/languages'
import type { ThemeChoice } from '@/theme/choices'
import { dayFromIso, isoDate } from '@/domain/day'
import { decodeLog, encodeLog } from './log-format'
import { recordKey, SUMMARY_KEY } from './records'
import * as schemas from './schemas'
import { keysUnder } from './writer'

export interface Preferences {
  /** Null follows the phone. */
  language: Language | null
  theme: ThemeChoice
}

const LOG = 'log/'
const WEEK = 'week/'

export const KEYS = {
  preferences: recordKey<Preferences>('preferences', schemas.preferences),
  profile: recordKey<Profile>('profile', schemas.profile),
  planClock: recordKey<PlanClock>('plan-clock', schemas.planClock),
  summary: recordKey<Summary>(SUMMARY_KEY, schemas.summary),
  triggers: recordKey<Trigger[]>('triggers', schemas.triggers),
  earned: recordKey<Earned>('milestones', schemas.earned),
  answered: recordKey<Answered>('prompts', schemas.answered),
  contact: recordKey<Contact | null>('contact', schemas.contact),
  cravings: recordKey<Craving[]>('cravings', schemas.cravings),
  entitlement: recordKey<Entitlement>('entitlement', schemas.entitlement),
  week: (index: number): RecordKey<Week> => recordKey<Week>(`${WEEK}${index}`, schemas.week),
  totals: (index: number): RecordKey<WeekTotals> => recordKey<WeekTotals>(`totals/${index}`, schemas.weekTotals),
  log: (day: Day): RecordKey<DayLog> => ({ name: `${LOG}${isoDate(day)}`, decode: decodeLog, encode: encodeLog }),
}

export function storedDays(): Day[] {
  return keysUnder(LOG)
    .sort()
    .map(key => dayFromIso(key.slice(LOG.length)))
}

/** Newest first. */
export function storedWeeks(): number[] {
  return keysUnder(WEEK)
    .map(key => Number(key.slice(WEEK.length)))
    .sort((one, other) => other - one)
}

import type { Records } from './repository'
import type { Craving } from '@/domain/craving'
import type { CalendarDate } from '@/domain/day'
import type { Backup } from '@/lib/backup/reader'
import type { OnProgress } from '@/lib/pacer'
import type { Read, RecordKey } from '@/lib/storage/records'
import { countTo } from '@/domain/count'
import { Refusal } from '@/lib/backup/refusal'
import { lengthOf, pacer } from '@/lib/pacer'
import { KEYS, utcDateOf } from '@/lib/storage/keys'
import { replaceStore } from '@/lib/storage/store'
import { launch } from './lifecycle'
import { readStored, RECORD_KEYS } from './repository'

function byDate(cravings: readonly Craving[]): Map<CalendarDate, Craving[]> {
  const dates = new Map<CalendarDate, Craving[]>()
  for (const craving of cravings) {
    const date = utcDateOf(craving.startedAt)
    if (!dates.get(date)?.push(craving))
      dates.set(date, [craving])
  }
  return dates
}

/** The store as it stood when the backup was made, caches included, so that the launch after it reads no old log. */
function storeOf({ head, days }: Backup): Map<string, string> {
  const { createdAt, profile, reached, weeks, milestones, cravings, triggers, contact, counter, lastBulkCount, answered, preferences } = head
  const records: Omit<Records, 'entitlement'> = { triggers, contact, counter, lastBulkCount, answered, preferences, lastBackupAt: createdAt }
  const texts = new Map<string, string>()
  const put = <Value>({ name }: RecordKey<Value>, value: Value): unknown => texts.set(name, JSON.stringify(value))
  const read: Read = ({ name, decode }) => (texts.has(name) ? decode(JSON.parse(texts.get(name)!)) : undefined)

  Object.entries(records).forEach(([name, value]) => texts.set(RECORD_KEYS[name as keyof Records].name, JSON.stringify(value)))
  put(KEYS.profile, profile)
  put(KEYS.earned, milestones)
  weeks.forEach(week => put(KEYS.week(week.startDay), week))
  byDate(cravings).forEach((sameDay, date) => put(KEYS.cravings(date), sameDay))
  put(KEYS.cravingsPassed, cravings.filter(({ outcome }) => outcome === 'passed').length)
  for (const [day, { text, digest }] of days) {
    texts.set(KEYS.log(day).name, text)
    if (day < reached.day)
      put(KEYS.digest(day), digest)
  }
  const { checkpoint } = countTo({ ...readStored(read)!, cachedDigestOn: day => days.get(day)?.digest }, { planDay: reached.day, reachedAt: reached.at })
  put(KEYS.checkpoint, { ...checkpoint, proven: reached.milestones })
  return texts
}

/** Makes the backup the app's data, and catches up the time since as after any absence. If it rejects, nothing has changed. */
export async function applyBackup(backup: Backup, onProgress: OnProgress): Promise<void> {
  const texts = storeOf(backup)
  const pace = pacer(lengthOf(texts.values()), onProgress)
  const isReplaced = await replaceStore(async (set) => {
    for (const [key, text] of texts) {
      set(key, text)
      await pace(text.length)
    }
  }, launch)
  if (!isReplaced)
    throw new Refusal('noRoom')
}

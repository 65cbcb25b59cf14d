import type { Day } from '@/domain/day'
import type { DayLog } from '@/domain/day-log'
import type { OnProgress } from '@/lib/pacer'
import { encodeDay } from '@/lib/backup/day-format'
import { encodeHead } from '@/lib/backup/format'
import { belongsToPlan } from '@/lib/backup/rules'
import { lengthOf, pacer } from '@/lib/pacer'
import { KEYS, storedCravingDates, storedDays, storedWeekStarts } from '@/lib/storage/keys'
import { decodeLog } from '@/lib/storage/log-format'
import { read } from '@/lib/storage/records'
import { readText } from '@/lib/storage/writer'
import { readRecords, readStored } from './repository'

function headText(createdAt: number): string {
  const { profile, earned, checkpoint } = readStored(read)!
  const head = encodeHead({
    ...readRecords(read),
    createdAt,
    profile,
    reached: { day: checkpoint!.planDay, at: checkpoint!.reachedAt, milestones: checkpoint!.proven },
    weeks: storedWeekStarts().flatMap(day => read(KEYS.week(day)) ?? []).filter(week => belongsToPlan(week, profile)),
    milestones: earned,
    cravings: storedCravingDates().flatMap(date => read(KEYS.cravings(date)) ?? []),
  })
  const lines = Object.entries(head).map(([name, value]) => `"${name}": ${JSON.stringify(value)},\n`)
  // Written plainly, this character is the sign of a file that was saved in another encoding.
  return lines.join('').replaceAll('\uFFFD', '\\ufffd')
}

function logIn(text: string, day: Day): DayLog | undefined {
  try {
    return decodeLog(JSON.parse(text))
  }
  catch {
    // The usual read has the damage set aside and reported.
    return read(KEYS.log(day))
  }
}

/** The backup file in parts, a line for each day. All is read before the first pause, so later taps cannot tear it. */
export async function buildBackup(createdAt: number, onProgress: OnProgress): Promise<string[]> {
  const head = headText(createdAt)
  const texts = new Map(storedDays().map(day => [day, readText(KEYS.log(day).name) ?? '']))
  const pace = pacer(lengthOf(texts.values()), onProgress)
  const days: string[] = []
  for (const [day, text] of texts) {
    const log = logIn(text, day)
    if (log)
      days.push(`${days.length > 0 ? ',' : ''}\n${JSON.stringify(encodeDay(day, log))}`)
    texts.delete(day)
    await pace(text.length)
  }
  return [`{\n${head}"days": [`, ...days, '\n]\n}\n']
}

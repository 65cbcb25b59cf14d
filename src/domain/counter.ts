import type { Checked } from './checked'
import type { Day, Moment } from './day'
import type { DatedLog, DayLog } from './day-log'
import type { Clock, DatedEntry } from './entry-rules'
import type { Tracker } from './tracker'
import { refuse } from './checked'
import { addDays, DAY_MS, dayOf, daysFrom } from './day'
import { addEntry, hasTime, puffsIn, untimedIn } from './day-log'
import { statOf } from './day-stat'
import { checkDayLimit, untimedMoment } from './entry-rules'
import { COUNTER_READING, DAY_TOTAL, ENTRY_COUNT, MAX_COUNTER_GAP_DAYS } from './limits'
import { todayBudget } from './tracker'

const UNUSUAL_FACTOR = 3

/** The last reading of a device's own puff counter. */
export interface CounterReading {
  reading: number
  at: number
  day: Day
  /** The puffs with no time that `day` then held. Any more were logged since. */
  untimed: number
  /** When this device's count began to be followed. */
  startedAt: number
}

/** The same device counted on, a new or reset one counted from 0, or there is nothing to add. */
export type ReadingMeaning = 'rise' | 'newDevice' | 'start'

export interface ReadingInput {
  reading: number
  meaning: ReadingMeaning
  /** The last day to get any of the puffs. */
  through: Day
}

export interface TakenReading {
  rise: number
  loggedSince: number
  added: number
  /** The days that get puffs, oldest first. */
  logs: DatedLog[]
  counter: CounterReading
}

interface Share {
  day: Day
  puffs: number
}

/** After more than a month, or under a wrong clock, nobody can say which days a rise belongs to. */
export function canCountFrom(last: CounterReading | null, today: Day): last is CounterReading {
  return last !== null && today - last.day <= MAX_COUNTER_GAP_DAYS && last.day <= today + 1
}

/** Yesterday if most of the time since the last reading, or of the last 24 hours, was yesterday's. */
export function likelyLastDay({ today, profile }: Tracker, last: CounterReading, now: Moment): Day {
  const middle = { ...now, at: now.at - Math.min(now.at - last.at, DAY_MS) / 2 }
  return last.day < today && dayOf(middle, profile.dayEnd) < today ? addDays(today, -1) : today
}

/** Far above both the baseline and the budget, as a slip of the finger would be. */
export function looksMistyped(tracker: Tracker, puffs: number, days = 1): boolean {
  return puffs > days * Math.max(ENTRY_COUNT.max, UNUSUAL_FACTOR * Math.max(tracker.profile.terms.baseline, todayBudget(tracker)))
}

function loggedSinceOn(last: CounterReading, day: Day, log: DayLog): number {
  const timed = puffsIn(log.entries.filter(entry => hasTime(entry) && entry.at > last.at))
  const untimed = day < last.day ? 0 : puffsIn(untimedIn(log)) - (day === last.day ? last.untimed : 0)
  return timed + Math.max(0, untimed)
}

function sumOf(shares: readonly Share[]): number {
  return shares.reduce((sum, { puffs }) => sum + puffs, 0)
}

/** One day for each 24 hours since the last reading. A day whose total the user gave outright is left as it is. */
function daysCovered({ logOn }: Tracker, last: CounterReading, through: Day, now: Moment): Day[] {
  const count = Math.max(1, Math.min(Math.round((now.at - last.at) / DAY_MS), through - last.day + 1))
  const open = daysFrom(addDays(through, 1 - count), count).filter(day => !statOf(logOn(day)).isStated)
  return open.length > 0 ? open : [through]
}

/** Brings the days as level as `puffs` can, so that a day logged in full gets no more. Odd puffs go to the latest. */
function spread(puffs: number, logged: readonly Share[]): Share[] {
  const sum = puffs + sumOf(logged)
  const level = Math.floor(sum / logged.length)
  const below = logged.filter(share => share.puffs <= level)
  if (below.length < logged.length)
    return spread(puffs, below)
  const firstWithOdd = logged.length - (sum % logged.length)
  return logged.map((share, position) => ({ day: share.day, puffs: level + Number(position >= firstWithOdd) - share.puffs }))
}

/** What a reading adds: its rise since `last`, less what was logged in between. */
export function takeReading(tracker: Tracker, last: CounterReading | null, input: ReadingInput, clock: Clock): Checked<TakenReading> {
  const { today, logOn } = tracker
  const { reading, meaning, through } = input
  const { at } = clock.now
  if (!Number.isInteger(reading) || reading < COUNTER_READING.min || reading > COUNTER_READING.max)
    return refuse('outOfRange', COUNTER_READING)
  if (meaning === 'start' || !canCountFrom(last, today)) {
    const counter = { reading, at, day: today, untimed: puffsIn(untimedIn(logOn(today))), startedAt: at }
    return { value: { rise: 0, loggedSince: 0, added: 0, logs: [], counter } }
  }
  const rise = meaning === 'newDevice' ? reading : reading - last.reading
  if (rise < 0)
    return refuse('outOfRange', { ...COUNTER_READING, min: last.reading })
  return through > today ? refuse('future') : takeRise(tracker, last, { ...input, rise }, clock)
}

function takeRise(tracker: Tracker, last: CounterReading, input: ReadingInput & { rise: number }, clock: Clock): Checked<TakenReading> {
  const { today, logOn } = tracker
  const { reading, meaning, through, rise } = input
  const { at } = clock.now
  const loggedOn = (day: Day): Share => ({ day, puffs: loggedSinceOn(last, day, logOn(day)) })
  // After a flight west, today can be the day before the last reading's.
  const day = Math.max(today, last.day) as Day
  const loggedSince = sumOf(daysFrom(addDays(last.day, -1), day - last.day + 2).map(loggedOn))
  const added = Math.max(0, rise - loggedSince)
  const logs = spread(added, daysCovered(tracker, last, through, clock.now).map(loggedOn))
    .filter(({ puffs }) => puffs > 0)
    .map((share): DatedLog => {
      const draft = { ...untimedMoment(tracker, share.day, clock), count: share.puffs, triggerId: null, kind: 'counter' as const }
      return [share.day, addEntry(logOn(share.day), draft, at)]
    })
  if (checkDayLimit(logs, logOn).problem)
    return refuse('riseOverDay', { min: added, max: DAY_TOTAL.max })
  const untimed = puffsIn(untimedIn(new Map(logs).get(day) ?? logOn(day)))
  return { value: { rise, loggedSince, added, logs, counter: { reading, at, day, untimed, startedAt: meaning === 'rise' ? last.startedAt : at } } }
}

/** The reading that would not have added `entry`, so that the next one adds those puffs if they were real. */
export function readingWithout(counter: CounterReading, { day, entry }: DatedEntry): CounterReading {
  return {
    ...counter,
    reading: entry.at < counter.startedAt ? counter.reading : Math.max(0, counter.reading - entry.count),
    untimed: day === counter.day ? Math.max(0, counter.untimed - entry.count) : counter.untimed,
  }
}

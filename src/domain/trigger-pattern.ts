import type { Day } from './day'
import type { Digests } from './trigger-insights'
import { addDays, DAYS_IN_WEEK, daysFrom } from './day'
import { emptyHours } from './day-digest'
import { sumHours, sumOf } from './trigger-insights'

const WEEKS = 8
/** Fewer puffs than this show chance, not a pattern. */
const ENOUGH_PUFFS = 10
/** Puffs are tagged in batches, so one or two days cannot stand for a week. */
const ENOUGH_DAYS = 3
const STEADY_POINTS = 5
/** A weekday this close to the highest is named with it. */
const NEAR_HIGHEST = 0.9
const MOST_PEAKS = 3
/** 5 January 1970. */
const A_MONDAY = 4 as Day

interface TaggedDay {
  day: Day
  /** With this trigger. */
  puffs: number
  /** With any trigger. */
  tagged: number
  total: number
  hours: number[]
  /** Over, and not marked as partly logged. */
  isWhole: boolean
}

export interface Weekdays {
  /** From Monday, each named by one day that falls on it. Null where no such day has a tag. */
  averages: { day: Day, puffs: number | null }[]
  verdict: 'tooLittle' | 'even' | 'peak'
  peaks: Day[]
}

export interface Trend {
  /** Spans of seven days that end today, from the first with any puffs. The share is null where too little was tagged. */
  weeks: { first: Day, share: number | null }[]
  /** The later half of the weeks with a share, against the earlier. Null when there is too little to tell. */
  change: { direction: 'up' | 'down' | 'steady', since: Day, before: number, after: number } | null
}

interface TriggerPattern extends Pick<TaggedDay, 'puffs' | 'tagged' | 'total' | 'hours'> {
  weekdays: Weekdays
  trend: Trend
}

function sum(days: readonly TaggedDay[], figure: 'puffs' | 'tagged' | 'total'): number {
  return sumOf(days.map(day => day[figure]))
}

/** A day without any tag says nothing about a trigger, so it is not taken for a zero. */
function weekdaysOf(days: readonly TaggedDay[]): Weekdays {
  const counted = days.filter(({ isWhole, tagged }) => isWhole && tagged > 0)
  const averages = daysFrom(A_MONDAY, DAYS_IN_WEEK).map((weekday) => {
    const same = counted.filter(({ day }) => (day - weekday) % DAYS_IN_WEEK === 0)
    return { day: weekday, puffs: same.length === 0 ? null : sum(same, 'puffs') / same.length }
  })
  const known = averages.filter(({ puffs }) => puffs !== null)
  if (counted.length < DAYS_IN_WEEK || known.length <= MOST_PEAKS || sum(counted, 'puffs') < ENOUGH_PUFFS)
    return { averages, verdict: 'tooLittle', peaks: [] }
  const highest = Math.max(...known.map(({ puffs }) => puffs!))
  const peaks = known.filter(({ puffs }) => puffs! >= highest * NEAR_HIGHEST).map(({ day }) => day)
  return peaks.length > MOST_PEAKS ? { averages, verdict: 'even', peaks: [] } : { averages, verdict: 'peak', peaks }
}

// A share of what was tagged does not fall because the user tags less.
function shareIn(days: readonly TaggedDay[]): number {
  return sum(days, 'puffs') / sum(days, 'tagged')
}

function isTaggedEnough(week: readonly TaggedDay[]): boolean {
  return sum(week, 'tagged') >= ENOUGH_PUFFS && week.filter(({ tagged }) => tagged > 0).length >= ENOUGH_DAYS
}

function changeOver(weeks: readonly TaggedDay[][]): Trend['change'] {
  if (weeks.length < 2 || sum(weeks.flat(), 'puffs') < ENOUGH_PUFFS)
    return null
  const middle = Math.ceil(weeks.length / 2)
  const [before, after] = [shareIn(weeks.slice(0, middle).flat()), shareIn(weeks.slice(middle).flat())]
  // In whole points, as the sentence shows them.
  const points = Math.round(after * 100) - Math.round(before * 100)
  const moved = points > 0 ? 'up' : 'down'
  return { direction: Math.abs(points) < STEADY_POINTS ? 'steady' : moved, since: weeks[middle]![0]!.day, before, after }
}

function trendOf(days: readonly TaggedDay[]): Trend {
  const all = Array.from({ length: WEEKS }, (_, week) => days.slice(week * DAYS_IN_WEEK, (week + 1) * DAYS_IN_WEEK))
  const weeks = all.slice(all.findIndex(week => sum(week, 'total') > 0))
  return {
    weeks: weeks.map(week => ({ first: week[0]!.day, share: isTaggedEnough(week) ? shareIn(week) : null })),
    change: changeOver(weeks.filter(isTaggedEnough)),
  }
}

/** One trigger over the eight weeks that end today. */
export function patternOf({ today, digestOn }: Digests, triggerId: string): TriggerPattern {
  const length = WEEKS * DAYS_IN_WEEK
  const days = daysFrom(addDays(today, 1 - length), length).map((day): TaggedDay => {
    const { total, state, triggers } = digestOn(day)
    const { puffs = 0, hours = emptyHours() } = triggers.find(({ id }) => id === triggerId) ?? {}
    return { day, puffs, hours, total, tagged: sumOf(triggers.map(trigger => trigger.puffs)), isWhole: day < today && state !== 'notFullyLogged' }
  })
  return {
    puffs: sum(days, 'puffs'),
    tagged: sum(days, 'tagged'),
    total: sum(days, 'total'),
    hours: sumHours(days),
    weekdays: weekdaysOf(days),
    trend: trendOf(days),
  }
}

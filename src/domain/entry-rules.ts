import type { Checked } from './checked'
import type { Day, DayEnd, DayTime, Moment } from './day'
import type { DatedLog, Entry } from './day-log'
import type { Tracker } from './tracker'
import { refuse } from './checked'
import { addDays, momentAt, wallTimeDuring, wallTimeOf } from './day'
import { findEntry, hasTime, newEntry, putEntry, removeEntries } from './day-log'
import { BACKDATE_DAYS, DAY_END_HOURS, DAY_TOTAL, ENTRY_COUNT } from './limits'

const LATEST_DAY_END = Math.max(...DAY_END_HOURS) * 60

/** The time now, and the phone's zone for any other time. */
export interface Clock {
  now: Moment
  offsetAt: (instant: number) => number
}

/** An entry belongs to the day whose log holds it, whatever the day's end is moved to later. */
export interface DatedEntry {
  day: Day
  entry: Entry
}

export interface EntryEdit {
  count: number
  time: DayTime
  triggerId: string | null
}

export function earliestLoggableDay(from: Day): Day {
  return addDays(from, -BACKDATE_DAYS)
}

export function earliestDayToMoveTo(from: Day, today: Day): Day {
  return earliestLoggableDay(Math.min(from, today) as Day)
}

export function earliestDayToState({ today, profile }: Tracker): Day {
  return Math.min(profile.startDay, earliestLoggableDay(today)) as Day
}

export function checkEntryCount(count: number, entry?: Entry): Checked<number> {
  const range = entry && !hasTime(entry) ? { ...ENTRY_COUNT, max: DAY_TOTAL.max } : ENTRY_COUNT
  return Number.isInteger(count) && count >= range.min && count <= range.max ? { value: count } : refuse('outOfRange', range)
}

export function checkDay(day: Day, today: Day, earliest: Day): Checked<Day> {
  if (day > today)
    return refuse('future')
  return day < earliest ? refuse('tooOld', { max: BACKDATE_DAYS }) : { value: day }
}

export function checkEntryTime(moment: Moment, day: Day, now: Moment, earliest: Day): Checked<Moment> {
  if (moment.at > now.at)
    return refuse('future')
  return day < earliest ? refuse('tooOld', { max: BACKDATE_DAYS }) : { value: moment }
}

export function momentDuring(time: DayTime, dayEnd: DayEnd, { offsetAt }: Clock): Moment {
  return momentAt(wallTimeDuring(time, dayEnd), offsetAt)
}

/** Within its day, an entry keeps the clock of the place, and the day's end, that it was logged under. */
function editedMoment({ day, entry }: DatedEntry, time: DayTime, dayEnd: DayEnd, clock: Clock): Moment {
  if (time.day !== day)
    return momentDuring(time, dayEnd, clock)
  const was = wallTimeOf(entry)
  const isEarly = (minute: number): boolean => minute < dayEnd.hour * 60
  const staysInSmallHours = isEarly(time.minute) === isEarly(was.minute) && Math.max(time.minute, was.minute) < LATEST_DAY_END
  const wall = staysInSmallHours ? { ...was, minute: time.minute } : wallTimeDuring(time, dayEnd)
  return momentAt(wall, clock.offsetAt(entry.at) === entry.offset ? clock.offsetAt : () => entry.offset)
}

function retimed(tracker: Tracker, source: DatedEntry, time: DayTime, clock: Clock): Checked<Entry> {
  const { day, entry } = source
  const isSameMinute = time.minute === wallTimeOf(entry).minute
  if (time.day === day && isSameMinute)
    return { value: entry }
  const moment = editedMoment(source, time, tracker.profile.dayEnd, clock)
  const { problem } = checkEntryTime(moment, time.day, clock.now, earliestDayToMoveTo(day, tracker.today))
  // Puffs that are given a time of day become an ordinary entry.
  return problem ? { problem } : { value: { ...entry, ...moment, kind: hasTime(entry) || isSameMinute ? entry.kind : 'bulk' } }
}

/** The logs that an edit changes, and where the entry ends up. */
export function applyEdit(tracker: Tracker, source: DatedEntry, edit: EntryEdit, clock: Clock): Checked<DatedEntry & { logs: DatedLog[] }> {
  const { value: timed, problem: timeProblem } = retimed(tracker, source, edit.time, clock)
  const problem = timeProblem ?? checkEntryCount(edit.count, timed).problem
  if (problem)
    return { problem }
  const { day } = edit.time
  const log = tracker.logOn(day)
  const edited = { ...timed!, count: edit.count, triggerId: edit.triggerId, updatedAt: clock.now.at }
  if (day === source.day)
    return { value: { day, entry: edited, logs: [[day, putEntry(log, edited)]] } }
  // Ids are unique only within a day.
  const entry = findEntry(log, edited.id) ? newEntry(log, edited, clock.now.at) : edited
  const left = removeEntries(tracker.logOn(source.day), [source.entry.id])
  return { value: { day, entry, logs: [[source.day, left], [day, putEntry(log, entry)]] } }
}

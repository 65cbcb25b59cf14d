import type { Checked } from './checked'
import type { Day, DayEnd, DayTime, Moment } from './day'
import type { DatedLog, Entry } from './day-log'
import type { Range } from './limits'
import type { Tracker } from './tracker'
import { refuse } from './checked'
import { addDays, dayOf, momentAt, wallTimeDuring, wallTimeOf } from './day'
import { findEntry, hasTime, newEntry, putEntry, removeEntries } from './day-log'
import { BACKDATE_DAYS, DAY_END_HOURS, DAY_TOTAL, ENTRY_COUNT } from './limits'

const LATEST_DAY_END = Math.max(...DAY_END_HOURS) * 60
const NOON = 12 * 60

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

export function entryCountRange(entry?: Entry): Range {
  return entry && !hasTime(entry) ? { ...ENTRY_COUNT, max: DAY_TOTAL.max } : ENTRY_COUNT
}

export function checkEntryCount(count: number, entry?: Entry): Checked<number> {
  const range = entryCountRange(entry)
  return Number.isInteger(count) && count >= range.min && count <= range.max ? { value: count } : refuse('outOfRange', range)
}

function checkDay(day: Day, today: Day, earliest: Day): Checked<Day> {
  if (day > today)
    return refuse('future')
  return day < earliest ? refuse('tooOld', { max: today - earliest }) : { value: day }
}

export function checkDayToState(tracker: Tracker, day: Day): Checked<Day> {
  return checkDay(day, tracker.today, earliestDayToState(tracker))
}

export function checkEntryTime(moment: Moment, day: Day, now: Moment, days: { today: Day, earliest: Day }): Checked<Moment> {
  if (moment.at > now.at)
    return refuse('future')
  return day < days.earliest ? refuse('tooOld', { max: days.today - days.earliest }) : { value: moment }
}

/** The pad alone can take a day past its limit. Such a day can still be corrected, so long as it does not rise. */
export function checkDayLimit(logs: DatedLog[], logOn: Tracker['logOn']): Checked<DatedLog[]> {
  const isOver = logs.some(([day, { total }]) => total > Math.max(DAY_TOTAL.max, logOn(day).total))
  return isOver ? refuse('overDay', { max: DAY_TOTAL.max }) : { value: logs }
}

/** A day that began before its end was moved later has the early hours twice. The second counts once it has passed. */
export function momentDuring(time: DayTime, dayEnd: DayEnd, { now, offsetAt }: Clock): Moment {
  const latest = momentAt(wallTimeDuring(time, { ...dayEnd, begunDay: null }), offsetAt)
  const fits = latest.at <= now.at && dayOf(latest, dayEnd) === time.day
  return fits ? latest : momentAt(wallTimeDuring(time, dayEnd), offsetAt)
}

/** For puffs with no time. It only sorts them among the others, and is never shown. */
export function untimedMoment({ today, profile }: Tracker, day: Day, clock: Clock): Moment {
  return day === today ? clock.now : momentDuring({ day, minute: NOON }, profile.dayEnd, clock)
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
  const { today, profile } = tracker
  if (time.day === day && (!hasTime(entry) || time.minute === wallTimeOf(entry).minute))
    return { value: entry }
  const moment = hasTime(entry) ? editedMoment(source, time, profile.dayEnd, clock) : untimedMoment(tracker, time.day, clock)
  const { problem } = checkEntryTime(moment, time.day, clock.now, { today, earliest: earliestDayToMoveTo(day, today) })
  return problem ? { problem } : { value: { ...entry, ...moment } }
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
  const isMove = day !== source.day
  // Ids are unique only within a day.
  const entry = isMove && findEntry(log, edited.id) ? newEntry(log, edited, clock.now.at) : edited
  const left: DatedLog[] = isMove ? [[source.day, removeEntries(tracker.logOn(source.day), [source.entry.id])]] : []
  const logs = checkDayLimit([...left, [day, putEntry(log, entry)]], tracker.logOn)
  return logs.problem ? logs : { value: { day, entry, logs: logs.value } }
}

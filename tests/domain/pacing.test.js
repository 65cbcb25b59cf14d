import { digestOf } from '@/domain/day-digest'
import { EMPTY_LOG, withEntries } from '@/domain/day-log'
import { minutesSince, usualBy, usualHours } from '@/domain/pacing'

const entry = (hour, count, kind = 'tap') => ({ at: hour * 3_600_000, offset: 0, count, kind })
const day = entries => digestOf(withEntries({ ...EMPTY_LOG, opened: true }, entries))
/** The first of `days` is the set-up day. */
const hoursAfter = days => usualHours({ planDay: days.length, profile: { startDay: 0 }, digestOn: position => days[position] })
const timed = [10, 20, 30].map(count => day([entry(8, count), entry(20, 5)]))

const usualAt = (date, minute, endHour) => usualBy({ date, minute }, 4, hoursAfter([day([]), ...timed]), endHour)

it('gives the usual count by a time of day', () => {
  expect([0, 480, 510, 540, 1439].map(minute => usualAt(4, minute, 0))).toEqual([0, 0, 10, 20, 25])
})

it('counts the small hours with the day that they belong to', () => {
  expect([usualAt(4, 240, 4), usualAt(5, 239, 4)]).toEqual([0, 25])
  // The end was moved to 04:00 at 02:00, when the day had just begun.
  expect(usualAt(4, 120, 4)).toBe(0)
})

it('needs three days that were logged as they happened', () => {
  expect(hoursAfter([...timed, day([]), day([entry(12, 200, 'total')])])).toBeNull()
})

it('counts whole minutes since a puff', () => {
  expect([59_999, 60_000, -5].map(now => minutesSince(0, now))).toEqual([0, 1, 0])
})

import { digestOf } from '@/domain/day-digest'
import { EMPTY_LOG, withEntries } from '@/domain/day-log'
import { lastPuffAt, minutesSince, usualBy, usualHours } from '@/domain/pacing'

const entry = (hour, count, kind = 'tap') => ({ at: hour * 3_600_000, offset: 0, count, kind })
const day = entries => digestOf(withEntries({ ...EMPTY_LOG, opened: true }, entries))
/** The first of `days` is the set-up day. */
const hoursAfter = days => usualHours({ planDay: days.length, profile: { startDay: 0 }, digestOn: position => days[position] })
const timed = [10, 20, 30].map(count => day([entry(8, count), entry(20, 5)]))

it('gives the usual count by a time of day', () => {
  expect([0, 480, 510, 540, 1439].map(minute => usualBy(minute, hoursAfter([day([]), ...timed]), 0))).toEqual([0, 0, 10, 20, 25])
  expect([239, 240].map(minute => usualBy(minute, hoursAfter([day([]), ...timed]), 4))).toEqual([25, 0])
})

it('needs three days that were logged as they happened', () => {
  expect(hoursAfter([...timed, day([]), day([entry(12, 200, 'total')])])).toBeNull()
})

it('times the last puff, which a day total is not', () => {
  expect(lastPuffAt([entry(1, 1), entry(12, 200, 'total')])).toBe(3_600_000)
  expect([59_999, 60_000, -5].map(now => minutesSince(0, now))).toEqual([0, 1, 0])
})

import fc from 'fast-check'
import { addDays, clockText, dayFromIso, dayOf, isoDate, MIDNIGHT, minuteFromClockText, momentAt, wallTimeDuring, wallTimeOf, withEndHour } from '@/domain/day'
import { weekIndexOn, weekStartOf } from '@/domain/week'

fc.configureGlobal({ seed: 1 })

it.each([
  ['2027-01-07T05:15Z', -420, '2027-01-06', '22:15'],
  ['2026-12-31T18:15Z', 345, '2027-01-01', '00:00'],
  ['2027-01-06T09:59:59.999Z', 840, '2027-01-06', '23:59'],
  ['1970-01-01T00:00Z', -60, '1969-12-31', '23:00'],
])('%s at offset %d is %s %s', (instant, offset, date, time) => {
  const { date: day, minute } = wallTimeOf({ at: Date.parse(instant), offset })
  expect([isoDate(day), clockText(minute), minuteFromClockText(time)]).toEqual([date, time, minute])
})

it('counts over leap days and the ends of years', () => {
  const after = (date, days) => isoDate(addDays(dayFromIso(date), days))
  expect([after('2028-02-28', 1), after('2027-02-28', 1), after('2027-01-03', -7)]).toEqual([
    '2028-02-29',
    '2027-03-01',
    '2026-12-27',
  ])
})

it('numbers weeks from the set-up day', () => {
  expect([99, 100, 106, 107].map(day => weekIndexOn(day, 100))).toEqual([0, 1, 1, 2])
  expect(weekStartOf(3, 100)).toBe(114)
})

it('turns any wall time into a moment and back, also around a change of clocks', () => {
  const wall = fc.record({ date: fc.integer({ min: -2, max: 2 }), minute: fc.nat(1439) })
  fc.assert(
    fc.property(wall, fc.integer({ min: -720, max: 840 }), fc.constantFrom(-60, 0, 30, 60), (time, offset, shift) => {
      expect(wallTimeOf(momentAt(time, at => (at < 0 ? offset : offset + shift)))).toEqual(time)
    }),
  )
})

it('takes the first instant of a time that occurs twice', () => {
  const offsetAt = at => (at < Date.parse('2027-11-07T06:00Z') ? -240 : -300)
  const moment = momentAt({ date: dayFromIso('2027-11-07'), minute: 90 }, offsetAt)
  expect([moment.at, isoDate(dayOf(moment, MIDNIGHT))]).toEqual([Date.parse('2027-11-07T05:30Z'), '2027-11-07'])
})

describe('a day that ends after midnight', () => {
  const hour = fc.nat(6)
  const moment = fc.record({ at: fc.nat(3 * 1440).map(minutes => minutes * 60_000), offset: fc.constantFrom(-600, 0, 345, 840) })

  it('finds the calendar date of any time in it', () => {
    fc.assert(fc.property(moment, hour, (now, endHour) => {
      const dayEnd = { hour: endHour, begunDay: null }
      expect(wallTimeDuring({ day: dayOf(now, dayEnd), minute: wallTimeOf(now).minute }, dayEnd)).toEqual(wallTimeOf(now))
    }))
  })

  it('neither goes back nor skips a day, however often the hour is changed', () => {
    fc.assert(fc.property(moment, fc.array(fc.tuple(fc.nat(600), hour), { maxLength: 20 }), (start, changes) => {
      let [now, dayEnd] = [start, MIDNIGHT]
      for (const [minutes, endHour] of changes) {
        const later = { ...now, at: now.at + minutes * 60_000 }
        const changed = withEndHour(dayEnd, endHour, later)
        expect([0, 1]).toContain(dayOf(later, dayEnd) - dayOf(now, dayEnd))
        expect([0, 1]).toContain(dayOf(later, changed) - dayOf(later, dayEnd));
        [now, dayEnd] = [later, changed]
      }
    }))
  })
})

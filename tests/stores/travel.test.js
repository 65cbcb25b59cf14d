import { dayFromIso } from '@/domain/day'
import {
  app,
  budgets,
  bulk,
  entriesOn,
  entryOn,
  flyTo,
  live,
  openOn,
  phone,
  plan,
  progress,
  repeat,
  restart,
  setClock,
  setUp,
  START,
  tap,
  timesOn,
  totalOn,
  tracker,
  wait,
  wall,
} from '../support/phone'

const HOUR = 3_600_000
const dayNumber = date => dayFromIso(date) - START

describe('midnight with the app open', () => {
  beforeEach(() => {
    setUp({ zone: 'Europe/Warsaw' })
    live(0, repeat(180))
    setClock(6, '23:59')
  })

  it('closes the day and week, without counting as an app open', () => {
    wait(60_000)
    app.followClock()
    expect([tracker().today, plan(), progress().days]).toEqual([START + 7, { week: 2, budget: 162 }, 7])
    openOn(8)
    expect(progress().days).toBe(7)
  })

  it('splits a burst, even if no timer has fired', () => {
    wait(59_700)
    tap(4, 100)
    expect([totalOn(6), totalOn(7), plan().week]).toEqual([182, 2, 2])
  })
})

describe.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
])('the change of clocks on %s', (date, hours) => {
  it(`makes a day of ${hours} hours that ends its week at midnight`, () => {
    const day = dayNumber(date)
    setUp({ day: day - 6, zone: 'America/New_York' })
    openOn(day, '00:00')
    tap(hours * 2 - 1, HOUR / 2)
    expect(plan().week).toBe(1)
    tap(1, HOUR / 2)
    expect([totalOn(day), totalOn(day + 1), plan().week]).toEqual([hours * 2 - 1, 1, 2])
  })

  it('keeps the wall time of an entry back-dated across it', () => {
    const day = dayNumber(date)
    setUp({ day: day + 1, zone: 'America/New_York' })
    const times = [wall(day - 1, '23:30'), wall(day, '01:30'), wall(day, '02:30'), wall(day, '23:30')]
    times.forEach(time => bulk(1, time))
    expect([...timesOn(day - 1), ...timesOn(day)]).toEqual(times)
  })
})

it('keeps an entry for 20:15, logged in Denver at 22:15, on that date', () => {
  setUp({ zone: 'America/Denver' })
  openOn(2, '22:15')
  bulk(15, wall(2, '20:15'))
  expect(entriesOn(2)).toMatchObject([{ at: Date.parse('2027-01-07T03:15Z'), offset: -420 }])
})

describe('flights', () => {
  it('east keep the date and time of earlier entries, also when they are edited', () => {
    setUp({ zone: 'America/Los_Angeles' })
    openOn(1, '22:00')
    tap()
    flyTo('Asia/Kathmandu', 20)
    tap()
    expect([1, 2, 3].map(day => timesOn(day))).toEqual([[wall(1, '22:00')], [], [wall(3, '07:45')]])
    app.editEntry(entryOn(1), { count: 1, time: wall(1, '21:00'), triggerId: null })
    expect(entriesOn(1)).toMatchObject([{ at: Date.parse('2027-01-06T05:00Z'), offset: -480 }])
  })

  it('east over the end of a week close it', () => {
    setUp({ zone: 'America/Los_Angeles' })
    live(0, repeat(180))
    flyTo('Asia/Tokyo', 1)
    expect(plan()).toEqual({ week: 2, budget: 162 })
  })

  it('west over the end of a week close it only once', () => {
    setUp({ zone: 'Asia/Tokyo' })
    live(0, [...repeat(180), 5])
    app.chooseLevel(170)
    flyTo('Pacific/Honolulu', 7)
    expect([tracker().today, plan().week]).toEqual([START + 6, 2])
    bulk(70)
    restart()
    openOn(7)
    expect([budgets(), totalOn(6), totalOn(7), progress().days]).toEqual([[200, 170], 250, 5, 6])
  })

  it('west over the end of a week lose no progress day, and keep a budget chosen on arrival', () => {
    setUp({ zone: 'Asia/Tokyo' })
    live(0, [...repeat(100), 0])
    flyTo('Pacific/Honolulu', 7)
    expect(progress().days).toBe(7)
    app.chooseLevel(180)
    openOn(7)
    expect([plan(), progress().days]).toEqual([{ week: 2, budget: 180 }, 7])
  })

  it('west reopen no week if the zone changes in the instant that it began', () => {
    setUp({ zone: 'Asia/Tokyo' })
    openOn(7)
    flyTo('Pacific/Honolulu', 0)
    expect([tracker().today, plan().week]).toEqual([START + 6, 2])
  })

  it('west on the set-up day keep week 1 and the tap', () => {
    setUp({ zone: 'Asia/Tokyo' })
    flyTo('Pacific/Honolulu', 7)
    tap()
    expect([plan(), totalOn(-1)]).toEqual([{ week: 1, budget: 200 }, 1])
  })
})

it.each(['Nowhere/Unknown', null])('falls back on the offset of Date when the zone is %s', (zone) => {
  setUp()
  const offset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(600)
  phone.zone = zone
  restart()
  tap()
  offset.mockRestore()
  expect(timesOn(-1)).toEqual([wall(-1, '22:00')])
})

import { dayFromIso } from '@/domain/day'
import { app, budgets, bulk, entryOn, flyTo, live, openOn, plan, progress, repeat, restart, setClock, setUp, START, tap, today, totalOn, tracker, wait, wall } from '../support/phone'

const HOUR = 3_600_000

function setUpEndingAt(hour, answers) {
  setUp(answers)
  app.setDayEndHour(hour)
}

async function csvTimes() {
  const text = (await app.buildCsv(tracker(), String, () => {})).join('')
  return text.split('\r\n').slice(1, -1).map(line => line.split(',').slice(0, 2).join(' ').trim())
}

it('counts the small hours with the day before, and exports their calendar date', async () => {
  setUpEndingAt(4)
  openOn(1, '03:59')
  tap()
  bulk(5, wall(0, '01:30'))
  bulk(7, wall(0, '23:30'))
  app.setDayTotal(START, 20)
  restart()
  expect([today(), totalOn(0), progress().days]).toEqual([0, 20, 0])
  setClock(1, '04:00')
  tap()
  expect([today(), totalOn(0), totalOn(1), progress().days]).toEqual([1, 20, 1, 1])
  expect(await csvTimes()).toEqual(['2027-01-04 23:30', '2027-01-05 01:30', '2027-01-05 03:59', '2027-01-04', '2027-01-05 04:00'])
})

it('refuses a time in the coming night', () => {
  setUpEndingAt(4)
  expect(bulk(5, wall(0, '02:00'))).toMatchObject({ code: 'future' })
})

it('gives a time that the day has twice to the second night, once that has come', async () => {
  setUp()
  openOn(1, '02:00')
  app.setDayEndHour(4)
  bulk(5, wall(1, '01:00'))
  openOn(2, '03:00')
  bulk(7, wall(1, '01:30'))
  expect([totalOn(1), await csvTimes()]).toEqual([12, ['2027-01-05 01:00', '2027-01-06 01:30']])
})

it('closes the week at that hour, with the night in its average', () => {
  setUpEndingAt(4)
  live(0, repeat(170))
  openOn(7, '03:58')
  bulk(70)
  expect(plan()).toEqual({ week: 1, budget: 200 })
  wait(120_000)
  app.followClock()
  expect(plan()).toEqual({ week: 2, budget: 162 })
})

it('undoes a puff from before midnight until the day ends', () => {
  setUpEndingAt(4)
  openOn(0, '23:50')
  tap(3)
  setClock(1, '02:00')
  restart()
  app.undoLast()
  openOn(1, '04:00')
  app.undoLast()
  expect(totalOn(0)).toBe(2)
})

describe.each([
  ['America/New_York', '2027-03-14', [24, 24, 24, 23, 23, 23, 23]],
  ['America/New_York', '2027-11-07', [24, 24, 25, 25, 25, 25, 25]],
  ['Europe/Berlin', '2027-03-28', [24, 24, 24, 23, 23, 23, 23]],
  ['Europe/Berlin', '2027-10-31', [24, 24, 24, 25, 25, 25, 25]],
])('the change of clocks in %s on %s', (zone, date, lengths) => {
  it.each(lengths.map((length, hour) => [hour, length]))('leaves a day that ends at %d with %d hours, and closes its week once', (hour, length) => {
    const day = dayFromIso(date) - START - 1
    setUpEndingAt(hour, { day: day - 6, zone })
    openOn(day, `0${hour}:00`)
    const weeks = Array.from({ length: 60 }, () => {
      tap(1, 0)
      wait(HOUR / 2)
      return plan().week
    })
    expect(weeks).toEqual([...repeat(1, length * 2), ...repeat(2, 60 - length * 2)])
    expect([totalOn(day), totalOn(day + 1)]).toEqual([length * 2, 60 - length * 2])
  })
})

describe('a flight', () => {
  it('west, back over the hour, closes the week once and loses nothing', () => {
    setUpEndingAt(4, { zone: 'Asia/Tokyo' })
    live(0, repeat(180))
    openOn(7, '04:30')
    tap()
    flyTo('Asia/Kolkata', 1)
    tap()
    expect([today(), plan().week]).toEqual([6, 2])
    openOn(7, '04:00')
    expect([budgets(), totalOn(6), totalOn(7), progress().days]).toEqual([[200, 162], 181, 1, 7])
  })

  it('east ends the day by the clock on arrival', async () => {
    setUpEndingAt(4, { zone: 'Europe/London' })
    openOn(0, '23:00')
    flyTo('Europe/Athens', 2)
    tap()
    flyTo('Asia/Dubai', 1)
    tap()
    expect([totalOn(0), totalOn(1), await csvTimes()]).toEqual([1, 1, ['2027-01-05 03:00', '2027-01-05 06:00']])
  })
})

describe('a change of the hour', () => {
  it('to a later one keeps the day that has begun, through the next night', () => {
    setUp()
    live(0, repeat(180))
    openOn(7, '01:00')
    tap()
    app.setDayEndHour(5)
    restart()
    tap()
    expect([today(), plan().week]).toEqual([7, 2])
    openOn(8, '04:59')
    tap()
    expect([totalOn(6), totalOn(7), totalOn(8)]).toEqual([180, 3, 0])
  })

  it('to one that has passed starts the new day and week at once, and moves no entry', () => {
    setUpEndingAt(5)
    live(0, repeat(180))
    openOn(7, '03:00')
    tap()
    app.setDayEndHour(2)
    expect([today(), plan(), totalOn(6), totalOn(7)]).toEqual([7, { week: 2, budget: 162 }, 181, 0])
    app.setDayEndHour(5)
    expect([today(), plan().week]).toEqual([7, 2])
  })

  it('leaves the date of an entry from the night alone when it is edited', async () => {
    setUpEndingAt(4)
    openOn(1, '02:00')
    tap()
    openOn(1, '12:00')
    app.setDayEndHour(0)
    app.editEntry(entryOn(0), { count: 3, time: wall(0, '02:30'), triggerId: null })
    expect([totalOn(0), await csvTimes()]).toEqual([3, ['2027-01-05 02:30']])
  })

  it('on a set-up night stays in the plan', () => {
    setUp()
    setClock(0, '01:00')
    app.setDayEndHour(6)
    tap()
    expect([today(), totalOn(0)]).toEqual([0, 1])
  })
})

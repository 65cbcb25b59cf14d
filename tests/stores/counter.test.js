import fc from 'fast-check'
import { likelyLastDay } from '@/domain/counter'
import { app, bulk, entriesOn, flyTo, markOn, openOn, records, restart, setUp, START, tap, today, totalOn, tracker, wait, wall } from '../support/phone'

const totals = (length = today() + 1) => Array.from({ length }, (_, day) => totalOn(day))
const sum = numbers => numbers.reduce((all, number) => all + number, 0)

/** Saves a reading to the day that the sheet would suggest. */
function read(reading, input) {
  wait(1000)
  const { counter } = records()
  const through = counter ? likelyLastDay(tracker(), counter, app.now()) : tracker().today
  return app.logReading({ reading, meaning: 'rise', through, ...input })
}

describe('a reading', () => {
  beforeEach(() => {
    setUp()
    tap(2)
    read(1000)
  })

  it('only sets the start the first time, then adds the rise with no time of day', () => {
    expect(totalOn(0)).toBe(2)
    restart()
    read(1450)
    expect(entriesOn(0).at(-1)).toMatchObject({ count: 450, kind: 'counter' })
    expect(sum(tracker().digestOn(START).hours)).toBe(2)
  })

  it('leaves out what was logged in between by any route, but not puffs dated before the last reading', () => {
    tap(3)
    bulk(20)
    bulk(40, wall(0, '07:00'))
    app.setDayTotal(START, 100)
    read(1450)
    expect(totalOn(0)).toBe(2 + 40 + 450)
  })

  it('adds nothing when more was logged than the counter rose', () => {
    bulk(50)
    read(1030)
    read(1040)
    expect(totalOn(0)).toBe(62)
  })

  it.each([
    ['the next morning', 1, '08:00', [452, 0]],
    ['the next afternoon', 1, '17:00', [2, 450]],
    ['three mornings later', 3, '08:00', [152, 150, 150, 0]],
    ['two days later at night', 2, '23:00', [152, 150, 150]],
  ])('goes to the days that it covers, %s', (_, day, time, expected) => {
    openOn(day, time)
    read(1450)
    expect(totals()).toEqual(expected)
  })

  it('goes to the day that the user picks', () => {
    openOn(1, '08:00')
    read(1450, { through: START + 1 })
    expect(totals()).toEqual([2, 450])
  })

  it('belongs to the day before in the small hours of a day that ends at 04:00', () => {
    app.setDayEndHour(4)
    openOn(1, '03:00')
    read(1450)
    expect(totals(2)).toEqual([452, 0])
  })

  it('fills the days that were not logged, and leaves a day marked No puffs', () => {
    bulk(200)
    openOn(4, '08:00')
    app.markDay(START + 2, 'noPuffs')
    read(1601)
    expect([totals(), markOn(2)]).toEqual([[202, 200, 0, 201, 0], 'noPuffs'])
  })

  it.each([32, -400])('only sets a new start %d days later', (day) => {
    openOn(day)
    read(9000)
    expect([totalOn(day), totalOn(0), records().counter.reading]).toEqual([0, 2, 9000])
  })

  it('counts no puff twice after a flight west into the day before', () => {
    openOn(1, '00:30')
    read(1100, { through: START + 1 })
    flyTo('America/Los_Angeles', 1)
    tap(5)
    read(1150)
    read(1160)
    expect(sum(totals(2))).toBe(162)
  })

  it.each([['newDevice', 42], ['start', 2]])('that is lower waits to be told what it means: %s', (meaning, total) => {
    expect(read(40)).toMatchObject({ code: 'outOfRange', min: 1000 })
    read(40, { meaning })
    expect(totalOn(0)).toBe(total)
    read(50)
    expect(totalOn(0)).toBe(total + 10)
  })

  it('is refused past the limit of a day, and the last one stands', () => {
    expect(read(14_500)).toEqual({ code: 'riseOverDay', min: 13_500, max: 10_000 })
    expect([totalOn(0), records().counter.reading]).toEqual([2, 1000])
  })

  it.each([['at once', () => {}], ['after a restart', restart]])('that was mistyped is undone %s, and the right one adds the rise', (_, between) => {
    tap(20)
    read(4500)
    between()
    expect(app.undoLast()).toMatchObject({ puffs: 3480, isReading: true })
    read(1450)
    expect(totalOn(0)).toBe(452)
  })

  it('over several days is undone and put back whole', () => {
    openOn(3, '08:00')
    read(1450)
    const { putBack, ...undone } = app.undoLast()
    expect([undone, totals(), records().counter.reading]).toMatchObject([{ puffs: 450, dayCount: 3 }, [2, 0, 0, 0], 1000])
    putBack()
    expect([totals(), records().counter.reading]).toEqual([[152, 150, 150, 0], 1450])
  })

  it('is undone even when its puffs have been deleted, and so is the first', () => {
    read(4500)
    app.deleteEntries(START, entriesOn(0).slice(2))
    app.undoLast()
    expect(records().counter.reading).toBe(1000)
    app.undoLast()
    expect([records().counter, totalOn(0)]).toEqual([null, 2])
  })

  it('of another device is left alone when older puffs are undone after a restart', () => {
    read(4500)
    read(1450, { meaning: 'start' })
    restart()
    app.undoLast()
    expect([totalOn(0), records().counter.reading]).toEqual([2, 1450])
  })
})

it('brings the log to what the device counted, however the puffs in between were logged', () => {
  const stretch = fc.record({
    hours: fc.nat(120),
    tapped: fc.nat(3),
    bulked: fc.nat(200),
    totalled: fc.nat(300),
    unlogged: fc.nat(900),
    ending: fc.constantFrom('reading', 'reading', 'mistyped', 'newDevice'),
  })
  fc.assert(
    fc.property(fc.constantFrom(0, 4), fc.array(stretch, { minLength: 1, maxLength: 6 }), (hour, stretches) => {
      setUp()
      app.setDayEndHour(hour)
      let [shown, vaped] = [5000, 0]
      read(shown)
      for (const { hours, tapped, bulked, totalled, unlogged, ending } of stretches) {
        tap(tapped)
        wait(hours * 3_600_000)
        app.returnToForeground()
        bulk(bulked)
        app.setDayTotal(tracker().today, totalOn(today()) + totalled)
        const puffs = tapped + bulked + totalled + unlogged
        shown = (ending === 'newDevice' ? 0 : shown) + puffs
        vaped += puffs
        if (ending === 'mistyped' && !read(shown + 2000))
          app.undoLast()
        expect(read(shown, ending === 'newDevice' && { meaning: ending })).toBeUndefined()
        expect(sum(totals())).toBe(vaped)
      }
    }),
    { seed: 1, numRuns: 30 },
  )
})

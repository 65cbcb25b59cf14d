import {
  app,
  bulk,
  earned,
  entriesOn,
  entryOn,
  live,
  markOn,
  openOn,
  phone,
  progress,
  repeat,
  restart,
  setClock,
  setUp,
  START,
  tap,
  totalOn,
  tracker,
  wait,
  wall,
} from '../support/phone'

const counts = day => entriesOn(day).map(({ count }) => count)
const tags = day => entriesOn(day).map(({ triggerId }) => triggerId)

beforeEach(() => setUp())

describe('taps', () => {
  it('keeps slow taps apart, and has saved each when it returns', () => {
    tap(2)
    wait(300)
    expect(app.logPuff()).toBe(3)
    restart()
    expect(counts(0)).toEqual([1, 1, 1])
  })

  it('merges a burst, timed from the previous tap, and starts a new entry at 200', () => {
    tap(450, 299)
    restart()
    expect(counts(0)).toEqual([200, 200, 50])
  })

  it('never merges into a bulk log', () => {
    tap()
    app.logSeveral({ count: 15, time: null, triggerId: null })
    tap(1, 10)
    expect(counts(0)).toEqual([1, 15, 1])
  })
})

describe('bulk logs and day totals', () => {
  beforeEach(() => openOn(10, '12:00'))

  it('saves one tagged entry at its time', () => {
    bulk(15, wall(10, '09:00'), 'coffee')
    expect(entriesOn(10)).toMatchObject([{ at: Date.parse('2027-01-14T09:00Z'), count: 15, triggerId: 'coffee' }])
  })

  it('reaches the start of the day seven dates ago, and no further', () => {
    expect(bulk(5, wall(3, '00:00'))).toBeUndefined()
    expect(bulk(5, wall(2, '23:59'))).toEqual({ code: 'tooOld', max: 7 })
    expect(bulk(5, wall(10, '12:01'))).toEqual({ code: 'future' })
    expect([2, 3, 10].map(totalOn)).toEqual([0, 5, 0])
  })

  it.each([0, 201, 1.5, Number.NaN])('refuses a count of %d, and the day stays readable', (count) => {
    tap()
    const refusal = { code: 'outOfRange', min: 1, max: 200 }
    expect(bulk(count)).toEqual(refusal)
    expect(app.editEntry(entryOn(10), { count, time: wall(10, '12:00'), triggerId: null })).toEqual(refusal)
    restart()
    expect(counts(10)).toEqual([1])
  })

  it('raises and lowers a day down to the puffs that have a time', () => {
    bulk(50, wall(9, '08:00'))
    app.setDayTotal(START + 9, 600)
    app.setDayTotal(START + 9, 6000)
    expect(totalOn(9)).toBe(6000)
    app.setDayTotal(START + 9, 500)
    expect(counts(9)).toEqual([50, 450])
    app.setDayTotal(START + 9, 50)
    expect(counts(9)).toEqual([50])
  })

  it('moves a total that a wrong clock dated ahead, and gives it no time', () => {
    openOn(400, '22:00')
    app.setDayTotal(START + 400, 450)
    openOn(10, '12:00')
    expect(app.editEntry(entryOn(400), { count: 450, time: wall(10, '22:00'), triggerId: null })).toBeUndefined()
    expect(entriesOn(10)).toMatchObject([{ count: 450, kind: 'total' }])
  })

  it('names why a total is refused', () => {
    bulk(50)
    expect(app.setDayTotal(START + 10, 49)).toEqual({ code: 'belowLogged', min: 50 })
    expect(app.setDayTotal(START + 10, 10_001)).toMatchObject({ code: 'outOfRange', max: 10_000 })
    expect(app.setDayTotal(START - 1, 5)).toEqual({ code: 'tooOld', max: 10 })
    expect(app.setDayTotal(START, 5)).toBeUndefined()
    expect(app.setDayTotal(START + 11, 5)).toEqual({ code: 'future' })
    expect(totalOn(10)).toBe(50)
  })
})

describe('several', () => {
  it('remembers the last count that was saved', () => {
    bulk(8)
    bulk(201)
    restart()
    expect(app.currentRecords().lastBulkCount).toBe(8)
  })

  it.each([[0, '23:58', '00:03'], [4, '03:58', '04:03']])('saves to the day that it showed, when a day that ends at %d has ended since', (hour, opened, saved) => {
    app.setDayEndHour(hour)
    openOn(hour > 0 ? 1 : 0, opened)
    const shownTime = wall(0, opened)
    wait(60_000)
    app.logSeveral({ count: 5, time: null, shownTime, triggerId: null })
    expect(entriesOn(0)).toMatchObject([{ at: Date.now() }])
    setClock(1, saved)
    app.logSeveral({ count: 7, time: null, shownTime, triggerId: null })
    expect([0, 1].map(totalOn)).toEqual([12, 0])
  })
})

describe('the limit of 10,000 a day', () => {
  const overDay = { code: 'overDay', max: 10_000 }
  const edit = (source, changes) => app.editEntry(source, { count: source.entry.count, time: wall(1, '08:00'), triggerId: null, ...changes })

  beforeEach(() => {
    live(0, [20])
    openOn(1)
    bulk(10, wall(1, '08:00'))
    app.setDayTotal(START + 1, 9990)
  })

  it('holds for bulk logs, edits and moves', () => {
    expect([bulk(11), edit(entryOn(1), { count: 21 }), edit(entryOn(0))]).toEqual([overDay, overDay, overDay])
    expect([0, 1].map(totalOn)).toEqual([20, 9990])
    expect(bulk(10)).toBeUndefined()
  })

  it('holds for Put back, which works again once there is room', () => {
    const { putBack } = app.undoLast()
    tap(11)
    expect(putBack()).toEqual(overDay)
    app.undoLast()
    expect([putBack(), totalOn(1)]).toEqual([undefined, 10_000])
  })

  it('never stops the pad, or a correction of a day that the pad took past it', () => {
    tap(12)
    const { putBack } = app.undoLast()
    tap()
    expect([putBack(), totalOn(1)]).toEqual([undefined, 10_003])
    expect([edit(entryOn(1), { count: 9 }), app.deleteEntries(START + 1, entriesOn(1))()]).toEqual([undefined, undefined])
    restart()
    expect(totalOn(1)).toBe(10_002)
  })
})

describe('marks', () => {
  it('decide whether a finished day counts', () => {
    live(0, [100, null, 0])
    const after = (day, mark) => {
      app.markDay(START + day, mark)
      return progress()
    }
    expect(after(1, 'noPuffs')).toEqual({ days: 2, saved: 75 })
    expect(after(0, 'notFullyLogged')).toEqual({ days: 1, saved: 50 })
    expect(after(0, null)).toEqual({ days: 2, saved: 75 })
    expect(earned()).toContain('noPuffDays-1')
  })

  it('never say No puffs of a day with entries', () => {
    tap()
    app.markDay(START, 'noPuffs')
    expect(markOn(0)).toBeNull()
  })

  it('keep Not fully logged through a tap, until a total is stated', () => {
    app.markDay(START, 'notFullyLogged')
    tap()
    expect(markOn(0)).toBe('notFullyLogged')
    app.setDayTotal(START, 90)
    expect(markOn(0)).toBeNull()
  })
})

describe('tags', () => {
  it('go on the latest tap, are replaced by another chip and cleared by the same', () => {
    tap(2)
    const seen = ['stress', 'coffee', 'coffee'].map((id) => {
      app.toggleTag(id)
      return tags(0)
    })
    expect(seen).toEqual([
      [null, 'stress'],
      [null, 'coffee'],
      [null, null],
    ])
    expect(earned()).toEqual(['logs-1', 'tags-1'])
  })

  it('spread over the run and no further', () => {
    tap()
    tap(1, 300_000)
    tap(2, 299_999)
    app.toggleTag('meal')
    app.spreadTagOverRun()
    restart()
    expect(tags(0)).toEqual([null, 'meal', 'meal', 'meal'])
  })

  it('do nothing once the chips have gone', () => {
    tap()
    app.closeTagWindow()
    app.toggleTag('meal')
    expect(tags(0)).toEqual([null])
  })

  it('keep an own trigger through renaming and archiving, and export it by name', async () => {
    app.addTrigger('Driving')
    const { id } = app.currentRecords().triggers.find(({ name }) => name === 'Driving')
    bulk(3, null, id)
    app.changeTrigger(id, { name: 'Car', archived: true })
    live(1, [7])
    phone.decimalSeparator = ','
    restart()
    const nameOf = wanted => app.currentRecords().triggers.find(trigger => trigger.id === wanted).name
    const parts = await app.buildCsv(tracker(), nameOf, () => {})
    expect(parts.join('')).toBe('\uFEFFdate;time;count;trigger\r\n2027-01-04;08:00;3;"Car"\r\n2027-01-05;09:00;7;\r\n')
  })
})

it('counts each passed craving once', () => {
  const craving = { startedAt: 1, intensityStart: 7, intensityEnd: null, outcome: 'abandoned', usedContact: false }
  app.saveCraving(craving)
  expect(earned()).toEqual([])
  repeat(0, 10).forEach(() => app.saveCraving({ ...craving, outcome: 'passed' }))
  expect(earned()).toEqual(['cravingsPassed-1'])
  expect(JSON.parse(phone.values.get('cravings/1970-01-01'))).toEqual([{ ...craving, outcome: 'passed' }])
})

import { app, bulk, entriesOn, entryOn, live, markOn, openOn, repeat, restart, setClock, setUp, START, tap, totalOn, tracker, wait, wall } from '../support/phone'

const counts = day => entriesOn(day).map(({ count }) => count)
const canUndo = () => app.nextUndoStep(tracker()) !== null

beforeEach(() => setUp())

describe('undo', () => {
  it('never takes a timed entry past 200', () => {
    tap(2, 100)
    const { putBack } = app.undoLast()
    app.editEntry(entryOn(0), { count: 200, time: wall(0, '08:00'), triggerId: null })
    putBack()
    expect(counts(0)).toEqual([200])
  })

  it('takes back each kind of addition in turn, on whichever day it went to', () => {
    openOn(3)
    tap(2, 100)
    bulk(15, wall(2, '20:00'))
    wait(1000)
    app.setDayTotal(START + 3, 500)
    const undone = repeat(0, 4).map(() => app.undoLast())
    expect(undone.map(({ day, puffs, total }) => [day - START, puffs, total])).toEqual([
      [3, 498, 2],
      [2, 15, 0],
      [3, 1, 1],
      [3, 1, 0],
    ])
    expect(app.undoLast()).toBeNull()
  })

  it('goes by the order of logging after a restart, and leaves earlier days alone', () => {
    live(0, [40])
    openOn(1, '12:00')
    tap()
    bulk(15, wall(1, '07:00'))
    restart()
    expect(repeat(0, 3).map(() => app.undoLast()?.puffs)).toEqual([15, 1, undefined])
    expect(totalOn(0)).toBe(40)
  })

  it('puts back what was undone, once however often it is asked', () => {
    app.setDayTotal(START, 450)
    const { putBack } = app.undoLast()
    putBack()
    putBack()
    expect(counts(0)).toEqual([450])
  })

  it('leaves a day fully logged when its total is put back', () => {
    app.markDay(START, 'notFullyLogged')
    app.setDayTotal(START, 450)
    const { putBack } = app.undoLast()
    expect(markOn(0)).toBe('notFullyLogged')
    putBack()
    expect(markOn(0)).toBeNull()
  })

  it('brings back the mark that the addition cleared', () => {
    app.markDay(START, 'noPuffs')
    tap()
    expect(markOn(0)).toBeNull()
    app.undoLast()
    expect(markOn(0)).toBe('noPuffs')
  })
})

describe('undo takes back nothing else', () => {
  it('after a tag on the next day', () => {
    bulk(150)
    openOn(1)
    tap(3)
    app.tag(START + 1, [entriesOn(1)[0]], 'coffee')
    app.undoLast()
    expect([0, 1].map(totalOn)).toEqual([150, 2])
  })

  it('after a bulk log for yesterday was put back', () => {
    openOn(1)
    tap(3)
    bulk(40, wall(0, '20:00'))
    app.undoLast().putBack()
    app.undoLast()
    expect([0, 1].map(totalOn)).toEqual([0, 3])
  })

  it.each([['an empty day', null], ['a day marked No puffs already', 'noPuffs']])('after a total of 0 for %s', (_, mark) => {
    openOn(1)
    app.markDay(START, mark)
    tap(3)
    app.setDayTotal(START, 0)
    const { putBack, ...undone } = app.undoLast()
    expect([undone, markOn(0)]).toMatchObject([{ day: START, puffs: 0 }, mark])
    putBack()
    app.undoLast()
    expect([totalOn(1), markOn(0)]).toEqual([3, mark])
  })

  it('in an app that ran on into another week, even before it has noticed', () => {
    bulk(150)
    setClock(9)
    expect([app.undoLast(), canUndo(), totalOn(0)]).toEqual([null, false, 150])
  })

  it('when an entry was moved in from yesterday', () => {
    bulk(15)
    openOn(1, '12:00')
    app.editEntry(entryOn(0), { count: 15, time: wall(1, '11:00'), triggerId: null })
    expect([canUndo(), app.undoLast(), totalOn(1)]).toEqual([false, null, 15])
  })
})

it('raises a lowered total again', () => {
  app.setDayTotal(START, 6000)
  app.setDayTotal(START, 600)
  expect(app.undoLast()).toMatchObject({ puffs: -5400, total: 6000 })
})

it('has nothing left once the latest additions are deleted', () => {
  openOn(1)
  bulk(15, wall(0, '12:00'))
  app.setDayTotal(START, 450)
  const restore = app.deleteEntries(START, entriesOn(0))
  expect(canUndo()).toBe(false)
  restore()
  expect([app.undoLast().puffs, app.undoLast().puffs]).toEqual([435, 15])
})

it('reaches a tap from the small hours after the day was set to end later', () => {
  openOn(1, '01:00')
  tap()
  openOn(1, '10:00')
  app.setDayEndHour(4)
  restart()
  expect(app.undoLast()).toMatchObject({ day: START + 1, puffs: 1 })
})

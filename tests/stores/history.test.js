import { historyDays, historyPage } from '@/domain/history'
import { app, bulk, entriesOn, openOn, setUp, START, tap, tracker, wait } from '../support/phone'

const pageOf = (openIds = [], wanted = 60) => historyPage(tracker(), historyDays(tracker()), { folded: [], openIds: new Set(openIds) }, wanted)
const typesIn = ({ rows }) => rows.map(({ type }) => type)

beforeEach(() => setUp())

it('groups a run of four entries or more, and all puffs with no time', () => {
  tap(3)
  wait(300_000)
  tap(2)
  app.setDayTotal(START, 100)
  app.setDayTotal(START, 200)
  tap()
  bulk(5)
  expect(typesIn(pageOf())).toEqual(['day', 'untimed', 'run', 'entry', 'entry', 'entry'])
})

it('lists an open run newest first, and keeps the days after it on the page', () => {
  openOn(5)
  tap(100)
  const ids = entriesOn(5).map(({ id }) => id)
  const { rows } = pageOf(ids)
  expect(rows.filter(({ isInRun }) => isInRun).map(({ entry }) => entry.id)).toEqual(ids.slice().reverse())
  expect(rows.filter(({ type }) => type === 'day')).toHaveLength(6)
})

it('lists singly the totals that a wrong clock dated ahead, so that they can be moved', () => {
  openOn(400)
  app.setDayTotal(START + 400, 450)
  openOn(0)
  expect(typesIn(pageOf())).toEqual(['day', 'entry', 'day'])
})

it('reads two days for its first page when each is one run of 1500 entries', () => {
  tap(1500)
  const { logOn } = tracker()
  const days = Array.from({ length: 30 }, (_, position) => START - position)
  const read = jest.fn(() => logOn(START))
  const page = historyPage({ ...tracker(), logOn: read }, days, { folded: [], openIds: new Set() }, 60)
  expect(typesIn(page)).toEqual(['day', 'run', 'day', 'run'])
  expect(new Set(read.mock.calls.flat()).size).toBe(2)
})

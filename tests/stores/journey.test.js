import { nextMilestone } from '@/domain/next-milestone'
import { lastPuff } from '@/domain/pacing'
import { recentWeeks } from '@/domain/week-results'
import { app, flyTo, live, openOn, repeat, restart, setUp, START, tap, tracker, traffic } from '../support/phone'

describe('the last puff', () => {
  const last = () => lastPuff(tracker(), Date.now())
  let puffedAt

  function puffOnDayOne(baseline) {
    setUp({ baseline })
    openOn(1, '20:00')
    tap()
    puffedAt = Date.now()
  }

  it('keeps its time over days that are marked, or opened at a low budget', () => {
    puffOnDayOne(8)
    live(2, [0, null, 0, 0])
    expect(last()).toEqual({ known: 'onlyLogged', day: START + 1 })
    app.markDay(START + 3, 'noPuffs')
    expect(last()).toEqual({ known: 'time', at: puffedAt })
  })

  it('is not vouched for by a glance at a high budget', () => {
    puffOnDayOne(200)
    openOn(2)
    expect(last()).toEqual({ known: 'time', at: puffedAt })
    openOn(3)
    expect(last().known).toBe('onlyLogged')
  })

  it.each([1, 2, 3])('is not vouched for when day %d was not fully logged', (day) => {
    puffOnDayOne(8)
    live(2, [0, 0])
    app.markDay(START + day, 'notFullyLogged')
    expect(last().known).toBe('onlyLogged')
  })

  it('has no time once a total adds puffs, until the next tap', () => {
    puffOnDayOne(8)
    app.setDayTotal(START + 1, 5)
    expect(last()).toEqual({ known: 'day', day: START + 1 })
    live(2, [0, 0])
    expect(last()).toEqual({ known: 'day', day: START + 1 })
    app.setDayTotal(START + 3, 2)
    tap()
    expect(last()).toEqual({ known: 'time', at: Date.now() })
  })

  it('is the one dated tomorrow after a flight west', () => {
    setUp({ zone: 'Asia/Tokyo' })
    live(0, [5, 5, 5])
    const at = Date.now()
    flyTo('Pacific/Honolulu', 7)
    expect(last()).toEqual({ known: 'time', at })
  })

  it('costs the same after three clear years as after one', () => {
    const readsAfter = (days) => {
      puffOnDayOne(8)
      openOn(days + 2)
      app.markDays(Array.from({ length: days }, (_, position) => START + 2 + position), 'noPuffs')
      restart()
      return traffic(() => expect(last()).toEqual({ known: 'day', day: START + 1 })).reads.length
    }
    expect(readsAfter(3 * 364)).toBe(readsAfter(364))
  })
})

it('reads as little for a page of the weekly chart at ten years as at one, and no log', () => {
  const readsAfter = (weeks) => {
    setUp()
    for (let week = 0; week <= weeks; week++) live(week * 7, [150])
    restart()
    return traffic(() => [recentWeeks(tracker(), 7), recentWeeks(tracker(), 7, 7)]).reads
  }
  const late = readsAfter(522)
  expect(late).toHaveLength(readsAfter(52).length)
  expect(late).not.toContain('log/2027-01-04')
})

it('charts a week of opens as no data, but as 0 at a budget of 0', () => {
  setUp()
  live(1, repeat(0))
  app.chooseLevel(0)
  live(8, [0, 0])
  expect(recentWeeks(tracker(), 2).map(({ usage }) => usage)).toEqual([null, { puffs: 0, days: 2 }])
})

describe('the next milestone', () => {
  const next = () => nextMilestone(tracker())
  const nextWithOnly = keys => nextMilestone({ ...tracker(), earned: new Proxy({}, { has: (_, key) => !keys.includes(key) }) })?.milestone.key

  it('is the first log, and then the nearest', () => {
    setUp({ cost: null })
    expect(next().milestone.key).toBe('logs-1')
    live(0, repeat(150, 6))
    expect(next()).toMatchObject({ milestone: { key: 'daysWithLog-7' }, done: 5 })
  })

  it('is never money without a price, or a cut past the goal', () => {
    setUp({ cost: null, goal: 100 })
    expect([['saved-10', 'bestCutPct-75'], ['bestCutPct-50']].map(nextWithOnly)).toEqual([undefined, 'bestCutPct-50'])
  })

  it('never asks for puffs at a budget of 0', () => {
    setUp()
    expect(nextWithOnly(['daysWithLog-30'])).toBe('daysWithLog-30')
    app.chooseLevel(0)
    expect(nextWithOnly(['daysWithLog-30'])).toBeUndefined()
  })
})

// What was logged or chosen under a wrong clock stays, and bends the plan as little as it can.
import { costIn, termsIn } from '@/domain/profile'
import { app, budgets, bulk, earned, live, openOn, plan, POD, progress, repeat, restart, setClock, setUp, START, tap, totalOn, tracker } from '../support/phone'

const setPrice = unitPrice => app.changeCosts({ cost: { ...POD, unitPrice }, currency: 'USD', deviceType: 'pod' })
const priceIn = week => costIn(week, tracker().profile).unitPrice
const paceIn = week => termsIn(week, tracker().profile).pacePct
const isStored = week => app.read(app.KEYS.week(START + (week - 1) * 7)) !== undefined

function underClockAt(day, action) {
  const right = Date.now()
  openOn(day)
  action()
  jest.setSystemTime(right)
  app.returnToForeground()
}

beforeEach(() => setUp())

describe('under a clock that is ahead', () => {
  beforeEach(() => live(0, [200]))

  it.each([9, 16, 30])('a tap on day %d plans no week from the days before it', (day) => {
    const liveOn = () => {
      live(1, repeat(120, 35))
      return budgets()
    }
    underClockAt(day, tap)
    const afterTap = liveOn()
    expect(totalOn(day)).toBe(121)
    setUp()
    live(0, [200])
    expect(afterTap).toEqual(liveOn())
  })

  it.each([
    ['a level', () => app.chooseLevel(300), 300],
    ['an answer', () => app.answerQuestion('yes'), 93],
    ['a recalculation', () => [app.setDayTotal(START + 1, 100), app.setDayTotal(START + 2, 120), app.takeRecalculation()], 126],
  ])('%s stays in its week', (kind, choose, budget) => {
    if (kind === 'an answer')
      live(1, [6])
    underClockAt(kind === 'a recalculation' ? 9 : 7, choose)
    live(3, [200, 200, 200, 200, 0])
    expect(plan()).toEqual({ week: 2, budget })
  })

  it.each([16, 730])('a price entered on day %d applies from the week after the next log', (day) => {
    underClockAt(day, () => setPrice('10'))
    tap()
    expect([1, 2].map(priceIn)).toEqual(['5', '10'])
  })

  it.each([16, 730])('a pace chosen on day %d applies from the week after the next log', (day) => {
    underClockAt(day, () => app.changeTerms({ pacePct: 5 }))
    tap()
    expect([1, 2].map(paceIn)).toEqual([10, 5])
  })
})

describe('under a clock that is behind', () => {
  it.each([[2, false], [3, true]])('a tap keeps next week if it has %d logged days: %s', (days, isKept) => {
    live(0, repeat(180, 7 + days))
    underClockAt(5, tap)
    expect([isStored(2), plan()]).toEqual([isKept, { week: 2, budget: 162 }])
  })

  it('a tap two months back changes that day, and no budget, price, pace or milestone', () => {
    live(0, repeat(150, 40))
    setPrice('10')
    app.changeTerms({ pacePct: 5 })
    live(40, repeat(150, 34))
    const facts = () => [budgets(), tracker().profile, earned()]
    const before = facts()
    underClockAt(13, tap)
    expect([facts(), totalOn(13)]).toEqual([before, 151])
  })

  it('a tap moves no change that was made next week', () => {
    live(0, repeat(150, 10))
    setPrice('10')
    app.changeTerms({ pacePct: 5 })
    const { profile } = tracker()
    underClockAt(5, tap)
    expect(tracker().profile).toEqual(profile)
  })

  it('a price leaves the savings of lived weeks alone', () => {
    live(0, repeat(100, 32))
    underClockAt(3, () => setPrice('10'))
    expect([[4, 5].map(priceIn), progress().saved]).toEqual([['5', '10'], 28 * 25 + 3 * 50])
  })

  it('a tap in 1970 leaves the plan alone, even with no record of how far it had got', () => {
    live(0, [180, ...repeat(null, 6), 180])
    openOn(40)
    app.changeTerms({ pacePct: 5 })
    app.update(({ remove }) => remove(app.KEYS.checkpoint), { at: 0, offset: 0 })
    underClockAt(-START, tap)
    expect(isStored(2)).toBe(true)
  })

  it('a tap in 1970 brings no change forward', () => {
    openOn(40)
    app.changeTerms({ pacePct: 5 })
    app.update(({ remove }) => remove(app.KEYS.checkpoint), { at: 0, offset: 0 })
    underClockAt(-START, tap)
    expect([6, 7].map(paceIn)).toEqual([10, 5])
  })
})

describe('a plan that "Start from today" set aside', () => {
  function startAgainAndLogOn(day) {
    setUp({ day: 400 })
    openOn(0)
    app.restartPlanToday()
    live(day, [150])
  }

  it.each([[27, 400], [28, 0]])('after a log on day %d and a jump of the clock, the plan starts on day %d', (day, startDay) => {
    startAgainAndLogOn(day)
    openOn(800)
    expect(tracker().profile.startDay).toBe(START + startDay)
  })

  it('makes way for the real plan, when that is set aside later', () => {
    startAgainAndLogOn(28)
    underClockAt(-700, app.restartPlanToday)
    expect([tracker().profile.startDay, plan().week]).toEqual([START, 5])
  })

  it('returns after a second start under the same wrong clock', () => {
    live(0, repeat(150, 10))
    openOn(-700)
    app.restartPlanToday()
    bulk(5)
    openOn(-800)
    app.restartPlanToday()
    setClock(10)
    restart()
    expect([tracker().profile.startDay, budgets(), totalOn(-700)]).toEqual([START, [200, 135], 5])
  })
})

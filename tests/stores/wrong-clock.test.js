import { historyDays } from '@/domain/history'
import { outlookOf, savingsOf } from '@/domain/outlook'
import { openPrompt } from '@/domain/prompts'
import {
  app,
  budgets,
  entriesOn,
  live,
  openOn,
  phone,
  plan,
  POD,
  progress,
  repeat,
  restart,
  setClock,
  setUp,
  START,
  tap,
  totalOn,
  tracker,
  wall,
} from '../support/phone'

const IN_1970 = -START
const NOW = 73
const prompt = kinds => openPrompt(tracker(), app.useSaved.getState().answered, kinds)

/** Ten and a half weeks with a gap each third day, a chosen level and a change of pace, which no replay could guess. */
function liveUntilNow() {
  const days = length => repeat(0, length).map((_, position) => (position % 3 === 1 ? null : 150))
  setUp()
  live(0, days(45))
  app.chooseLevel(170)
  app.changeTerms({ pacePct: 5 })
  live(45, days(NOW - 44))
  live(NOW, [150])
}

function liveOn() {
  openOn(NOW, '18:00')
  const corrected = [budgets(), progress()]
  live(NOW + 1, [140, ...repeat(null, 10), ...repeat(130, 14)])
  return [corrected, budgets(), progress()]
}

describe('once a wrong clock is corrected', () => {
  let expected

  beforeEach(() => {
    liveUntilNow()
    const values = new Map(phone.values)
    expected = liveOn()
    setClock(NOW, '10:00')
    restart(values)
  })

  it.each([
    ['1970', [IN_1970]],
    ['a year behind', [NOW - 365]],
    ['two months behind', [13, 13]],
    ['two months behind, over the end of a week', [12, 14]],
    ['three days behind', [70, 70]],
    ['two days ahead', [NOW + 2]],
    ['nine days ahead, overnight', [NOW + 8, NOW + 9]],
    ['two years ahead', [NOW + 730]],
    ['two years ahead, over the end of a week', [NOW + 730, NOW + 738]],
    ['behind, then ahead', [13, NOW + 730]],
    ['ahead, then 1970', [NOW + 730, IN_1970]],
  ])('the plan and progress are those of a right clock: %s', (_, wrongDays) => {
    for (const day of wrongDays) {
      setClock(day, '11:00')
      restart()
      expect(outlookOf(tracker()).weeks.length).toBeGreaterThan(0)
    }
    expect(liveOn()).toEqual(expected)
  })

  it.each([IN_1970, NOW + 730])('puffs logged on day %d are in History, and can be moved to today', (day) => {
    openOn(day)
    tap()
    openOn(NOW, '18:00')
    expect(historyDays(tracker())).toContain(START + day)
    app.editEntry(entriesOn(day)[0], { count: 1, time: wall(NOW, '12:00'), triggerId: null })
    expect([totalOn(day), totalOn(NOW)]).toEqual([0, 151])
  })

  it('a price entered two years ahead applies from the real week', () => {
    const { total, week } = savingsOf(tracker())
    openOn(NOW + 730)
    app.changeCosts({ cost: { ...POD, unitPrice: '10' }, currency: 'USD', deviceType: 'pod' })
    openOn(NOW, '18:00')
    expect(savingsOf(tracker()).total.toFixed()).toBe(total.plus(week).toFixed())
  })

  it('the plan has survived a request to start again in 1970', () => {
    openOn(IN_1970)
    expect(prompt().kind).toBe('clock')
    app.restartPlanToday()
    expect(liveOn()).toEqual(expected)
  })

  it('weeks planned ahead stay out of the plan even if the record of the clock is damaged', () => {
    openOn(NOW + 730)
    live(NOW + 1, [140])
    phone.values.set('plan-clock', '{')
    setClock(NOW + 12)
    restart()
    expect(budgets()).toEqual(expected[1].slice(0, 13))
  })
})

it('does not ask about yesterday in 1970', () => {
  setUp()
  openOn(3)
  openOn(IN_1970)
  expect(prompt(['yesterday'])).toBeNull()
})

describe('set-up under a wrong clock', () => {
  it.each(['launch', 'followClock', 'logPuff'])('in 1970 starts week 1 when %s finds the clock set', (action) => {
    setUp({ day: IN_1970 })
    tap(3)
    setClock(0)
    app[action]()
    expect([plan(), tracker().profile.startDay, totalOn(IN_1970)]).toEqual([{ week: 1, budget: 200 }, START, 3])
  })

  it('that is ahead offers to start from today, with its reviews still to come', () => {
    setUp({ day: 730 })
    live(730, repeat(100, 8))
    app.dismissPrompt('review')
    openOn(0)
    expect(prompt().kind).toBe('clock')
    app.restartPlanToday()
    live(0, [...repeat(180), 0])
    expect([budgets(), prompt().kind, totalOn(730)]).toEqual([[200, 162], 'review', 100])
  })
})

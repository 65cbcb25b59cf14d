import fc from 'fast-check'
import { historyDays } from '@/domain/history'
import { savingsOf } from '@/domain/money'
import { outlookOf } from '@/domain/outlook'
import {
  app,
  budgets,
  bulk,
  earned,
  entryOn,
  live,
  openOn,
  phone,
  plan,
  POD,
  progress,
  prompt,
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

const IN_1970 = -START
const NOW = 73
const setPrice = unitPrice => app.changeCosts({ cost: { ...POD, unitPrice }, currency: 'USD', deviceType: 'pod' })

function outcome() {
  const weeks = budgets().map((_, position) => tracker().weekAt(position + 1))
  return { weeks, progress: tracker().progress, earned: tracker().earned, saved: savingsOf(tracker()).total.toFixed() }
}

/** Looks at the app on each of `days`, and puts the clock right. */
function blip(days, look = () => app.launch()) {
  const right = Date.now()
  for (const day of days) {
    setClock(day, '11:00')
    look()
    expect(outlookOf(tracker()).weeks.length).toBeGreaterThan(0)
  }
  jest.setSystemTime(right)
}

describe('any life with blips of the clock', () => {
  const deed = fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: 1, max: 200 }).map(count => () => bulk(count)) },
    fc.constant(() => {}),
    fc.integer({ min: 0, max: 300 }).map(level => () => app.chooseLevel(level)),
    fc.integer({ min: 1, max: 25 }).map(pacePct => () => app.changeTerms({ pacePct })),
    fc.integer({ min: 1, max: 30 }).map(price => () => setPrice(String(price))),
    fc.constantFrom('yes', 'no').map(answer => () => app.answerQuestion(answer)),
    fc.tuple(fc.nat(30), fc.nat(300)).map(([back, total]) => () => app.setDayTotal(tracker().today - back, total)),
  )
  const shift = fc.oneof(fc.integer({ min: -10, max: 10 }), fc.integer({ min: -120, max: 120 }), fc.constantFrom(IN_1970, -700, 800))
  const visit = fc.record({ gap: fc.constantFrom(1, 1, 1, 1, 2, 5, 20), deed, shifts: fc.array(shift, { maxLength: 2 }) })

  function lived(visits, onBlip) {
    setUp()
    let day = 0
    for (const { gap, deed: act, shifts } of visits) {
      openOn(day += gap)
      act()
      onBlip(shifts.map(days => day + days))
    }
    openOn(day + 9)
    return outcome()
  }

  it('ends like the same life without them, if the app only ran meanwhile', () => {
    fc.assert(fc.property(fc.array(visit, { minLength: 10, maxLength: 40 }), (visits) => {
      expect(lived(visits, days => blip(days, () => app.loadStore()))).toEqual(lived(visits, () => {}))
    }), { seed: 11, numRuns: 25 })
  })

  it('differs by nothing but the app opens, if it was opened meanwhile', () => {
    fc.assert(fc.property(fc.array(visit, { minLength: 10, maxLength: 40 }), (visits) => {
      const opens = []
      const withBlips = lived(visits, (days) => {
        blip(days)
        opens.push(days.filter(day => tracker().logOn(START + day).opened))
      })
      const withTheirOpens = lived(visits, () => {
        const logs = opens.shift().map(day => [START + day, { ...tracker().logOn(START + day), opened: true }])
        app.update((transaction) => {
          logs.forEach(([day, log]) => app.writeLog(transaction, day, log, -Infinity))
          transaction.remove(app.KEYS.checkpoint)
        })
      })
      expect(withBlips).toEqual(withTheirOpens)
    }), { seed: 12, numRuns: 25 })
  })
})

describe('once a wrong clock is corrected', () => {
  let expected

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
    const corrected = outcome()
    live(NOW + 1, [140, ...repeat(null, 10), ...repeat(130, 14)])
    return [corrected, outcome()]
  }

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
    ['behind for two months', [5, 20, 35, 50, 65]],
    ['three days behind', [70, 70]],
    ['a day ahead', [NOW + 1]],
    ['nine days ahead, overnight', [NOW + 8, NOW + 9]],
    ['two years ahead, over the end of a week', [NOW + 730, NOW + 738]],
    ['behind, then ahead', [13, NOW + 730]],
    ['ahead, then 1970', [NOW + 730, IN_1970]],
  ])('the plan, progress and milestones are those of a right clock: %s', (_, wrongDays) => {
    blip(wrongDays, restart)
    expect(liveOn()).toEqual(expected)
  })

  it('an open on a day that the log had passed has not counted', () => {
    blip([46, 70])
    expect([46, 70].map(day => tracker().logOn(START + day).opened)).toEqual([false, false])
  })

  it('an open two days ahead leaves no more than a light day to ask about', () => {
    blip([NOW + 2])
    live(NOW + 1, [140, null, null, 0])
    expect(tracker().week.decision.question.lightDays).toEqual([START + NOW + 2])
  })

  it.each([IN_1970, NOW + 730])('puffs logged on day %d are in History, can be moved, and leave the budgets alone', (day) => {
    openOn(day)
    tap()
    openOn(NOW, '18:00')
    expect(historyDays(tracker())).toContain(START + day)
    app.editEntry(entryOn(day), { count: 1, time: wall(NOW, '12:00'), triggerId: null })
    expect([totalOn(day), totalOn(NOW)]).toEqual([0, 151])
    app.deleteEntries(START + NOW, [entryOn(NOW, -1).entry])
    expect(liveOn()[1].weeks).toEqual(expected[1].weeks)
  })

  it.each([[IN_1970, 11], [-700, 1]])('the plan is back after "Start from today" on day %d', (day, week) => {
    openOn(day)
    expect(prompt().kind).toBe('clock')
    app.restartPlanToday()
    openOn(day + 1)
    expect(plan().week).toBe(week)
    expect(liveOn()).toEqual(expected)
  })
})

it('keeps a chosen level through two falls of the clock', () => {
  setUp()
  live(0, repeat(180, 16))
  app.chooseLevel(300)
  live(16, repeat(200, 8))
  const before = outcome()
  blip([7, 23, 8])
  app.launch()
  expect(outcome()).toEqual(before)
})

it('keeps earlier savings when the clock falls back over a change of price', () => {
  setUp()
  live(0, [...repeat(100), 0])
  setPrice('1')
  wait(-12 * 3_600_000)
  app.returnToForeground()
  openOn(7, '10:00')
  expect(progress().saved).toBe(175)
})

it('keeps no milestone from an open a week ahead', () => {
  setUp()
  bulk(50)
  blip([7])
  app.launch()
  expect([earned(), plan()]).toEqual([['logs-1'], { week: 1, budget: 200 }])
})

it('keeps no milestone from an open later in the week', () => {
  setUp()
  bulk(50)
  blip([2])
  app.launch()
  expect(earned()).toEqual(['logs-1'])
})

it('keeps a milestone that was proven again today through an open tomorrow', () => {
  setUp()
  app.saveCraving({ startedAt: Date.now(), intensityStart: 5, intensityEnd: 2, outcome: 'passed', usedContact: false })
  phone.values.set('milestones', '{')
  restart()
  blip([1])
  app.launch()
  expect(earned()).toEqual(['cravingsPassed-1'])
})

it('dates a milestone by the day of the correction that proves it', () => {
  setUp()
  openOn(5)
  app.setDayTotal(START + 1, 100)
  expect(tracker().earned['progressDays-1']).toEqual({ day: START + 5 })
})

it.each([
  ['the set-up day', 0, () => {}, false],
  ['a day in 1970', IN_1970, () => openOn(3), false],
  ['a day before a week with a log', 6, () => live(8, [150]), false],
  ['a day that has a log already', 3, () => [setClock(3), tap()], true],
])('an open on %s', (_, day, before, counts) => {
  setUp()
  before()
  openOn(day)
  expect(tracker().todayLog.opened).toBe(counts)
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

  it('that is ahead offers to start from today, and the new plan runs on past the false start', () => {
    setUp({ day: 14 })
    live(14, repeat(100, 8))
    app.dismissPrompt('review')
    openOn(0)
    expect(prompt().kind).toBe('clock')
    app.restartPlanToday()
    live(0, [...repeat(180), 0])
    expect([budgets(), prompt().kind, totalOn(14)]).toEqual([[200, 162], 'review', 100])
    live(7, [...repeat(160), 0])
    expect(budgets()).toEqual([200, 162, 144])
    openOn(70)
    expect(plan().week).toBe(11)
  })
})

import { outlookOf } from '@/domain/outlook'
import { earningsOf, reviewOf } from '@/domain/review'
import {
  app,
  budgets,
  earned,
  live,
  markOn,
  openOn,
  plan,
  progress,
  prompt,
  repeat,
  restart,
  setClock,
  setUp,
  START,
  tap,
  tracker,
} from '../support/phone'

beforeEach(() => setUp())

describe('closing weeks', () => {
  it('plans week 2 on day 8 and not before, and holds in week 4', () => {
    live(0, repeat(180))
    openOn(6, '23:59')
    expect(plan()).toEqual({ week: 1, budget: 200 })
    live(7, [...repeat(170), ...repeat(150), 0])
    expect(budgets()).toEqual([200, 162, 153, 150])
    expect(tracker().week.decision.isHold).toBe(true)
    expect(earned()).toEqual(expect.arrayContaining(['loggedWeeks-1', 'fullWeeks-1', 'holdWeeks-1', 'bestCutPct-25']))
  })

  it('gives the same catching up at once as week by week', () => {
    const catchUp = (days) => {
      setUp()
      live(0, [...repeat(180), 150, 170])
      for (const day of days) {
        setClock(day)
        app.followClock()
      }
      return [budgets(), tracker().progress, earned().sort()]
    }
    const atOnce = catchUp([56])
    expect(atOnce[0]).toEqual([200, 162, 144, 144, 130, 117, 105, 105, 95])
    expect(catchUp([14, 21, 28, 35, 42, 49, 56])).toEqual(atOnce)
  })

  it('earns nothing and costs nothing while away', () => {
    openOn(63)
    expect([progress(), earned()]).toEqual([{ days: 0, saved: 0 }, []])
  })

  it('does not read a glance at the app as a puff-free week', () => {
    live(0, [0, 0, null, 0, null, null, null, 0])
    expect(plan().budget).toBe(180)
  })

  it('keeps progress days through a day over budget', () => {
    live(0, [...repeat(180, 5), 300, 10])
    expect(progress().days).toBe(5)
  })

  it('takes up new terms next week, and previews them until then', () => {
    live(0, repeat(180))
    app.changeTerms({ baseline: 300, goal: 100, pacePct: 15, holdEvery: 3 })
    expect(tracker().week).toMatchObject({ budgets: repeat(200), terms: { baseline: 200, goal: 0 } })
    expect(outlookOf(tracker())).toMatchObject({ followsLog: true, nextHold: { index: 3 }, goal: { index: 7, day: START + 42 } })
    openOn(7)
    expect(plan().budget).toBe(153)
  })
})

const budgetMilestones = () => earned().filter(key => /^(?:bestCutPct|goalsReached)/.test(key))

describe('gaps in the log', () => {
  it('one trial tap gives the planned step and a question, and honest weeks carry on from it', () => {
    tap()
    openOn(7)
    expect([plan().budget, budgetMilestones()]).toEqual([180, []])
    expect(prompt()).toMatchObject({ kind: 'question', figure: 1, days: [START] })
    live(7, [...repeat(180), 0])
    expect([plan().budget, prompt(['question'])]).toEqual([162, null])
  })

  it('a glance on the seventh day waits for a yes, which can be taken back all week', () => {
    live(0, [...repeat(180, 6), 0, 0])
    expect([plan().budget, prompt().kind]).toEqual([180, 'question'])
    app.answerQuestion('yes')
    expect([plan().budget, markOn(6), prompt()]).toEqual([139, 'noPuffs', null])
    live(7, [130, 130, 0])
    restart()
    app.answerQuestion('no')
    expect([tracker().week.budgets, markOn(6)]).toEqual([[139, 139, ...repeat(180, 5)], null])
  })

  it('undoing a yes opens the question again', () => {
    live(0, [...repeat(180, 6), 0, 0])
    app.answerQuestion('yes')
    app.answerQuestion(null)
    expect([tracker().week.budgets, markOn(6), prompt().kind]).toEqual([repeat(180), null, 'question'])
  })

  it('logging only mornings takes the planned steps', () => {
    setUp({ baseline: 120, goal: 20 })
    live(0, [...repeat(108), ...repeat(38), ...repeat(20), 0])
    expect(budgets()).toEqual([120, 97, 87, 87])
    expect(earned()).not.toContain('goalsReached-1')
  })

  it('thirty days of glances earn and save nothing', () => {
    live(0, repeat(0, 31))
    expect([progress(), earned()]).toEqual([{ days: 0, saved: 0 }, []])
  })

  it('after a slip from 0, a chosen level is judged only from that day on', () => {
    app.markDays([START], 'noPuffs')
    live(1, repeat(0))
    app.answerQuestion('yes')
    live(8, [0, 0, 0, 0, 60])
    expect([plan().budget, prompt().kind]).toEqual([0, 'slip'])
    app.chooseLevel(60)
    live(13, [60, 0])
    expect(plan().budget).toBe(54)
  })

  it('a budget that drifted to the goal has not reached it', () => {
    setUp({ goal: 100 })
    live(70, [...repeat(220), 0])
    expect([plan().budget, budgetMilestones(), prompt(['goal'])]).toEqual([100, [], null])
  })

  it('a No puffs mark that a tap clears earns nothing', () => {
    app.markDay(START, 'noPuffs')
    tap()
    openOn(1)
    expect(earned()).not.toContain('noPuffDays-1')
  })

  it('the forecast keeps to the planned step while the days so far look light', () => {
    live(0, [180, 20, 0])
    expect(outlookOf(tracker())).toMatchObject({ followsLog: false, ifComplete: 90, weeks: { 0: { budget: 180 } } })
  })
})

describe('the review', () => {
  const review = (index = 1) => reviewOf(tracker(), index)
  const verdicts = () => review().days.map(({ verdict }) => verdict)

  it('tells the kinds of day apart', () => {
    live(0, [40, 180, 0, 260, null, 190, null, 0])
    app.markDay(START + 5, 'notFullyLogged')
    app.markDay(START + 6, 'noPuffs')
    expect(verdicts()).toEqual(['light', 'within', 'openedAsZero', 'over', 'noData', 'leftOut', 'noPuffs'])
  })

  it('does not say that a glance counts as 0 in a week that has no average', () => {
    live(0, [null, 0, null, null, null, null, null, 0])
    expect([review().usage, verdicts()[1]]).toEqual([null, 'opened'])
  })

  it('sets the days before a chosen level apart, and gives the whole week’s average as the chart does', () => {
    live(0, [...repeat(180), 300, 300, 0])
    app.chooseLevel(250)
    live(9, [...repeat(240, 5), 0])
    expect(review(2)).toMatchObject({ usage: { puffs: 1800, days: 7 }, decision: { usage: { puffs: 1200, days: 5 } }, usageBefore: { puffs: 1260, days: 7 }, progressDays: 5, isCorrected: false })
    expect(review(2).days.map(day => day.isBeforeChoice)).toEqual([true, true, ...repeat(false, 5)])
  })

  it('says what leaving a day out costs, and putting it back restores its No puffs mark', () => {
    live(0, [...repeat(180, 6), null, 0])
    app.markDay(START + 6, 'noPuffs')
    const before = progress()
    const { progressDays, saved } = earningsOf(tracker(), review().week, [START + 6])
    app.markDay(START + 6, 'notFullyLogged')
    expect([progressDays, Number(saved)]).toEqual([1, 50])
    expect(progress()).toEqual({ days: before.days - 1, saved: before.saved - 50 })
    app.markDay(START + 6, null)
    expect([progress(), markOn(6)]).toEqual([before, 'noPuffs'])
  })

  it('keeps a correction, and changes the budget from today only when it is taken', () => {
    live(0, [...repeat(180, 6), 0, 150, 150])
    app.markDay(START + 6, 'notFullyLogged')
    restart()
    expect([prompt(), plan().budget, review().isCorrected]).toMatchObject([{ kind: 'recalculation', figure: 162 }, 180, true])
    app.takeRecalculation()
    expect(tracker().week.budgets).toEqual([180, ...repeat(162, 6)])
    expect([prompt(['recalculation']), review().isCorrected]).toEqual([null, false])
  })

  it('explains a budget in the corrected figures when they give the same one', () => {
    live(0, [...repeat(200, 6), 0, 0])
    app.setDayTotal(START + 6, 200)
    expect(review()).toMatchObject({ decision: { budget: 180, question: null, usage: { puffs: 1400 } }, isCorrected: false })
  })

  it('tapers from the previous budget when the whole week is left out', () => {
    live(0, [...repeat(100), 0])
    app.markDays(repeat(0).map((_, day) => START + day), 'notFullyLogged')
    app.takeRecalculation()
    expect(plan().budget).toBe(180)
  })
})

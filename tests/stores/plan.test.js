import { levelChoices } from '@/domain/level'
import { outlookOf } from '@/domain/outlook'
import { promptOf } from '@/domain/prompts'
import { looksUnderLogged, recalculate, reviewDays } from '@/domain/review'
import { finishedDays } from '@/domain/tracker'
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

describe('the review', () => {
  it('points out the days that look incomplete', () => {
    live(0, [120, 180, 0, 40, null, 190, 170, 0])
    const doubts = reviewDays(tracker(), tracker().weekAt(1)).map(({ doubt }) => doubt)
    expect(doubts).toEqual(['partDay', null, 'openedOnly', 'farBelow', null, null, null])
  })

  it('notices a whole week logged by half', () => {
    live(0, [...repeat(100), ...repeat(88), 0])
    expect([1, 2].map(index => looksUnderLogged(tracker().weekAt(index), finishedDays(tracker(), tracker().weekAt(index))))).toEqual([true, false])
  })

  it('previews leaving a day out, and applies it from today when taken', () => {
    live(0, [...repeat(180, 6), 0, 150, 150])
    const leftOut = { [START + 6]: true }
    expect([recalculate(tracker(), leftOut).budget, plan().budget]).toEqual([162, 180])
    app.takeRecalculation(leftOut)
    restart()
    expect(tracker().week.budgets).toEqual([180, ...repeat(162, 6)])
    expect(markOn(6)).toBe('notFullyLogged')
    expect(prompt(['recalculation'])).toBeNull()
  })

  it('tapers from the previous budget when the whole week is left out', () => {
    live(0, [...repeat(100), 0])
    app.takeRecalculation(Object.fromEntries(repeat(0).map((_, day) => [START + day, true])))
    expect(plan().budget).toBe(180)
  })

  it('offers a recalculation after last week is corrected, and waits to be asked', () => {
    live(0, [...repeat(180, 6), 0, 0])
    app.setDayTotal(START + 6, 180)
    expect([prompt(['recalculation']).figure, plan().budget]).toEqual([162, 180])
    app.takeRecalculation()
    expect(plan().budget).toBe(162)
  })
})

describe('continue from here', () => {
  it('keeps finished days and milestones, and the taper goes on from the level', () => {
    live(0, [...repeat(180), 250, 250, 0])
    const before = [progress(), earned()]
    app.chooseLevel(300)
    expect(tracker().week.budgets).toEqual([162, 162, ...repeat(300, 5)])
    expect([progress(), earned()]).toEqual(before)
    live(9, repeat(250, 6))
    expect([plan().budget, progress().days]).toEqual([225, 12])
  })

  it('is offered after two weeks away, with the last budget used', () => {
    live(0, [...repeat(180), 150])
    openOn(21)
    expect(promptOf('away', tracker())).toBeNull()
    openOn(22)
    expect(prompt()).toMatchObject({ kind: 'away', figure: 162 })
    expect(levelChoices(tracker())).toContainEqual({ source: 'beforeBreak', level: 162 })
    app.chooseLevel(162)
    live(22, [150, 150])
    expect(prompt(['away'])).toBeNull()
  })

  it.each([
    [300, undefined],
    [301, 301],
  ])('after a week at %d on a budget of 200 offers %s', (total, figure) => {
    live(0, [...repeat(total), 0])
    expect(prompt(['heavyWeek'])?.figure).toBe(figure)
  })

  it('is offered after a baseline change', () => {
    app.changeTerms({ baseline: 400 })
    expect(prompt()).toMatchObject({ kind: 'newBaseline', figure: 400 })
  })
})

describe('prompts', () => {
  it('offer the puffs so far on the set-up day, until a total is given', () => {
    tap()
    expect(prompt().kind).toBe('setUpDay')
    app.setDayTotal(START, 60)
    expect(prompt()).toBeNull()
  })

  it('ask once about each day with no entry', () => {
    live(0, [100, 0])
    expect(prompt()).toBeNull()
    openOn(2)
    expect(prompt().kind).toBe('yesterday')
    app.dismissPrompt('yesterday')
    restart()
    expect(prompt()).toBeNull()
    openOn(3)
    expect(prompt().kind).toBe('yesterday')
    app.markDay(START + 2, 'noPuffs')
    expect(prompt()).toBeNull()
  })

  it.each([
    [149, 149],
    [150, undefined],
    [250, undefined],
    [251, 251],
    [1800, 1500],
  ])('after a first week at %d offer a baseline of %s', (total, figure) => {
    live(0, [...repeat(total), 0])
    expect(prompt().kind).toBe('review')
    expect(prompt(['baseline'])?.figure).toBe(figure)
  })
})

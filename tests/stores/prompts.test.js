import { levelChoices, levelRange } from '@/domain/level'
import { app, bulk, live, markOn, openOn, plan, progress, prompt, repeat, restart, setUp, START, tap, tracker } from '../support/phone'

beforeEach(() => setUp())

const kind = kinds => prompt(kinds)?.kind
const choices = () => Object.fromEntries(levelChoices(tracker()).map(({ source, level }) => [source, level]))

/** Ends on day 7, the first at a budget of 0, with its cards dismissed. */
function stop() {
  openOn(7)
  app.markDays(repeat(0).map((_, day) => START + day), 'noPuffs')
  app.takeRecalculation()
  expect([plan().budget, kind()]).toEqual([0, 'goal'])
  app.dismissPrompt('goal')
  app.dismissPrompt('review')
}

describe('the order of cards', () => {
  it('lets a fresh card past one that was ignored, which then comes back', () => {
    live(0, [...repeat(180, 5), 0, 180, 150])
    expect(kind()).toBe('question')
    live(8, [0, 0])
    expect(kind()).toBe('yesterday')
    app.dismissPrompt('yesterday')
    expect(kind()).toBe('question')
  })

  it('counts a card as fresh until the user has had a day to see it', () => {
    tap()
    openOn(10)
    expect(kind()).toBe('question')
  })

  it('asks about an empty yesterday before the review', () => {
    live(0, [...repeat(180, 6), null, 0])
    expect(kind()).toBe('yesterday')
    app.dismissPrompt('yesterday')
    expect(kind()).toBe('review')
  })

  it('does not look for cards again on a tap', () => {
    live(0, [...repeat(180), 5])
    const shown = prompt()
    tap(20)
    expect(shown.kind).toBe('review')
    expect(prompt()).toBe(shown)
  })
})

describe('yesterday', () => {
  it('is asked about once each day', () => {
    live(0, [100, 0])
    expect(kind()).toBeUndefined()
    openOn(2)
    app.dismissPrompt(kind())
    restart()
    expect(kind()).toBeUndefined()
    openOn(3)
    expect(kind()).toBe('yesterday')
    app.markDay(START + 2, 'noPuffs')
    expect(kind()).toBeUndefined()
  })

  it('is all that someone who gives totals the next morning is asked, and the budget follows five weeks of five', () => {
    const seen = []
    for (let day = 1; day <= 35; day++) {
      openOn(day)
      expect(kind()).toBe('yesterday')
      app.setDayTotal(START + day - 1, 180 - Math.floor((day - 1) / 7) * 20)
      app.followYesterday()
      if (day % 7 === 0)
        seen.push([tracker().week.budgets[0], kind()])
    }
    expect(seen).toEqual([162, 144, 140, 108, 90].map(budget => [budget, 'review']))
  })

  it('does not replace a level that was chosen that morning', () => {
    live(0, [...repeat(180, 6), null, 0])
    app.chooseLevel(250)
    app.setDayTotal(START + 6, 100)
    app.followYesterday()
    expect(plan().budget).toBe(250)
  })
})

describe('the set-up day’s card', () => {
  it.each([
    ['a total', () => app.setDayTotal(START, 60)],
    ['a bulk log', () => bulk(60)],
    ['a burst of taps', () => tap(12, 100)],
  ])('stays through a few taps, and goes after %s', (_, add) => {
    tap(3)
    expect(kind()).toBe('setUpDay')
    add()
    expect(kind()).toBeUndefined()
  })
})

describe('a new baseline', () => {
  it.each([
    [repeat(149), 149],
    [repeat(150), undefined],
    [repeat(250), undefined],
    [repeat(251), 251],
    [repeat(1800), 1500],
    [repeat(60), undefined],
    [[...repeat(400, 6), 0], undefined],
  ])('after a first week of %j is offered at %s', (totals, figure) => {
    live(0, [...totals, 0])
    expect(prompt(['baseline'])?.figure).toBe(figure)
    app.answerQuestion('yes')
    expect(prompt(['baseline'])?.figure).toBe(figure)
  })

  it('comes with the offer to change the budget', () => {
    app.changeTerms({ baseline: 400 })
    expect(prompt()).toMatchObject({ kind: 'newBaseline', figure: 400 })
  })
})

describe('changing this week’s budget', () => {
  it('keeps finished days, and the taper goes on from the level', () => {
    live(0, [...repeat(180), 250, 250, 0])
    const before = progress()
    app.chooseLevel(300)
    expect([tracker().week.budgets, progress(), kind()]).toEqual([[162, 162, ...repeat(300, 5)], before, undefined])
    live(9, repeat(250, 6))
    expect([plan().budget, progress().days]).toEqual([225, 12])
  })

  it.each([
    [[301, 301, 0], 'overBudget'],
    [[301, null, 301, 5], 'overBudget'],
    [[301, 300, 0], undefined],
    [[301, 100, 301, 0], undefined],
    [[301, 301, 100, 0], undefined],
  ])('after days of %j at a budget of 200 raises %s', (totals, expected) => {
    live(0, totals)
    expect(kind(['overBudget'])).toBe(expected)
  })

  it('is offered with the tap that takes the second day far over, and once a week', () => {
    live(0, [400, 300])
    expect(kind()).toBeUndefined()
    tap()
    app.dismissPrompt(kind())
    live(2, repeat(400, 5))
    expect(kind()).toBeUndefined()
    live(7, [400])
    expect(kind(['overBudget'])).toBe('overBudget')
  })

  it('is offered with the first puff at a budget of 0, and one no settles the week', () => {
    stop()
    live(8, [30])
    expect([kind(), choices()]).toEqual(['slip', { soundWeek: 0, today: 30, baseline: 200 }])
    app.dismissPrompt('slip')
    live(9, [0])
    expect(kind()).toBeUndefined()
  })

  it('is offered after two weeks away, with the last budget used', () => {
    live(0, [...repeat(180), 150])
    openOn(21)
    expect(kind(['away'])).toBeUndefined()
    openOn(22)
    expect([prompt(), choices(), kind(['review'])]).toMatchObject([{ kind: 'away', figure: 162 }, { beforeBreak: 162 }, undefined])
    app.chooseLevel(162)
    expect(kind(['away', 'review'])).toBeUndefined()
  })

  it.each([[300, undefined], [301, 301]])('after a week at %d on a budget of 200 names an average of %s', (total, figure) => {
    live(0, [...repeat(total), 0])
    expect(prompt(['heavyWeek'])?.figure).toBe(figure)
  })

  it('offers the average of the last week that raised no question, whatever the answer was', () => {
    live(0, [...repeat(180), ...repeat(30), 0])
    expect(choices().soundWeek).toBe(180)
    app.answerQuestion('yes')
    expect(choices().soundWeek).toBe(180)
  })

  it('goes above 1500 only as far as the log has', () => {
    setUp({ baseline: 1500 })
    const highest = () => levelRange(tracker(), levelChoices(tracker())).max
    expect(highest()).toBe(1500)
    live(0, [2400, 0])
    expect(highest()).toBe(2400)
  })

  it('is offered to a store whose budget had collapsed, until a level is chosen', () => {
    live(0, [180, 180])
    app.update(({ write }) => write(app.KEYS.profile, { ...tracker().profile, hasCollapsedBudget: true }))
    expect(kind()).toBe('collapsed')
    app.chooseLevel(180)
    expect([kind(), tracker().profile.hasCollapsedBudget]).toEqual([undefined, false])
  })
})

describe('a gap at a low budget', () => {
  it('is asked about once, with the days that were only opened', () => {
    stop()
    live(8, [null, 0, null, null, 0])
    expect(prompt()).toMatchObject({ kind: 'gap', days: [7, 8, 9, 10, 11].map(day => START + day) })
    app.dismissPrompt('gap')
    expect(kind()).toBeUndefined()
    openOn(20)
    expect(kind(['gap'])).toBeUndefined()
  })

  it('earns its days when they are marked, and is asked again if that is undone', () => {
    stop()
    openOn(12)
    const { days } = prompt()
    app.markDays(days, 'noPuffs')
    expect([progress().days, kind()]).toEqual([12, undefined])
    app.markDays(days, null)
    expect([progress().days, markOn(9), kind()]).toEqual([8, null, 'gap'])
  })

  it('stays ahead of yesterday when it is ignored, but not of a new week’s review', () => {
    setUp({ baseline: 5 })
    live(0, [5, 5, 5, null, null, 0, 0])
    expect(kind()).toBe('gap')
    openOn(7)
    expect(kind()).toBe('review')
  })

  it('starts after a day that was not fully logged', () => {
    stop()
    openOn(12)
    app.markDay(START + 9, 'notFullyLogged')
    expect(prompt().days).toEqual([START + 10, START + 11])
  })

  it('is not raised by daily glances, which count already', () => {
    stop()
    live(8, repeat(0, 4))
    expect([kind(), progress().days]).toEqual([undefined, 11])
  })

  it.each([
    ['the budget only drifted that low meanwhile', 20, 100],
    ['the date is years ahead', 5, 3000],
  ])('is not raised if %s', (_, baseline, day) => {
    setUp({ baseline })
    live(0, [baseline])
    openOn(day)
    expect(plan().budget).toBeLessThanOrEqual(10)
    expect(kind(['gap'])).toBeUndefined()
  })
})

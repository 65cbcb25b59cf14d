import fc from 'fast-check'
import { nextBudget, plannedBudget, usageOf } from '@/domain/budget'
import { decideBudget, isAchieved, withAnswer } from '@/domain/decision'

fc.configureGlobal({ seed: 12, numRuns: 500 })

const all = day => Array.from({ length: 7 }).fill(day)
const stated = total => ({ total, state: 'logged', isStated: true })
const termsWith = goal => ({ baseline: 1500, goal, pacePct: 10, holdEvery: 4 })

function statOf(given, day) {
  if (typeof given === 'number')
    return { day, total: given, state: 'logged', isStated: false }
  return given?.total ? { day, ...given } : { day, total: 0, state: given ?? 'unknown', isStated: given === 'noPuffs' }
}
const decide = ([index, previous, goal], days) => decideBudget(index, previous, days.map(statOf), termsWith(goal))

// [name, [new week, previous budget, goal], last week's days, the budget, the budget after a yes if there is a question]
it.each([
  ['a single trial tap', [2, 200, 0], [1], 180, 1],
  ['a tap and two glances', [2, 200, 0], [1, null, 'opened', null, 'opened'], 180, 0],
  ['six logged days and a glance', [2, 200, 0], [180, 180, 180, 180, 180, 180, 'opened'], 180, 139],
  ['a late start on day one', [2, 200, 0], [12, 190, 190, 190, 190, 190, 190], 180, 148],
  ['that start given as a total', [2, 200, 0], [stated(12), 190, 190, 190, 190, 190, 190], 148, undefined],
  ['a log that fades before a hold week', [4, 97, 20], [93, 45, 29, 'opened', 21], 97, 38],
  ['glances around one No puffs', [6, 146, 0], ['opened', 'opened', 'noPuffs', 'opened', 'opened', 'opened', 'opened'], 131, 0],
  ['days at exactly half', [2, 200, 0], all(100), 90, undefined],
  ['one day just under half', [2, 200, 0], [99, 100, 100, 100, 100, 100, 100], 180, 90],
  ['low totals that were stated', [2, 200, 0], [stated(60), stated(70), stated(65), null, stated(60), stated(55), stated(50)], 54, undefined],
  ['seven days of No puffs', [2, 200, 0], all('noPuffs'), 0, undefined],
  ['one stated day', [2, 200, 0], [null, null, 'noPuffs'], 180, 0],
  ['two stated days', [2, 200, 0], ['noPuffs', 'noPuffs'], 180, 0],
  ['three stated days', [2, 200, 0], ['noPuffs', 'noPuffs', 'noPuffs'], 0, undefined],
  ['a light day among heavy ones', [2, 200, 0], [300, 300, 300, 40, 300, 300, 300], 216, undefined],
  ['a day that was left out', [2, 200, 0], [180, 180, 180, 180, 180, 180, 'notFullyLogged'], 162, undefined],
  ['a cut 2 past the planned one', [41, 6, 0], [6, 'opened', 6, 'opened', 6, 'opened', 6], 3, undefined],
  ['a cut 3 past it', [41, 8, 0], [8, 'opened', 8, 'opened', 8, 'opened', 8], 7, 4],
  ['a cut that stops at the goal', [9, 60, 50], [20], 54, 50],
])('%s', (...[, week, days, budget, ifComplete]) => {
  const decision = decide(week, days)
  expect([decision.budget, decision.question?.ifComplete.budget]).toEqual([budget, ifComplete])
})

it('gives the formula after a yes, and otherwise never cuts much further than planned on a light day', () => {
  const anyDay = fc.oneof(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 1, max: 400 }).map(stated), fc.constantFrom(null, 'opened', 'noPuffs'))
  fc.assert(fc.property(fc.tuple(fc.integer({ min: 2, max: 60 }), fc.nat(400), fc.nat(60)), fc.array(anyDay, { maxLength: 7 }), (week, days) => {
    const [index, previous, goal] = week
    const decision = decide(week, days)
    expect(withAnswer(decision, 'yes').budget).toBe(nextBudget(index, previous, usageOf(days.map(statOf)), termsWith(goal)).budget)
    expect(withAnswer(withAnswer(decision, 'yes'), 'no').budget).toBe(decision.budget)
    if (days.some(day => day === 'opened' && previous > 0))
      expect(decision.budget).toBeGreaterThanOrEqual(plannedBudget(index, previous, termsWith(goal)).budget - 2)
  }))
})

it.each([
  ['a week within budget', [2, 200, 0], all(180), true],
  ['a week over budget that still lowered it', [2, 200, 0], all(210), true],
  ['a week that raised it', [2, 200, 0], all(300), false],
  ['an unlogged week', [2, 200, 0], ['opened'], false],
  ['an open question', [2, 200, 0], [1], false],
  ['heavy days at a goal that was reached while away', [9, 100, 100], all(220), false],
  ['one trial tap at that goal', [9, 100, 100], [1], false],
  ['a logged week far under that goal', [9, 100, 100], all(30), true],
])('whether %s can earn a budget milestone', (_, week, days, expected) => {
  expect(isAchieved(decide(week, days))).toBe(expected)
})

it('lets a yes earn a budget milestone, and not a no', () => {
  expect(['yes', 'no'].map(answer => isAchieved(withAnswer(decide([2, 200, 0], all(60)), answer)))).toEqual([true, false])
})

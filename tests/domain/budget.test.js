import fc from 'fast-check'
import { isHoldWeek, nextBudget, usageOf } from '@/domain/budget'
import { projectWeeks } from '@/domain/projection'
import { firstWeek, kindOf, weekAfter } from '@/domain/week'

fc.configureGlobal({ seed: 1, numRuns: 500 })

const all = day => Array.from({ length: 7 }).fill(day)
const statOf = day => (typeof day === 'number' ? { total: day, state: 'logged' } : { total: 0, state: day ?? 'unknown' })
const usage = days => usageOf(days.map(statOf))

// [name, [new week, previous budget, goal, pace, hold interval], last week's days, [budget, is a hold week]]
const EXAMPLES = [
  ['a steady week under budget', [2, 200, 0, 10, 4], all(180), [162, false]],
  ['a hold week settles at the average', [4, 162, 0, 10, 4], all(150), [150, true]],
  ['a heavy week before a hold week', [4, 162, 0, 10, 4], all(300), [162, true]],
  ['a very heavy week meets the cap', [2, 200, 0, 10, 4], all(900), [216, false]],
  ['a rise past 1500 at 5%', [3, 1500, 0, 5, 4], all(2000), [1710, false]],
  ['three logged days among four unknown', [2, 200, 0, 10, 4], [180, null, null, 160, null, null, 200], [162, false]],
  ['a day that was only opened', [2, 200, 0, 10, 4], [180, 180, 180, 180, 180, 180, 'opened'], [139, false]],
  ['that day left out', [2, 200, 0, 10, 4], [180, 180, 180, 180, 180, 180, 'notFullyLogged'], [162, false]],
  ['nothing known of the week', [2, 200, 0, 10, 4], all(null), [180, false]],
  ['nothing known before a hold week', [4, 162, 0, 10, 4], all(null), [162, true]],
  ['opens and nothing else', [2, 200, 0, 10, 4], [null, 'opened', null, null, 'opened', null, null], [180, false]],
  ['seven days marked No puffs', [30, 8, 0, 10, 4], all('noPuffs'), [0, false]],
  ['the cut would pass the goal', [6, 55, 50, 15, 4], all(52), [50, false]],
  ['a heavy week while at the goal', [9, 50, 50, 10, 4], all(100), [50, false]],
  ['a goal above the budget', [9, 50, 80, 10, 4], all(45), [80, false]],
  ['a goal below the level kept', [9, 50, 20, 10, 4], all(50), [45, false]],
  ['exactly 232.5', [2, 250, 0, 7, 4], all(250), [233, false]],
  ['an average with a fraction', [2, 200, 0, 10, 4], [181, 181, 181, 181, 180, 180, 180], [163, false]],
  ['5 met at 10%', [41, 5, 0, 10, 4], all(5), [4, false]],
  ['10 met at 5%', [70, 10, 0, 5, 4], all(10), [9, false]],
  ['1 met', [53, 1, 0, 10, 4], all(1), [0, false]],
  ['5 exceeded', [41, 5, 0, 10, 4], all(6), [5, false]],
  ['5 met before a hold week', [44, 5, 0, 10, 4], all(5), [5, true]],
  ['5 with nothing known', [41, 5, 0, 10, 4], all(null), [5, false]],
  ['week 6 with a hold every 3', [6, 100, 0, 10, 3], all(100), [100, true]],
  ['week 4 with a hold every 3', [4, 100, 0, 10, 3], all(100), [90, false]],
]

it.each(EXAMPLES)('%s', (...[, [index, previous, goal, pacePct, holdEvery], days, expected]) => {
  const terms = { baseline: 1500, goal, pacePct, holdEvery }
  expect([nextBudget(index, previous, usage(days), terms).budget, isHoldWeek(index, terms)]).toEqual(expected)
})

const anyTerms = fc.record({
  goal: fc.nat(1499),
  pacePct: fc.integer({ min: 1, max: 25 }),
  holdEvery: fc.integer({ min: 3, max: 6 }),
})
const anyDay = fc.oneof(fc.integer({ min: 1, max: 3000 }), fc.constantFrom(null, 'opened', 'noPuffs', 'notFullyLogged'))
const anyWeek = fc.tuple(
  fc.integer({ min: 2, max: 200 }),
  fc.nat(3000),
  fc.array(anyDay, { minLength: 7, maxLength: 7 }).map(usage),
  anyTerms,
)

it('gives a whole budget, never below the goal, that rises by at most 20%', () => {
  fc.assert(
    fc.property(anyWeek, ([index, previous, used, terms]) => {
      const { budget } = nextBudget(index, previous, used, terms)
      return Number.isInteger(budget) && budget >= terms.goal && budget <= Math.max(terms.goal, previous * 1.2)
    }),
  )
})

it('never lifts a hold week above both the previous budget and the goal', () => {
  fc.assert(
    fc.property(anyWeek, ([index, previous, used, terms]) => {
      const { budget } = nextBudget(index * terms.holdEvery, previous, used, terms)
      return budget <= Math.max(previous, terms.goal)
    }),
  )
})

it('brings a user who meets each budget to any goal at any pace', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1500 }), anyTerms, (baseline, chosen) => {
      const terms = { ...chosen, goal: chosen.goal % baseline }
      let budget = baseline
      for (let index = 2; index < 1000; index++) budget = nextBudget(index, budget, { puffs: budget * 7, days: 7 }, terms).budget
      return budget === terms.goal
    }),
  )
})

it.each([
  [5, 90],
  [10, 53],
  [15, 38],
])('takes 200 to 0 at %d percent in week %d', (pacePct, index) => {
  expect(projectWeeks({ index: 1, budget: 200 }, { baseline: 200, goal: 0, pacePct, holdEvery: 4 }).at(-1)).toMatchObject({
    index,
    budget: 0,
  })
})

it('calls a hold week at the goal maintaining', () => {
  const terms = { baseline: 200, goal: 50, pacePct: 10, holdEvery: 4 }
  const third = { ...firstWeek(0, terms), index: 3 }
  expect([100, 50].map(total => kindOf(weekAfter(third, all(total).map((day, position) => ({ ...statOf(day), isStated: true, day: position })), terms)))).toEqual(['hold', 'maintaining'])
})

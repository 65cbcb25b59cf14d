import { MILESTONES, withAwards } from '@/domain/milestones'
import { measuresOfWeek, progressIn } from '@/domain/progress'
import { firstWeek, weekAfter } from '@/domain/week'

const TARGETS = {
  logs: [1],
  tags: [1],
  daysWithLog: [7, 30],
  noPuffDays: [1],
  progressDays: [1, 3, 10, 25, 50, 100, 200],
  loggedWeeks: [1, 4, 12, 26],
  holdWeeks: [1],
  fullWeeks: [1],
  bestCutPct: [10, 25, 50, 75, 90],
  goalsReached: [1],
  cravingsPassed: [1, 10, 25, 50],
  saved: [10, 50, 100, 500],
}
const terms = { baseline: 200, goal: 0, pacePct: 10, holdEvery: 4 }
const logged = totals => totals.map((total, day) => ({ day, total, state: 'logged', triggers: [] }))

it('has 32 milestones', () => {
  expect(new Set(MILESTONES.map(({ key }) => key)).size).toBe(32)
})

it.each(Object.entries(TARGETS))('earns %s at %j, not before and only once', (measure, targets) => {
  const reached = (value, earned = {}) => {
    const after = withAwards(earned, { [measure]: value }, 0, 'USD')
    return MILESTONES.filter(({ key }) => after[key] !== earned[key]).map(({ target }) => target)
  }
  targets.forEach((target, position) => {
    expect(reached(target - 0.01)).toEqual(targets.slice(0, position))
    expect(reached(target)).toEqual(targets.slice(0, position + 1))
  })
  expect(reached(1e6, { [`${measure}-${targets[0]}`]: 0 })).toEqual(targets.slice(1))
})

it('counts a full week only when all seven days are within budget', () => {
  const progress = last => progressIn(firstWeek(0, terms), logged([200, 200, 200, 200, 200, 200, last]), null)
  expect([200, 201].map(progress)).toMatchObject([
    { fullWeeks: 1, loggedWeeks: 1 },
    { fullWeeks: 0, loggedWeeks: 1, progressDays: 6 },
  ])
})

it.each([
  [[], 0],
  [[200], 10],
  [[201], 9],
  [[900], 0],
  [[1], 0],
])('after days of %j the budget is down %d percent', (totals, cut) => {
  expect(measuresOfWeek(weekAfter(firstWeek(0, terms), logged(totals), terms)).bestCutPct ?? 0).toBe(cut)
})

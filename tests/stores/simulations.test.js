import { app, budgets, earned, live, openOn, plan, progress, prompt, repeat, restart, seeded, setUp, START } from '../support/phone'

const DAYS = 546
const offer = kind => prompt([kind])

function vape(day, total) {
  live(day, [total])
  if (total === 0)
    app.markDay(START + day, 'noPuffs')
}

function keepToBudget(day, random) {
  openOn(day)
  const { budget } = plan()
  vape(day, budget - random(Math.floor(budget / 20) + 1))
}

/** Lives 18 months, checking each day that nothing earned has gone, but for the days that the user leaves out. */
function simulate(terms, liveDay) {
  const random = seeded(18)
  setUp(terms)
  let before = [0, 0, 0]
  for (let day = 0; day < DAYS; day++) {
    liveDay(day, random, () => (before = [0, 0, before[2]]))
    const after = [progress().days, progress().saved, earned().length]
    expect(after.map((figure, position) => figure >= before[position])).toEqual([true, true, true])
    before = after
  }
  const last = [budgets(), progress(), earned()]
  restart()
  expect([budgets(), progress(), earned()]).toEqual(last)
}

it('a steady user reaches 0 within the projected 53 weeks, with every day a progress day', () => {
  simulate({}, keepToBudget)
  expect(budgets().indexOf(0) + 1).toBeGreaterThan(45)
  expect(budgets().slice(52)).toEqual(Array.from({ length: 26 }).fill(0))
  expect(progress().days).toBe(DAYS - 1)
  // All but the tag and the four for cravings.
  expect(earned()).toHaveLength(27)
})

it('a forgetful user who leaves out the light days tapers no faster than the pace', () => {
  let logged = 0
  simulate({ baseline: 600, goal: 50 }, (day, random, allowLeftOutDays) => {
    const habit = random(10)
    if (habit < 2)
      return
    openOn(day)
    if (offer('question')) {
      app.markDays(offer('question').days, 'notFullyLogged')
      app.takeRecalculation()
      allowLeftOutDays()
    }
    if (habit < 3)
      return
    vape(day, plan().budget)
    logged += Number(day < DAYS - 1)
  })
  const falls = budgets()
    .slice(1)
    .map((budget, position) => budget / budgets()[position])
  expect(Math.min(...falls)).toBeGreaterThan(0.88)
  expect(plan().budget).toBe(50)
  expect(progress().days).toBeGreaterThanOrEqual(logged)
})

it('a user who plateaus is met near their level, and tapers again when they do', () => {
  simulate({ goal: 20 }, (day, random) => (day < 300 ? vape(day, 115 + random(11)) : keepToBudget(day, random)))
  const plateau = budgets().slice(1, 43)
  expect(Math.min(...plateau)).toBeGreaterThanOrEqual(104)
  expect(Math.max(...plateau)).toBeLessThanOrEqual(112)
  expect(plan().budget).toBe(20)
})

it('a user who leaves for two months continues from their last budget, and reaches the goal', () => {
  let left
  simulate({}, (day, random) => {
    if (day >= 60 && day < 120)
      return
    if (day === 120) {
      openOn(day)
      expect([offer('away').figure, progress().days]).toEqual([left, 60])
      app.chooseLevel(left)
    }
    keepToBudget(day, random)
    left = plan().budget
  })
  expect([plan().budget, progress().days]).toEqual([0, DAYS - 61])
})

it('a user who reaches 0 and slips is offered a level, and reaches 0 again', () => {
  simulate({ pacePct: 15 }, (day, random) => {
    if (day >= 294 && day < 301)
      return vape(day, 80)
    if (day === 301) {
      openOn(day)
      expect([plan().budget, prompt(['slip'])?.kind]).toEqual([0, 'slip'])
      app.chooseLevel(80)
    }
    keepToBudget(day, random)
  })
  expect([plan().budget, progress().days]).toEqual([0, DAYS - 8])
})

describe('twelve weeks with days that vary by a third, and every prompt ignored', () => {
  const SEEDS = 15
  // Each gives the part of a day's puffs that is logged: 0 is a glance, and null leaves the app closed.
  const HABITS = {
    'logs everything': () => 1,
    'only glances on 30% of days': (day, random) => (random(10) < 3 ? 0 : 1),
    'logs only mornings': () => 1 / 3,
    'starts at 21:00': day => (day === 0 ? 1 / 8 : 1),
    'taps once and returns a week later': day => (day === 0 ? 1 / 200 : day < 7 ? null : 1),
  }

  function budgetAfter(habit, seed) {
    const [vaping, logging] = [seeded(seed * 7919), seeded(seed * 104_729)]
    setUp({ cost: null })
    for (let day = 0; day < 84; day++) {
      const [effort, share] = [(200 + vaping(201)) / 300, HABITS[habit](day, logging)]
      if (share !== null) {
        openOn(day)
        live(day, [Math.round(plan().budget * effort * share)])
      }
    }
    return plan().budget
  }

  const medianOf = habit => repeat(0, SEEDS).map((_, seed) => budgetAfter(habit, seed + 1)).sort((one, other) => one - other)[(SEEDS - 1) / 2]
  let fullLogger

  it.each(Object.keys(HABITS).slice(1))('someone who %s ends within 15 percent of a full logger', (habit) => {
    fullLogger ??= medianOf('logs everything')
    expect(Math.abs(medianOf(habit) / fullLogger - 1)).toBeLessThanOrEqual(0.15)
  })
})

it.each([
  ['marks each day', day => vape(day, 0)],
  ['marks one day, and says yes to the question', day => (day === 0 ? vape(day, 0) : openOn(day))],
])('someone who really stops, and %s, is at 0 in week 2', (_, liveDay) => {
  setUp()
  for (let day = 0; day <= 7; day++) liveDay(day)
  if (offer('question'))
    app.answerQuestion('yes')
  expect([budgets(), prompt().kind]).toEqual([[200, 0], 'goal'])
  expect(earned()).toContain('goalsReached-1')
})

import { reviewDays } from '@/domain/review'
import { app, budgets, earned, live, openOn, plan, progress, prompt, restart, seeded, setUp, START, tracker } from '../support/phone'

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

it('a forgetful user who leaves out the days that the review doubts tapers no faster than the pace', () => {
  let logged = 0
  simulate({ baseline: 600, goal: 50 }, (day, random, allowLeftOutDays) => {
    const habit = random(10)
    if (habit < 2)
      return
    openOn(day)
    if (offer('review')) {
      const doubted = reviewDays(tracker(), tracker().weekAt(plan().week - 1)).filter(({ doubt }) => doubt)
      app.takeRecalculation(Object.fromEntries(doubted.map(({ day: date }) => [date, true])))
      app.dismissPrompt('review')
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
      expect([plan().budget, offer('heavyWeek').figure]).toEqual([0, 80])
      app.chooseLevel(80)
    }
    keepToBudget(day, random)
  })
  expect([plan().budget, progress().days]).toEqual([0, DAYS - 8])
})

import { dayFromIso } from '@/domain/day'
import { isRealDay, withCorrectedStart } from '@/domain/plan-start'

const START = dayFromIso('2027-01-04')

it('takes no date before 2020 for a real one', () => {
  expect(['2019-12-31', '2020-01-01'].map(dayFromIso).map(isRealDay)).toEqual([false, true])
})

it('leaves a plan from 1970 alone until the clock is set', () => {
  expect(withCorrectedStart({ startDay: 0, formerPlan: null }, 0, 5)).toBeUndefined()
})

it.each([
  ['jumps to its first day', 4, 20, true],
  ['jumps to the day before it', 4, 19, false],
  ['jumps further than the new plan has run', 15, 31, true],
  ['jumps only as far as the new plan has run', 15, 30, false],
  ['had reached it already', 20, 400, false],
])('a plan set aside that began on day 20, when the date %s', (_, lastSeen, today, returns) => {
  const profile = { startDay: START, formerPlan: { startDay: START + 20 } }
  expect(withCorrectedStart(profile, START + lastSeen, START + today)).toEqual(returns ? { startDay: START + 20, formerPlan: null } : undefined)
})

import { estimateFromHabit, estimateFromUnit } from '@/domain/estimate'

it.each([
  [600, '2', 300],
  [600, '1.5', 400],
  [5, '2', 3],
  [10, '365', 1],
  [10_000, '2', 5000],
])('%d puffs over %s days is %d a day', (puffs, days, estimate) => {
  expect(estimateFromUnit(puffs, days)).toBe(estimate)
})

it('multiplies a habit out, without cutting it to 1500', () => {
  expect(estimateFromHabit(100, 20)).toBe(2000)
})

import { breathAt } from '@/domain/craving'

it.each([
  [0, ['in', 1, 4000]],
  [3999, ['in', 1, 1]],
  [4000, ['hold', 1, 4000]],
  [8000, ['out', 1, 6000]],
  [14_000, ['in', 2, 4000]],
  [69_999, ['out', 5, 1]],
])('breathing at %d ms is %j', (elapsed, [phase, cycle, remainingMs]) => {
  expect(breathAt(elapsed)).toEqual({ phase, cycle, remainingMs })
})

it('ends after five cycles', () => {
  expect(breathAt(70_000)).toBeNull()
})

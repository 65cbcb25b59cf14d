import { puffsAvoided } from '@/domain/day-stat'
import { priceOfPuffs, savedThrough } from '@/domain/money'
import { createProfile, withCost } from '@/domain/profile'

const each = unitPrice => ({ unitPrice, puffsPerUnit: 1 })
const tenAWeek = week => week * 10

it.each([
  [100, '25'],
  [200, '0'],
  [300, '0'],
])('a day of %d on a baseline of 200 saves %s with 20 puffs at 5.00', (total, saved) => {
  expect(priceOfPuffs(puffsAvoided({ total, state: 'logged' }, 200), { unitPrice: '5.00', puffsPerUnit: 20 }).toFixed()).toBe(
    saved,
  )
})

it('is exact where floating point is not, and rounds nothing early', () => {
  expect(priceOfPuffs(3, each('0.1')).toFixed()).toBe('0.3')
  expect(priceOfPuffs(1, { unitPrice: '2.01', puffsPerUnit: 2 }).toFixed(2)).toBe('1.01')
  expect(savedThrough(60, createProfile({ cost: { unitPrice: '1', puffsPerUnit: 30_000 } }, 0), tenAWeek).toFixed()).toBe('0.02')
})

it('prices each week at what applied then', () => {
  const profile = withCost(withCost(createProfile({ cost: each('1') }, 0), each('2'), 3), each('5'), 4)
  expect([2, 3, 5].map(week => savedThrough(week, profile, tenAWeek).toFixed())).toEqual(['20', '40', '140'])
})

it('keeps past savings when the price is removed and entered again', () => {
  const profile = withCost(withCost(createProfile({ cost: each('1') }, 0), null, 3), each('2'), 4)
  expect(savedThrough(4, profile, tenAWeek).toFixed()).toBe('60')
})

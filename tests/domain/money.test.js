import { puffsAvoided } from '@/domain/day-stat'
import { priceOfPuffs } from '@/domain/money'
import { costIn, createProfile, withCost } from '@/domain/profile'

const each = unitPrice => ({ unitPrice, puffsPerUnit: 1 })
const pricesOf = profile => [1, 2, 3, 4, 5].map(week => costIn(week, profile)?.unitPrice)

it.each([
  [100, '25'],
  [200, '0'],
  [300, '0'],
])('a day of %d on a baseline of 200 saves %s with 20 puffs at 5.00', (total, saved) => {
  expect(priceOfPuffs(puffsAvoided({ total, state: 'logged' }, 200, 200), { unitPrice: '5.00', puffsPerUnit: 20 }).toFixed()).toBe(
    saved,
  )
})

it('is exact where floating point is not, and rounds nothing early', () => {
  expect(priceOfPuffs(3, each('0.1')).toFixed()).toBe('0.3')
  expect(priceOfPuffs(1, { unitPrice: '2.01', puffsPerUnit: 2 }).toFixed(2)).toBe('1.01')
  expect(priceOfPuffs(600, { unitPrice: '1', puffsPerUnit: 30_000 }).toFixed()).toBe('0.02')
})

it('prices each week at what applied then', () => {
  const profile = withCost(withCost(createProfile({ cost: each('1') }, 0), each('2'), 3), each('5'), 4)
  expect(pricesOf(profile)).toEqual(['1', '1', '2', '5', '5'])
})

it('keeps past savings when the price is removed and entered again', () => {
  const profile = withCost(withCost(createProfile({ cost: each('1') }, 0), null, 3), each('2'), 4)
  expect(pricesOf(profile)).toEqual(['1', '1', '2', '2', '2'])
})

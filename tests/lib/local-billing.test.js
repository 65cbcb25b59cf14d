import { localBilling } from '@/lib/billing/local-billing'

const NOW = Date.UTC(2027, 0, 6, 12)

beforeEach(() => {
  jest.useFakeTimers({ now: NOW })
  localBilling.reset()
})

afterEach(() => jest.useRealTimers())

it('has no opinion until it has sold something, so cached premium stands', async () => {
  expect(await localBilling.entitlement()).toBeNull()
  expect(await localBilling.restore()).toBe('nothing')
})

it('sells a year of premium, and then restores it', async () => {
  expect(await localBilling.getOffer()).toEqual({ price: '$19.99', period: 'year' })
  expect(await localBilling.purchase()).toBe('success')
  expect(await localBilling.entitlement()).toEqual({ premium: true, expiresAt: Date.UTC(2028, 0, 6, 12) })
  expect(await localBilling.restore()).toBe('restored')
})

it('restores nothing once the year is over', async () => {
  await localBilling.purchase()
  jest.setSystemTime(Date.UTC(2028, 0, 7))
  expect(await localBilling.restore()).toBe('nothing')
})

it.each(['cancelled', 'pending', 'unavailable'])('sells nothing when the outcome is %s', async (outcome) => {
  localBilling.setOutcome(outcome)
  expect(await localBilling.purchase()).toBe(outcome)
  localBilling.setOutcome('success')
  expect(await localBilling.entitlement()).toBeNull()
})

it('has no offer and cannot restore while unavailable', async () => {
  localBilling.setOutcome('unavailable')
  expect(await localBilling.getOffer()).toBeNull()
  expect(await localBilling.restore()).toBe('unavailable')
})

it('gives up on a slow purchase at 15 s, and announces its late success', async () => {
  const listener = jest.fn()
  const stop = localBilling.onChange(listener)
  localBilling.setDelay(20_000)
  const outcome = localBilling.purchase()
  await jest.advanceTimersByTimeAsync(15_000)
  expect(await outcome).toBe('unavailable')
  expect(listener).not.toHaveBeenCalled()

  await jest.advanceTimersByTimeAsync(5000)
  expect((await localBilling.entitlement()).premium).toBe(true)
  stop()
  localBilling.completePurchase()
  expect(listener).toHaveBeenCalledTimes(1)
})

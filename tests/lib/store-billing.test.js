import { createStoreBilling } from '@/lib/billing/store-billing'

const NOW = Date.UTC(2027, 0, 6, 12)
const DAY = 24 * 60 * 60 * 1000
const YEARLY = { id: 'base', price: '79,99 zł', period: 'P1Y', isPromotion: false }
const PAID = { productIds: ['premium'], state: 'purchased' }
const FREE = { premium: false, expiresAt: null }

const never = () => new Promise(() => {})
const refuse = () => Promise.reject(new Error('The store refused'))
const after = (ms, action) => () => new Promise(resolve => setTimeout(resolve, ms)).then(action)

let store
let billing

function moduleDouble() {
  const listeners = new Set()
  const double = {
    plans: [YEARLY],
    purchases: [],
    loadPlans: jest.fn(async id => double.plans.filter(() => id === 'premium')),
    currentPurchases: jest.fn(async () => double.purchases),
    purchase: jest.fn(async () => double.sell()),
    sell() {
      double.purchases = [PAID]
      return 'purchased'
    },
    addListener(event, listener) {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    announce: () => listeners.forEach(listener => listener({})),
  }
  return double
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW })
  store = moduleDouble()
  billing = createStoreBilling(store, 'premium')
})

afterEach(() => jest.useRealTimers())

describe('the offer', () => {
  it.each([
    ['P1Y', 'year'],
    ['P12M', 'year'],
    ['P1M', 'month'],
  ])('shows the store\'s price for %s as a %s', async (period, name) => {
    store.plans = [{ ...YEARLY, period }]
    expect(await billing.getOffer()).toEqual({ price: '79,99 zł', period: name })
  })

  it('sells the plan that it shows, past promotions and periods that the paywall cannot name', async () => {
    store.plans = [
      { ...YEARLY, id: 'trial', price: '1 zł', isPromotion: true },
      { ...YEARLY, id: 'weekly', price: '2 zł', period: 'P1W' },
      YEARLY,
    ]
    expect((await billing.getOffer()).price).toBe('79,99 zł')
    await billing.purchase()
    expect(store.purchase).toHaveBeenCalledWith('base')
  })

  it('is unavailable when the store lists no product', async () => {
    store.plans = []
    expect(await billing.getOffer()).toBeNull()
    expect(await billing.purchase()).toBe('unavailable')
  })
})

describe.each([
  ['getOffer', null],
  ['purchase', 'unavailable'],
  ['restore', 'unavailable'],
  ['entitlement', null],
])('%s without a store', (method, fallback) => {
  it('resolves when the store refuses', async () => {
    store.loadPlans = store.currentPurchases = refuse
    expect(await billing[method]()).toBe(fallback)
  })

  it('gives up after 15 s of silence, and no sooner', async () => {
    store.loadPlans = store.currentPurchases = never
    const settled = jest.fn()
    billing[method]().then(settled)
    await jest.advanceTimersByTimeAsync(14_999)
    expect(settled).not.toHaveBeenCalled()
    await jest.advanceTimersByTimeAsync(1)
    expect(settled).toHaveBeenCalledWith(fallback)
  })
})

describe('a purchase', () => {
  it('unlocks premium, however long the payment sheet stays open', async () => {
    store.purchase = after(300_000, store.sell)
    const outcome = billing.purchase()
    await jest.advanceTimersByTimeAsync(300_000)
    expect(await outcome).toBe('success')
    expect((await billing.entitlement()).premium).toBe(true)
  })

  it.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['purchased', 'pending'],
    ['alreadyOwned', 'unavailable'],
  ])('that ends as %s with nothing listed is %s', async (result, outcome) => {
    store.purchase.mockResolvedValue(result)
    expect(await billing.purchase()).toBe(outcome)
    expect(await billing.entitlement()).toEqual(FREE)
  })

  it('succeeds for someone who already subscribes', async () => {
    store.purchases = [PAID]
    store.purchase.mockResolvedValue('alreadyOwned')
    expect(await billing.purchase()).toBe('success')
  })

  it('can be tried again after a refusal', async () => {
    store.purchase.mockImplementationOnce(refuse)
    expect(await billing.purchase()).toBe('unavailable')
    expect(await billing.purchase()).toBe('success')
  })

  it('opens one sheet for a double tap', async () => {
    const first = billing.purchase()
    expect(await billing.purchase()).toBe('success')
    expect(await first).toBe('success')
    expect(store.purchase).toHaveBeenCalledTimes(1)
  })

  it('opens no sheet after it has given up', async () => {
    store.loadPlans = after(20_000, () => [YEARLY])
    const outcome = billing.purchase()
    await jest.advanceTimersByTimeAsync(30_000)
    expect(await outcome).toBe('unavailable')
    expect(store.purchase).not.toHaveBeenCalled()
  })

  it('is announced when it clears late, until the listener leaves', async () => {
    const listener = jest.fn()
    const stop = billing.onChange(listener)
    store.sell()
    store.announce()
    stop()
    store.announce()
    expect(listener.mock.calls).toEqual([[]])
    expect((await billing.entitlement()).premium).toBe(true)
  })

  it('is not undone by a slow answer from before it', async () => {
    store.currentPurchases.mockImplementationOnce(after(5000, () => []))
    const early = billing.entitlement()
    await billing.purchase()
    await jest.advanceTimersByTimeAsync(5000)
    expect((await early).premium).toBe(true)
  })
})

describe('the entitlement', () => {
  it.each([{ state: 'pending' }, { state: 'suspended' }, { state: 'unverified' }, { productIds: ['another'] }])(
    'is neither granted nor acknowledged for %j',
    async (change) => {
      store.acknowledge = jest.fn()
      store.purchases = [{ ...PAID, unacknowledgedToken: 'token', ...change }]
      expect(await billing.entitlement()).toEqual(FREE)
      expect(store.acknowledge).not.toHaveBeenCalled()
    },
  )

  it('ends when the store stops listing the purchase', async () => {
    await billing.purchase()
    store.purchases = []
    expect(await billing.entitlement()).toEqual(FREE)
  })
})

describe('on the App Store', () => {
  beforeEach(() => {
    store.sync = jest.fn(async () => 'synced')
  })

  it.each([
    ['at the expiry date', { expiresAt: NOW + 30 * DAY + 0.25 }, 30],
    ['with the grace period', { expiresAt: NOW - DAY, graceEndsAt: NOW + 15 * DAY }, 15],
    ['in a day when a grace period has no date', { expiresAt: NOW - DAY }, 1],
  ])('premium ends %s', async (_, dates, days) => {
    store.purchases = [{ ...PAID, ...dates }]
    expect(await billing.entitlement()).toEqual({ premium: true, expiresAt: NOW + days * DAY })
  })

  it('the later of an own and a family subscription counts', async () => {
    store.purchases = [3, 40].map(days => ({ ...PAID, expiresAt: NOW + days * DAY }))
    expect((await billing.entitlement()).expiresAt).toBe(NOW + 40 * DAY)
  })

  it('only Restore asks to sign in, and it waits for the user', async () => {
    await billing.purchase()
    expect(store.sync).not.toHaveBeenCalled()
    store.purchases = []
    store.sync = after(60_000, () => store.sell() && 'synced')
    const outcome = billing.restore()
    await jest.advanceTimersByTimeAsync(60_000)
    expect(await outcome).toBe('restored')
  })

  it('Restore reports a cancelled sign-in, a refused one and an empty account', async () => {
    store.sync.mockResolvedValueOnce('cancelled').mockImplementationOnce(refuse)
    expect(await billing.restore()).toBe('cancelled')
    expect(await billing.restore()).toBe('unavailable')
    expect(await billing.restore()).toBe('nothing')
  })
})

describe('on Play', () => {
  it('each answer renews a seven-day lease', async () => {
    store.purchases = [PAID]
    expect(await billing.entitlement()).toEqual({ premium: true, expiresAt: NOW + 7 * DAY })
    jest.setSystemTime(NOW + 5 * DAY)
    expect((await billing.entitlement()).expiresAt).toBe(NOW + 12 * DAY)
  })

  it('a failed acknowledgement still unlocks, and is repeated until it succeeds', async () => {
    store.purchases = [{ ...PAID, unacknowledgedToken: 'token' }]
    store.acknowledge = jest.fn(async () => store.sell()).mockImplementationOnce(refuse)
    for (let query = 0; query < 3; query++) expect((await billing.entitlement()).premium).toBe(true)
    expect(store.acknowledge.mock.calls.flat()).toEqual(['token', 'token'])
  })

  it('Restore finds a subscription, even one that is no longer on sale', async () => {
    store.plans = []
    expect(await billing.restore()).toBe('nothing')
    store.purchases = [PAID]
    expect(await billing.restore()).toBe('restored')
  })

  it('Restore does not say "nothing" when the query fails', async () => {
    store.currentPurchases = refuse
    expect(await billing.restore()).toBe('unavailable')
  })
})

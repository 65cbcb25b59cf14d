import { PRODUCT } from '@/config/product'

function loadBilling({ isDevBundle, requireNativeModule }) {
  jest.replaceProperty(globalThis, '__DEV__', isDevBundle)
  jest.resetModules()
  jest.doMock('expo', () => ({ requireNativeModule }))
  return require('@/lib/billing').billing
}

function missingModule() {
  throw new Error('Cannot find native module')
}

afterEach(() => jest.restoreAllMocks())

it('binds a development build to the local store', () => {
  const billing = loadBilling({ isDevBundle: true, requireNativeModule: missingModule })
  expect(billing).toBe(require('@/lib/billing/local-billing').localBilling)
  expect(billing.chargesMoney).toBe(false)
})

it('binds a release build to the real store', async () => {
  const loadPlans = jest.fn(async () => [])
  const requireNativeModule = jest.fn(() => ({ loadPlans }))
  const billing = loadBilling({ isDevBundle: false, requireNativeModule })

  expect(requireNativeModule).toHaveBeenCalledWith('StoreBilling')
  expect(billing.chargesMoney).toBe(true)
  expect(await billing.purchase()).toBe('unavailable')
  expect(loadPlans).toHaveBeenCalledWith(PRODUCT.premiumProductId)
})

it('does not fall back to the local store when a release build lacks the module', () => {
  expect(() => loadBilling({ isDevBundle: false, requireNativeModule: missingModule })).toThrow('Cannot find native module')
})

describe('on the web', () => {
  const original = Object.getOwnPropertyDescriptor(globalThis, 'navigator')
  afterEach(() => Object.defineProperty(globalThis, 'navigator', original))

  it('charges nothing, and is unavailable while the browser is offline', async () => {
    const browser = { onLine: false }
    Object.defineProperty(globalThis, 'navigator', { value: browser, configurable: true })
    const { billing } = require('@/lib/billing/index.web')
    expect(billing.chargesMoney).toBe(false)
    expect(await billing.getOffer()).toBeNull()
    expect(await billing.purchase()).toBe('unavailable')
    expect(await billing.restore()).toBe('unavailable')

    browser.onLine = true
    expect(await billing.purchase()).toBe('success')
  })
})

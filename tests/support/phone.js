// Runs the real stores on a phone whose disk, clock and zone a test controls.
import { dayFromIso, dayOf, minuteFromClockText, momentAt } from '@/domain/day'

/** The set-up day, a Monday. */
export const START = dayFromIso('2027-01-04')
export const TERMS = { baseline: 200, goal: 0, pacePct: 10, holdEvery: 4 }
/** 0.25 a puff. */
export const POD = { unitPrice: '5', puffsPerUnit: 20 }

const STORES = [
  'lifecycle',
  'tracker-store',
  'log-actions',
  'log-session',
  'tag-actions',
  'entry-actions',
  'plan-actions',
  'saved-store',
  'settings-actions',
  'milestone-store',
  'craving-actions',
  'trigger-actions',
  'csv-builder',
]

/** What outlives the app. `reads` and `writes` list the keys touched, and `isFailing` picks the writes that fail. */
export const phone = {
  values: new Map(),
  zone: 'UTC',
  decimalSeparator: '.',
  reads: [],
  writes: [],
  isFailing: () => false,
  afterWrite() {},
}

/** The exports of every store, replaced at each restart. */
export const app = {}

function change(key, run) {
  const fails = phone.isFailing(phone.writes.push(key) - 1)
  if (!fails) {
    run()
    phone.afterWrite()
  }
  return !fails
}

const mmkv = {
  getString(key) {
    phone.reads.push(key)
    return phone.values.get(key)
  },
  getAllKeys() {
    phone.reads.push('*')
    return [...phone.values.keys()]
  },
  set(key, text) {
    if (!change(key, () => phone.values.set(key, text)))
      throw new Error('The disk is full')
  },
  // As in MMKV, a removal that fails only returns false.
  remove: key => phone.values.has(key) && change(key, () => phone.values.delete(key)),
  clearAll: () => phone.values.clear(),
}

jest.doMock('react-native-mmkv', () => ({ createMMKV: () => mmkv }))
jest.doMock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: phone.zone }],
  getLocales: () => [{ languageCode: 'en', currencyCode: 'USD', decimalSeparator: phone.decimalSeparator }],
}))
// These hold none of the app's state, and loading them at every restart would take most of the run.
for (const name of ['zod/mini', 'zustand', 'big.js', 'papaparse', 'currency-codes', 'country-to-currency']) {
  const library = jest.requireActual(name)
  jest.doMock(name, () => library)
}

/** Stops the app, losing all that it held in memory, and launches it, on `values` if given. */
export function restart(values) {
  if (values)
    phone.values = new Map(values)
  // Fresh timers, because clearing them would also reset the clock.
  jest.useFakeTimers({ now: Date.now() })
  jest.resetModules()
  const modules = [...STORES.map(name => `@/stores/${name}`), '@/lib/clock', '@/lib/storage/health', '@/lib/storage/records']
  modules.forEach(path => Object.assign(app, require(path)))
  app.launch()
}

function zoneOffsetAt(at) {
  const name = new Date(at).toLocaleString('en-US', { timeZone: phone.zone, timeZoneName: 'longOffset' })
  const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d+):(\d+))?/.exec(name)
  return (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes))
}

/** A wall time, `day` days after the set-up day. */
export function wall(day, time) {
  return { day: START + day, minute: minuteFromClockText(time) }
}

export function setClock(day, time = '09:00') {
  jest.setSystemTime(momentAt(wall(day, time), phone.zone === 'UTC' ? () => 0 : zoneOffsetAt).at)
}

export function wait(ms) {
  jest.setSystemTime(Date.now() + ms)
}

export function openOn(day, time) {
  setClock(day, time)
  app.returnToForeground()
}

export function flyTo(zone, hours) {
  phone.zone = zone
  wait(hours * 3_600_000)
  app.returnToForeground()
}

export function setUp({ day = 0, zone = 'UTC', cost = POD, ...terms } = {}) {
  phone.zone = zone
  setClock(day, '08:00')
  restart([])
  app.finishOnboarding({
    terms: { ...TERMS, ...terms },
    deviceType: 'pod',
    cost,
    currency: 'USD',
    reminderTime: null,
    disclaimerAcceptedAt: Date.now(),
  })
}

export function tracker() {
  return app.useTrackerStore.getState().tracker
}

export function tap(times = 1, gapMs = 1000) {
  for (let count = 0; count < times; count++) {
    wait(gapMs)
    app.logPuff()
  }
}

export function bulk(count, time = null, triggerId = null) {
  wait(1000)
  return app.logSeveral({ count, time, triggerId })
}

/** Lives one day for each total, from day `first`. Null leaves the app closed, and 0 only opens it. */
export function live(first, totals) {
  totals.forEach((total, position) => {
    if (total === null)
      return
    openOn(first + position)
    for (let left = total; left > 0; left -= 200) bulk(Math.min(left, 200))
  })
}

export function repeat(value, length = 7) {
  return Array.from({ length }).fill(value)
}

export function entriesOn(day) {
  return tracker().logOn(START + day).entries
}

export function totalOn(day) {
  return entriesOn(day).reduce((sum, { count }) => sum + count, 0)
}

export function today() {
  return dayOf(app.now()) - START
}

export function plan() {
  const { week } = tracker()
  return { week: week.index, budget: week.budgets[6] }
}

/** The level at which each week so far ended. */
export function budgets() {
  return Array.from({ length: plan().week }, (_, position) => tracker().weekAt(position + 1).budgets[6])
}

/** The figures over finished days. */
export function progress() {
  const { tally, saved } = tracker().summary
  return { days: tally.progressDays, saved: Number(saved) }
}

export function earned() {
  return Object.keys(app.useSaved.getState().earned)
}

export function health() {
  jest.advanceTimersByTime(0)
  return app.useStorageHealth.getState()
}

/** The keys that `action` reads from and writes to the disk. */
export function traffic(action) {
  Object.assign(phone, { reads: [], writes: [] })
  action()
  return { reads: [...phone.reads], writes: [...phone.writes] }
}

/** Whole numbers below `limit`, the same ones for the same seed. */
export function seeded(seed) {
  let state = seed
  return (limit) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    return Math.floor((state / 2 ** 32) * limit)
  }
}

beforeEach(() => {
  jest.useFakeTimers()
  Object.assign(phone, { decimalSeparator: '.', reads: [], writes: [], isFailing: () => false, afterWrite() {} })
})

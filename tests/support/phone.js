// Runs the real stores on a phone whose disk, clock and zone a test controls.
import { dayFromIso, minuteFromClockText, momentAt, wallTimeOf } from '@/domain/day'
import { markOf } from '@/domain/day-log'
import { duePrompt } from '@/domain/prompts'

/** The set-up day, a Monday. */
export const START = dayFromIso('2027-01-04')
export const TERMS = { baseline: 200, goal: 0, pacePct: 10, holdEvery: 4 }
/** 0.25 a puff. */
export const POD = { unitPrice: '5', puffsPerUnit: 20 }

const PAGE_BYTES = 16_384

const STORES = [
  'lifecycle',
  'tracker-store',
  'log-actions',
  'log-session',
  'tag-actions',
  'entry-actions',
  'plan-actions',
  'plan-start-actions',
  'undo-actions',
  'settings-actions',
  'milestone-store',
  'craving-actions',
  'trigger-actions',
  'csv-builder',
]

/** What outlives the app. `reads` and `writes` list the keys touched, and `isFailing` picks the writes that fail. */
export const phone = {
  values: new Map(),
  /** The second store, which only a restore fills. */
  spare: new Map(),
  /** The text in each store's file, which holds more than its values. */
  files: { values: { text: '', end: 0 }, spare: { text: '', end: 0 } },
  keepsFiles: false,
  capacity: Infinity,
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

export function storedBytes() {
  return [...phone.values, ...phone.spare].reduce((sum, [key, text]) => sum + key.length + text.length, 0)
}

function hasRoomFor(key, text, old) {
  return phone.capacity === Infinity || storedBytes() + text.length + (old === undefined ? key.length : -old.length) <= phone.capacity
}

/** MMKV appends each write to its file. Clearing cuts the file to one page and starts again at the top, erasing nothing. */
function writeToFile(store, text) {
  const file = phone.files[store]
  if (phone.keepsFiles)
    phone.files[store] = { text: file.text.slice(0, file.end) + text + file.text.slice(file.end + text.length), end: file.end + text.length }
}

function mmkvOn(store) {
  return {
    getString(key) {
      phone.reads.push(key)
      return phone[store].get(key)
    },
    getAllKeys() {
      phone.reads.push('*')
      return [...phone[store].keys()]
    },
    set(key, text) {
      const write = () => {
        phone[store].set(key, text)
        writeToFile(store, key + text)
      }
      if (!hasRoomFor(key, text, phone[store].get(key)) || !change(key, write))
        throw new Error('The disk is full')
    },
    // As in MMKV, a removal that fails only returns false.
    remove: key => phone[store].has(key) && change(key, () => phone[store].delete(key)),
    clearAll() {
      phone[store].clear()
      phone.files[store] = { text: phone.files[store].text.slice(0, PAGE_BYTES), end: 0 }
      phone.afterWrite()
    },
  }
}

jest.doMock('react-native-mmkv', () => ({ createMMKV: ({ id }) => mmkvOn(id === 'vape-tracker' ? 'values' : 'spare') }))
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
export function restart(values, spare = []) {
  if (values)
    Object.assign(phone, { values: new Map(values), spare: new Map(spare) })
  // Fresh timers, because clearing them would also reset the clock.
  jest.useFakeTimers({ now: Date.now() })
  jest.resetModules()
  const modules = [...STORES.map(name => `@/stores/${name}`), '@/lib/clock', ...['health', 'keys', 'records', 'store', 'transaction'].map(name => `@/lib/storage/${name}`)]
  modules.forEach(path => Object.assign(app, require(path)))
  app.launch()
}

function zoneOffsetAt(at) {
  const name = new Date(at).toLocaleString('en-US', { timeZone: phone.zone, timeZoneName: 'longOffset' })
  const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d+):(\d+))?/.exec(name)
  return (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes))
}

/** A time of day, `day` days after the set-up day. */
export function wall(day, time) {
  return { day: START + day, minute: minuteFromClockText(time) }
}

export function setClock(day, time = '09:00') {
  jest.setSystemTime(momentAt({ date: START + day, minute: minuteFromClockText(time) }, phone.zone === 'UTC' ? () => 0 : zoneOffsetAt).at)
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

/** An entry with its day, as edits take it. */
export function entryOn(day, position = 0) {
  return { day: START + day, entry: entriesOn(day).at(position) }
}

export function timesOn(day) {
  return entriesOn(day).map(entry => ({ day: wallTimeOf(entry).date, minute: wallTimeOf(entry).minute }))
}

export function markOn(day) {
  return markOf(tracker().logOn(START + day))
}

export function totalOn(day) {
  return entriesOn(day).reduce((sum, { count }) => sum + count, 0)
}

export function today() {
  return tracker().today - START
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
  const { progressDays, saved } = tracker().progress
  return { days: progressDays, saved: Number(saved) }
}

export function earned() {
  return Object.keys(tracker().earned)
}

export function records() {
  return app.currentRecords()
}

/** The prompt that Today would show, among `kinds`. */
export function prompt(kinds) {
  return duePrompt(tracker(), records().answered, kinds)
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
  Object.assign(phone, { capacity: Infinity, keepsFiles: false, decimalSeparator: '.', reads: [], writes: [], isFailing: () => false, afterWrite() {} })
})

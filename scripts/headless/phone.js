// Lets the app's real stores run under Bun: MMKV becomes a map, and the clock can be set.
import { plugin } from 'bun'

const realNow = Date.now
const values = new Map()
let storeId

const mmkv = {
  getString: key => values.get(key),
  set: (key, text) => void values.set(key, text),
  remove: key => values.delete(key),
  getAllKeys: () => [...values.keys()],
  clearAll: () => values.clear(),
}

function createMMKV({ id }) {
  storeId = id
  return mmkv
}

const calendars = [{ timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone, uses24hourClock: true }]
const localization = { getCalendars: () => calendars, getLocales: () => [{ languageCode: 'en', currencyCode: 'USD' }] }

plugin({
  name: 'headless phone',
  setup(build) {
    build.module('react-native-mmkv', () => ({ loader: 'object', exports: { createMMKV } }))
    build.module('expo-localization', () => ({ loader: 'object', exports: localization }))
  },
})

export const phone = {
  values,
  realNow,
  setTime(at) {
    Date.now = () => at
  },
  load(entries) {
    values.clear()
    entries.forEach((text, key) => values.set(key, text))
  },
  /** The store as MMKV lays it out in a browser. */
  asLocalStorage: () => Object.fromEntries([...values].map(([key, text]) => [`${storeId}\\${key}`, text])),
}

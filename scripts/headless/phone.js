// Lets the app's real stores run under Bun: MMKV becomes a map, and the clock can be set.
import { plugin } from 'bun'

const realNow = Date.now
const values = new Map()
const STORE_ID = 'vape-tracker'

function createMMKV({ id }) {
  // Any other store is empty but during a restore.
  const map = id === STORE_ID ? values : new Map()
  return {
    getString: key => map.get(key),
    set: (key, text) => void map.set(key, text),
    remove: key => map.delete(key),
    getAllKeys: () => [...map.keys()],
    clearAll: () => map.clear(),
  }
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
  asLocalStorage: () => Object.fromEntries([...values].map(([key, text]) => [`${STORE_ID}\\${key}`, text])),
}

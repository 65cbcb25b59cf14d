import type { Language } from '@/locales/languages'
import currencyByCountry from 'country-to-currency'
import { getCalendars, getLocales } from 'expo-localization'
import { shallow } from 'zustand/shallow'
import { LANGUAGES } from '@/locales/languages'

export interface PhoneSettings {
  /** The first of the phone's languages that the app speaks. */
  language: Language
  region: string | undefined
  /** Null where it cannot be read, as in a browser. */
  uses24Hours: boolean | null
}

const regionCurrencies: Record<string, string | undefined> = currencyByCountry

let settings: PhoneSettings | undefined

/** Android restarts nothing when these change. The answer keeps its identity until they do. */
export function refreshPhoneSettings(): PhoneSettings {
  const locales = getLocales()
  const read: PhoneSettings = {
    language: locales.flatMap(({ languageCode }) => LANGUAGES.filter(language => language === languageCode))[0] ?? 'en',
    // A language chosen for this app alone comes first, and may have no region.
    region: locales.flatMap(({ regionCode }) => regionCode || [])[0],
    uses24Hours: getCalendars()[0].uses24hourClock,
  }
  if (!settings || !shallow(settings, read))
    settings = read
  return settings
}

/** As last read, so that formatting a number costs no call to the phone. */
export function phoneSettings(): PhoneSettings {
  return settings ?? refreshPhoneSettings()
}

export function phoneCurrency(): string {
  return getLocales().flatMap(({ currencyCode, regionCode }) => currencyCode ?? regionCurrencies[regionCode ?? ''] ?? [])[0] ?? 'USD'
}

export function phoneUsesDecimalComma(): boolean {
  return getLocales()[0].decimalSeparator === ','
}

/** The regions' list is the newer of the two, and has codes that the ISO list lacks. */
export function currencyCodes(): string[] {
  // eslint-disable-next-line ts/no-require-imports -- an import would build the whole ISO table at launch
  const { codes } = require('currency-codes') as typeof import('currency-codes')
  return [...codes(), ...Object.values(currencyByCountry)]
}

import type { Language } from '@/locales/languages'
import currencyByCountry from 'country-to-currency'
import { code, codes } from 'currency-codes'
import { getCalendars, getLocales } from 'expo-localization'
import { LANGUAGES } from '@/locales/languages'

const regionCurrencies: Record<string, string | undefined> = currencyByCountry

export function phoneLanguage(): Language {
  const { languageCode } = getLocales()[0]
  return LANGUAGES.find(language => language === languageCode) ?? 'en'
}

export function phoneCurrency(): string {
  const { currencyCode, regionCode } = getLocales()[0]
  return currencyCode ?? regionCurrencies[regionCode ?? ''] ?? 'USD'
}

export function phoneUses24Hours(): boolean {
  return getCalendars()[0].uses24hourClock ?? false
}

export function phoneUsesDecimalComma(): boolean {
  return getLocales()[0].decimalSeparator === ','
}

/** The regions' list is the newer of the two, and has codes that the ISO list lacks. */
export function currencyCodes(): string[] {
  return [...codes(), ...Object.values(currencyByCountry)]
}

export function hasMinorUnit(currency: string): boolean {
  return code(currency)?.digits !== 0
}

import type Big from 'big.js'
import type { PhoneSettings } from './region'
import type { Day } from '@/domain/day'
import type { Language } from '@/locales/languages'
import { DAY_MS, MINUTE_MS } from '@/domain/day'
import { phoneSettings } from './region'

/** Four digits read better ungrouped: "1500 of 1500". */
const GROUP_FROM = 10_000
const MOST_PRICE_DECIMALS = 3

export interface Formatter {
  /** The language with the phone's region, as in `en-GB`. */
  locale: string
  number: (value: number) => string
  percent: (share: number) => string
  /** Rounded to the currency's own decimals. */
  money: (amount: Big, currency: string) => string
  /** Never rounded, so that it shows what was typed. */
  price: (amount: string, currency: string) => string
  wholeMoney: (amount: number, currency: string) => string
  weekday: (day: Day) => string
  shortWeekday: (day: Day) => string
  shortDate: (day: Day) => string
  longDate: (day: Day) => string
  dayAndDate: (day: Day) => string
  fullDate: (day: Day) => string
  time: (minute: number) => string
  hour: (hour: number) => string
  uses24Hours: () => boolean
}

// Each is slow to make, and a launch needs few of them.
const numberFormats = new Map<string, Intl.NumberFormat>()
const dateFormats = new Map<string, Intl.DateTimeFormat>()
const formatters = new Map<string, Formatter>()

function cached<Value>(cache: Map<string, Value>, parts: unknown[], create: () => Value): Value {
  const key = JSON.stringify(parts)
  if (!cache.has(key))
    cache.set(key, create())
  return cache.get(key)!
}

function numberFormat(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  return cached(numberFormats, [locale, options], () => new Intl.NumberFormat(locale, options))
}

/** Days and minutes have no zone, so they are shown as UTC. */
function dateFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return cached(dateFormats, [locale, options], () => new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' }))
}

/** Two for most currencies, none for the yen, three for the Kuwaiti dinar. */
export function currencyDecimals(currency: string): number {
  return numberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits!
}

function createFormatter(language: Language, phone: PhoneSettings): Formatter {
  const locale = phone.region ? `${language}-${phone.region}` : language
  const money = (amount: number, currency: string, minimumFractionDigits: number, maximumFractionDigits = minimumFractionDigits): string =>
    numberFormat(locale, { style: 'currency', currency, minimumFractionDigits, maximumFractionDigits }).format(amount)
  const date = (options: Intl.DateTimeFormatOptions) => (day: Day): string => {
    const text = dateFormat(locale, options).format(day * DAY_MS)
    // French writes the first of a month as an ordinal, which Intl leaves out.
    return language === 'fr' ? text.replace(/\b1(?=\s)/, '1er') : text
  }
  const clock = (minute: number, options: Intl.DateTimeFormatOptions): string => dateFormat(locale, options).format(minute * MINUTE_MS)
  const uses24Hours = (): boolean => phone.uses24Hours ?? clock(13 * 60, { hour: 'numeric' }).includes('13')
  const time = (minute: number): string =>
    clock(minute, uses24Hours() ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' })

  return {
    locale,
    // A count reads the same in every language, so a tap need not go through Intl.
    number: value => (Number.isInteger(value) && value >= 0 && value < GROUP_FROM
      ? String(value)
      : numberFormat(locale, { useGrouping: value >= GROUP_FROM, maximumFractionDigits: 1 }).format(value)),
    percent: share => numberFormat(locale, { style: 'percent' }).format(share),
    money(amount, currency) {
      const decimals = currencyDecimals(currency)
      return money(amount.round(decimals).toNumber(), currency, decimals)
    },
    price: (amount, currency) => money(Number(amount), currency, currencyDecimals(currency), Math.max(MOST_PRICE_DECIMALS, currencyDecimals(currency))),
    wholeMoney: (amount, currency) => money(amount, currency, 0),
    weekday: date({ weekday: 'long' }),
    shortWeekday: date({ weekday: 'short' }),
    shortDate: date({ day: 'numeric', month: 'short' }),
    longDate: date({ day: 'numeric', month: 'long' }),
    dayAndDate: date({ weekday: 'short', day: 'numeric', month: 'short' }),
    fullDate: date({ day: 'numeric', month: 'short', year: 'numeric' }),
    time,
    hour: hour => (uses24Hours() ? time(hour * 60) : clock(hour * 60, { hour: 'numeric', hourCycle: 'h12' })),
    uses24Hours,
  }
}

export function formatterFor(language: Language, phone: PhoneSettings = phoneSettings()): Formatter {
  return cached(formatters, [language, phone], () => createFormatter(language, phone))
}

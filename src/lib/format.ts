import type Big from 'big.js'
import type { Locale } from 'date-fns'
import type { Day } from '@/domain/day'
import type { Language } from '@/locales/languages'

import { format } from 'date-fns/format'
import { de } from 'date-fns/locale/de'
import { enUS } from 'date-fns/locale/en-US'
import { fr } from 'date-fns/locale/fr'
import { ko } from 'date-fns/locale/ko'
import { pl } from 'date-fns/locale/pl'
import { isoDate } from '@/domain/day'
import { hasMinorUnit, phoneUses24Hours } from './region'

/** Four digits read better ungrouped: "1500 of 1500". */
const GROUP_FROM = 10_000

const DATES: Record<Language, { locale: Locale, short: string, day: string, full: string, time: string, hour: string }> = {
  en: { locale: enUS, short: 'MMM d', day: 'EEE, MMM d', full: 'MMM d, y', time: 'h:mm a', hour: 'h a' },
  pl: { locale: pl, short: 'd MMM', day: 'EEE, d MMM', full: 'd MMM y', time: 'HH:mm', hour: 'HH:mm' },
  de: { locale: de, short: 'd. MMM', day: 'EEE, d. MMM', full: 'd. MMM y', time: 'HH:mm', hour: 'HH:mm' },
  fr: { locale: fr, short: 'd MMM', day: 'EEE d MMM', full: 'd MMM y', time: 'HH:mm', hour: 'HH:mm' },
  ko: { locale: ko, short: 'MMM do', day: 'MMM do (EEE)', full: 'y년 MMM do', time: 'aaaa h:mm', hour: 'aaaa h시' },
}

export interface Formatter {
  number: (value: number) => string
  percent: (share: number) => string
  money: (amount: Big, currency: string) => string
  wholeMoney: (amount: number, currency: string) => string
  shortDate: (day: Day) => string
  dayAndDate: (day: Day) => string
  fullDate: (day: Day) => string
  time: (minute: number) => string
  hour: (hour: number) => string
  uses24Hours: boolean
}

function createFormatter(language: Language): Formatter {
  const dates = DATES[language]
  const uses24Hours = phoneUses24Hours() || dates.time === 'HH:mm'
  // Days and minutes have no zone. Noon, and a date on which no clocks change, show as they are in any.
  const show = (pattern: string, day: Day): string =>
    format(new Date(`${isoDate(day)}T12:00:00`), pattern, { locale: dates.locale })
  const showTime = (pattern: string, minute: number): string =>
    format(new Date(2021, 0, 12, 0, minute), uses24Hours ? 'HH:mm' : pattern, { locale: dates.locale })
  const [plain, grouped] = [false, true].map(
    useGrouping => new Intl.NumberFormat(language, { useGrouping, maximumFractionDigits: 1 }),
  )
  const percent = new Intl.NumberFormat(language, { style: 'percent' })
  const money = (amount: number, currency: string, minimumFractionDigits: number): string =>
    amount.toLocaleString(language, { style: 'currency', currency, minimumFractionDigits, maximumFractionDigits: 2 })

  return {
    number: value => (value < GROUP_FROM ? plain : grouped)!.format(value),
    percent: share => percent.format(share),
    money: (amount, currency) => money(amount.round(2).toNumber(), currency, hasMinorUnit(currency) ? 2 : 0),
    wholeMoney: (amount, currency) => money(amount, currency, 0),
    shortDate: day => show(dates.short, day),
    dayAndDate: day => show(dates.day, day),
    fullDate: day => show(dates.full, day),
    time: minute => showTime(dates.time, minute),
    hour: hour => showTime(dates.hour, hour * 60),
    uses24Hours,
  }
}

const formatters: Partial<Record<Language, Formatter>> = {}

export function formatterFor(language: Language): Formatter {
  return (formatters[language] ??= createFormatter(language))
}

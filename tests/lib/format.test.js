import Big from 'big.js'
import { getCalendars, getLocales } from 'expo-localization'
import { dayFromIso } from '@/domain/day'
import { formatterFor } from '@/lib/format'
import { phoneCurrency, refreshPhoneSettings } from '@/lib/region'

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }))

const WEDNESDAY = dayFromIso('2027-08-04')
const plain = text => text.replace(/\s/g, ' ').replace('’', '\'')

function formatIn(locale, uses24Hours = null) {
  const [language, region] = locale.split('-')
  return formatterFor(language, { language, region, uses24Hours })
}

it.each([
  ['en-US', '12,345.6', '€1,234.50', 'Wed, Aug 4', 'Aug 4, 2027', '2:30 PM'],
  ['en-GB', '12,345.6', '€1,234.50', 'Wed 4 Aug', '4 Aug 2027', '14:30'],
  ['pl-PL', '12 345,6', '1234,50 €', 'śr., 4 sie', '4 sie 2027', '14:30'],
  ['de', '12.345,6', '1.234,50 €', 'Mi., 4. Aug.', '4. Aug. 2027', '14:30'],
  ['fr-FR', '12 345,6', '1 234,50 €', 'mer. 4 août', '4 août 2027', '14:30'],
  ['ko-KR', '12,345.6', '€1,234.50', '8월 4일 (수)', '2027년 8월 4일', expect.stringMatching(/^(오후|PM) 2:30$/)],
])('writes numbers, money, dates and times as %s does', (locale, ...expected) => {
  const format = formatIn(locale)
  const shown = [format.number(12_345.6), format.money(new Big('1234.5'), 'EUR'), format.dayAndDate(WEDNESDAY), format.fullDate(WEDNESDAY), format.time(14 * 60 + 30)]
  expect(shown.map(plain)).toEqual(expected)
})

it.each([
  ['de-CH', '1234.5', 'CHF', 'CHF 1\'234.50'],
  ['en-IN', '125000', 'INR', '₹1,25,000.00'],
  ['en-US', '526.666', 'JPY', '¥527'],
  ['ko-KR', '4333.333', 'KRW', '₩4,333'],
  ['en-KW', '0.375', 'KWD', 'KWD 0.375'],
  ['en-US', '1.005', 'USD', '$1.01'],
])('in %s shows %s %s as %s', (locale, amount, currency, shown) => {
  expect(plain(formatIn(locale).money(new Big(amount), currency))).toBe(shown)
})

it('never rounds a price', () => {
  expect([['12.5', 'USD'], ['12.5', 'JPY'], ['500', 'JPY']].map(price => formatIn('en-US').price(...price))).toEqual(['$12.50', '¥12.5', '¥500'])
})

it('names days and months', () => {
  const { weekday, shortWeekday, longDate, shortDate } = formatIn('en-GB')
  expect([weekday, shortWeekday, longDate, shortDate].map(show => show(WEDNESDAY))).toEqual(['Wednesday', 'Wed', '4 August', '4 Aug'])
})

it('writes the first of a month as French does', () => {
  const days = ['2031-03-01', '2031-03-11', '2031-03-21'].map(dayFromIso)
  expect(days.map(formatIn('fr-FR').fullDate)).toEqual(['1er mars 2031', '11 mars 2031', '21 mars 2031'])
})

it.each([
  ['en-US', true, '00:05', '13:00'],
  ['en-GB', false, '12:05 am', '1 pm'],
])('lets the phone’s clock win over %s', (locale, uses24Hours, ...expected) => {
  const format = formatIn(locale, uses24Hours)
  expect([format.time(5), format.hour(13)].map(plain)).toEqual(expected)
})

it('takes the phone’s first language that the app speaks, and its first region and currency', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }])
  getLocales.mockReturnValue([
    { languageCode: 'uk', regionCode: null, currencyCode: null },
    { languageCode: 'pl', regionCode: 'PL', currencyCode: 'PLN' },
    { languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
  ])
  expect(refreshPhoneSettings()).toEqual({ language: 'pl', region: 'PL', uses24Hours: true })
  expect(phoneCurrency()).toBe('PLN')

  getLocales.mockReturnValue([{ languageCode: 'ja', regionCode: 'JP', currencyCode: null }])
  expect([refreshPhoneSettings().language, phoneCurrency()]).toEqual(['en', 'JPY'])
})

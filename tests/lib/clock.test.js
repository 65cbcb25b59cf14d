import { offsetAt, refreshZone } from '@/lib/clock'

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/Denver' }] }))

it('finds the offset when the phone forces a 12-hour clock on the formatter', () => {
  const { DateTimeFormat } = Intl
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, hour12: true }))
  refreshZone()
  const times = ['00:10', '09:00', '12:10', '22:15']
  expect(times.map(time => offsetAt(Date.parse(`2027-01-06T${time}:00-07:00`)))).toEqual([-420, -420, -420, -420])
})

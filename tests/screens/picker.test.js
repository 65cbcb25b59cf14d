import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { createElement } from 'react'
import { Platform } from 'react-native'
import { Picker } from '@/components/ui/picker'
import { dayFromIso } from '@/domain/day'
import { PhoneSettingsContext } from '@/hooks/use-language'
import { refreshZone } from '@/lib/clock'

const [FIRST, CHOSEN, LAST] = ['2027-03-08', '2027-03-12', '2027-03-15'].map(dayFromIso)

/** Shows a picker, and gives what the native side is told. */
function open(mode, onChange, phone = { language: 'en', region: 'US', uses24Hours: true }) {
  const props = { mode, label: 'When', value: { day: CHOSEN, minute: 23 * 60 + 30 }, days: { min: FIRST, max: LAST }, onChange }
  render(createElement(PhoneSettingsContext, { value: phone }, createElement(Picker, props)))
  if (Platform.OS === 'ios')
    return screen.UNSAFE_getByType('DateTimePicker').props
  fireEvent.press(screen.getByLabelText(/^When/))
  return DateTimePickerAndroid.open.mock.lastCall[0]
}

afterEach(() => jest.restoreAllMocks())

it.each(['America/Denver', 'Pacific/Pago_Pago', 'Asia/Seoul', 'Pacific/Kiritimati'])('offers exactly the allowed dates in %s', (phoneZone) => {
  jest.spyOn(jest.requireMock('expo-localization'), 'getCalendars').mockReturnValue([{ timeZone: phoneZone }])
  refreshZone()
  const onChange = jest.fn()
  const native = open('date', onChange)
  const zone = native.timeZoneName ?? phoneZone
  // Android's dialog reads its limits in the phone's zone, whichever it is given.
  const limitZone = Platform.OS === 'android' ? phoneZone : zone
  const dayIn = (timeZone, date) => dayFromIso(date.toLocaleDateString('sv', { timeZone }))
  expect([dayIn(limitZone, native.minimumDate), dayIn(zone, native.value), dayIn(limitZone, native.maximumDate)]).toEqual([FIRST, CHOSEN, LAST])

  native.onValueChange({}, native.maximumDate)
  expect(onChange).toHaveBeenCalledWith({ day: LAST, minute: 23 * 60 + 30 })
})

it.each([[true, 'en_GB@hours=h23'], [false, 'en_GB@hours=h12']])('keeps the phone’s choice of a 24-hour clock (%s)', (uses24Hours, locale) => {
  const native = open('time', jest.fn(), { language: 'en', region: 'GB', uses24Hours })
  expect(native).toMatchObject(Platform.OS === 'ios' ? { locale } : { is24Hour: uses24Hours })
})

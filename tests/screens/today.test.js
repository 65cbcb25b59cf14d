import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics'
import { router } from 'expo-router'
import { AccessibilityInfo, BackHandler, Platform } from 'react-native'
import * as money from '@/domain/money'
import * as outlook from '@/domain/outlook'
import {
  act,
  fireEvent,
  openApp,
  openSetUpApp,
  press,
  pressText,
  screen,
  stayInBackground,
  type,
  wait,
} from '../support/render-app'

const HOUR = 3_600_000

/** Answers the native picker as each platform does: inline on iOS, in a dialog on Android. */
async function pick(mode, isoWallTime) {
  if (Platform.OS === 'android')
    fireEvent.press(screen.getByLabelText(new RegExp(`^${mode},`, 'i')))
  const picker
    = Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getAllByType('DateTimePicker').find(({ props }) => props.mode === mode).props
  // With no zone given, it answers in the phone's.
  const offset = picker.timeZoneName === 'UTC' ? 'Z' : '-07:00'
  await act(async () => picker.onValueChange({}, new Date(`${isoWallTime}${offset}`)))
}

it('goes from a fresh install to a logged puff, with a haptic', async () => {
  await openApp()
  await press('notice-accept')
  await type('baseline-input', '1600')
  expect(screen.getByTestId('step-next')).toBeDisabled()
  await type('baseline-input', '1 500')
  for (const testID of ['step-next', 'step-next', 'pace-15', 'step-next', 'step-skip', 'step-skip', 'log-puff'])
    await press(testID)
  expect(screen.getByTestId('today-total')).toHaveTextContent('1')
  expect(screen.getByTestId('today-budget')).toHaveTextContent('1500')
  const ticks = performAndroidHapticsAsync.mock.calls.filter(([kind]) => kind === 'virtual-key')
  expect([impactAsync.mock.calls.length, ticks.length]).toEqual(Platform.OS === 'android' ? [0, 1] : [1, 0])
})

it('back-dates a bulk log through the native picker, and refuses a future time', async () => {
  await openSetUpApp()
  await press('open-bulk')
  await type('bulk-count', '15')
  await pick('time', '2027-01-06T23:00')
  await press('bulk-save')
  expect(screen.getByTestId('problem')).toHaveTextContent(/in the future/)
  await pick('date', '2027-01-04T00:00')
  await press('bulk-save')
  await pressText('All entries')
  expect(screen.getByTestId('history-entry')).toHaveTextContent('23:0015 puffs')
  expect(screen.getByText('Mon, Jan 4')).toBeOnTheScreen()
})

it('closes a sheet, not the app, on the back button', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener')
  await openSetUpApp()
  await press('open-bulk')
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true))
  expect(screen.queryByTestId('bulk-count')).toBeNull()
})

it('ends the tag window by the clock after time in the background', async () => {
  await openSetUpApp()
  await press('log-puff')
  await wait(4900)
  expect(screen.getByTestId('trigger-coffee')).toBeOnTheScreen()
  await press('log-puff')
  await stayInBackground(6000)
  expect(screen.queryByTestId('trigger-coffee')).toBeNull()
})

it('announces the count and keeps the chips for a screen reader', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true)
  await openSetUpApp()
  fireEvent.press(screen.getByRole('button', { name: 'Log a puff' }))
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('1 of 200 today')
  await wait(100)
  expect(screen.getByText('Milestone: First log')).toBeOnTheScreen()
  await wait(30_000)
  fireEvent.press(screen.getByRole('checkbox', { name: 'Meal' }))
  expect(screen.getByRole('checkbox', { name: 'Meal' })).toBeChecked()
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }))
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('Took back 1 puff · Today: 0', {
    queue: true,
  })
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false)
})

it('plans the new week on return to the foreground', async () => {
  await openSetUpApp()
  await press('open-bulk')
  await type('bulk-count', '180')
  await press('bulk-save')
  await stayInBackground(7 * 24 * HOUR)
  expect(screen.getByTestId('week-banner')).toHaveTextContent('Week 2 · budget 162/day')
})

it('leaves a hidden tab alone on a tap, and brings it up to date when it is shown', async () => {
  const savingsOf = jest.spyOn(money, 'savingsOf')
  await openSetUpApp('/progress', { cost: { unitPrice: '5', puffsPerUnit: 20 } })
  await act(async () => router.navigate('/today'))
  savingsOf.mockClear()
  await press('log-puff')
  expect(savingsOf).not.toHaveBeenCalled()
  await act(async () => router.navigate('/progress'))
  expect(savingsOf).toHaveBeenCalled()
  expect(screen.getByTestId('money-today')).toHaveTextContent('$49.75')
})

it('offers to try again when a screen cannot be drawn, with the log intact', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {})
  await openSetUpApp()
  await press('log-puff')
  const broken = jest.spyOn(outlook, 'outlookOf').mockImplementation(() => {
    throw new Error('broken')
  })
  await press('week-banner')
  expect(screen.getByText('This screen couldn’t be shown')).toBeOnTheScreen()
  broken.mockRestore()
  await pressText('Try again')
  await act(async () => router.navigate('/today'))
  expect(screen.getByTestId('today-total')).toHaveTextContent('1')
  quiet.mockRestore()
})

import BottomSheet from '@gorhom/bottom-sheet'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { act, fireEvent, openSetUpApp, press, screen, wait } from '../support/render-app'

const HIDDEN = { includeHiddenElements: true }

function fingerAt(pageX, pageY) {
  return { nativeEvent: { pageX, pageY, changedTouches: [{ pageX, pageY }] } }
}

it('counts each finger on the pad once, and a screen reader’s press once', async () => {
  await openSetUpApp()
  const lift = (...ids) => act(async () => getByGestureTestId('fingers').handlers.onTouchesUp({ changedTouches: ids.map(id => ({ id })) }))
  await lift(0)
  await lift(1, 2)
  // Pressable reports the same fingers, when the last one lifts.
  fireEvent.press(screen.getByTestId('log-puff'), fingerAt(200, 600))
  expect(screen.getByTestId('today-total')).toHaveTextContent('3')
  // TalkBack and keyboards click; VoiceOver has its own event.
  fireEvent.press(screen.getByTestId('log-puff'), { nativeEvent: {} })
  fireEvent(screen.getByTestId('log-puff'), 'accessibilityTap')
  expect(screen.getByTestId('today-total')).toHaveTextContent('5')
})

it('drops a second tap that comes before the shield is drawn, and takes one that comes later', async () => {
  await openSetUpApp()
  await press('log-puff')
  const tapChip = () => fireEvent.press(screen.getByTestId('trigger-coffee'), fingerAt(150, 500))
  tapChip()
  tapChip()
  expect(screen.getByTestId('trigger-coffee')).toBeChecked()
  expect(screen.getByTestId('tap-shield', HIDDEN)).toHaveStyle({ left: 118, top: 468 })
  await wait(500)
  expect(screen.queryByTestId('tap-shield', HIDDEN)).toBeNull()
  tapChip()
  expect(screen.getByTestId('trigger-coffee')).not.toBeChecked()
  await wait(500)
})

it('asks a sheet again until it has risen, and lets one that never does be tapped away', async () => {
  const snapToIndex = jest.spyOn(BottomSheet.prototype, 'snapToIndex')
  await openSetUpApp()
  await press('open-bulk')
  await wait(1500)
  expect(snapToIndex.mock.calls).toEqual([[0], [0]])
  fireEvent.press(screen.getByTestId('sheet-outside', HIDDEN))
  expect(screen.queryByTestId('bulk-count')).toBeNull()

  await press('open-bulk')
  await act(async () => screen.UNSAFE_getByType(BottomSheet).props.onChange(0))
  await wait(1500)
  expect(snapToIndex).toHaveBeenCalledTimes(2)
})

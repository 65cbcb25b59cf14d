import type { ReactNode } from 'react'
import type { GestureResponderEvent, PressableProps } from 'react-native'
import { Pressable } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

export interface FingerPadProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void
}

const OUT_OF_REACH = 100_000

/**
 * A button that each finger presses for itself. `Pressable` alone fires once, when the last finger on the screen lifts,
 * so here it serves only screen readers and keyboards.
 */
export function FingerPad({ onPress, ...props }: FingerPadProps): ReactNode {
  // A pan that never starts reports every finger, takes none from another control, and ends with the last.
  const fingers = Gesture.Pan()
    .withTestId('fingers')
    .runOnJS(true)
    .minDistance(OUT_OF_REACH)
    .onTouchesUp(({ changedTouches }) => changedTouches.forEach(() => onPress()))

  const pressWithoutFinger = (event?: GestureResponderEvent): void => {
    if (!event?.nativeEvent.changedTouches?.length)
      onPress()
  }

  return (
    <GestureDetector gesture={fingers}>
      <Pressable role="button" android_disableSound onPress={pressWithoutFinger} onAccessibilityTap={onPress} {...props} />
    </GestureDetector>
  )
}

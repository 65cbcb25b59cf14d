import type { ReactNode } from 'react'
import type { GestureResponderEvent, ViewStyle } from 'react-native'
import type { FingerPadProps } from './finger-pad'
import { Pressable, View } from 'react-native'

/** Two thumbs must not start a pinch, which would cancel both. */
const NO_PINCH = { touchAction: 'none' } as ViewStyle

/** A browser sends no click while a second finger is down, so fingers count as they lift. A mouse or a key still clicks. */
export function FingerPad({ onPress, ...props }: FingerPadProps): ReactNode {
  const lift = (event: GestureResponderEvent): void => {
    // Stops the click that would follow a lone finger.
    event.preventDefault()
    for (const { target } of Array.from(event.nativeEvent.changedTouches)) {
      // The list also holds fingers that lifted from other elements at that instant.
      if (target === event.nativeEvent.target)
        onPress()
    }
  }

  return (
    <View style={NO_PINCH} onTouchEnd={lift}>
      <Pressable role="button" onPress={() => onPress()} {...props} />
    </View>
  )
}

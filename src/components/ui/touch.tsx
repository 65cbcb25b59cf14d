import type { ReactNode } from 'react'
import type { GestureResponderEvent, PressableProps, StyleProp, ViewStyle } from 'react-native'
import { Pressable, StyleSheet } from 'react-native'
import { feelPress } from '@/lib/haptics'
import { admitPress } from '@/stores/tap-guard'
import { MIN_TARGET } from '@/theme/metrics'

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void
  /** Takes every fast tap. Any other control takes a double tap as one. */
  repeatable?: boolean
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET, minHeight: MIN_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
})

/** The base of every control: a thumb-sized target that shows, and gives a light tick, when pressed. */
export function Touch({ onPress, repeatable, style, ...props }: TouchProps): ReactNode {
  const press = (event?: GestureResponderEvent): void => {
    if (!repeatable && !admitPress(event))
      return
    feelPress()
    onPress()
  }

  return (
    <Pressable
      role="button"
      onPress={press}
      // Without this, VoiceOver presses with a touch, which the guard would take for a finger.
      onAccessibilityTap={props.disabled ? undefined : () => press()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  )
}

import type { ReactNode } from 'react'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'
import { Pressable, StyleSheet } from 'react-native'
import { feelPress } from '@/lib/haptics'
import { MIN_TARGET } from '@/theme/metrics'

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET, minHeight: MIN_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
})

/** The base of every control: a thumb-sized target that shows, and gives a light tick, when pressed. */
export function Touch({ onPress, style, ...props }: TouchProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => {
        feelPress()
        onPress()
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  )
}

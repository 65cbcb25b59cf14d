import type { ReactNode } from 'react'
import type { ViewProps } from 'react-native'
import type { Space } from '@/theme/metrics'
import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/theme/metrics'

interface BoxProps extends ViewProps {
  gap?: Space
  /** Takes the room that is left. */
  fill?: boolean
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  centered: { alignItems: 'center' },
})

export function Column({ gap, fill, centered, style, ...props }: BoxProps & { centered?: boolean }): ReactNode {
  return <View style={[gap && { gap: SPACE[gap] }, fill && styles.fill, centered && styles.centered, style]} {...props} />
}

export function Row({ gap = 'sm', wrap, spread, style, ...props }: BoxProps & { wrap?: boolean, spread?: boolean }): ReactNode {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
}

import type { ReactNode } from 'react'
import type { ViewProps } from 'react-native'
import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { CARD_SHADOW, RADIUS, SPACE } from '@/theme/metrics'
import { Heading } from './copy'

interface CardProps extends ViewProps {
  title?: string
  /** The one card that a screen leads with. */
  featured?: boolean
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACE.lg, gap: SPACE.md, boxShadow: CARD_SHADOW },
})

export function Card({ title, featured, style, children, ...props }: CardProps): ReactNode {
  const colors = useColors()
  const frame = [styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]
  const heading = title ? <Heading type="label">{title}</Heading> : null
  return featured
    ? (
        <LinearGradient colors={[colors.accentWash, colors.card]} style={frame} {...props}>
          {heading}
          {children}
        </LinearGradient>
      )
    : (
        <View style={frame} {...props}>
          {heading}
          {children}
        </View>
      )
}

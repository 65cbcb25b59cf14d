import type { ReactNode } from 'react'
import { LinearGradient as Face } from 'expo-linear-gradient'
import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg'
import { useColors } from '@/hooks/use-theme'
import { RADIUS } from '@/theme/metrics'

interface RingProps {
  size: number
  /** Past 1, a neutral second lap runs over the first. */
  share: number
  children?: ReactNode
}

const THICKNESS_SHARE = 0.075

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  face: { position: 'absolute', inset: 2, borderRadius: RADIUS.pill },
  // An SVG circle starts at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})

export function Ring({ size, share, children }: RingProps): ReactNode {
  const colors = useColors()
  const gradientId = useId().replace(/\W/g, '')
  const thickness = Math.round(size * THICKNESS_SHARE)
  const radius = (size - thickness) / 2
  const length = 2 * Math.PI * radius
  const arc = (part: number, stroke: string): ReactNode =>
    part > 0 && (
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={radius}
        fill="none"
        stroke={stroke}
        strokeWidth={thickness}
        strokeLinecap="round"
        strokeDasharray={[length * Math.min(1, part), length]}
      />
    )

  return (
    <View style={[styles.frame, { width: size, height: size, padding: thickness * 1.5 }]}>
      <Face colors={[colors.card, colors.accentWash]} style={styles.face} />
      <View aria-hidden style={styles.arcs}>
        <Svg width={size} height={size}>
          <Defs>
            <LinearGradient id={gradientId} x1="1" y1="1" x2="0" y2="0">
              <Stop offset="0" stopColor={colors.ringFrom} />
              <Stop offset="0.8" stopColor={colors.ringTo} />
            </LinearGradient>
          </Defs>
          {arc(1, colors.border)}
          {arc(share, `url(#${gradientId})`)}
          {arc(share - 1, colors.mark)}
        </Svg>
      </View>
      {children}
    </View>
  )
}

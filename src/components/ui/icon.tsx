import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import type { Tone } from './copy'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { RADIUS } from '@/theme/metrics'

interface IconProps {
  shape: LucideIcon
  tone?: Tone
  size?: number
}

const styles = StyleSheet.create({ disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' } })

export function Icon({ shape: Shape, tone = 'text', size = 20 }: IconProps): ReactNode {
  const colors = useColors()
  return (
    <View aria-hidden>
      <Shape color={colors[tone]} size={size} />
    </View>
  )
}

export function IconDisc({ shape, tone = 'soft', size = 40 }: IconProps): ReactNode {
  const colors = useColors()
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: tone === 'accent' ? colors.accentFill : colors.fill }]}
    >
      <Icon shape={shape} tone={tone} size={size / 2} />
    </View>
  )
}

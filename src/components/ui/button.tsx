import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import type { Tone } from './copy'
import type { TouchProps } from './touch'
import type { Colors } from '@/theme/colors'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { RADIUS, SPACE } from '@/theme/metrics'
import { Copy } from './copy'
import { Icon } from './icon'
import { Touch } from './touch'

const LOOKS = {
  primary: { ground: 'inverse', tone: 'onInverse' },
  secondary: { ground: 'fill', tone: 'text' },
  danger: { ground: 'fill', tone: 'danger' },
  quiet: { ground: null, tone: 'accent' },
} as const satisfies Record<string, { ground: keyof Colors | null, tone: Tone }>

interface ButtonProps extends TouchProps {
  label: string
  look?: keyof typeof LOOKS
  icon?: LucideIcon
  compact?: boolean
  busy?: boolean
  maxScale?: number
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.sheet,
    paddingVertical: SPACE.sm,
    maxWidth: '100%',
  },
  regular: { minHeight: 52, paddingHorizontal: SPACE.xl },
  compact: { paddingHorizontal: SPACE.md },
  round: { alignItems: 'center', borderRadius: RADIUS.pill },
})

export function Button({ label, look = 'primary', icon, compact, busy, maxScale, style, ...props }: ButtonProps): ReactNode {
  const colors = useColors()
  const { ground, tone } = LOOKS[look]
  return (
    <Touch
      aria-busy={busy}
      style={[styles.pill, compact ? styles.compact : styles.regular, ground && { backgroundColor: colors[ground] }, style]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-label={label} color={colors[tone]} /> : icon && <Icon shape={icon} tone={tone} size={18} />}
      <Copy type={compact ? 'smallLabel' : 'label'} tone={tone} maxScale={maxScale} centered>
        {label}
      </Copy>
    </Touch>
  )
}

export function IconButton({
  label,
  icon,
  plain,
  ...props
}: TouchProps & { label: string, icon: LucideIcon, plain?: boolean }): ReactNode {
  const colors = useColors()
  return (
    <Touch aria-label={label} style={[styles.round, !plain && { backgroundColor: colors.fill }]} {...props}>
      <Icon shape={icon} tone={plain ? 'soft' : 'text'} />
    </Touch>
  )
}

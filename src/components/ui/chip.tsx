import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import type { TouchProps } from './touch'
import Check from 'lucide-react-native/icons/check'
import { StyleSheet } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { RADIUS, SPACE } from '@/theme/metrics'
import { Copy } from './copy'
import { Icon } from './icon'
import { Touch } from './touch'

interface ChipProps extends TouchProps {
  label: string
  selected: boolean
  icon?: LucideIcon
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sheet,
    maxWidth: '100%',
  },
})

export function Chip({ label, selected, icon, style, ...props }: ChipProps): ReactNode {
  const colors = useColors()
  const tone = selected ? 'onInverse' : 'text'
  return (
    <Touch
      role="checkbox"
      aria-checked={selected}
      style={[styles.chip, { backgroundColor: selected ? colors.inverse : colors.fill }, style]}
      {...props}
    >
      {icon && <Icon shape={selected ? Check : icon} tone={tone} size={16} />}
      <Copy type="smallLabel" tone={tone}>
        {label}
      </Copy>
    </Touch>
  )
}

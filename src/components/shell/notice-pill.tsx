import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import type { Toast } from '@/stores/toast-store'
import { StyleSheet, View } from 'react-native'
import { Copy } from '@/components/ui/copy'
import { Icon } from '@/components/ui/icon'
import { Touch } from '@/components/ui/touch'
import { useColors } from '@/hooks/use-theme'
import { MIN_TARGET, RADIUS, SPACE } from '@/theme/metrics'

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TARGET,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingVertical: SPACE.xs },
  action: { textDecorationLine: 'underline' },
})

interface NoticePillProps extends Toast {
  /** Marks good news, which is shown more softly. */
  icon?: LucideIcon
}

export function NoticePill({ text, action, icon }: NoticePillProps): ReactNode {
  const colors = useColors()
  return (
    <View testID="notice" style={[styles.pill, { backgroundColor: icon ? colors.accentFill : colors.inverse }]}>
      {icon && <Icon shape={icon} tone="accent" />}
      <View style={styles.text}>
        <Copy type="smallLabel" tone={icon ? 'text' : 'onInverse'} maxScale={1.5}>
          {text}
        </Copy>
      </View>
      {action && (
        <Touch onPress={action.run}>
          <Copy type="smallLabel" tone="onInverse" maxScale={1.5} centered style={styles.action}>
            {action.label}
          </Copy>
        </Touch>
      )}
    </View>
  )
}

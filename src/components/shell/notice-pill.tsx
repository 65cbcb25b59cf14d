import type { ReactNode } from 'react'
import type { Toast } from '@/stores/toast-store'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { Copy } from '@/components/ui/copy'
import { Touch } from '@/components/ui/touch'
import { useColors } from '@/hooks/use-theme'
import { announce } from '@/lib/screen-reader'
import { FLOAT_SHADOW, MIN_TARGET, RADIUS, SPACE } from '@/theme/metrics'

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TARGET + 2,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    boxShadow: FLOAT_SHADOW,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, paddingVertical: SPACE.md, pointerEvents: 'none' },
  action: { textDecorationLine: 'underline' },
})

/** Taps pass through all but its action, so it never stands between the user and the app. */
export function NoticePill({ text, action }: Toast): ReactNode {
  const colors = useColors()
  useEffect(() => announce(text), [text])
  return (
    <View testID="notice" style={[styles.pill, { backgroundColor: colors.inverse }]}>
      <View style={styles.text}>
        <Copy type="smallLabel" tone="onInverse" maxScale={1.5}>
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

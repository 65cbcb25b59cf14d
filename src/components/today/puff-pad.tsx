import type { ReactNode } from 'react'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Copy } from '@/components/ui/copy'
import { FingerPad } from '@/components/ui/finger-pad'
import { Icon } from '@/components/ui/icon'
import { todayBudget } from '@/domain/tracker'
import { useColors } from '@/hooks/use-theme'
import { useTrackerPart } from '@/hooks/use-tracker'
import { feelPuff } from '@/lib/haptics'
import { announce } from '@/lib/screen-reader'
import { logPuff } from '@/stores/log-actions'
import { setToastAside } from '@/stores/toast-store'
import { RADIUS, SPACE } from '@/theme/metrics'

const styles = StyleSheet.create({
  pad: { alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, borderRadius: RADIUS.sheet, userSelect: 'none' },
})

/** At a budget of 0 the pad steps back, so that SOS leads. */
const LOOKS = {
  leading: { ground: 'action', pressed: 'actionPressed', tone: 'onAction' },
  quiet: { ground: 'fill', pressed: 'accentWash', tone: 'text' },
} as const

/** A press changes only its colour: a target that shrank could slip from under a fast thumb. */
export function PuffPad({ height, onLog }: { height: number, onLog: () => void }): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const budget = useTrackerPart(todayBudget)
  const look = LOOKS[budget === 0 ? 'quiet' : 'leading']

  const log = (): void => {
    setToastAside()
    const total = logPuff()
    feelPuff()
    onLog()
    announce(t('today.spoken', { total, budget }))
  }

  return (
    <FingerPad
      testID="log-puff"
      onPress={log}
      pressRetentionOffset={height}
      style={({ pressed }) => [styles.pad, { height, backgroundColor: colors[pressed ? look.pressed : look.ground] }]}
    >
      <Icon shape={Plus} tone={look.tone} size={Math.round(height / 3.2)} />
      <Copy type="title" tone={look.tone}>
        {t('today.logPuff')}
      </Copy>
    </FingerPad>
  )
}

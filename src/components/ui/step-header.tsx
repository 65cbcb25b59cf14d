import type { ReactNode } from 'react'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { announce } from '@/lib/screen-reader'
import { MIN_TARGET, RADIUS } from '@/theme/metrics'
import { IconButton } from './button'
import { Row } from './layout'

interface StepHeaderProps {
  /** From 1. */
  step: number
  steps: number
  onBack: () => void
  children?: ReactNode
}

const styles = StyleSheet.create({
  side: { width: MIN_TARGET, height: MIN_TARGET },
  pip: { flex: 1, height: 4, borderRadius: RADIUS.pill },
})

export function StepHeader({ step, steps, onBack, children }: StepHeaderProps): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const label = t('common.step', { step, steps })
  useEffect(() => announce(label), [label])
  return (
    <Row gap="lg">
      <View style={styles.side}>
        {step > 1 && <IconButton testID="step-back" label={t('common.back')} icon={ChevronLeft} onPress={onBack} />}
      </View>
      <Row
        fill
        gap="xs"
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuenow={step}
        aria-valuemax={steps}
      >
        {Array.from({ length: steps }, (_, position) => (
          <View key={position} style={[styles.pip, { backgroundColor: position < step ? colors.ringTo : colors.border }]} />
        ))}
      </Row>
      <View style={styles.side}>{children}</View>
    </Row>
  )
}

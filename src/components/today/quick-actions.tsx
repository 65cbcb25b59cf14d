import type { ComponentProps, ReactNode } from 'react'
import { router } from 'expo-router'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import Plus from 'lucide-react-native/icons/plus'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { BulkSheet } from '@/components/logging/bulk-sheet'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { todayBudget } from '@/domain/tracker'
import { useTrackerPart } from '@/hooks/use-tracker'
import { useUndo } from '@/hooks/use-undo'
import { openSheet } from '@/stores/sheet-store'
import { SPACE } from '@/theme/metrics'

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs, paddingHorizontal: SPACE.sm },
  prominent: { flexGrow: 6 },
})
const ACTION = { look: 'secondary', compact: true, maxScale: 1, style: styles.action } as const
const PROMINENT_ACTION = { ...ACTION, look: 'primary', style: [styles.action, styles.prominent] } satisfies Partial<ComponentProps<typeof Button>>

export function QuickActions(): ReactNode {
  const { t } = useTranslation()
  const { canUndo, undo } = useUndo()
  const isAtZero = useTrackerPart(todayBudget) === 0

  return (
    <Row>
      <Button
        {...ACTION}
        testID="undo"
        repeatable
        icon={Undo2}
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={undo}
      />
      <Button
        {...ACTION}
        testID="open-bulk"
        icon={Plus}
        label={t('today.several')}
        aria-label={t('today.severalSpoken')}
        onPress={() => openSheet(<BulkSheet />)}
      />
      <Button
        {...(isAtZero ? PROMINENT_ACTION : ACTION)}
        testID="open-sos"
        icon={LifeBuoy}
        label={t('today.sos')}
        aria-label={t('today.sosSpoken')}
        onPress={() => router.navigate('/sos')}
      />
    </Row>
  )
}

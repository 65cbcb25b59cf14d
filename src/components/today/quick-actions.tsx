import type { ReactNode } from 'react'
import { router } from 'expo-router'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import Plus from 'lucide-react-native/icons/plus'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { BulkSheet } from '@/components/logging/bulk-sheet'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { useUndo } from '@/hooks/use-undo'
import { openSheet } from '@/stores/sheet-store'
import { SPACE } from '@/theme/metrics'

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs, paddingHorizontal: SPACE.sm } })
const ACTION = { look: 'secondary', compact: true, maxScale: 1, style: styles.action } as const

export function QuickActions(): ReactNode {
  const { t } = useTranslation()
  const { canUndo, undo } = useUndo()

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
        {...ACTION}
        testID="open-sos"
        icon={LifeBuoy}
        label={t('today.sos')}
        aria-label={t('today.sosSpoken')}
        onPress={() => router.navigate('/sos')}
      />
    </Row>
  )
}

import type { ReactNode } from 'react'
import { usePathname } from 'expo-router'
import Award from 'lucide-react-native/icons/award'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useMilestoneText } from '@/hooks/use-milestone-text'
import { useScreenReader } from '@/hooks/use-screen-reader'
import { useStorageHealth } from '@/lib/storage/health'
import { clearFreshMilestones, useFreshMilestones } from '@/stores/milestone-store'
import { hideToast, useToast } from '@/stores/toast-store'
import { useTrackerStore } from '@/stores/tracker-store'
import { COLUMN, SPACE } from '@/theme/metrics'
import { NoticePill } from './notice-pill'

const NOTICE_MS = 3000
const ACTION_MS = 8000
/** Clears a tab bar or a footer button. */
const BOTTOM_CLEARANCE = 84

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  stack: { ...COLUMN, paddingHorizontal: SPACE.lg, gap: SPACE.sm, pointerEvents: 'box-none' },
})

function ToastNotice(): ReactNode {
  const toast = useToast(state => state.toast)
  const hasScreenReader = useScreenReader()
  useEffect(() => {
    if (!toast)
      return
    // It takes longer to reach an action with a screen reader.
    const timer = setTimeout(hideToast, toast.action ? ACTION_MS * (hasScreenReader ? 4 : 1) : NOTICE_MS)
    return () => clearTimeout(timer)
  }, [toast, hasScreenReader])

  const run = (): void => {
    hideToast()
    toast?.action?.run()
  }
  return toast && <NoticePill text={toast.text} action={toast.action && { ...toast.action, run }} />
}

function MilestoneNotice(): ReactNode {
  const { t } = useTranslation()
  const textOf = useMilestoneText()
  const milestones = useFreshMilestones(state => state.milestones)
  useEffect(() => {
    const timer = milestones.length > 0 ? setTimeout(clearFreshMilestones, NOTICE_MS) : undefined
    return () => clearTimeout(timer)
  }, [milestones])

  const [first] = milestones
  return (
    first && (
      <NoticePill
        icon={Award}
        text={
          milestones.length > 1
            ? t('milestones.freshMany', { count: milestones.length })
            : t('milestones.fresh', { title: textOf(first).title })
        }
      />
    )
  )
}

export function Notices(): ReactNode {
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  const { hasUnsaved, foundDamage } = useStorageHealth()
  const isTracking = useTrackerStore(state => state.phase === 'tracking')
  // These two screens keep their controls at the bottom.
  const isOnTop = ['/today', '/sos'].includes(usePathname())
  return (
    <View role="complementary" style={[styles.layer, isOnTop ? { top: top + SPACE.sm } : { bottom: bottom + BOTTOM_CLEARANCE }]}>
      <View style={styles.stack}>
        {hasUnsaved && <NoticePill text={t('trouble.unsaved')} />}
        {foundDamage && (
          <NoticePill
            text={t('trouble.damaged')}
            action={{ label: t('common.ok'), run: () => useStorageHealth.setState({ foundDamage: false }) }}
          />
        )}
        <ToastNotice />
        {isTracking && <MilestoneNotice />}
      </View>
    </View>
  )
}

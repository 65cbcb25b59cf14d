import type { Toast } from '@/stores/toast-store'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useScreenReader } from '@/hooks/use-screen-reader'
import { announceNext } from '@/lib/screen-reader'
import { useStorageHealth } from '@/lib/storage/health'
import { clearFreshMilestones, useFreshMilestones } from '@/stores/milestone-store'
import { useSheet } from '@/stores/sheet-store'
import { hideToast, useToast } from '@/stores/toast-store'
import { useTrackerStore } from '@/stores/tracker-store'

const NOTICE_MS = 3000
const ACTION_MS = 8000

function useTrouble(): Toast | null {
  const { t } = useTranslation()
  const { hasUnsaved, foundDamage } = useStorageHealth()
  const dismiss = { label: t('common.ok'), run: () => useStorageHealth.setState({ foundDamage: false }) }
  if (hasUnsaved)
    return { text: t('trouble.unsaved') }
  return foundDamage ? { text: t('trouble.damaged'), action: dismiss } : null
}

function useToastNotice(hasTurn: boolean): Toast | null {
  const toast = useToast(state => (hasTurn ? state.toast : null))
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
  return toast && { text: toast.text, action: toast.action && { ...toast.action, run } }
}

function useHasMilestoneNotice(hasTurn: boolean): boolean {
  const isTracking = useTrackerStore(state => state.phase === 'tracking')
  const count = useFreshMilestones(state => (hasTurn && isTracking ? state.milestones.length : 0))
  useEffect(() => {
    const timer = count > 0 ? setTimeout(clearFreshMilestones, NOTICE_MS) : undefined
    return () => clearTimeout(timer)
  }, [count])
  return count > 0
}

/** The one notice to show, since a small phone has room for no more. The others wait, and all wait for a sheet to close. */
export function useNotice(): Toast | 'milestone' | null {
  const hasRoom = useSheet(state => state.sheet === null)
  const trouble = useTrouble()
  const toast = useToastNotice(hasRoom)
  const hasMilestone = useHasMilestoneNotice(hasRoom && !toast && !trouble)
  // Trouble lasts, so a toast may interrupt it.
  const notice = hasRoom ? (toast ?? trouble) : null
  const text = notice?.text
  useEffect(() => {
    if (text)
      announceNext(text)
  }, [text])
  return hasMilestone ? 'milestone' : notice
}

import type { Toast } from '@/stores/toast-store'
import { usePathname } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useScreenReader } from '@/hooks/use-screen-reader'
import { announceNext } from '@/lib/screen-reader'
import { useStorageHealth } from '@/lib/storage/health'
import { useLogSession } from '@/stores/log-session'
import { clearFreshMilestones, useFreshMilestones } from '@/stores/milestone-store'
import { useSheet } from '@/stores/sheet-store'
import { hideToast, useToast } from '@/stores/toast-store'
import { useTrackerStore } from '@/stores/tracker-store'

export interface PlacedNotice {
  notice: Toast | 'milestone'
  place: 'pageEnd' | 'pacingLine'
}

const NOTICE_MS = 3000
const ACTION_MS = 8000
/** Text larger than this does not fit in the pacing line's place. */
const MOST_LINE_SCALE = 1.2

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

/** With a screen reader the chips stay, so the pacing line's place is never sure to come free. */
function usePassingPlace(): PlacedNotice['place'] {
  const isOnToday = usePathname() === '/today'
  const { fontScale } = useWindowDimensions()
  const hasScreenReader = useScreenReader()
  return isOnToday && !hasScreenReader && fontScale <= MOST_LINE_SCALE ? 'pacingLine' : 'pageEnd'
}

/** False while there is nothing to show, so that a plain tap renders nothing here. */
function useWaitsForChips(place: PlacedNotice['place']): boolean {
  const hasToast = useToast(state => state.toast !== null)
  const hasMilestone = useFreshMilestones(state => state.milestones.length > 0)
  return useLogSession(session => (hasToast || hasMilestone) && place === 'pacingLine' && session.tagTarget !== null)
}

/** The one notice to show, since a small phone has room for no more. The others wait, and all wait for a sheet to close. */
export function useNotice(): PlacedNotice | null {
  const hasRoom = useSheet(state => state.sheet === null)
  const place = usePassingPlace()
  const hasTurn = !useWaitsForChips(place) && hasRoom
  const trouble = useTrouble()
  const toast = useToastNotice(hasTurn)
  const hasMilestone = useHasMilestoneNotice(hasTurn && !toast && !trouble)
  // Trouble lasts, so a toast may interrupt it.
  const notice = hasRoom ? (toast ?? trouble) : null
  const text = notice?.text
  useEffect(() => {
    if (text)
      announceNext(text)
  }, [text])
  if (hasMilestone)
    return { notice: 'milestone', place }
  return notice && { notice, place: toast ? place : 'pageEnd' }
}

import type { Entry } from '@/domain/day-log'
import { useEffect, useSyncExternalStore } from 'react'
import { findEntry } from '@/domain/day-log'
import { onForeground } from '@/lib/app-state'
import { closeTagWindow, TAG_WINDOW_MS, useLogSession } from '@/stores/log-session'
import { useTrackerStore } from '@/stores/tracker-store'
import { useScreenReader } from './use-screen-reader'

function onLogOrTargetChange(listener: () => void): () => void {
  const stops = [useLogSession.subscribe(listener), useTrackerStore.subscribe(listener)]
  return () => stops.forEach(stop => stop())
}

function taggedTarget(): Entry | null {
  const { tagTarget } = useLogSession.getState()
  const { tracker } = useTrackerStore.getState()
  const entry = tagTarget && tracker && findEntry(tracker.todayLog, tagTarget.id)
  return entry?.triggerId ? entry : null
}

/** The entry that the chips tag, once it has a tag. It stays null from one plain tap to the next, so those render nothing. */
export function useTaggedTarget(): Entry | null {
  return useSyncExternalStore(onLogOrTargetChange, taggedTarget)
}

/** Whether a chip would tag anything. The time for it runs out here, but never with a screen reader. */
export function useTagWindow(): boolean {
  const isOpen = useLogSession(session => session.tagTarget !== null)
  const hasScreenReader = useScreenReader()

  useEffect(() => {
    if (!isOpen || hasScreenReader)
      return
    let timer: ReturnType<typeof setTimeout> | undefined
    // Taps and tags move the end, so it is read again each time it seems to have come.
    const check = (): void => {
      clearTimeout(timer)
      const { tagTarget } = useLogSession.getState()
      const left = tagTarget ? tagTarget.since + TAG_WINDOW_MS - Date.now() : 0
      // More than the whole time is left only if the clock was set back.
      if (left > 0 && left <= TAG_WINDOW_MS)
        timer = setTimeout(check, left)
      else closeTagWindow()
    }
    check()
    // Timers stop in the background.
    const stop = onForeground(check)
    return () => {
      clearTimeout(timer)
      stop()
    }
  }, [isOpen, hasScreenReader])

  return isOpen
}

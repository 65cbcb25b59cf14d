import { useEffect } from 'react'
import { onForeground } from '@/lib/app-state'
import { closeTagWindow, TAG_WINDOW_MS, useLogSession } from '@/stores/log-session'
import { useScreenReader } from './use-screen-reader'

/** The id of the entry that the chips tag, or null once their time is up. */
export function useTagTarget(): number | null {
  return useLogSession(session => session.tagTarget?.id ?? null)
}

/** Closes the tag window when its time is up. With a screen reader it never is. */
export function useTagExpiry(): void {
  const target = useLogSession(session => session.tagTarget)
  const hasScreenReader = useScreenReader()

  useEffect(() => {
    if (!target || hasScreenReader)
      return
    const closesAt = target.since + TAG_WINDOW_MS
    const timer = setTimeout(closeTagWindow, closesAt - Date.now())
    // Timers stop in the background.
    const stop = onForeground(() => Date.now() >= closesAt && closeTagWindow())
    return () => {
      clearTimeout(timer)
      stop()
    }
  }, [target, hasScreenReader])
}

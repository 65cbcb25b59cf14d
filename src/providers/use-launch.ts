import { hide } from 'expo-splash-screen'
import { useEffect, useLayoutEffect } from 'react'
import { MINUTE_MS } from '@/domain/day'
import { onBackground, onForeground } from '@/lib/app-state'
import { onOutsideWrite } from '@/lib/host'
import { i18n } from '@/lib/i18n'
import { phoneSettings } from '@/lib/region'
import { commit } from '@/lib/storage/writer'
import { clearExports } from '@/stores/data-actions'
import { followClock, followOutsideChange, launch, returnToForeground } from '@/stores/lifecycle'
import { currentRecords, useTrackerStore } from '@/stores/tracker-store'

/** Midnight falls on a whole minute in every zone. */
function everyMinute(run: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>
  const wait = (): void => {
    timer = setTimeout(
      () => {
        wait()
        run()
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    )
  }
  wait()
  return () => clearTimeout(timer)
}

/** Opens the store and keeps it in step with the clock. True once there is something to draw. */
export function useLaunch(): boolean {
  const isOpen = useTrackerStore(state => state.phase !== 'starting')

  useLayoutEffect(() => {
    launch()
    // Before the screens are first drawn, so that they are drawn once.
    void i18n.changeLanguage(currentRecords().preferences.language ?? phoneSettings().language)
    clearExports().catch(console.warn)
    // Leaving is the last chance for a write that has not succeeded yet.
    const stops = [onBackground(() => commit()), onForeground(returnToForeground), everyMinute(followClock), onOutsideWrite(followOutsideChange)]
    return () => stops.forEach(stop => stop())
  }, [])

  useEffect(() => {
    if (isOpen)
      hide()
  }, [isOpen])
  return isOpen
}

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { useFonts } from 'expo-font'
import { hide } from 'expo-splash-screen'
import { useEffect } from 'react'
import { MINUTE_MS } from '@/domain/day'
import { onBackground, onForeground } from '@/lib/app-state'
import { onOutsideWrite } from '@/lib/host'
import { commit } from '@/lib/storage/writer'
import { clearExports } from '@/stores/data-actions'
import { followClock, followOutsideChange, launch, returnToForeground } from '@/stores/lifecycle'
import { useTrackerStore } from '@/stores/tracker-store'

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
  const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_700Bold })
  const isOpen = useTrackerStore(state => state.phase !== 'starting')

  useEffect(() => {
    launch()
    clearExports().catch(console.warn)
    // Leaving is the last chance for a write that has not succeeded yet.
    const stops = [onBackground(() => commit()), onForeground(returnToForeground), everyMinute(followClock), onOutsideWrite(followOutsideChange)]
    return () => stops.forEach(stop => stop())
  }, [])

  const isReady = isOpen && (hasFonts || fontError !== null)
  useEffect(() => {
    if (isReady)
      hide()
  }, [isReady])
  return isReady
}

import { onBackground, onForeground } from '@/lib/app-state'
import { useStorageHealth } from '@/lib/storage/health'
import { useTrackerStore } from '@/stores/tracker-store'

const QUIET_MS = 1000

/** Whatever goes wrong in the widget stops here. */
export async function contained(run: () => void | Promise<void>): Promise<void> {
  try {
    await run()
  }
  catch (error) {
    console.warn(error)
  }
}

/** Runs `refresh` once the app has been quiet after a change, or as it leaves. Gives a way to run it at once. */
export function followApp(refresh: () => void | Promise<void>): () => Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined

  const refreshNow = (): Promise<void> => {
    const done = contained(refresh)
    // This also drops the wait that the refresh's own changes began.
    clearTimeout(timer)
    timer = undefined
    return done
  }
  const refreshSoon = (): void => {
    clearTimeout(timer)
    timer = setTimeout(refreshNow, QUIET_MS)
  }

  useTrackerStore.subscribe(refreshSoon)
  useStorageHealth.subscribe(refreshSoon)
  // The phone's zone or language may have changed.
  onForeground(refreshSoon)
  // Timers stop in the background.
  onBackground(() => timer !== undefined && refreshNow())
  return refreshNow
}

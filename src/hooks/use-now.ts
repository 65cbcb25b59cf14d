import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

/** The time, read again every `intervalMs` and on return to the foreground, since timers stop in the background. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(() => Date.now())
  useEffect(() => {
    const update = (): void => setNow(Date.now())
    const timer = setInterval(update, intervalMs)
    const subscription = AppState.addEventListener('change', update)
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [intervalMs])
  return now
}

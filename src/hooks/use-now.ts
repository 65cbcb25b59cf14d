import { useEffect, useState } from 'react'
import { onForeground } from '@/lib/app-state'

/** The time, read again every `intervalMs` and on return to the foreground, since timers stop in the background. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(() => Date.now())
  useEffect(() => {
    const update = (): void => setNow(Date.now())
    const timer = setInterval(update, intervalMs)
    const stop = onForeground(update)
    return () => {
      clearInterval(timer)
      stop()
    }
  }, [intervalMs])
  return now
}

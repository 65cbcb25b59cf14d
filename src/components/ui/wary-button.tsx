import type { ComponentProps, ReactNode } from 'react'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { afterDelay } from '@/lib/host'
import { useGuardedSpot } from '@/stores/tap-guard'
import { Button } from './button'

const PAUSE_MS = 1500

/** For what cannot be undone. Brought up by a tap, it wakes only after a pause, and each early tap starts the pause again. */
export function WaryButton(props: ComponentProps<typeof Button>): ReactNode {
  const [isAsleep, setIsAsleep] = useState(() => useGuardedSpot.getState() !== null)
  const [earlyTaps, setEarlyTaps] = useState(0)
  useEffect(() => afterDelay(PAUSE_MS, () => setIsAsleep(false)), [earlyTaps])
  return (
    <View
      pointerEvents={isAsleep ? 'box-only' : 'auto'}
      onStartShouldSetResponder={isAsleep ? () => true : undefined}
      onResponderGrant={() => setEarlyTaps(earlyTaps + 1)}
    >
      <Button {...props} disabled={isAsleep} />
    </View>
  )
}

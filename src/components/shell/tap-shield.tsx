import type { ReactNode } from 'react'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { afterDelay } from '@/lib/host'
import { GUARD_MS, GUARD_REACH, releaseSpot, useGuardedSpot } from '@/stores/tap-guard'

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  // On Android, gestures pass through a view that has no background at all.
  shield: { position: 'absolute', width: GUARD_REACH * 2, height: GUARD_REACH * 2, backgroundColor: '#00000001' },
})

/** A browser would otherwise take the focus from a field that the first tap has just opened. */
const KEEP_FOCUS = { onMouseDown: (event: Event): void => event.preventDefault() }

/**
 * Covers the spot of the last press for a moment, above everything else. It takes a double tap's second half,
 * whatever has come under the finger since, and leaves the rest of the screen live.
 */
export function TapShield(): ReactNode {
  const spot = useGuardedSpot()
  useEffect(() => (spot ? afterDelay(GUARD_MS, releaseSpot) : undefined), [spot])
  return (
    spot && (
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
        <View testID="tap-shield" style={[styles.shield, { left: spot.x - GUARD_REACH, top: spot.y - GUARD_REACH }]} {...KEEP_FOCUS} />
      </View>
    )
  )
}

import type { GestureResponderEvent } from 'react-native'
import { create } from 'zustand'

/** How far from the first tap a double tap's second can land. */
export const GUARD_REACH = 32
export const GUARD_MS = 500

/** Where a finger has just pressed a control. `TapShield` covers the spot, and lets it go. */
export const useGuardedSpot = create<{ x: number, y: number } | null>(() => null)

/** Guards the spot of this press, or returns false if it is a second tap that came before the shield was drawn. */
export function admitPress(event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {}
  // A keyboard or a screen reader presses at no spot, and cannot stray.
  if (!x || !y)
    return true
  const spot = useGuardedSpot.getState()
  // Just inside the shield, so that rounding never refuses a tap that the shield let by.
  if (spot && Math.hypot(x - spot.x, y - spot.y) < GUARD_REACH - 2)
    return false
  useGuardedSpot.setState({ x, y }, true)
  return true
}

export function releaseSpot(): void {
  useGuardedSpot.setState(null, true)
}

import { AccessibilityInfo } from 'react-native'

export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text)
}

/** Waits for what is being said, so that a notice never cuts off the new count. */
export function announceNext(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
}

/** Calls back with the state now, and on each change. */
export function watchScreenReader(onChange: (isOn: boolean) => void): () => void {
  void AccessibilityInfo.isScreenReaderEnabled().then(onChange)
  const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', onChange)
  return () => subscription.remove()
}

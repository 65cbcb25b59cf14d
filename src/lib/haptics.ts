import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics'

// A phone with no motor rejects these, which must never get in the way of a tap.
function ignore(): void {}

export function feelPuff(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(ignore)
}

export function feelPress(): void {
  selectionAsync().catch(ignore)
}

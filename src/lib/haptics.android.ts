import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics'

// The library's impacts are long buzzes on Android. These two system ticks exist on every version.
function tick(kind: AndroidHaptics): void {
  performAndroidHapticsAsync(kind).catch(() => {})
}

export function feelPuff(): void {
  tick(AndroidHaptics.Virtual_Key)
}

export function feelPress(): void {
  tick(AndroidHaptics.Clock_Tick)
}

import { Linking } from 'react-native'

export function openPhoneSettings(): Promise<void> {
  return Linking.openSettings()
}

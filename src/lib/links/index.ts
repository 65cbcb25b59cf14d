import { Linking } from 'react-native'

export { openPhoneSettings } from './phone-settings'

function open(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  )
}

export function canCall(): Promise<boolean> {
  // Nothing is dialled: the digit only makes the link well formed.
  return Linking.canOpenURL('tel:0').catch(() => false)
}

export function callNumber(phone: string): Promise<boolean> {
  return open(`tel:${phone}`)
}

export function textNumber(phone: string): Promise<boolean> {
  return open(`sms:${phone}`)
}

export function openPage(url: string): Promise<boolean> {
  return open(url)
}

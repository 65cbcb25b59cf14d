/** A page cannot open the browser's settings, and react-native-web has no `openSettings`. */
export function openPhoneSettings(): Promise<void> {
  return Promise.resolve()
}

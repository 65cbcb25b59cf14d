import type { Language } from '@/locales/languages'
import type { ThemeChoice } from '@/theme/choices'
import { Appearance, BackHandler } from 'react-native'

/** Makes native parts, such as pickers and the tab bar, follow the app's theme. */
export function applyTheme(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice)
}

/** Native parts are given the language one by one. */
export function applyLanguage(_language: Language): void {}

/** Takes over Android's back button until the returned function is called. */
export function onBack(goBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    goBack()
    return true
  })
  return () => subscription.remove()
}

/** Nothing else writes to the store on a phone. */
export function onOutsideWrite(_reload: () => void): () => void {
  return () => {}
}

/** Calls back after `ms`, unless the returned function is called first. */
export function afterDelay(ms: number, run: () => void): () => void {
  const timer = setTimeout(run, ms)
  return () => clearTimeout(timer)
}

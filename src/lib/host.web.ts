import type { Language } from '@/locales/languages'
import type { ThemeChoice } from '@/theme/choices'

export function applyTheme(choice: ThemeChoice): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice
}

export function applyLanguage(language: Language): void {
  document.documentElement.lang = language
  // Korean otherwise breaks in the middle of a word.
  document.documentElement.style.wordBreak = 'keep-all'
}

/** Escape stands in for a phone's back button. */
export function onBack(goBack: () => void): () => void {
  const onKey = (event: KeyboardEvent): unknown => event.key === 'Escape' && goBack()
  addEventListener('keyup', onKey)
  return () => removeEventListener('keyup', onKey)
}

/** Another tab has the same store open. Its changes arrive key by key, so this waits for the last. */
export function onOutsideWrite(reload: () => void): () => void {
  let settle: ReturnType<typeof setTimeout>
  const onStorage = (): void => {
    clearTimeout(settle)
    settle = setTimeout(reload, 50)
  }
  addEventListener('storage', onStorage)
  return () => removeEventListener('storage', onStorage)
}

/** A page's timers can be held still while it takes input. An empty animation keeps real time, so the wait always ends. */
export function afterDelay(ms: number, run: () => void): () => void {
  const animation = new Animation(new KeyframeEffect(null, null, ms))
  const timer = setTimeout(run, ms)
  animation.onfinish = run
  animation.play()
  return () => {
    clearTimeout(timer)
    animation.onfinish = null
  }
}

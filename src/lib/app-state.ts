import { AppState } from 'react-native'

function onChange(isWanted: (isActive: boolean) => boolean, run: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => isWanted(state === 'active') && run())
  return () => subscription.remove()
}

export function onForeground(run: () => void): () => void {
  return onChange(isActive => isActive, run)
}

/** Android also reports this for any system dialog. */
export function onBackground(run: () => void): () => void {
  return onChange(isActive => !isActive, run)
}

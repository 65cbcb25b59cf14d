const liveRegion = document.body.appendChild(document.createElement('div'))
liveRegion.setAttribute('aria-live', 'polite')
liveRegion.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)'

export function announce(text: string): void {
  liveRegion.textContent = text
}

export function announceNext(text: string): void {
  liveRegion.replaceChildren(liveRegion.lastChild ?? '', ` ${text}`)
}

/** A browser does not say whether one is on, and react-native-web always answers yes. */
export function watchScreenReader(): () => void {
  return () => {}
}

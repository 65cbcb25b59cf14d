import type { TextStyle } from 'react-native'

const BROWSER_DEFAULT_PX = 16

/** Follows the browser's text size as a phone follows its own. */
export function textSize(size: number, line: number, maxScale: number): TextStyle {
  const scaled = (px: number): string => `min(${px / BROWSER_DEFAULT_PX}rem, ${px * maxScale}px)`
  return { fontSize: scaled(size), lineHeight: scaled(line) } as unknown as TextStyle
}

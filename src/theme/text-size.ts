import type { TextStyle } from 'react-native'

/** Phones apply the user's text size themselves, up to `maxFontSizeMultiplier`. */
export function textSize(size: number, line: number, _maxScale: number): TextStyle {
  return { fontSize: size, lineHeight: line }
}

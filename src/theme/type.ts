import type { TextStyle } from 'react-native'
import type { Language } from '@/locales/languages'
import { Platform } from 'react-native'
import fonts from '@/config/fonts.json'

export type Weight = 400 | 500 | 700

/** iOS knows a built-in font by the name inside it, and Android by its file's name. */
const FONT_NAME = Platform.OS === 'ios' ? 'postScript' : 'file'

/** `maxScale` limits how far the phone's text size setting enlarges a style that is large already. */
export const TYPE = {
  display: { size: 30, line: 38, weight: 700, maxScale: 1.2 },
  figure: { size: 22, line: 28, weight: 700, maxScale: 1.5 },
  title: { size: 18, line: 24, weight: 700, maxScale: 1.6 },
  label: { size: 16, line: 22, weight: 500, maxScale: 2 },
  body: { size: 16, line: 24, weight: 400, maxScale: 2 },
  smallLabel: { size: 14, line: 20, weight: 500, maxScale: 2 },
  small: { size: 14, line: 20, weight: 400, maxScale: 2 },
  caption: { size: 12, line: 16, weight: 500, maxScale: 2 },
} as const satisfies Record<string, { size: number, line: number, weight: Weight, maxScale: number }>

export type TypeStyle = keyof typeof TYPE

/** Inter has no Hangul, so Korean takes the system font. */
export function fontFor(weight: Weight, language: Language): TextStyle {
  return language === 'ko' ? { fontWeight: `${weight}` } : { fontFamily: fonts[weight][FONT_NAME] }
}

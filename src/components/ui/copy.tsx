import type { ReactNode } from 'react'
import type { TextProps } from 'react-native'
import type { Colors } from '@/theme/colors'
import type { TypeStyle } from '@/theme/type'
import { StyleSheet, Text } from 'react-native'
import { useLanguage } from '@/hooks/use-language'
import { useColors } from '@/hooks/use-theme'
import { textSize } from '@/theme/text-size'
import { fontFor, TYPE } from '@/theme/type'

export type Tone = keyof Pick<Colors, 'text' | 'soft' | 'accent' | 'danger' | 'onInverse' | 'onAction'>

interface CopyProps extends TextProps {
  type?: TypeStyle
  tone?: Tone
  centered?: boolean
  /** For text in a space that cannot grow. */
  maxScale?: number
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
})

export function Copy({ type = 'body', tone = 'text', centered, maxScale, style, ...props }: CopyProps): ReactNode {
  const colors = useColors()
  const language = useLanguage()
  const { size, line, weight } = TYPE[type]
  const scaleLimit = maxScale ?? TYPE[type].maxScale
  return (
    <Text
      maxFontSizeMultiplier={scaleLimit}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles.text,
        textSize(size, line, scaleLimit),
        fontFor(weight, language),
        { color: colors[tone] },
        (type === 'figure' || type === 'display') && styles.figures,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  )
}

export function Heading({ level = 2, ...props }: CopyProps & { level?: 1 | 2 }): ReactNode {
  return <Copy role="heading" aria-level={level} type={level === 1 ? 'display' : 'title'} {...props} />
}

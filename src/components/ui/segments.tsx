import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { CARD_SHADOW, RADIUS, SPACE } from '@/theme/metrics'
import { Copy } from './copy'
import { Touch } from './touch'

interface SegmentsProps<Value> {
  label: string
  options: readonly Value[]
  value: Value
  nameOf: (option: Value) => string
  onChange: (option: Value) => void
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.sheet, padding: 2 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
})

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  nameOf,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const colors = useColors()
  const chosen = { backgroundColor: colors.card, borderColor: colors.mark, boxShadow: CARD_SHADOW }
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.fill }]}>
      {options.map(option => (
        <Touch
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && chosen]}
        >
          <Copy type="smallLabel" tone={option === value ? 'text' : 'soft'} centered>
            {nameOf(option)}
          </Copy>
        </Touch>
      ))}
    </View>
  )
}

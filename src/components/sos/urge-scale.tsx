import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Chip } from '@/components/ui/chip'
import { Row } from '@/components/ui/layout'
import { URGE_LEVELS } from '@/domain/craving'

const styles = StyleSheet.create({ level: { flexGrow: 1, flexBasis: '17%', minHeight: 48, paddingHorizontal: 0 } })

export function UrgeScale({
  label,
  value,
  onChange,
}: {
  label: string
  value: number | null
  onChange: (level: number) => void
}): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {URGE_LEVELS.map(level => (
        <Chip
          key={level}
          role="radio"
          label={String(level)}
          selected={level === value}
          onPress={() => onChange(level)}
          style={styles.level}
        />
      ))}
    </Row>
  )
}

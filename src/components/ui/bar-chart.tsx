import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { RADIUS, SPACE } from '@/theme/metrics'
import { Copy } from './copy'

export interface Bar {
  key: number
  /** Null is no data, which is drawn as an outline and never as zero. */
  value: number | null
  /** Drawn as a line across the bar. A bar above it turns neutral. */
  limit?: number
  top?: string
  bottom?: string
}

const HEIGHT = 112

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', justifyContent: 'center' },
  slot: { flex: 1, maxWidth: 64, alignItems: 'center', gap: SPACE.xs },
  plot: { height: HEIGHT, width: '100%', alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '56%', minHeight: 2, borderRadius: RADIUS.bar },
  noData: { borderWidth: 1, borderStyle: 'dashed' },
  limit: { position: 'absolute', width: '84%', height: 2, borderRadius: 1 },
})

/** `description` says in words all that the bars show. */
export function BarChart({ bars, description }: { bars: Bar[], description: string }): ReactNode {
  const colors = useColors()
  const highest = Math.max(1, ...bars.flatMap(({ value, limit }) => [value ?? 0, limit ?? 0]))
  const heightOf = (value: number): number => (value / highest) * (HEIGHT - 2)
  const lookOf = ({ value, limit = Infinity }: Bar): object =>
    value === null
      ? [styles.noData, { height: heightOf(Math.min(limit, highest)), borderColor: colors.mark }]
      : { height: heightOf(value), backgroundColor: value > limit ? colors.mark : colors.ringTo }

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {bars.map(bar => (
        <View key={bar.key} style={styles.slot}>
          {bar.top !== undefined && (
            <Copy type="caption" maxScale={1}>
              {bar.top}
            </Copy>
          )}
          <View style={styles.plot}>
            <View style={[styles.bar, lookOf(bar)]} />
            {bar.limit !== undefined && (
              <View style={[styles.limit, { bottom: heightOf(bar.limit), backgroundColor: colors.text }]} />
            )}
          </View>
          {bar.bottom !== undefined && (
            <Copy type="caption" tone="soft" maxScale={1}>
              {bar.bottom}
            </Copy>
          )}
        </View>
      ))}
    </View>
  )
}

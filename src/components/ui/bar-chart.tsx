import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useFormat } from '@/hooks/use-language'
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

interface BarChartProps {
  bars: Bar[]
  /** Says in words all that the bars show. */
  description: string
  /** Draws a line at the top of the scale, with its value. */
  scale?: boolean
  /** The top of the scale, which no limit passes. A bar above it is drawn with a break. */
  ceiling?: number
}

const HEIGHT = 112
const LINE = 2
const FIGURE_HEIGHT = 22
/** More bars than this are so thin that dashed outlines run together. */
const CROWDED = 14

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', justifyContent: 'center' },
  slot: { flex: 1, maxWidth: 64, alignItems: 'center', gap: SPACE.xs },
  plot: { height: HEIGHT, width: '100%', alignItems: 'center', justifyContent: 'flex-end' },
  underFigure: { marginTop: FIGURE_HEIGHT },
  figure: { position: 'absolute' },
  bar: { width: '56%', minHeight: LINE, borderRadius: RADIUS.bar },
  noData: { minHeight: 8, borderWidth: 1, borderStyle: 'dashed' },
  thinNoData: { borderStyle: 'solid', opacity: 0.35 },
  limit: { position: 'absolute', width: '84%', height: LINE, borderRadius: 1 },
  break: { position: 'absolute', top: 10, width: '84%', height: 5, transform: [{ rotate: '-12deg' }] },
  gridline: { position: 'absolute', top: LINE - 1, width: '100%', height: 1 },
})

interface PlotProps {
  bar: Bar
  highest: number
  hasGridline?: boolean
  isThin: boolean
}

/** It sits on its bar, and above the limit's line only where the two would touch. */
function Figure({ text, barTop, lineAt }: { text: string | undefined, barTop: number, lineAt: number }): ReactNode {
  const bottom = (lineAt < barTop + FIGURE_HEIGHT ? Math.max(barTop, lineAt) : barTop) + SPACE.xs
  return text !== undefined && <Copy testID="bar-figure" type="caption" maxScale={1} style={[styles.figure, { bottom }]}>{text}</Copy>
}

function Plot({ bar: { value, limit, top }, highest, hasGridline, isThin }: PlotProps): ReactNode {
  const colors = useColors()
  const heightOf = (figure: number): number => Math.min(1, figure / highest) * (HEIGHT - LINE)
  const height = heightOf(value ?? limit ?? highest)
  const look = value === null
    ? [styles.noData, isThin && styles.thinNoData, { borderColor: colors.mark }]
    : { backgroundColor: value > (limit ?? Infinity) ? colors.mark : colors.ringTo }
  return (
    <View style={styles.plot}>
      <Figure text={top} barTop={height} lineAt={heightOf(limit ?? 0)} />
      {hasGridline && <View style={[styles.gridline, { backgroundColor: colors.border }]} />}
      <View testID="bar" style={[styles.bar, { height }, look]} />
      {Number(value) > highest && <View testID="bar-break" style={[styles.break, { backgroundColor: colors.card }]} />}
      {limit !== undefined && <View style={[styles.limit, { bottom: heightOf(limit), backgroundColor: colors.text }]} />}
    </View>
  )
}

export function BarChart({ bars, description, scale, ceiling }: BarChartProps): ReactNode {
  const format = useFormat()
  const highest = ceiling ?? Math.ceil(Math.max(1, ...bars.flatMap(({ value, limit }) => [value ?? 0, limit ?? 0])))
  return (
    <View accessible role="img" aria-label={description}>
      {scale && <Copy testID="chart-scale" type="caption" tone="soft" maxScale={1}>{format.number(highest)}</Copy>}
      <View style={styles.chart}>
        {bars.map(bar => (
          <View key={bar.key} style={[styles.slot, bar.top !== undefined && styles.underFigure]}>
            <Plot bar={bar} highest={highest} hasGridline={scale} isThin={bars.length > CROWDED} />
            {bar.bottom !== undefined && <Copy type="caption" tone="soft" maxScale={1}>{bar.bottom}</Copy>}
          </View>
        ))}
      </View>
    </View>
  )
}

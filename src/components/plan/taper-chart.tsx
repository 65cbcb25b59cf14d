import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useColors } from '@/hooks/use-theme'

interface TaperChartProps {
  /** One for each week. Hold weeks show as longer steps. */
  budgets: number[]
  /** The weeks that the width stands for, so that charts can share a scale. */
  weeks?: number
  height: number
}

const INSET = 2

/** Decoration: the sentence beside it gives the figures. */
export function TaperChart({ budgets, weeks = budgets.length, height }: TaperChartProps): ReactNode {
  const colors = useColors()
  const highest = Math.max(1, ...budgets)
  const y = (budget: number): number => height - INSET - (budget / highest) * (height - 2 * INSET)
  const steps = `M0 ${y(budgets[0] ?? 0)}${budgets.map((budget, position) => `V${y(budget)}H${position + 1}`).join('')}`
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox={`0 0 ${weeks} ${height}`} preserveAspectRatio="none">
        <Path d={`${steps}V${height}H0Z`} fill={colors.ringTo} fillOpacity={0.16} />
        <Path
          d={steps}
          fill="none"
          stroke={colors.ringTo}
          strokeWidth={2}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  )
}

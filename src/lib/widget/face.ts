import type { WidgetFigures } from '@/domain/widget'
import type { Colors } from '@/theme/colors'

export type WidgetColors = Pick<Colors, 'card' | 'fill' | 'mark' | 'text' | 'soft' | 'action' | 'onAction' | 'ringTo'>

/** All that a widget is told. On iOS it is stored as a property list, which cannot hold null or undefined. */
export interface WidgetFace {
  /** Opens Today. */
  link: string
  /** For the phone's light and dark modes. They are the same if the user chose a theme. */
  colors: Record<'light' | 'dark', WidgetColors>
  texts: Record<'today' | 'ofBudget' | 'spokenBudget' | 'add' | 'start', string>
  /** Absent until the plan is set up. */
  figures?: WidgetFigures
}

import type { WidgetFace } from './face'
import type { WidgetPress } from '@/domain/widget'
import { requireNativeModule } from 'expo'
import widget from '@/config/widget.json'

export interface TimelineProps extends WidgetFace {
  hasButton: boolean
  /** What was pressed while this entry showed. The widget adds to it, and only the app empties it. */
  presses: WidgetPress[]
}

export interface TimelineEntry {
  timestamp: number
  props: TimelineProps
}

export interface Timeline {
  /** Every entry, past ones included. */
  getTimeline: () => TimelineEntry[]
  /** Overwrites every entry, with no lock against the widget. */
  updateTimeline: (entries: TimelineEntry[]) => void
}

interface WidgetsModule {
  Widget: new (name: string, layout: unknown) => Timeline
}

/**
 * The native object behind expo-widgets' `createWidget`. That wrapper puts the read behind a promise,
 * which would let a week close before its presses are in.
 */
export function openTimeline(layout: unknown): Timeline {
  const { Widget } = requireNativeModule<WidgetsModule>('ExpoWidgets')
  return new Widget(widget.name, layout)
}

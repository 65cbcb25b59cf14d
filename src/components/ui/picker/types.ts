import type { Day, WallTime } from '@/domain/day'

export interface PickerProps {
  mode: 'date' | 'time'
  label: string
  value: WallTime
  /** The days that can be picked. Not every platform enforces them, so the rule checks again. */
  days?: { min: Day, max: Day }
  onChange: (value: WallTime) => void
}

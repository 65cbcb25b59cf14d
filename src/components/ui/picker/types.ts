import type { Day } from '@/domain/day'

/** What a calendar and a wall clock show. */
export interface PickerValue {
  day: Day
  minute: number
}

export interface PickerProps {
  mode: 'date' | 'time'
  label: string
  value: PickerValue
  /** The days that can be picked. Not every platform enforces them, so the rule checks again. */
  days?: { min: Day, max: Day }
  onChange: (value: PickerValue) => void
}

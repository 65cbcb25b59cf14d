import type { PickerProps } from './types'
import { wallStamp, wallTimeOf } from '@/domain/day'

const LAST_MINUTE = 24 * 60 - 1

interface NativeOptions extends Pick<PickerProps, 'mode'> {
  value: Date
  timeZoneName: string
  minimumDate?: Date
  maximumDate?: Date
  onValueChange: (event: unknown, date: Date) => void
}

/** The picker runs in UTC on wall-clock values, so neither a trip nor Hermes' stale zone can shift them. */
export function nativeOptions({ mode, value, days, onChange }: PickerProps): NativeOptions {
  return {
    mode,
    value: new Date(wallStamp(value)),
    timeZoneName: 'UTC',
    minimumDate: days && new Date(wallStamp({ day: days.min, minute: 0 })),
    maximumDate: days && new Date(wallStamp({ day: days.max, minute: LAST_MINUTE })),
    onValueChange: (_event, date) => {
      const { day, minute } = wallTimeOf({ at: date.getTime(), offset: 0 })
      onChange(mode === 'date' ? { ...value, day } : { ...value, minute })
    },
  }
}

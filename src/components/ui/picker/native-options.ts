import type { PickerProps, PickerValue } from './types'
import type { Day } from '@/domain/day'
import { DAY_MS, MINUTE_MS } from '@/domain/day'

const LAST_MINUTE = 24 * 60 - 1

interface NativeOptions extends Pick<PickerProps, 'mode'> {
  value: Date
  timeZoneName: string
  minimumDate?: Date
  maximumDate?: Date
  onValueChange: (event: unknown, date: Date) => void
}

function asUtc({ day, minute }: PickerValue): Date {
  return new Date(day * DAY_MS + minute * MINUTE_MS)
}

/** The picker runs in UTC on wall-clock values, so neither a trip nor Hermes' stale zone can shift them. */
export function nativeOptions({ mode, value, days, onChange }: PickerProps): NativeOptions {
  return {
    mode,
    value: asUtc(value),
    timeZoneName: 'UTC',
    minimumDate: days && asUtc({ day: days.min, minute: 0 }),
    maximumDate: days && asUtc({ day: days.max, minute: LAST_MINUTE }),
    onValueChange: (_event, date) => {
      const day = Math.floor(date.getTime() / DAY_MS) as Day
      const minute = date.getUTCHours() * 60 + date.getUTCMinutes()
      onChange(mode === 'date' ? { ...value, day } : { ...value, minute })
    },
  }
}

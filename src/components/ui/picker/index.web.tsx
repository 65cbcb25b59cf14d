import type { ReactNode } from 'react'
import type { PickerProps } from './types'
import { clockText, dayFromIso, isoDate, minuteFromClockText } from '@/domain/day'
import { useColors } from '@/hooks/use-theme'
import { MIN_TARGET, RADIUS, SPACE } from '@/theme/metrics'

/** The native picker draws nothing in a browser, which has its own. */
export function Picker({ mode, label, value, days, onChange }: PickerProps): ReactNode {
  const colors = useColors()
  const shown = mode === 'date' ? isoDate(value.day) : clockText(value.minute)
  const change = (text: string): void =>
    onChange(mode === 'date' ? { ...value, day: dayFromIso(text) } : { ...value, minute: minuteFromClockText(text) })
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={shown}
      min={days && isoDate(days.min)}
      max={days && isoDate(days.max)}
      // It is empty while half typed, and goes back to the value in force if it is left so.
      onChange={({ target }) => /^(?:\d{4}-|\d\d:)/.test(target.value) && change(target.value)}
      onBlur={({ target }) => (target.value = shown)}
      style={{
        minHeight: MIN_TARGET,
        maxWidth: '100%',
        boxSizing: 'border-box',
        padding: `0 ${SPACE.sm}px`,
        border: 0,
        borderRadius: RADIUS.tile,
        font: '1rem Inter_500Medium, sans-serif',
        color: colors.text,
        background: colors.fill,
      }}
    />
  )
}

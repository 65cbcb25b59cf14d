import type { AndroidNativeProps } from '@react-native-community/datetimepicker'
import type { ReactNode } from 'react'
import type { PickerProps } from './types'
import type { Day } from '@/domain/day'
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Button } from '@/components/ui/button'
import { DAY_MS, MINUTE_MS } from '@/domain/day'
import { useFormat } from '@/hooks/use-language'
import { offsetAt } from '@/lib/clock'
import { nativeOptions } from './native-options'

function localNoon(day: Day): Date {
  const noon = (day + 0.5) * DAY_MS
  return new Date(noon - offsetAt(noon) * MINUTE_MS)
}

/** The date dialog reads its limits in the phone's zone whichever it is given, so it runs in that zone throughout. */
function dateOptions({ value, days, onChange }: PickerProps): AndroidNativeProps {
  return {
    mode: 'date',
    value: localNoon(value.day),
    minimumDate: days && localNoon(days.min),
    maximumDate: days && localNoon(days.max),
    onValueChange: (_event, date) => {
      const at = date.getTime()
      onChange({ ...value, day: Math.floor((at + offsetAt(at) * MINUTE_MS) / DAY_MS) as Day })
    },
  }
}

export function Picker(props: PickerProps): ReactNode {
  const format = useFormat()
  const isDate = props.mode === 'date'
  const shown = isDate ? format.dayAndDate(props.value.day) : format.time(props.value.minute)
  const open = (): void =>
    DateTimePickerAndroid.open(isDate ? dateOptions(props) : { ...nativeOptions(props), is24Hour: format.uses24Hours() })
  return <Button label={shown} aria-label={`${props.label}, ${shown}`} look="secondary" onPress={open} />
}

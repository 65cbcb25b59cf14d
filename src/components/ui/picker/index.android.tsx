import type { ReactNode } from 'react'
import type { PickerProps } from './types'
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Button } from '@/components/ui/button'
import { useFormat } from '@/hooks/use-language'
import { nativeOptions } from './native-options'

export function Picker(props: PickerProps): ReactNode {
  const format = useFormat()
  const shown = props.mode === 'date' ? format.dayAndDate(props.value.day) : format.time(props.value.minute)
  const open = (): void => DateTimePickerAndroid.open({ ...nativeOptions(props), is24Hour: format.uses24Hours() })
  return <Button label={shown} aria-label={`${props.label}, ${shown}`} look="secondary" onPress={open} />
}

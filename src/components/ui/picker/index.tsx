import type { ReactNode } from 'react'
import type { PickerProps } from './types'
import DateTimePicker from '@react-native-community/datetimepicker'
import { use } from 'react'
import { useFormat } from '@/hooks/use-language'
import { IsDarkContext } from '@/hooks/use-theme'
import { nativeOptions } from './native-options'

export function Picker(props: PickerProps): ReactNode {
  const format = useFormat()
  // A locale replaces the phone's own, so it has to carry the phone's choice of clock.
  const locale = `${format.locale.replace('-', '_')}@hours=${format.uses24Hours() ? 'h23' : 'h12'}`
  const themeVariant = use(IsDarkContext) ? 'dark' : 'light'
  return (
    <DateTimePicker
      {...nativeOptions(props)}
      aria-label={props.label}
      display="compact"
      locale={locale}
      themeVariant={themeVariant}
    />
  )
}

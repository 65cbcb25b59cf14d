import type { ReactNode } from 'react'
import type { PickerProps } from './types'
import DateTimePicker from '@react-native-community/datetimepicker'
import { use } from 'react'
import { useLanguage } from '@/hooks/use-language'
import { IsDarkContext } from '@/hooks/use-theme'
import { nativeOptions } from './native-options'

export function Picker(props: PickerProps): ReactNode {
  const language = useLanguage()
  const themeVariant = use(IsDarkContext) ? 'dark' : 'light'
  return (
    <DateTimePicker
      {...nativeOptions(props)}
      aria-label={props.label}
      display="compact"
      locale={language}
      themeVariant={themeVariant}
    />
  )
}

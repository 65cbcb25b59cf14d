import type { ComponentProps, ReactNode } from 'react'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { ListRow } from './list'

/** A row that is on or off, or with `role="radio"` one of a set. */
export function CheckRow({ checked, ...props }: ComponentProps<typeof ListRow> & { checked: boolean }): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      tone={checked ? 'accent' : 'text'}
      endIcon={checked ? CircleCheck : Circle}
      {...props}
    />
  )
}

import type { ReactElement } from 'react'
import { create } from 'zustand'
import { closeTagWindow } from './log-session'
import { setToastAside } from './toast-store'

/** `serial` makes each opening start with fresh state, even straight after another. */
export const useSheet = create<{ sheet: ReactElement | null, serial: number }>(() => ({ sheet: null, serial: 0 }))

export function openSheet(sheet: ReactElement): void {
  closeTagWindow()
  setToastAside()
  useSheet.setState(({ serial }) => ({ sheet, serial: serial + 1 }))
}

export function closeSheet(): void {
  useSheet.setState({ sheet: null })
}

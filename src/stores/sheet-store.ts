import type { ReactElement } from 'react'
import { create } from 'zustand'
import { closeTagWindow } from './log-session'
import { hideToast, useToast } from './toast-store'

/** `serial` makes each opening start with fresh state, even straight after another. */
export const useSheet = create<{ sheet: ReactElement | null, serial: number }>(() => ({ sheet: null, serial: 0 }))

export function openSheet(sheet: ReactElement): void {
  closeTagWindow()
  // A notice waits while a sheet is open. One with no action would only come back out of date.
  if (!useToast.getState().toast?.action)
    hideToast()
  useSheet.setState(({ serial }) => ({ sheet, serial: serial + 1 }))
}

export function closeSheet(): void {
  useSheet.setState({ sheet: null })
}

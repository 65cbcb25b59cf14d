import { create } from 'zustand'
import { closeTagWindow } from './log-session'

export interface Toast {
  text: string
  /** What it says after it was set aside, if `text` has a figure that may have changed by then. */
  laterText?: string
  action?: { label: string, run: () => void }
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }))

/** On Today it shows where the chips do, and the later of the two has the place. */
export function showToast(toast: Toast): void {
  closeTagWindow()
  useToast.setState({ toast })
}

export function hideToast(): void {
  useToast.setState({ toast: null })
}

/** For a sheet or the chips, which a toast waits for. One with no action would only come back out of date. */
export function setToastAside(): void {
  const { toast } = useToast.getState()
  if (toast && !toast.action)
    hideToast()
  else if (toast?.laterText)
    useToast.setState({ toast: { text: toast.laterText, action: toast.action } })
}

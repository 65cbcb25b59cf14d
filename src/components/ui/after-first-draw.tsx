import type { ReactNode } from 'react'
import { useDeferredValue } from 'react'

/** Draws its children straight after the rest of the screen, in work that a tap can interrupt. */
export function AfterFirstDraw({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children
}

import type { Colors } from '@/theme/colors'
import { createContext, use } from 'react'
import { DARK, LIGHT } from '@/theme/colors'

export const IsDarkContext = createContext(false)

export function useColors(): Colors {
  return use(IsDarkContext) ? DARK : LIGHT
}

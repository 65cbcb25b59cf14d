import type { ReactNode } from 'react'
import { createContext } from 'react'

/** The app's notices, for which every page makes room. */
export const NoticeSlotContext = createContext<ReactNode>(null)

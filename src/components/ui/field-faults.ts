import { createContext } from 'react'

export interface FieldFault {
  label: string
  isEmpty: boolean
}

/** Tells the form about a refused field, until the returned function is called. */
export const ReportFaultContext = createContext<((fault: FieldFault) => () => void) | null>(null)

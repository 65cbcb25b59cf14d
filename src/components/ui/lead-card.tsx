import type { ReactNode } from 'react'
import { Card } from './card'
import { Copy } from './copy'
import { Column } from './layout'

interface LeadCardProps {
  label: string
  figure: number
  testID: string
  children: ReactNode
}

/** The figure that a screen is about, with what explains it. */
export function LeadCard({ label, figure, testID, children }: LeadCardProps): ReactNode {
  return (
    <Card featured>
      <Column accessible>
        <Copy type="smallLabel" tone="soft">
          {label}
        </Copy>
        <Copy type="display" testID={testID}>
          {figure}
        </Copy>
      </Column>
      {children}
    </Card>
  )
}

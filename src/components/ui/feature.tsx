import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { Copy } from './copy'
import { IconDisc } from './icon'
import { Column, Row } from './layout'

export function Feature({ icon, title, body }: { icon: LucideIcon, title: string, body: string }): ReactNode {
  return (
    <Row accessible gap="md">
      <IconDisc shape={icon} tone="accent" />
      <Column fill>
        <Copy type="label">{title}</Copy>
        <Copy type="small" tone="soft">
          {body}
        </Copy>
      </Column>
    </Row>
  )
}

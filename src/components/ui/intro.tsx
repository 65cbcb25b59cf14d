import type { ReactNode } from 'react'
import { Copy, Heading } from './copy'
import { Column } from './layout'

export function Intro({ title, body }: { title: string, body?: string }): ReactNode {
  return (
    <Column gap="sm">
      <Heading level={1}>{title}</Heading>
      {body !== undefined && <Copy tone="soft">{body}</Copy>}
    </Column>
  )
}

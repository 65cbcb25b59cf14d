import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACE } from '@/theme/metrics'
import { Button } from './button'
import { Copy } from './copy'
import { IconDisc } from './icon'
import { Column } from './layout'

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  body: string
  action?: { label: string, run: () => void }
}

const styles = StyleSheet.create({ frame: { paddingVertical: SPACE.xl, paddingHorizontal: SPACE.sm } })

export function EmptyState({ icon, title, body, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" centered style={styles.frame}>
      <Column gap="sm" centered>
        <IconDisc shape={icon} size={56} />
        <Copy type="label" centered>
          {title}
        </Copy>
        <Copy type="small" tone="soft" centered>
          {body}
        </Copy>
      </Column>
      {action && <Button label={action.label} onPress={action.run} />}
    </Column>
  )
}

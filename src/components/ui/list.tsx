import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import type { Tone } from './copy'
import type { TouchProps } from './touch'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { SPACE } from '@/theme/metrics'
import { Card } from './card'
import { Copy, Heading } from './copy'
import { Icon } from './icon'
import { Column, Row } from './layout'
import { Touch } from './touch'

interface ListRowProps extends Partial<TouchProps> {
  label: string
  icon?: LucideIcon
  value?: string
  detail?: string
  tone?: Tone
  /** Replaces the chevron. */
  endIcon?: LucideIcon
}

const styles = StyleSheet.create({
  title: { marginLeft: SPACE.sm },
  card: { paddingVertical: 0, gap: 0 },
  // Every row has a line above it, and the first one's is clipped away.
  clip: { overflow: 'hidden' },
  rows: { marginTop: -1 },
  row: { minHeight: 52, paddingVertical: SPACE.md, borderTopWidth: 1, justifyContent: 'center' },
  line: { rowGap: 0 },
})

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Heading type="smallLabel" tone="soft" style={styles.title}>
      {children}
    </Heading>
  )
}

export function List({ title, children }: { title?: string, children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card style={styles.card}>
        <View style={styles.clip}>
          <View style={styles.rows}>{children}</View>
        </View>
      </Card>
    </Column>
  )
}

export function ListRow({
  label,
  icon,
  value,
  detail,
  tone,
  endIcon = ChevronRight,
  onPress,
  children,
  ...props
}: ListRowProps): ReactNode {
  const colors = useColors()
  const style = [styles.row, { borderTopColor: colors.border }]
  const content = (
    <Row gap="md">
      {icon && <Icon shape={icon} tone={tone} />}
      <Column fill>
        <Row wrap spread style={styles.line}>
          <Copy type="label" tone={tone} maxScale={1.5}>
            {label}
          </Copy>
          {value
            ? (
                <Copy type="small" tone="soft">
                  {value}
                </Copy>
              )
            : null}
        </Row>
        {detail
          ? (
              <Copy type="small" tone="soft">
                {detail}
              </Copy>
            )
          : null}
      </Column>
      {children}
      {onPress && <Icon shape={endIcon} tone={tone === 'accent' ? tone : 'soft'} size={18} />}
    </Row>
  )
  return onPress
    ? (
        <Touch onPress={onPress} style={style} {...props}>
          {content}
        </Touch>
      )
    : (
        <View style={style} testID={props.testID}>
          {content}
        </View>
      )
}

import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import type { TouchProps } from '@/components/ui/touch'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Copy } from '@/components/ui/copy'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Touch } from '@/components/ui/touch'
import { useColors } from '@/hooks/use-theme'
import { RADIUS, SPACE } from '@/theme/metrics'

interface HistoryLineProps extends TouchProps {
  when: string
  puffs: number
  tags: string | null
  isLast: boolean
  isIndented?: boolean
  endIcon?: LucideIcon
  /** A second control, beside the line's own. */
  children?: ReactNode
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderTopWidth: 0 },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  line: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  indented: { paddingLeft: 2 * SPACE.lg },
  texts: { rowGap: 0 },
  time: { minWidth: 72, fontVariant: ['tabular-nums'] },
  count: { flexGrow: 1 },
})

export function HistoryLine({ when, puffs, tags, isLast, isIndented, endIcon = ChevronRight, children, ...touch }: HistoryLineProps): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <View style={[styles.frame, isLast && styles.last, { backgroundColor: isIndented ? colors.page : colors.card, borderColor: colors.border }]}>
      <Touch style={[styles.line, isIndented && styles.indented, children !== undefined && { paddingRight: 0 }]} {...touch}>
        <Row fill wrap style={styles.texts}>
          <Copy type="small" tone="soft" style={styles.time}>{when}</Copy>
          <Copy type="smallLabel" style={styles.count}>{t('common.puffs', { count: puffs })}</Copy>
          {tags !== null && <Copy type="small" tone="accent">{tags}</Copy>}
        </Row>
        <Icon shape={endIcon} tone="soft" size={18} />
      </Touch>
      {children}
    </View>
  )
}

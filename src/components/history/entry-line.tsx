import type { ReactNode } from 'react'
import type { EntryRow } from '@/domain/history'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { EntrySheet } from '@/components/logging/entry-sheet'
import { Copy } from '@/components/ui/copy'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Touch } from '@/components/ui/touch'
import { wallTimeOf } from '@/domain/day'
import { useFormat } from '@/hooks/use-language'
import { useColors } from '@/hooks/use-theme'
import { useTriggerName } from '@/hooks/use-trigger-name'
import { openSheet } from '@/stores/sheet-store'
import { RADIUS, SPACE } from '@/theme/metrics'

const styles = StyleSheet.create({
  line: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  time: { minWidth: 72, fontVariant: ['tabular-nums'] },
  count: { flexGrow: 1 },
})

export function EntryLine({ row: { day, entry, isLast } }: { row: EntryRow }): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const format = useFormat()
  const nameOf = useTriggerName()
  return (
    <Touch
      testID="history-entry"
      onPress={() => openSheet(<EntrySheet day={day} entry={entry} />)}
      style={[styles.line, isLast && styles.last, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Row fill wrap>
        <Copy type="small" tone="soft" style={styles.time}>
          {entry.kind === 'total' ? t('history.dayTotal') : format.time(wallTimeOf(entry).minute)}
        </Copy>
        <Copy type="smallLabel" style={styles.count}>
          {t('common.puffs', { count: entry.count })}
        </Copy>
        {entry.triggerId !== null && (
          <Copy type="small" tone="accent">
            {nameOf(entry.triggerId)}
          </Copy>
        )}
      </Row>
      <Icon shape={ChevronRight} tone="soft" size={18} />
    </Touch>
  )
}

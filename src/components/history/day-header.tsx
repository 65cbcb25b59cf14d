import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import type { DayRow } from '@/domain/history'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { DaySheet } from '@/components/logging/day-sheet'
import { IconButton } from '@/components/ui/button'
import { Copy, Heading } from '@/components/ui/copy'
import { Meter } from '@/components/ui/figures'
import { Column, Row } from '@/components/ui/layout'
import { useDayName } from '@/hooks/use-day-name'
import { useColors } from '@/hooks/use-theme'
import { openSheet } from '@/stores/sheet-store'
import { RADIUS, SPACE } from '@/theme/metrics'

const styles = StyleSheet.create({
  header: {
    marginTop: SPACE.md,
    padding: SPACE.lg,
    paddingTop: SPACE.md,
    gap: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  open: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  pinned: { paddingHorizontal: 2 * SPACE.lg, paddingVertical: SPACE.sm, rowGap: 0, borderBottomWidth: 1 },
  buttons: { marginRight: -SPACE.md },
})

function describe({ stat: { total, state }, mark, budget }: DayRow, t: TFunction): string {
  if (state === 'unknown')
    return t('common.noData')
  const notes = mark ? [t(`day.${mark}`)] : state === 'opened' ? [t('day.opened')] : []
  const figures
    = budget === null ? [t('common.puffs', { count: total }), t('day.outsidePlan')] : [t('day.ofBudget', { total, budget })]
  return [...figures, ...notes].join(' · ')
}

/** Says which day the rows in view belong to. A screen reader has met the header itself. */
export function PinnedDayHeader({ row }: { row: DayRow }): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const dayName = useDayName()
  return (
    <Row testID="history-pinned-day" aria-hidden wrap spread style={[styles.pinned, { backgroundColor: colors.page, borderColor: colors.border }]}>
      <Copy type="label" maxScale={1.5}>{dayName(row.day)}</Copy>
      <Copy type="small" tone="soft" maxScale={1.5}>{describe(row, t)}</Copy>
    </Row>
  )
}

export function DayHeader({ row, onFold }: { row: DayRow, onFold: () => void }): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const day = useDayName()(row.day)
  const {
    stat: { total },
    budget,
    isFolded,
  } = row
  return (
    <View
      testID="history-day"
      style={[styles.header, total > 0 && !isFolded && styles.open, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Row gap="xs" style={styles.buttons}>
        <Column fill>
          <Heading type="label">{day}</Heading>
          <Copy type="small" tone="soft">
            {describe(row, t)}
          </Copy>
        </Column>
        <IconButton
          plain
          icon={Pencil}
          label={`${t('day.edit')}: ${day}`}
          onPress={() => openSheet(<DaySheet day={row.day} />)}
        />
        {total > 0 && (
          <IconButton
            plain
            icon={isFolded ? ChevronDown : ChevronUp}
            label={t(isFolded ? 'history.unfold' : 'history.fold', { day })}
            onPress={onFold}
          />
        )}
      </Row>
      {total > 0 && budget !== null && <Meter share={total / budget} neutral={total > budget} />}
    </View>
  )
}

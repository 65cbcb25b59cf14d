import type { ReactNode } from 'react'
import type { Review, ReviewedDay } from '@/domain/review'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Copy } from '@/components/ui/copy'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { Touch } from '@/components/ui/touch'
import { isConfirmed } from '@/domain/day-stat'
import { useFormat } from '@/hooks/use-language'
import { useColors } from '@/hooks/use-theme'
import { openSheet } from '@/stores/sheet-store'
import { RADIUS, SPACE } from '@/theme/metrics'
import { ReviewDaySheet } from './review-sheets'

/** One very heavy day must not shrink the others to nothing. */
const MOST_OF_BUDGET = 1.5

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md, borderTopWidth: 1 },
  line: { rowGap: 0 },
  track: { height: 8, marginVertical: SPACE.xs, borderRadius: RADIUS.pill },
  outline: { borderWidth: 1, borderStyle: 'dashed' },
  level: { height: '100%', borderRadius: RADIUS.pill },
  limit: { position: 'absolute', top: -3, width: 2, height: 14, marginLeft: -2, borderRadius: 1 },
})

/** Blue within the budget, grey past its mark, and an outline where nothing is known. The text beside it gives the figures. */
function DayBar({ day, scale }: { day: ReviewedDay, scale: number }): ReactNode {
  const colors = useColors()
  const share = (puffs: number): `${number}%` => `${Math.min(1, puffs / scale) * 100}%`
  if (!isConfirmed(day))
    return <View aria-hidden style={[styles.track, styles.outline, { borderColor: colors.mark }]} />
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.fill }]}>
      <View style={[styles.level, { width: share(day.total), backgroundColor: day.verdict === 'over' ? colors.mark : colors.ringTo }]} />
      {day.budget > 0 && <View style={[styles.limit, { left: share(day.budget), backgroundColor: colors.text }]} />}
    </View>
  )
}

export function ReviewDays({ review: { week, days } }: { review: Review }): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const format = useFormat()
  const scale = Math.max(1, ...days.map(day => Math.min(Math.max(day.budget, isConfirmed(day) ? day.total : 0), day.budget * MOST_OF_BUDGET)))
  return (
    <List title={t('review.days')}>
      {days.map((day) => {
        const { total, budget, verdict } = day
        const note = t(`review.verdict.${verdict}`, { puffs: total - budget })
        return (
          <Touch key={day.day} testID="review-day" style={[styles.row, { borderTopColor: colors.border }]} onPress={() => openSheet(<ReviewDaySheet week={week} day={day} />)}>
            <Row gap="md">
              <Column fill gap="xs">
                <Row wrap spread style={styles.line}>
                  <Copy type="smallLabel">{format.dayAndDate(day.day)}</Copy>
                  {(isConfirmed(day) || total > 0) && <Copy type="smallLabel" tone={isConfirmed(day) ? 'text' : 'soft'}>{t('day.ofBudget', { total, budget })}</Copy>}
                </Row>
                <DayBar day={day} scale={scale} />
                <Copy type="caption" tone={verdict === 'light' ? 'accent' : 'soft'}>
                  {day.isBeforeChoice ? `${note} · ${t('review.beforeChoice')}` : note}
                </Copy>
              </Column>
              <Icon shape={ChevronRight} tone="soft" size={18} />
            </Row>
          </Touch>
        )
      })}
    </List>
  )
}

import type { ReactNode } from 'react'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Copy } from '@/components/ui/copy'
import { Icon } from '@/components/ui/icon'
import { Touch } from '@/components/ui/touch'
import { todayBudget } from '@/domain/tracker'
import { kindOf } from '@/domain/week'
import { useColors } from '@/hooks/use-theme'
import { useTrackerPart } from '@/hooks/use-tracker'
import { RADIUS, SPACE } from '@/theme/metrics'

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  narrow: { paddingLeft: SPACE.md, paddingRight: SPACE.xs, borderRadius: RADIUS.card },
})

/** A narrow one gives each part of its text a line, in place of breaking in the middle of one. */
export function WeekBanner({ isNarrow }: { isNarrow: boolean }): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const week = useTrackerPart(tracker => tracker.week)
  const budget = useTrackerPart(todayBudget)
  const text = t(`today.banner.${kindOf(week)}`, { index: week.index, budget })
  const [title, ...details] = text.split(' · ')
  return (
    <Touch
      testID="week-banner"
      accessibilityHint={t('today.bannerHint')}
      onPress={() => router.navigate('/plan')}
      style={[styles.banner, isNarrow && styles.narrow, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Copy type="smallLabel" centered={!isNarrow} maxScale={1.5}>
        {isNarrow ? title : text}
        {isNarrow && <Copy type="caption" tone="soft" maxScale={1.5}>{`\n${details.join('\n')}`}</Copy>}
      </Copy>
      <Icon shape={ChevronRight} tone="soft" size={16} />
    </Touch>
  )
}

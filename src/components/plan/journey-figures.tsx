import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Copy } from '@/components/ui/copy'
import { Column, Row } from '@/components/ui/layout'
import { puffsAvoidedToday, savingsOf } from '@/domain/money'
import { useFormat } from '@/hooks/use-language'
import { useTracker } from '@/hooks/use-tracker'
import { SPACE } from '@/theme/metrics'

const styles = StyleSheet.create({ row: { alignItems: 'flex-start', columnGap: SPACE.lg } })

/** Where the user began, and what the days since then add up to, today included as on Progress. */
export function JourneyFigures(): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const tracker = useTracker()
  const began = tracker.weekAt(1).terms.baseline
  const savings = savingsOf(tracker)
  const figures = [
    { figure: t('common.perDay', { budget: began }), label: t('plan.began') },
    { figure: format.number(tracker.progress.avoided + puffsAvoidedToday(tracker)), label: t('plan.avoided') },
    ...(savings ? [{ figure: format.money(savings.total, tracker.profile.currency), label: t('plan.saved') }] : []),
  ]
  return (
    <Row testID="journey-figures" wrap spread style={styles.row}>
      {figures.map(({ figure, label }) => (
        <Column key={label} accessible>
          <Copy type="title" tone="accent">{figure}</Copy>
          <Copy type="caption" tone="soft">{label}</Copy>
        </Column>
      ))}
    </Row>
  )
}

import type { ReactNode } from 'react'
import Big from 'big.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Copy } from '@/components/ui/copy'
import { Column, Row } from '@/components/ui/layout'
import { useFormat } from '@/hooks/use-language'
import { useTrackerPart } from '@/hooks/use-tracker'
import { SPACE } from '@/theme/metrics'

const styles = StyleSheet.create({ row: { alignItems: 'flex-start', columnGap: SPACE.lg } })

/** Where the user began, and what the finished days since then add up to. */
export function JourneyFigures(): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const began = useTrackerPart(tracker => tracker.weekAt)(1).terms.baseline
  const { avoided, saved } = useTrackerPart(tracker => tracker.progress)
  const { cost, currency } = useTrackerPart(tracker => tracker.profile)
  const figures = [
    { figure: t('common.perDay', { budget: began }), label: t('plan.began') },
    { figure: format.number(avoided), label: t('plan.avoided') },
    ...(cost ? [{ figure: format.money(new Big(saved), currency), label: t('plan.saved') }] : []),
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

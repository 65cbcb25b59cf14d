import type { ReactNode } from 'react'
import type { Decision } from '@/domain/decision'
import type { Week } from '@/domain/week'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Equal from 'lucide-react-native/icons/equal'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { directionOf } from '@/domain/budget'
import { budgetOf } from '@/domain/week'
import { useDecisionText } from '@/hooks/use-decision-text'
import { useColors } from '@/hooks/use-theme'
import { RADIUS, SPACE } from '@/theme/metrics'

interface BudgetCardProps {
  label: string
  testID: string
  week: Week
  decision: Decision | null
  children?: ReactNode
}

const CHANGE_ICONS = { down: ArrowDown, up: ArrowUp, same: Equal }

const styles = StyleSheet.create({
  figure: { rowGap: 0 },
  change: { borderRadius: RADIUS.card, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, maxWidth: '100%' },
})

function Change({ budget, previous }: { budget: number, previous: number }): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const direction = directionOf(budget, previous)
  const isDown = direction === 'down'
  return (
    <Row gap="xs" style={[styles.change, { backgroundColor: isDown ? colors.accentFill : colors.fill }]}>
      <Icon shape={CHANGE_ICONS[direction]} tone={isDown ? 'accent' : 'soft'} size={14} />
      <Copy type="smallLabel" tone={isDown ? 'accent' : 'soft'}>
        {t(`plan.change.${direction}`, { puffs: Math.abs(budget - previous), previous })}
      </Copy>
    </Row>
  )
}

/** A week's budget beside the one before it, and how it came about. */
export function BudgetCard({ label, testID, week, decision, children }: BudgetCardProps): ReactNode {
  const { t } = useTranslation()
  const decisionText = useDecisionText()
  const budget = budgetOf(week)
  const planned = decision ? decisionText(decision, week.terms) : t('plan.firstWeek')
  return (
    <Card featured>
      <Column accessible>
        <Copy type="smallLabel" tone="soft">{label}</Copy>
        <Row wrap gap="md" style={styles.figure}>
          <Copy type="display" testID={testID}>{budget}</Copy>
          {decision && <Change budget={budget} previous={decision.previousBudget} />}
        </Row>
      </Column>
      <Copy testID="budget-reason">
        {week.chosenOn === null ? planned : t('plan.chosen', { planned: decision?.budget ?? week.terms.baseline })}
      </Copy>
      {children}
    </Card>
  )
}

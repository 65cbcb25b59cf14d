import type { ReactNode } from 'react'
import type { Terms } from '@/domain/budget'
import type { Day } from '@/domain/day'
import type { ProjectedWeek } from '@/domain/projection'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'
import { TaperChart } from '@/components/plan/taper-chart'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Touch } from '@/components/ui/touch'
import { FREE_PACES } from '@/domain/limits'
import { projectWeeks } from '@/domain/projection'
import { weekStartOf } from '@/domain/week'
import { useFormat } from '@/hooks/use-language'
import { useColors } from '@/hooks/use-theme'

interface PaceChoiceProps {
  /** The week that the tapers start from. */
  from: { index: number, budget: number }
  startDay: Day
  terms: Omit<Terms, 'pacePct'>
  /** Without it, every budget from `from` on is met exactly. */
  project?: (terms: Terms) => ProjectedWeek[]
  value: number | undefined
  onChange: (pacePct: number) => void
}

export function PaceChoice({ from, startDay, terms, project, value, onChange }: PaceChoiceProps): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const format = useFormat()
  const tapers = FREE_PACES.map(pacePct => ({ pacePct, weeks: project?.({ ...terms, pacePct }) ?? projectWeeks(from, { ...terms, pacePct }) }))
  const hasWayToGo = from.budget > terms.goal
  const longest = Math.max(...tapers.map(({ weeks }) => weeks.length + 1))

  return (
    <Column role="radiogroup" aria-label={t('pace.label')} gap="sm">
      {tapers.map(({ pacePct, weeks }) => {
        const { index } = weeks.at(-1)!
        const isChosen = pacePct === value
        return (
          <Touch key={pacePct} testID={`pace-${pacePct}`} role="radio" aria-checked={isChosen} onPress={() => onChange(pacePct)}>
            <Card style={isChosen && { borderColor: colors.accent, backgroundColor: colors.accentWash }}>
              <Row>
                <Column fill>
                  <Copy type="label">{`${t(`pace.${pacePct}`)} · ${t('pace.weekly', { pct: pacePct })}`}</Copy>
                  {hasWayToGo && (
                    <Copy type="small" tone="soft">
                      {t('pace.arrival', { index, date: format.fullDate(weekStartOf(index, startDay)) })}
                    </Copy>
                  )}
                </Column>
                <Icon shape={isChosen ? CircleCheck : Circle} tone={isChosen ? 'accent' : 'soft'} />
              </Row>
              {hasWayToGo && <TaperChart budgets={[from.budget, ...weeks.map(({ budget }) => budget)]} weeks={longest} height={44} />}
            </Card>
          </Touch>
        )
      })}
    </Column>
  )
}

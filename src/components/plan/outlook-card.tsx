import type { ReactNode } from 'react'
import type { Outlook } from '@/domain/outlook'
import type { Tracker } from '@/domain/tracker'
import { useTranslation } from 'react-i18next'
import { shallow } from 'zustand/shallow'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { Tile, Tiles } from '@/components/ui/figures'
import { budgetOf } from '@/domain/week'
import { useFormat } from '@/hooks/use-language'
import { JourneyFigures } from './journey-figures'
import { TaperChart } from './taper-chart'

export function OutlookCard({
  tracker: {
    week,
    profile: { terms },
  },
  outlook,
}: {
  tracker: Tracker
  outlook: Outlook
}): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { weeks, goal, nextHold, followsLog, ifComplete } = outlook
  return (
    <Card title={t('plan.ahead')}>
      {goal && <TaperChart budgets={[budgetOf(week), ...weeks.map(({ budget }) => budget)]} height={96} />}
      <Copy type="small" tone="soft">
        {goal
          ? t(followsLog ? 'plan.taperFromLog' : 'plan.taper', { from: budgetOf(week), goal: terms.goal, index: goal.index })
          : t(budgetOf(week) === terms.goal ? 'plan.atGoal' : 'plan.goalNextWeek', { goal: terms.goal })}
      </Copy>
      {goal && (
        <Tiles>
          <Tile
            testID="next-budget"
            figure={format.number(weeks[0]!.budget)}
            label={t(followsLog ? 'plan.nextIfLogged' : 'plan.nextIfMet')}
          />
          {nextHold && <Tile figure={format.shortDate(nextHold.day)} label={t('plan.nextHold', { index: nextHold.index })} />}
          <Tile figure={format.fullDate(goal.day)} label={t('plan.goalDate', { index: goal.index })} />
        </Tiles>
      )}
      {goal && ifComplete !== null && (
        <Copy testID="next-if-complete" type="small" tone="soft">
          {t('plan.nextIfComplete', { budget: ifComplete })}
        </Copy>
      )}
      {!goal && <JourneyFigures />}
      {!shallow(terms, week.terms) && (
        <Copy type="small" tone="accent">
          {t('plan.pending')}
        </Copy>
      )}
    </Card>
  )
}

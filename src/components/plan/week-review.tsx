import type { ReactNode } from 'react'
import type { Decision } from '@/domain/decision'
import type { LeftOut } from '@/domain/review'
import type { Tracker } from '@/domain/tracker'
import type { Week } from '@/domain/week'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { LeadCard } from '@/components/ui/lead-card'
import { BackHeader, Page } from '@/components/ui/page'
import { isCounted } from '@/domain/day-stat'
import { correctedBudget, looksUnderLogged, recalculate, reviewDays, withLeftOut } from '@/domain/review'
import { budgetOf } from '@/domain/week'
import { useDecisionText } from '@/hooks/use-decision-text'
import { goBack } from '@/lib/navigation'
import { takeRecalculation } from '@/stores/plan-actions'
import { ReviewDays } from './review-days'

function Preview({ decision, week, onTake }: { decision: Decision, week: Week, onTake: () => void }): ReactNode {
  const { t } = useTranslation()
  const decisionText = useDecisionText()
  const figures = { budget: decision.budget, current: budgetOf(week) }
  return (
    <>
      <Copy testID="review-preview" aria-live="polite" type="small" maxScale={1.3}>
        {`${decisionText(decision, week.terms)} ${t(figures.budget === figures.current ? 'review.previewSame' : 'review.preview', figures)}`}
      </Copy>
      <Button testID="review-take" label={t('review.take', figures)} onPress={onTake} />
    </>
  )
}

/** A closed week, and how it set the next. Only last week can still change a budget. */
export function WeekReview({ tracker, index }: { tracker: Tracker, index: number }): ReactNode {
  const { t } = useTranslation()
  const decisionText = useDecisionText()
  const [leftOut, setLeftOut] = useState<LeftOut>({})
  const week = tracker.weekAt(index)
  const following = tracker.weekAt(index + 1)
  const days = reviewDays(tracker, week)
  const canCorrect = following.index === tracker.week.index && days.some(({ state }) => state !== 'unknown')
  const hasCorrection = canCorrect && (Object.keys(leftOut).length > 0 || correctedBudget(tracker) !== null)
  const choose = (choices: LeftOut): void => setLeftOut(withLeftOut(days, { ...leftOut, ...choices }))

  const take = (): void => {
    takeRecalculation(leftOut)
    setLeftOut({})
  }

  return (
    <Page
      header={<BackHeader title={t('review.title', { index })} />}
      footer={
        hasCorrection
          ? (
              <Preview decision={recalculate(tracker, leftOut)!} week={following} onTake={take} />
            )
          : (
              <Button label={t('common.done')} onPress={goBack} />
            )
      }
    >
      <LeadCard label={t('review.result', { index: following.index })} figure={following.decision!.budget} testID="review-budget">
        <Copy>{decisionText(following.decision!, following.terms)}</Copy>
      </LeadCard>
      {canCorrect && (
        <Copy type="small" tone="soft">
          {t(looksUnderLogged(week, days) ? 'review.lowWeek' : 'review.leaveOutHint')}
        </Copy>
      )}
      <ReviewDays days={days} leftOut={leftOut} onToggle={canCorrect ? (day, isOut) => choose({ [day]: isOut }) : undefined} />
      {canCorrect && days.some(isCounted) && (
        <Button
          look="secondary"
          label={t('review.leaveOutWeek')}
          onPress={() => choose(Object.fromEntries(days.map(({ day }) => [day, true])))}
        />
      )}
    </Page>
  )
}

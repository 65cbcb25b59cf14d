import type { ReactNode } from 'react'
import type { Tracker } from '@/domain/tracker'
import { useTranslation } from 'react-i18next'
import { PromptCard } from '@/components/today/prompt-card'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { BackHeader, Page } from '@/components/ui/page'
import { isCounted } from '@/domain/day-stat'
import { questionedDecision } from '@/domain/question'
import { correctedBudget, followsYesterday, reviewOf } from '@/domain/review'
import { budgetOf } from '@/domain/week'
import { usePrompt } from '@/hooks/use-prompt'
import { goBack } from '@/lib/navigation'
import { dismissPrompt, takeRecalculation } from '@/stores/plan-actions'
import { openSheet } from '@/stores/sheet-store'
import { BudgetCard } from './budget-card'
import { QuestionCard } from './question-card'
import { ReviewDays } from './review-days'
import { ReviewFigures } from './review-figures'
import { LeaveOutWeekSheet } from './review-sheets'

const PROMPTS = ['yesterday'] as const

function Recalculation({ budget, current }: { budget: number, current: number }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Copy testID="review-preview" aria-live="polite" type="small" maxScale={1.3}>
        {t('review.preview', { budget, current })}
      </Copy>
      <Button testID="review-take" label={t('review.take', { budget })} onPress={takeRecalculation} />
    </>
  )
}

/** A closed week, and how it set the next. Only last week can still change a budget. */
export function WeekReview({ tracker, index }: { tracker: Tracker, index: number }): ReactNode {
  const { t } = useTranslation()
  const yesterday = usePrompt(PROMPTS)
  const review = reviewOf(tracker, index)
  const { week, following } = review
  const isLastWeek = following.index === tracker.week.index
  const corrected = isLastWeek ? correctedBudget(tracker) : null
  const counted = review.days.filter(isCounted).map(({ day }) => day)
  const asksAboutYesterday = isLastWeek && followsYesterday(tracker) && !questionedDecision(tracker)

  const finish = (): void => {
    if (isLastWeek)
      dismissPrompt('review')
    goBack()
  }

  return (
    <Page
      header={<BackHeader title={t('review.title', { index })} />}
      footer={corrected === null ? <Button label={t('common.done')} onPress={finish} /> : <Recalculation budget={corrected} current={budgetOf(following)} />}
    >
      {asksAboutYesterday && yesterday && <PromptCard prompt={yesterday} />}
      <BudgetCard label={t('review.result', { index: following.index })} testID="review-budget" week={following} decision={review.decision}>
        {review.isCorrected && <Copy type="small" tone="soft">{t('review.corrected')}</Copy>}
      </BudgetCard>
      {isLastWeek && <QuestionCard tracker={tracker} />}
      <ReviewFigures tracker={tracker} review={review} />
      <ReviewDays review={review} />
      {isLastWeek && counted.length > 1 && (
        <Button look="quiet" label={t('review.leaveOutWeek')} onPress={() => openSheet(<LeaveOutWeekSheet week={week} days={counted} />)} />
      )}
    </Page>
  )
}

import type { ReactNode } from 'react'
import type { Tracker } from '@/domain/tracker'
import { useTranslation } from 'react-i18next'
import { CheckRow } from '@/components/ui/check-row'
import { List } from '@/components/ui/list'
import { questionedDecision } from '@/domain/question'
import { useQuestionText } from '@/hooks/use-question-text'
import { answerQuestion } from '@/stores/plan-actions'

/** The question about light days, where its answer can be changed until the week ends. */
export function QuestionCard({ tracker }: { tracker: Tracker }): ReactNode {
  const { t } = useTranslation()
  const questionText = useQuestionText()
  const question = questionedDecision(tracker)?.question
  if (!question)
    return null
  const { lightDays, emptyDays, planned, ifComplete, answer } = question
  return (
    <List title={questionText(lightDays)}>
      <CheckRow
        testID="light-yes"
        role="radio"
        label={t('prompt.question.yes', { figure: ifComplete.budget })}
        detail={t(emptyDays.length > 0 ? 'review.yesMarks' : 'review.yesDetail')}
        checked={answer === 'yes'}
        onPress={() => answerQuestion('yes')}
      />
      <CheckRow
        testID="light-no"
        role="radio"
        label={t(answer === 'yes' ? 'review.backTo' : 'prompt.question.no', { budget: planned.budget })}
        detail={t('review.noDetail')}
        checked={answer === 'no'}
        onPress={() => answerQuestion('no')}
      />
    </List>
  )
}

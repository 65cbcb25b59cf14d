import type { TFunction } from 'i18next'
import type { Day } from '@/domain/day'
import type { Prompt } from '@/domain/prompts'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { CounterSheet } from '@/components/logging/counter-sheet'
import { DayTotalSheet } from '@/components/logging/day-total-sheet'
import { LevelSheet } from '@/components/plan/level-sheet'
import { RestartSheet } from '@/components/plan/restart-sheet'
import { canCountFrom } from '@/domain/counter'
import { addDays } from '@/domain/day'
import { emptyYesterday } from '@/domain/gap'
import { isRealDay } from '@/domain/plan-start'
import { followsYesterday } from '@/domain/review'
import { todayBudget } from '@/domain/tracker'
import { useFormat } from '@/hooks/use-language'
import { useQuestionText } from '@/hooks/use-question-text'
import { useRecord } from '@/hooks/use-record'
import { useTrackerPart } from '@/hooks/use-tracker'
import { markDay, markDays } from '@/stores/log-actions'
import { answerQuestion, changeTerms, dismissPrompt, followYesterday, takeRecalculation } from '@/stores/plan-actions'
import { openSheet } from '@/stores/sheet-store'
import { showToast } from '@/stores/toast-store'

export interface PromptAnswer {
  label: string
  run: () => void
  testID?: string
  /** A way to somewhere else, which leaves the prompt open. */
  isAside?: boolean
}

export interface PromptContent {
  title: string
  body: string
  answers: PromptAnswer[]
}

interface Setting {
  t: TFunction
  today: Day
  budget: number
  /** Yesterday, if it is empty and the new week's budget follows it. */
  awaitedDay: Day | null
  /** A counter reading now would fill in yesterday. */
  awaitsReading: boolean
}

function askForTotal(day: Day): void {
  openSheet(<DayTotalSheet day={day} onSaved={followYesterday} />)
}

function questionAnswers({ figure, days }: Prompt, { t, budget, awaitedDay }: Setting): PromptAnswer[] {
  const sayYes = (): void => {
    answerQuestion('yes')
    showToast({ text: t('prompt.question.taken', { figure }), action: { label: t('common.undo'), run: () => answerQuestion(null) } })
  }
  return [
    { label: t('prompt.question.yes', { figure }), testID: 'light-yes', run: sayYes },
    { label: t('prompt.question.no', { budget }), testID: 'light-no', run: () => answerQuestion('no') },
    ...(awaitedDay !== null && days.includes(awaitedDay) ? [{ label: t('prompt.question.total'), isAside: true, run: () => askForTotal(awaitedDay) }] : []),
    { label: t('prompt.question.review'), isAside: true, run: () => router.navigate('/review') },
  ]
}

function yesterdayAnswers(day: Day, { t, awaitsReading }: Setting): PromptAnswer[] {
  const mark = (value: 'noPuffs' | 'notFullyLogged') => (): void => {
    markDay(day, value)
    followYesterday()
  }
  return [
    ...(awaitsReading ? [{ label: t('counter.title'), run: () => openSheet(<CounterSheet onSaved={followYesterday} />) }] : []),
    { label: t('prompt.yesterday.action'), run: () => askForTotal(day) },
    { label: t('day.noPuffs'), run: mark('noPuffs') },
    { label: t('prompt.yesterday.notLogged'), run: mark('notFullyLogged') },
  ]
}

function markGap(days: Day[], t: TFunction): void {
  markDays(days, 'noPuffs')
  showToast({ text: t('prompt.gap.marked', { count: days.length }), action: { label: t('common.undo'), run: () => markDays(days, null) } })
}

function openReview(): void {
  dismissPrompt('review')
  router.navigate('/review')
}

function answersTo(prompt: Prompt, setting: Setting): PromptAnswer[] {
  const [{ kind, figure, days }, { t, today }] = [prompt, setting]
  switch (kind) {
    case 'clock':
      return isRealDay(today) ? [{ label: t('prompt.clock.action'), run: () => openSheet(<RestartSheet />) }] : []
    case 'gap':
      return [
        { label: t('prompt.gap.yes'), testID: 'gap-yes', run: () => markGap(days, t) },
        { label: t('prompt.gap.no'), run: () => dismissPrompt(kind) },
      ]
    case 'question':
      return questionAnswers(prompt, setting)
    case 'yesterday':
      return yesterdayAnswers(days[0]!, setting)
    case 'recalculation':
      return [{ label: t('prompt.recalculation.action', { figure }), run: takeRecalculation }]
    case 'goal':
      return []
    case 'review':
      return [{ label: t('prompt.review.action'), run: openReview }]
    case 'baseline':
      return [{ label: t('prompt.baseline.action', { figure }), run: () => changeTerms({ baseline: figure }) }]
    case 'setUpDay':
      return [{ label: t('prompt.setUpDay.action'), run: () => openSheet(<DayTotalSheet day={today} />) }]
    default:
      return [{ label: t('level.title'), run: () => openSheet(<LevelSheet />) }]
  }
}

function bodyOf({ kind, figure, days }: Prompt, { t, budget, awaitedDay }: Setting): string {
  if (kind === 'yesterday' && awaitedDay !== null)
    return t('prompt.yesterday.setsBudget')
  if (kind === 'review' && figure === budget)
    return t('prompt.review.unchanged', { budget })
  return t(`prompt.${kind}.body`, { figure, budget, count: days.length })
}

/** What a prompt says, and what can be done about it. */
export function usePromptContent(prompt: Prompt): PromptContent {
  const { t } = useTranslation()
  const format = useFormat()
  const questionText = useQuestionText()
  const today = useTrackerPart(tracker => tracker.today)
  const budget = useTrackerPart(todayBudget)
  const awaitedDay = useTrackerPart(tracker => (followsYesterday(tracker) ? emptyYesterday(tracker) : null))
  const counter = useRecord('counter')
  const setting = { t, today, budget, awaitedDay, awaitsReading: canCountFrom(counter, today) && counter.day < today }
  const { kind, figure, days } = prompt
  const date = kind === 'gap' ? format.longDate(addDays(days[0]!, -1)) : ''
  return {
    title: kind === 'question' ? questionText(days) : t(`prompt.${kind}.title`, { figure, date }),
    body: bodyOf(prompt, setting),
    answers: answersTo(prompt, setting),
  }
}

import type { WeekResult } from '@/domain/week-results'
import { useTranslation } from 'react-i18next'
import { averageOf } from '@/domain/budget'
import { budgetOf } from '@/domain/week'

export function useUsageText(): (result: WeekResult) => string {
  const { t } = useTranslation()
  return ({ week, usage }) =>
    usage
      ? t('plan.averageOfBudget', { average: averageOf(usage), budget: budgetOf(week) })
      : t('plan.noDataOfBudget', { budget: budgetOf(week) })
}

import type { Milestone } from '@/domain/milestones'
import { useTranslation } from 'react-i18next'
import { useFormat } from './use-language'
import { useTrackerPart } from './use-tracker'

/** An earned milestone is given the currency that it was earned in. */
export function useMilestoneText(): (milestone: Milestone, currency?: string) => { title: string, condition: string } {
  const { t } = useTranslation()
  const format = useFormat()
  const currentCurrency = useTrackerPart(tracker => tracker.profile.currency)
  return ({ measure, target }, currency = currentCurrency) => {
    const values = { count: target, amount: measure === 'saved' ? format.wholeMoney(target, currency) : '' }
    return { title: t(`milestone.${measure}.title`, values), condition: t(`milestone.${measure}.condition`, values) }
  }
}

import type { Milestone } from '@/domain/milestones'
import { useTranslation } from 'react-i18next'
import { useFormat } from './use-language'
import { useTrackerPart } from './use-tracker'

export function useMilestoneText(): (milestone: Milestone) => { title: string, condition: string } {
  const { t } = useTranslation()
  const format = useFormat()
  const currency = useTrackerPart(tracker => tracker.profile.currency)
  return ({ measure, target }) => {
    const values = { count: target, amount: measure === 'saved' ? format.wholeMoney(target, currency) : '' }
    return { title: t(`milestone.${measure}.title`, values), condition: t(`milestone.${measure}.condition`, values) }
  }
}

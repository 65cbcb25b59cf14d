import type { Earned, Milestone } from '@/domain/milestones'
import { create } from 'zustand'
import { MILESTONES } from '@/domain/milestones'

/** Milestones that were earned and not yet announced. */
export const useFreshMilestones = create<{ milestones: Milestone[] }>(() => ({ milestones: [] }))

export function clearFreshMilestones(): void {
  useFreshMilestones.setState({ milestones: [] })
}

export function announceMilestones(before: Earned, after: Earned): void {
  const fresh = before === after ? [] : MILESTONES.filter(({ key }) => key in after && !(key in before))
  if (fresh.length > 0)
    useFreshMilestones.setState(({ milestones }) => ({ milestones: [...milestones, ...fresh] }))
}

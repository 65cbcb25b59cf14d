import type { Day } from '@/domain/day'
import type { Measures, Milestone } from '@/domain/milestones'
import type { Summary } from '@/domain/tracker'
import Big from 'big.js'
import { create } from 'zustand'
import { newlyEarned } from '@/domain/milestones'
import { stageSaved, useSaved } from './saved-store'

/** Milestones that were earned and not yet announced. */
export const useFreshMilestones = create<{ milestones: Milestone[] }>(() => ({ milestones: [] }))

export function clearFreshMilestones(): void {
  useFreshMilestones.setState({ milestones: [] })
}

export function measuresOfSummary({ tally: { lastBreak, lastConfirmedDay, avoided, ...counts }, saved }: Summary): Measures {
  return { ...counts, saved: new Big(saved).round(2).toNumber() }
}

/** Stages whatever `measures` earn, to be saved with the action that earned it. */
export function award(measures: Measures, today: Day): void {
  const { earned } = useSaved.getState()
  const fresh = newlyEarned(earned, measures)
  if (fresh.length === 0)
    return
  stageSaved('earned', { ...earned, ...Object.fromEntries(fresh.map(({ key }) => [key, today])) })
  useFreshMilestones.setState(({ milestones }) => ({ milestones: [...milestones, ...fresh] }))
}

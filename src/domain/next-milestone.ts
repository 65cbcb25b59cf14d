import type { Measure, Milestone } from './milestones'
import type { Tracker } from './tracker'
import { cutPct } from './budget'
import { MILESTONES } from './milestones'
import { measuresOfProgress, measuresOfWeek } from './progress'
import { todayBudget } from './tracker'

/** These do not come from following the plan, so there is no telling how near they are. */
const BESIDE_THE_PLAN: Measure[] = ['tags', 'noPuffDays', 'cravingsPassed']
const NEED_PUFFS: Measure[] = ['logs', 'daysWithLog']

function liesAhead({ measure, target }: Milestone, tracker: Tracker): boolean {
  const { terms } = tracker.week
  if (measure === 'saved')
    return tracker.profile.cost !== null
  if (measure === 'bestCutPct')
    return target <= cutPct(terms.goal, terms)
  return NEED_PUFFS.includes(measure) ? todayBudget(tracker) > 0 : !BESIDE_THE_PLAN.includes(measure)
}

/** The locked milestone that is closest to done, among those that the plan leads to. */
export function nextMilestone(tracker: Tracker): { milestone: Milestone, done: number } | undefined {
  const measures = { ...measuresOfWeek(tracker.week), ...measuresOfProgress(tracker.progress) }
  return MILESTONES.filter(milestone => !(milestone.key in tracker.earned) && liesAhead(milestone, tracker))
    .map(milestone => ({ milestone, done: Math.max(0, measures[milestone.measure] ?? 0) }))
    .sort((one, other) => other.done / other.milestone.target - one.done / one.milestone.target || one.milestone.target - other.milestone.target)[0]
}

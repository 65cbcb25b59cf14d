import type { Terms } from '@/domain/budget'
import type { Day } from '@/domain/day'
import type { DayLog } from '@/domain/day-log'
import type { CostDetails, Profile } from '@/domain/profile'
import type { PromptKind } from '@/domain/prompts'
import type { LeftOut } from '@/domain/review'
import type { Tracker } from '@/domain/tracker'
import { setMark } from '@/domain/day-log'
import { withCost } from '@/domain/profile'
import { LEVEL_PROMPTS, promptOf } from '@/domain/prompts'
import { recalculate } from '@/domain/review'
import { withLevel } from '@/domain/week'
import { now } from '@/lib/clock'
import { commit } from '@/lib/storage/writer'
import { stageSaved, useSaved } from './saved-store'
import { apply, trackerAt } from './tracker-store'

function stageAnswers(tracker: Tracker, kinds: readonly PromptKind[]): void {
  const occasions = kinds.flatMap(kind => promptOf(kind, tracker) ?? []).map(({ kind, occasion }) => [kind, occasion])
  stageSaved('answered', { ...useSaved.getState().answered, ...Object.fromEntries(occasions) })
}

export function dismissPrompt(kind: PromptKind): void {
  stageAnswers(trackerAt(now()), [kind])
  commit()
}

function changeProfile(change: (tracker: Tracker) => Profile): void {
  const tracker = trackerAt(now())
  apply(tracker, { profile: change(tracker) })
}

/** Takes effect when the next week is planned. */
export function changeTerms(changes: Partial<Terms>): void {
  changeProfile(({ profile }) => ({ ...profile, terms: { ...profile.terms, ...changes } }))
}

export function changeCosts({ cost, ...details }: CostDetails, { correctsEarlierWeeks = false } = {}): void {
  changeProfile(({ profile, week }) => ({ ...withCost(profile, cost, correctsEarlierWeeks ? 1 : week.index), ...details }))
}

export function saveReminderTime(reminderTime: string | null): void {
  changeProfile(({ profile }) => ({ ...profile, reminderTime }))
}

/** "Continue from here": sets this week's budget from today on. */
export function chooseLevel(level: number): void {
  const tracker = trackerAt(now())
  stageAnswers(tracker, LEVEL_PROMPTS)
  apply(tracker, { week: withLevel(tracker.week, level, tracker.summary.day) })
}

/** Saves which of last week's days are left out, and takes the budget that follows from today on. */
export function takeRecalculation(leftOut: LeftOut = {}): void {
  const tracker = trackerAt(now())
  const step = recalculate(tracker, leftOut)
  if (!step)
    return
  const logs = Object.entries(leftOut).map(([key, isLeftOut]): [Day, DayLog] => {
    const day = Number(key) as Day
    return [day, setMark(tracker.logOn(day), isLeftOut ? 'notFullyLogged' : null)]
  })
  apply(tracker, { logs, week: { ...withLevel(tracker.week, step.budget, tracker.summary.day), step } })
}

import type { Terms } from '@/domain/budget'
import type { Day } from '@/domain/day'
import type { DayLog } from '@/domain/day-log'
import type { Ledger } from '@/domain/ledger'
import type { CostDetails, Profile } from '@/domain/profile'
import type { PromptKind } from '@/domain/prompts'
import type { LeftOut } from '@/domain/review'
import { setMark } from '@/domain/day-log'
import { withCost } from '@/domain/profile'
import { LEVEL_PROMPTS, promptOf } from '@/domain/prompts'
import { recalculate } from '@/domain/review'
import { withLevel } from '@/domain/week'
import { now } from '@/lib/clock'
import { commit } from '@/lib/storage/writer'
import { apply, ledgerAt } from './ledger-store'
import { stageSaved, useSaved } from './saved-store'

function stageAnswers(ledger: Ledger, kinds: readonly PromptKind[]): void {
  const occasions = kinds.flatMap(kind => promptOf(kind, ledger) ?? []).map(({ kind, occasion }) => [kind, occasion])
  stageSaved('answered', { ...useSaved.getState().answered, ...Object.fromEntries(occasions) })
}

export function dismissPrompt(kind: PromptKind): void {
  stageAnswers(ledgerAt(now()), [kind])
  commit()
}

function changeProfile(change: (ledger: Ledger) => Profile): void {
  const ledger = ledgerAt(now())
  apply(ledger, { profile: change(ledger) })
}

/** Takes effect when the next week is planned. */
export function changeTerms(changes: Partial<Terms>): void {
  changeProfile(({ profile }) => ({ ...profile, terms: { ...profile.terms, ...changes } }))
}

export function changeCosts({ cost, ...details }: CostDetails): void {
  changeProfile(({ profile, week }) => ({ ...withCost(profile, cost, week.index), ...details }))
}

export function saveReminderTime(reminderTime: string | null): void {
  changeProfile(({ profile }) => ({ ...profile, reminderTime }))
}

/** "Continue from here": sets this week's budget from today on. */
export function chooseLevel(level: number): void {
  const ledger = ledgerAt(now())
  stageAnswers(ledger, LEVEL_PROMPTS)
  apply(ledger, { week: withLevel(ledger.week, level, ledger.summary.day) })
}

/** Saves which of last week's days are left out, and takes the budget that follows from today on. */
export function takeRecalculation(leftOut: LeftOut = {}): void {
  const ledger = ledgerAt(now())
  const step = recalculate(ledger, leftOut)
  if (!step)
    return
  const logs = Object.entries(leftOut).map(([key, isLeftOut]): [Day, DayLog] => {
    const day = Number(key) as Day
    return [day, setMark(ledger.logOn(day), isLeftOut ? 'notFullyLogged' : null)]
  })
  apply(ledger, { logs, week: { ...withLevel(ledger.week, step.budget, ledger.summary.day), step } })
}

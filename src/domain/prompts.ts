import type { Day } from './day'
import type { Tracker } from './tracker'
import { averageOf } from './budget'
import { DAYS_IN_WEEK } from './day'
import { hasDayTotal } from './day-log'
import { BASELINE } from './limits'
import { correctedBudget } from './review'
import { isBreak } from './tally'
import { budgetFor } from './tracker'
import { budgetOf } from './week'

const HEAVY_WEEK_RATIO = 1.5
const BASELINE_DRIFT = 0.25

export type PromptKind
  = 'clock' | 'away' | 'review' | 'recalculation' | 'baseline' | 'heavyWeek' | 'newBaseline' | 'yesterday' | 'setUpDay'

/** Something that Today asks or offers. */
export interface Prompt {
  kind: PromptKind
  /** Tells this occasion from the next, so that each is raised once. */
  occasion: string
  /** The puff count that the prompt is about. */
  figure: number
}

/** The last occasion that the user answered, by kind. */
export type Answered = Partial<Record<PromptKind, string>>

type Finder = (tracker: Tracker) => { occasion: string | number, figure?: number } | null

function breakStart({ summary: { tally }, today }: Tracker): Day | null {
  if (isBreak(tally.lastConfirmedDay, today))
    return tally.lastConfirmedDay
  return tally.lastBreak && today - tally.lastBreak.until < DAYS_IN_WEEK ? tally.lastBreak.from : null
}

/** The budget in force before a break of two weeks or more that has just ended. */
export function budgetBeforeBreak(tracker: Tracker): number | null {
  const from = breakStart(tracker)
  return from === null ? null : budgetFor(tracker, from)
}

// In order of importance: Today shows one at a time.
const FINDERS: Record<PromptKind, Finder> = {
  // A flight west can put today one date before the set-up day.
  clock: ({ today, profile }) => (today < profile.startDay - 1 ? { occasion: today } : null),
  away: (tracker) => {
    const figure = budgetBeforeBreak(tracker)
    return figure === null ? null : { occasion: breakStart(tracker)!, figure }
  },
  review: ({ week }) => week.step && { occasion: week.index, figure: budgetOf(week) },
  recalculation: (tracker) => {
    const figure = correctedBudget(tracker)
    return figure === null ? null : { occasion: `${tracker.week.index}/${figure}`, figure }
  },
  baseline: ({ week, profile: { terms } }) => {
    if (week.index !== 2 || !week.step?.usage)
      return null
    const average = averageOf(week.step.usage)
    const figure = Math.min(BASELINE.max, Math.round(average))
    const isFarOff = Math.abs(average - terms.baseline) > terms.baseline * BASELINE_DRIFT
    return isFarOff && figure > terms.goal && figure !== terms.baseline ? { occasion: week.index, figure } : null
  },
  heavyWeek: ({ week: { index, step } }) =>
    step?.usage && averageOf(step.usage) > step.previousBudget * HEAVY_WEEK_RATIO
      ? { occasion: index, figure: Math.round(averageOf(step.usage)) }
      : null,
  newBaseline: ({ week, profile: { terms } }) =>
    terms.baseline === week.terms.baseline ? null : { occasion: `${week.index}/${terms.baseline}`, figure: terms.baseline },
  yesterday: ({ summary: { day, yesterday }, today }) =>
    day === today && (yesterday?.state === 'unknown' || yesterday?.state === 'opened') ? { occasion: today } : null,
  setUpDay: ({ today, profile, todayLog }) =>
    today === profile.startDay && !todayLog.mark && !hasDayTotal(todayLog) ? { occasion: today } : null,
}

const PROMPT_KINDS = Object.keys(FINDERS) as PromptKind[]

/** Choosing a level settles every offer to choose one. */
export const LEVEL_PROMPTS: PromptKind[] = ['away', 'heavyWeek', 'newBaseline']

export function promptOf(kind: PromptKind, tracker: Tracker): Prompt | null {
  const found = FINDERS[kind](tracker)
  return found && { kind, occasion: String(found.occasion), figure: found.figure ?? 0 }
}

export function openPrompt(tracker: Tracker, answered: Answered, kinds: readonly PromptKind[] = PROMPT_KINDS): Prompt | null {
  for (const kind of kinds) {
    const prompt = promptOf(kind, tracker)
    if (prompt && prompt.occasion !== answered[kind])
      return prompt
  }
  return null
}

import type { Day } from './day'
import type { Tracker } from './tracker'
import { averageOf } from './budget'
import { addDays } from './day'
import { BASELINE } from './limits'
import { correctedBudget } from './review'
import { budgetFor } from './tracker'
import { budgetOf } from './week'

const BREAK_DAYS = 14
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

function breakStart({ progress, profile, today }: Tracker): Day | null {
  const lastLogged = progress.lastConfirmedDay ?? profile.startDay
  return today - lastLogged > BREAK_DAYS ? lastLogged : null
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
  review: ({ week }) => week.decision && { occasion: week.index, figure: budgetOf(week) },
  recalculation: (tracker) => {
    const figure = correctedBudget(tracker)
    return figure === null ? null : { occasion: `${tracker.week.index}/${figure}`, figure }
  },
  baseline: ({ week, profile: { terms } }) => {
    if (week.index !== 2 || !week.decision?.usage)
      return null
    const average = averageOf(week.decision.usage)
    const figure = Math.min(BASELINE.max, Math.round(average))
    const isFarOff = Math.abs(average - terms.baseline) > terms.baseline * BASELINE_DRIFT
    return isFarOff && figure > terms.goal && figure !== terms.baseline ? { occasion: week.index, figure } : null
  },
  heavyWeek: ({ week: { index, decision } }) =>
    decision?.usage && averageOf(decision.usage) > decision.previousBudget * HEAVY_WEEK_RATIO
      ? { occasion: index, figure: Math.round(averageOf(decision.usage)) }
      : null,
  newBaseline: ({ week, profile: { terms } }) =>
    terms.baseline === week.terms.baseline ? null : { occasion: `${week.index}/${terms.baseline}`, figure: terms.baseline },
  yesterday: ({ today, planDay, profile, digestOn }) =>
    today === planDay && today > profile.startDay && ['unknown', 'opened'].includes(digestOn(addDays(today, -1)).state) ? { occasion: today } : null,
  setUpDay: ({ today, profile, todayLog }) =>
    today === profile.startDay && !todayLog.isLeftOut && todayLog.statedTotal === null ? { occasion: today } : null,
}

const PROMPT_KINDS = Object.keys(FINDERS) as PromptKind[]

/** Choosing a level settles every offer to choose one. */
export const LEVEL_PROMPTS: PromptKind[] = ['away', 'heavyWeek', 'newBaseline']

export function promptOf(kind: PromptKind, tracker: Tracker): Prompt | null {
  const found = FINDERS[kind](tracker)
  return found && { kind, occasion: String(found.occasion), figure: found.figure ?? 0 }
}

export function duePrompt(tracker: Tracker, answered: Answered, kinds: readonly PromptKind[] = PROMPT_KINDS): Prompt | null {
  for (const kind of kinds) {
    const prompt = promptOf(kind, tracker)
    if (prompt && prompt.occasion !== answered[kind])
      return prompt
  }
  return null
}

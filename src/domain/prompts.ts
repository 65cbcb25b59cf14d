import type { Day } from './day'
import type { Tracker } from './tracker'
import { averageOf, usageOf } from './budget'
import { addDays, DAYS_IN_WEEK, daysFrom } from './day'
import { isAchieved, lightDaysIn } from './decision'
import { emptyYesterday, quietGap } from './gap'
import { breakOf, daysFarOver, isFarOver, slipDays } from './level'
import { BASELINE } from './limits'
import { questionedDecision } from './question'
import { correctedBudget, recalculate } from './review'
import { finishedDays, todayBudget } from './tracker'
import { budgetOf, weekIndexOn } from './week'

const BASELINE_DRIFT = 0.25
/** So many taps in one burst are puffs being caught up on. */
const CATCH_UP_BURST = 10
/** Someone with this many entries has been logging all along. */
const MANY_ENTRIES = 50

/** The most urgent first. */
const PROMPT_KINDS = [
  'clock',
  'gap',
  'question',
  'away',
  'collapsed',
  'overBudget',
  'slip',
  'yesterday',
  'recalculation',
  'goal',
  'review',
  'baseline',
  'heavyWeek',
  'newBaseline',
  'setUpDay',
] as const

export type PromptKind = (typeof PROMPT_KINDS)[number]

/** Something that Today asks or offers. */
export interface Prompt {
  kind: PromptKind
  /** Tells this occasion from the next, so that each is raised once. */
  occasion: string
  /** The first day on which it could be seen. */
  since: Day
  /** The puff count and the days that it is about. */
  figure: number
  days: Day[]
}

/** The last occasion that the user answered, by kind. */
export type Answered = Partial<Record<PromptKind, string>>

type Finding = { occasion: string | number } & Partial<Pick<Prompt, 'since' | 'figure' | 'days'>>

/** Choosing a level, or declining to, settles every offer to choose one. */
export const LEVEL_PROMPTS: PromptKind[] = ['away', 'collapsed', 'overBudget', 'slip', 'heavyWeek', 'newBaseline']

/** The prompts that would only ask the same again once `kind` is dismissed. */
export function settledWith(kind: PromptKind): PromptKind[] {
  if (LEVEL_PROMPTS.includes(kind))
    return LEVEL_PROMPTS
  return kind === 'gap' ? [kind, 'yesterday'] : [kind]
}

function weekly({ week }: Tracker, finding?: Partial<Finding>): Finding {
  return { occasion: week.index, since: week.startDay, ...finding }
}

/** Raised once a week, from the `count`th of the heavy days. */
function afterHeavyDays({ profile }: Tracker, days: Day[], count: number): Finding | null {
  return days.length < count ? null : { occasion: weekIndexOn(days.at(-1)!, profile.startDay), since: addDays(days[count - 1]!, 1) }
}

function gapOffer(tracker: Tracker): Finding | null {
  const days = quietGap(tracker)
  return days.length > 0 ? { occasion: days[0]!, since: addDays(days.findLast(day => tracker.digestOn(day).state === 'unknown')!, 1), days } : null
}

function baselineOffer(tracker: Tracker): Finding | null {
  const { week, profile: { terms } } = tracker
  if (week.index !== 2 || week.decision?.question?.answer === 'yes')
    return null
  const first = tracker.weekAt(1)
  const days = finishedDays(tracker, first)
  const usage = usageOf(days)
  if (!usage || lightDaysIn(days, budgetOf(first)).length > 0)
    return null
  const figure = Math.min(BASELINE.max, Math.round(averageOf(usage)))
  const isFarOff = Math.abs(averageOf(usage) - terms.baseline) > terms.baseline * BASELINE_DRIFT
  return isFarOff && figure > terms.goal && figure !== terms.baseline ? weekly(tracker, { figure }) : null
}

function lacksEarlierPuffs({ today, profile, todayLog: { isLeftOut, statedTotal, entries } }: Tracker): boolean {
  if (today !== profile.startDay || isLeftOut || statedTotal !== null || entries.length >= MANY_ENTRIES)
    return false
  return entries.every(({ kind, count }) => kind === 'tap' && count < CATCH_UP_BURST)
}

const FINDERS: Record<PromptKind, (tracker: Tracker) => Finding | null> = {
  // A flight west can put today one date before the set-up day.
  clock: ({ today, profile }) => (today < profile.startDay - 1 ? { occasion: today } : null),
  gap: gapOffer,
  question: (tracker) => {
    const question = questionedDecision(tracker)?.question
    return question?.answer === null ? weekly(tracker, { figure: question.ifComplete.budget, days: question.lightDays }) : null
  },
  away: (tracker) => {
    const away = breakOf(tracker)
    return away && { occasion: away.lastDay, since: away.noticedOn, figure: away.budget }
  },
  collapsed: tracker => (tracker.profile.hasCollapsedBudget ? weekly(tracker, { occasion: 'once' }) : null),
  overBudget: tracker => afterHeavyDays(tracker, daysFarOver(tracker), 2),
  slip: tracker => afterHeavyDays(tracker, slipDays(tracker), 1),
  yesterday: (tracker) => {
    const day = emptyYesterday(tracker)
    // The end of a gap is no fresher than the gap, and an answer about it alone would leave the rest unasked.
    return day === null ? null : { occasion: tracker.today, since: gapOffer(tracker)?.since ?? tracker.today, days: [day] }
  },
  recalculation: (tracker) => {
    const figure = correctedBudget(tracker)
    return figure === null ? null : { occasion: `${tracker.week.index}/${figure}`, figure }
  },
  goal: (tracker) => {
    const { decision, terms: { goal }, chosenOn } = tracker.week
    return decision && chosenOn === null && decision.budget <= goal && isAchieved(decision) ? weekly(tracker, { occasion: goal, figure: goal }) : null
  },
  // The question, the welcome back and a chosen level each say what the budget is already.
  review: (tracker) => {
    const { decision, chosenOn } = tracker.week
    return decision && chosenOn === null && !questionedDecision(tracker) && !breakOf(tracker) ? weekly(tracker, { figure: decision.previousBudget }) : null
  },
  baseline: baselineOffer,
  heavyWeek: (tracker) => {
    const decision = recalculate(tracker)
    if (!decision?.usage || decision.previousBudget === 0 || tracker.week.chosenOn !== null)
      return null
    const figure = averageOf(decision.usage)
    return isFarOver(figure, decision.previousBudget) && figure > decision.budget ? weekly(tracker, { figure }) : null
  },
  newBaseline: (tracker) => {
    const { week, profile: { terms: { baseline } } } = tracker
    return baseline === week.terms.baseline ? null : weekly(tracker, { occasion: `${week.index}/${baseline}`, figure: baseline })
  },
  setUpDay: tracker => (lacksEarlierPuffs(tracker) ? { occasion: tracker.today } : null),
}

export function promptOf(kind: PromptKind, tracker: Tracker): Prompt | null {
  const found = FINDERS[kind](tracker)
  return found && { kind, since: tracker.today, figure: 0, days: [], ...found, occasion: String(found.occasion) }
}

/** The recent days on which the user had the app open and let the prompt be. */
function daysPassedOver({ since }: Prompt, { today, digestOn }: Tracker): number {
  const count = Math.max(0, Math.min(DAYS_IN_WEEK, today - since))
  return daysFrom(addDays(today, -count), count).filter(day => digestOn(day).state !== 'unknown').length
}

/** The freshest first, and of equally fresh ones the most urgent. */
function rankPrompts(tracker: Tracker): Prompt[] {
  const { isStated, total } = tracker.digestOn(addDays(tracker.today, -2))
  // For someone who gives each total the next morning, yesterday is not light. It is still to come.
  const kinds = new Set<PromptKind>([...(isStated && total > 0 ? (['clock', 'yesterday'] as const) : []), ...PROMPT_KINDS])
  return [...kinds]
    .flatMap(kind => promptOf(kind, tracker) ?? [])
    .map((prompt, urgency) => ({ prompt, urgency, age: daysPassedOver(prompt, tracker) }))
    .sort((one, other) => one.age - other.age || one.urgency - other.urgency)
    .map(({ prompt }) => prompt)
}

const rankings = new WeakMap<Tracker['digestOn'], { today: string, prompts: Prompt[] }>()

/** A tap leaves `digestOn` as it was, so the prompts are only looked for again when it changes what they ask of today. */
function rankedPrompts(tracker: Tracker): Prompt[] {
  const { total, isLeftOut } = tracker.todayLog
  const today = [isFarOver(total, todayBudget(tracker)), isLeftOut, lacksEarlierPuffs(tracker)].join()
  if (rankings.get(tracker.digestOn)?.today !== today)
    rankings.set(tracker.digestOn, { today, prompts: rankPrompts(tracker) })
  return rankings.get(tracker.digestOn)!.prompts
}

export function duePrompt(tracker: Tracker, answered: Answered, kinds: readonly PromptKind[] = PROMPT_KINDS): Prompt | null {
  return rankedPrompts(tracker).find(({ kind, occasion }) => kinds.includes(kind) && occasion !== answered[kind]) ?? null
}

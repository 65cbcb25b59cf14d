import type { Terms } from '@/domain/budget'
import type { Answer } from '@/domain/decision'
import type { CostDetails, Profile } from '@/domain/profile'
import type { Answered, PromptKind } from '@/domain/prompts'
import type { Tracker } from '@/domain/tracker'
import { withEndHour } from '@/domain/day'
import { withCost, withTerms } from '@/domain/profile'
import { LEVEL_PROMPTS, promptOf, settledWith } from '@/domain/prompts'
import { changesForAnswer } from '@/domain/question'
import { followsYesterday, recalculate } from '@/domain/review'
import { withChosenLevel, withDecision } from '@/domain/week'
import { latestLivedWeek } from '@/domain/wrong-clock'
import { now } from '@/lib/clock'
import { KEYS } from '@/lib/storage/keys'
import { currentRecords, record, saveRecord, trackerAt, update } from './tracker-store'

function withPromptsAnswered(tracker: Tracker, kinds: readonly PromptKind[]): Answered {
  const occasions = kinds.flatMap(kind => promptOf(kind, tracker) ?? []).map(({ kind, occasion }) => [kind, occasion])
  return { ...currentRecords().answered, ...Object.fromEntries(occasions) }
}

export function dismissPrompt(kind: PromptKind): void {
  saveRecord('answered', withPromptsAnswered(trackerAt(now()), settledWith(kind)))
}

function changePlan(change: (tracker: Tracker) => Profile): void {
  const tracker = trackerAt(now())
  record(tracker, { profile: change(tracker) })
}

/** For settings that no week or saving rests on. */
function changeSettings(change: (profile: Profile) => Partial<Profile>): void {
  const { profile } = trackerAt(now())
  update(({ write }) => write(KEYS.profile, { ...profile, ...change(profile) }))
}

/** Takes effect when the next week is planned. */
export function changeTerms(changes: Partial<Terms>): void {
  changePlan(({ profile, week }) => withTerms(profile, { ...profile.terms, ...changes }, week.index + 1))
}

export function changeCosts({ cost, ...details }: CostDetails, { correctsEarlierWeeks = false } = {}): void {
  changePlan(tracker => ({ ...withCost(tracker.profile, cost, correctsEarlierWeeks ? 1 : latestLivedWeek(tracker)), ...details }))
}

export function saveReminderTime(reminderTime: string | null): void {
  changeSettings(() => ({ reminderTime }))
}

/** Moves no entry. */
export function setDayEndHour(hour: number): void {
  changeSettings(({ dayEnd }) => ({ dayEnd: withEndHour(dayEnd, hour, now()) }))
}

/** Sets this week's budget from today on. */
export function chooseLevel(level: number): void {
  const tracker = trackerAt(now())
  const { week, planDay, profile } = tracker
  const answered = withPromptsAnswered(tracker, LEVEL_PROMPTS)
  const changes = { week: withChosenLevel(week, level, planDay), profile: { ...profile, hasCollapsedBudget: false } }
  record(tracker, changes, ({ write }) => write(KEYS.answered, answered))
}

/** Choosing the level that applies already changes nothing, so the days so far still count and any question stays open. */
export function keepLevel(): void {
  saveRecord('answered', withPromptsAnswered(trackerAt(now()), LEVEL_PROMPTS))
}

/** Answers, or answers again, whether last week's light days were complete. Null opens the question again. */
export function answerQuestion(answer: Answer | null): void {
  const tracker = trackerAt(now())
  const changes = changesForAnswer(tracker, answer)
  if (changes)
    record(tracker, changes)
}

/** Takes the budget that last week now gives, from today on. */
export function takeRecalculation(): void {
  const tracker = trackerAt(now())
  const decision = recalculate(tracker)
  if (decision)
    record(tracker, { week: withDecision(tracker.week, decision, tracker.planDay) })
}

/** For an answer about yesterday, given to a card that said that the new week's budget would follow it. */
export function followYesterday(): void {
  if (followsYesterday(trackerAt(now())))
    takeRecalculation()
}

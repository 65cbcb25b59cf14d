import type { Day } from './day'
import type { DatedDigest } from './day-digest'
import type { Measures } from './milestones'
import type { Cost } from './profile'
import type { Week } from './week'
import Big from 'big.js'
import { cutPct } from './budget'
import { DAYS_IN_WEEK } from './day'
import { isConfirmed, isProgressDay, isPuffFree, puffsAvoided } from './day-stat'
import { isAchieved } from './decision'
import { priceOfPuffs } from './money'
import { budgetOn } from './week'

export const PROGRESS_COUNTS = [
  'progressDays',
  'puffFreeDays',
  'noPuffDays',
  'daysWithLog',
  'daysWithTag',
  'loggedWeeks',
  'fullWeeks',
  'avoided',
] as const
const LATEST_DAYS = ['lastPuffDay', 'lastConfirmedDay'] as const

/** Figures over finished days. Weeks add up, so one of them can be corrected without reading the others. */
export type Progress = Record<(typeof PROGRESS_COUNTS)[number], number> & Record<(typeof LATEST_DAYS)[number], Day | null> & { saved: string }

function fromNames<Name extends string, Value>(names: readonly Name[], valueOf: (name: Name) => Value): Record<Name, Value> {
  return Object.fromEntries(names.map(name => [name, valueOf(name)])) as Record<Name, Value>
}

export const NO_PROGRESS: Progress = { ...fromNames(PROGRESS_COUNTS, () => 0), ...fromNames(LATEST_DAYS, () => null), saved: '0' }

export function progressIn(week: Week, days: readonly DatedDigest[], cost: Cost | null): Progress {
  const count = (test: (day: DatedDigest, budget: number) => boolean): number => days.filter(day => test(day, budgetOn(week, day.day))).length
  const progressDays = count(isProgressDay)
  const avoided = days.reduce((sum, day) => sum + puffsAvoided(day, budgetOn(week, day.day), week.terms.baseline), 0)
  const isLogged = days.length === DAYS_IN_WEEK && days.some(isConfirmed)
  return {
    progressDays,
    puffFreeDays: count(isPuffFree),
    noPuffDays: count(({ state }) => state === 'noPuffs'),
    daysWithLog: count(({ total }) => total > 0),
    daysWithTag: count(({ triggers }) => triggers.length > 0),
    loggedWeeks: Number(isLogged),
    fullWeeks: Number(isLogged && progressDays === DAYS_IN_WEEK),
    avoided,
    saved: cost ? priceOfPuffs(avoided, cost).toFixed() : '0',
    lastPuffDay: days.findLast(({ total }) => total > 0)?.day ?? null,
    lastConfirmedDay: days.findLast(isConfirmed)?.day ?? null,
  }
}

function isLater(day: Day | null, other: Day | null): boolean {
  return (day ?? -Infinity) > (other ?? -Infinity)
}

/** `total` with `added` in it, in place of `replaced`. */
export function addProgress(total: Progress, added: Progress, replaced = NO_PROGRESS): Progress {
  return {
    ...fromNames(PROGRESS_COUNTS, name => total[name] + added[name] - replaced[name]),
    ...fromNames(LATEST_DAYS, name => (isLater(added[name], total[name]) ? added : total)[name]),
    saved: new Big(total.saved).plus(added.saved).minus(replaced.saved).toFixed(),
  }
}

/** The day before a latest one that has gone may be in any week, so adding cannot find it. */
export function losesLatestDay(total: Progress, added: Progress, replaced: Progress): boolean {
  return LATEST_DAYS.some(name => replaced[name] === total[name] && isLater(replaced[name], added[name]))
}

export function measuresOfProgress({ progressDays, noPuffDays, daysWithLog, daysWithTag, loggedWeeks, fullWeeks, saved }: Progress): Measures {
  const money = new Big(saved).round(2).toNumber()
  return { progressDays, noPuffDays, daysWithLog, loggedWeeks, fullWeeks, logs: daysWithLog, tags: daysWithTag, saved: money }
}

/** A budget that fell while nothing was logged is no achievement. */
export function measuresOfWeek({ decision, terms }: Week): Measures {
  if (!decision?.usage)
    return {}
  const cut = { bestCutPct: cutPct(decision.budget, terms), goalsReached: Number(decision.budget <= terms.goal) }
  return { holdWeeks: Number(decision.isHold), ...(isAchieved(decision) && cut) }
}

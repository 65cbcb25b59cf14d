import type { Cost } from './profile'
import type { Tracker } from './tracker'
import Big from 'big.js'
import { puffsAvoided } from './day-stat'
import { costIn } from './profile'
import { finishedDays, todayBudget, todayStat } from './tracker'
import { budgetOn } from './week'

/** Each week's division is cut off at 20 places, which must not tip a half cent the wrong way in their sum. */
const EXACT_PLACES = 12

interface Savings {
  today: Big
  week: Big
  total: Big
}

export function priceOfPuffs(puffs: number, { unitPrice, puffsPerUnit }: Cost): Big {
  return new Big(unitPrice).times(puffs).div(puffsPerUnit)
}

/** None if today is before the plan, or is finished and counted already. */
export function puffsAvoidedToday(tracker: Tracker): number {
  return tracker.today === tracker.planDay ? puffsAvoided(todayStat(tracker), todayBudget(tracker), tracker.week.terms.baseline) : 0
}

/** Null without costs. */
export function savingsOf(tracker: Tracker): Savings | null {
  const { week, profile, progress } = tracker
  const cost = profile.cost && costIn(week.index, profile)
  if (!cost)
    return null
  const { baseline } = week.terms
  const avoidedToday = puffsAvoidedToday(tracker)
  const avoidedEarlier = finishedDays(tracker, week).reduce((sum, day) => sum + puffsAvoided(day, budgetOn(week, day.day), baseline), 0)
  const today = priceOfPuffs(avoidedToday, cost)
  return { today, week: priceOfPuffs(avoidedEarlier + avoidedToday, cost), total: today.plus(progress.saved).round(EXACT_PLACES) }
}

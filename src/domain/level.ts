import type { Day } from './day'
import type { DatedStat } from './day-stat'
import type { Range } from './limits'
import type { Tracker } from './tracker'
import { averageOf } from './budget'
import { addDays, DAYS_IN_WEEK, daysFrom } from './day'
import { isConfirmed } from './day-stat'
import { BASELINE } from './limits'
import { budgetFor, finishedDays, lastKnownDay, todayBudget, todayStat } from './tracker'
import { decisionAfter, weekIndexOn } from './week'

const BREAK_DAYS = 14
const FAR_OVER_RATIO = 1.5
const WEEKS_SEARCHED = 104

interface LevelChoice {
  source: 'beforeBreak' | 'soundWeek' | 'latestDay' | 'today' | 'baseline'
  level: number
  /** The week or the day that the level comes from. */
  index?: number
  day?: Day
}

export function isFarOver(puffs: number, budget: number): boolean {
  return puffs > budget * FAR_OVER_RATIO
}

/** Today and the week before it, as far as they were logged since a level was last chosen. */
function recentLoggedDays(tracker: Tracker): DatedStat[] {
  const { today, week, profile, digestOn } = tracker
  return daysFrom(addDays(today, -DAYS_IN_WEEK), DAYS_IN_WEEK + 1)
    .filter(day => day >= (week.chosenOn ?? profile.startDay))
    .map(day => ({ ...(day === today ? todayStat(tracker) : digestOn(day)), day }))
    .filter(isConfirmed)
}

/** The latest logged days in a row that were far over their own budget, and would be over today's. */
export function daysFarOver(tracker: Tracker): Day[] {
  const budget = todayBudget(tracker)
  const isHeavy = ({ day, total }: DatedStat): boolean => isFarOver(total, Math.max(budget, budgetFor(tracker, day) ?? budget))
  // Today ends no run, since it may yet join it.
  const days = recentLoggedDays(tracker).filter(stat => stat.day < tracker.today || isHeavy(stat))
  return days.slice(days.findLastIndex(stat => !isHeavy(stat)) + 1).map(({ day }) => day)
}

/** Recent days with puffs at a budget of 0, which still applies. */
export function slipDays(tracker: Tracker): Day[] {
  if (todayBudget(tracker) > 0)
    return []
  return recentLoggedDays(tracker).filter(({ day, total }) => total > 0 && budgetFor(tracker, day) === 0).map(({ day }) => day)
}

/** A break of two weeks or more that lowered the budget, and has not ended before today. */
export function breakOf(tracker: Tracker): { lastDay: Day, noticedOn: Day, budget: number } | null {
  const lastDay = lastKnownDay(tracker)
  const noticedOn = addDays(lastDay, BREAK_DAYS + 1)
  const budget = tracker.today >= noticedOn ? budgetFor(tracker, lastDay) : null
  return budget !== null && budget > todayBudget(tracker) ? { lastDay, noticedOn, budget } : null
}

/** The average of the last week that raises no question. Weeks planned before the question existed are judged afresh. */
function soundWeek(tracker: Tracker): LevelChoice[] {
  const { startDay } = tracker.profile
  const latest = Math.min(tracker.week.index - 1, weekIndexOn(lastKnownDay(tracker), startDay))
  for (let index = latest; index > Math.max(0, latest - WEEKS_SEARCHED); index--) {
    const [week, following] = [tracker.weekAt(index), tracker.weekAt(index + 1)]
    const { usage, question, isThin } = decisionAfter(week, finishedDays(tracker, week), following.terms)
    if (usage && !question && !isThin && following.decision?.question?.answer !== 'yes')
      return [{ source: 'soundWeek', level: Math.round(averageOf(usage)), index }]
  }
  return []
}

function latestDayOver(tracker: Tracker): LevelChoice[] {
  const latest = recentLoggedDays(tracker).findLast(({ total }) => total > todayBudget(tracker))
  return latest ? [{ source: latest.day === tracker.today ? 'today' : 'latestDay', level: latest.total, day: latest.day }] : []
}

/** Levels that the user is likely to want, each once. */
export function levelChoices(tracker: Tracker): LevelChoice[] {
  const away = breakOf(tracker)
  const choices: LevelChoice[] = [
    ...(away ? [{ source: 'beforeBreak', level: away.budget } as const] : []),
    ...soundWeek(tracker),
    ...latestDayOver(tracker),
    { source: 'baseline', level: tracker.profile.terms.baseline },
  ]
  return choices.filter(({ level }, position) => level >= tracker.week.terms.goal && position === choices.findIndex(other => other.level === level))
}

/** Above the highest baseline only as far as the plan or the log has been, so that a slip of the thumb is refused. */
export function levelRange(tracker: Tracker, choices: readonly LevelChoice[]): Range {
  return { min: tracker.week.terms.goal, max: Math.max(BASELINE.max, todayBudget(tracker), ...choices.map(({ level }) => level)) }
}

import type { Day, DayEnd, Moment } from './day'
import type { Tracker } from './tracker'
import { dayOf } from './day'
import { todayBudget } from './tracker'
import { daysOf } from './week'

/** One press of the widget's button. It keeps its id and its time however often it is delivered. */
export interface WidgetPress extends Moment {
  id: string
}

export interface WidgetFigures {
  day: Day
  count: number
  budget: number
  /** The budget after this day depends on a week that has not ended. */
  lastBudgetDay: Day
  dayEndHour: number
}

export function widgetFigures(tracker: Tracker): WidgetFigures {
  const { today, todayLog, week, profile } = tracker
  return { day: today, count: todayLog.total, budget: todayBudget(tracker), lastBudgetDay: daysOf(week).at(-1)!, dayEndHour: profile.dayEnd.hour }
}

/** Each press once, in the order in which they happened, split wherever the day changes. */
export function splitByDay(presses: readonly WidgetPress[], dayEnd: DayEnd): WidgetPress[][] {
  const unique = new Map(presses.map(press => [press.id, press]))
  const parts: WidgetPress[][] = []
  for (const press of [...unique.values()].sort((one, other) => one.at - other.at)) {
    const part = parts.at(-1)
    if (part && dayOf(part[0]!, dayEnd) === dayOf(press, dayEnd))
      part.push(press)
    else parts.push([press])
  }
  return parts
}

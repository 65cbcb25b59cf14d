import type { Day, Moment } from '@/domain/day'
import type { Summary } from '@/domain/ledger'
import type { PlanClock } from '@/domain/plan-clock'
import type { Profile } from '@/domain/profile'
import { dayOf } from '@/domain/day'
import { readClock, startClock, withWeekPlanned } from '@/domain/plan-clock'
import { weekIndexOn, weekStartOf } from '@/domain/week'
import { KEYS, storedWeeks } from '@/lib/storage/keys'
import { read, write } from '@/lib/storage/records'
import { planWeek, summarise, totalUp } from './books'

function storedClock(now: Moment, startDay: Day): PlanClock {
  return (
    read(KEYS.planClock) ?? {
      ...startClock(now.at),
      week: storedWeeks().find(index => index <= weekIndexOn(dayOf(now), startDay)) ?? 1,
    }
  )
}

/** Stages the days and weeks that have ended since the app last looked, in order. */
export function rollOver(profile: Profile, now: Moment): Summary {
  const { startDay } = profile
  const reading = readClock(storedClock(now, startDay), now, startDay)
  let { clock } = reading
  reading.restored.forEach(week => write(KEYS.week(week.index), week))

  const summary = read(KEYS.summary)
  // A date before the set-up day has no place in the plan, which stays where it was.
  const openDay = dayOf(now) < startDay ? (summary?.day ?? weekStartOf(clock.week, startDay)) : dayOf(now)
  const current = weekIndexOn(openDay, startDay)
  if (summary?.day === openDay && current <= clock.week) {
    write(KEYS.planClock, clock)
    return summary
  }

  const books = { profile, openDay }
  const staleFrom = Math.min(summary?.day ?? startDay, openDay) as Day
  const first = Math.min(weekIndexOn(staleFrom, startDay), clock.week + 1, ...reading.restored.map(week => week.index))
  for (let index = Math.max(1, first); index <= current; index++) {
    if (index > clock.week) {
      clock = withWeekPlanned(clock, index, read(KEYS.week(index)))
      planWeek(books, index)
    }
    totalUp(books, index, day => day >= staleFrom)
  }
  write(KEYS.planClock, clock)
  return summarise(books)
}

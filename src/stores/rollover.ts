import type { Day, Moment } from '@/domain/day'
import type { ClockReading, PlanClock } from '@/domain/plan-clock'
import type { Answers, Profile } from '@/domain/profile'
import type { Summary } from '@/domain/tracker'
import { dayOf } from '@/domain/day'
import { readClock, startClock, withWeekPlanned } from '@/domain/plan-clock'
import { createProfile, withCost } from '@/domain/profile'
import { firstWeek, weekIndexOn, weekStartOf } from '@/domain/week'
import { KEYS, storedDays, storedWeeks } from '@/lib/storage/keys'
import { read, write } from '@/lib/storage/records'
import { logOn, planWeek, retotal, summarise, totalUp } from './books'
import { stageSaved } from './saved-store'

/** Stages week 1 of a plan that starts now. Entries stay where they are. */
export function startPlan(answers: Answers, now: Moment): Profile {
  const profile = createProfile(answers, dayOf(now))
  write(KEYS.profile, profile)
  write(KEYS.week(1), firstWeek(profile.startDay, profile.terms))
  write(KEYS.planClock, startClock(now.at))
  // Answers name weeks by number, and the numbers start again.
  stageSaved('answered', {})
  retotal({ profile, openDay: profile.startDay }, [])
  return profile
}

function storedClock(now: Moment, startDay: Day): PlanClock {
  const clock = read(KEYS.planClock)
  if (clock)
    return clock
  // Weeks after the last day seen may be left over from a clock that ran ahead.
  const lastSeen = weekIndexOn(read(KEYS.summary)?.day ?? dayOf(now), startDay)
  return { ...startClock(now.at), week: storedWeeks().find(index => index <= lastSeen) ?? 1 }
}

/** Stages the repairs that a change of the clock calls for. */
function mendAfter({ clock, restored, withdrawnOpens }: ClockReading, profile: Profile): Profile {
  restored.forEach(week => write(KEYS.week(week.index), week))
  if (withdrawnOpens) {
    storedDays()
      .filter(day => day >= withdrawnOpens.first && day <= withdrawnOpens.last)
      .forEach(day => write(KEYS.log(day), { ...logOn(day), opened: false }))
  }
  if (profile.costSinceWeek <= clock.week || clock.setbacks.length > 0)
    return profile
  // The price was entered under a clock that ran ahead, and would otherwise wait for that date.
  const mended = withCost(profile, profile.cost, clock.week)
  write(KEYS.profile, mended)
  return mended
}

/** Stages the days and weeks that have ended since the app last looked, in order. */
export function rollOver(stored: Profile, now: Moment): { profile: Profile, summary: Summary } {
  const { startDay } = stored
  const reading = readClock(storedClock(now, startDay), now, startDay)
  const profile = mendAfter(reading, stored)
  let { clock } = reading

  const summary = read(KEYS.summary)
  // A date before the set-up day has no place in the plan, which stays where it was.
  const openDay = dayOf(now) < startDay ? (summary?.day ?? weekStartOf(clock.week, startDay)) : dayOf(now)
  const current = weekIndexOn(openDay, startDay)
  if (summary?.day === openDay && current <= clock.week) {
    write(KEYS.planClock, clock)
    return { profile, summary }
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
  return { profile, summary: summarise(books) }
}

/** Stages an app open. Call it after `rollOver`, which decides whether the date is in doubt. */
export function recordOpen({ startDay }: Profile, today: Day): void {
  // The set-up day began before the plan did, so an open says nothing about it.
  if (today > startDay && !logOn(today).opened && read(KEYS.planClock)?.doubtedDay !== today)
    write(KEYS.log(today), { ...logOn(today), opened: true })
}

// What has the right shape, and still cannot have come from the app.
import type { Head } from './format'
import type { Checked } from '@/domain/checked'
import type { Profile, Timeline } from '@/domain/profile'
import type { Trigger } from '@/domain/triggers'
import type { Week } from '@/domain/week'
import { DAY_MS, DAYS_IN_WEEK } from '@/domain/day'
import { MAX_CONTACT_NAME, MAX_TRIGGER_NAME } from '@/domain/limits'
import { DEFAULT_TRIGGERS, isBuiltIn, parseIntention } from '@/domain/triggers'
import { parseName, parsePhone } from '@/domain/typed-input'
import { weekStartOf } from '@/domain/week'
import { demand } from './refusal'

function demandDistinct(ids: readonly unknown[], list: string): void {
  const seen = new Set()
  ids.forEach((id, position) => {
    demand(!seen.has(id), list, position)
    seen.add(id)
  })
}

/** Text from a file is held to the rules of typed text, and is tidied in the same way. */
function accepted<Text>({ value }: Checked<Text>, ...path: PropertyKey[]): Text {
  demand(value !== undefined, ...path)
  return value
}

/** A plan that was set aside can return, and its weeks with it. */
export function belongsToPlan({ index, startDay }: Week, profile: Profile): boolean {
  return [profile, profile.formerPlan].some(plan => plan && weekStartOf(index, plan.startDay) === startDay)
}

function checkWeek(week: Week, position: number, profile: Profile): void {
  const { index, startDay, decision, chosenOn } = week
  const isInWeekFrom = (first: number) => (day: number): boolean => day >= first && day < first + DAYS_IN_WEEK
  const askedDays = decision?.question ? [...decision.question.lightDays, ...decision.question.emptyDays] : []
  demand(belongsToPlan(week, profile), 'weeks', position, 'startDay')
  demand((decision === null) === (index === 1) && askedDays.every(isInWeekFrom(startDay - DAYS_IN_WEEK)), 'weeks', position, 'decision')
  demand(isInWeekFrom(startDay)(chosenOn ?? startDay), 'weeks', position, 'chosenOn')
}

function checkTimeline(timeline: Timeline, ...path: string[]): void {
  for (const list of ['earlierTerms', 'earlierCosts'] as const) {
    const ends = timeline[list].map(({ lastWeek }) => lastWeek)
    demand(ends.every((end, position) => end > (ends[position - 1] ?? 0)), ...path, list)
  }
}

function checkedTrigger({ id, name, archived, intention }: Trigger, position: number): Trigger {
  return {
    id,
    name: isBuiltIn(id) ? null : accepted(parseName(name ?? '', MAX_TRIGGER_NAME), 'triggers', position, 'name'),
    archived,
    intention: accepted(parseIntention(intention ?? ''), 'triggers', position, 'intention'),
  }
}

export function checkedHead(head: Head): Head {
  const { profile, reached, weeks, cravings, triggers, contact } = head
  checkTimeline(profile, 'profile')
  if (profile.formerPlan)
    checkTimeline(profile.formerPlan, 'profile', 'formerPlan')
  // The plan would wait for a later day to come.
  demand(reached.day >= profile.startDay && reached.day <= Math.max(profile.startDay, reached.at / DAY_MS + 1), 'reached', 'day')
  weeks.forEach((week, position) => checkWeek(week, position, profile))
  demandDistinct(weeks.map(({ startDay }) => startDay), 'weeks')
  demandDistinct(cravings.map(({ startedAt }) => startedAt), 'cravings')
  demandDistinct(triggers.map(({ id }) => id), 'triggers')
  demand(triggers.filter(({ id }) => isBuiltIn(id)).length === DEFAULT_TRIGGERS.length, 'triggers')
  return {
    ...head,
    triggers: triggers.map(checkedTrigger),
    contact: contact && {
      name: accepted(parseName(contact.name, MAX_CONTACT_NAME), 'contact', 'name'),
      phone: accepted(parsePhone(contact.phone), 'contact', 'phone'),
    },
  }
}

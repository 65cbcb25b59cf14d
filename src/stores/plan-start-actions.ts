import type { Answers, Profile } from '@/domain/profile'
import type { Transaction } from '@/lib/storage/transaction'
import { isRealDay, restartedOn } from '@/domain/plan-start'
import { createProfile } from '@/domain/profile'
import { firstWeek, weekStartOf } from '@/domain/week'
import { now } from '@/lib/clock'
import { phoneCurrency } from '@/lib/region'
import { KEYS, storedWeekStarts } from '@/lib/storage/keys'
import { damaged } from '@/lib/storage/records'
import { trackerAt, update } from './tracker-store'

export function startPlan({ write, remove }: Transaction, profile: Profile): void {
  write(KEYS.profile, profile)
  write(KEYS.week(profile.startDay), firstWeek(profile.startDay, profile.terms))
  remove(KEYS.checkpoint)
  // Answers name weeks by number, and the numbers start again.
  remove(KEYS.answered)
}

/** For a plan that was set up while the clock was ahead. Entries stay where they are. */
export function restartPlanToday(): void {
  const { today, profile } = trackerAt(now())
  if (isRealDay(today) && today < profile.startDay)
    update(transaction => startPlan(transaction, restartedOn(today, profile)))
}

/** Carries on after damage to the milestones, which the log proves again, or to the profile, which any week can stand in for. */
export function recoverPlan({ read, write, remove }: Transaction): void {
  if (!read(KEYS.earned) && damaged.has(KEYS.earned.name))
    remove(KEYS.checkpoint)
  if (read(KEYS.profile))
    return
  const week = read(KEYS.checkpoint)?.week ?? storedWeekStarts().map(day => read(KEYS.week(day))).findLast(Boolean)
  if (!week)
    return
  const answers: Answers = { terms: week.terms, deviceType: 'other', cost: null, currency: phoneCurrency(), reminderTime: null, disclaimerAcceptedAt: Date.now() }
  write(KEYS.profile, createProfile(answers, weekStartOf(2 - week.index, week.startDay)))
  remove(KEYS.checkpoint)
}

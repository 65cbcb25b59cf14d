import type { CalendarDate } from '@/domain/day'
import type { WidgetPress } from '@/domain/widget'
import { splitByDay } from '@/domain/widget'
import { KEYS, utcDateOf } from '@/lib/storage/keys'
import { read } from '@/lib/storage/records'
import { recordTaps } from './log-actions'
import { recoverPlan } from './plan-start-actions'
import { trackerAt, update } from './tracker-store'

function datesOf(presses: readonly WidgetPress[]): CalendarDate[] {
  return [...new Set(presses.map(({ at }) => utcDateOf(at)))]
}

export function untakenPresses(presses: readonly WidgetPress[]): WidgetPress[] {
  const taken = new Set(datesOf(presses).flatMap(date => read(KEYS.takenPresses(date)) ?? []))
  return presses.filter(({ id }) => !taken.has(id))
}

/** Logs one day's presses as taps, with the plan where it stood then. Their ids are saved in the same change. */
function takeDay(presses: readonly WidgetPress[]): void {
  const first = presses[0]!
  // At a launch, this comes before the store is first mended and shown.
  update(recoverPlan, first)
  recordTaps(trackerAt(first), presses, {
    alongside: (transaction) => {
      for (const date of datesOf(presses)) {
        const key = KEYS.takenPresses(date)
        const ids = presses.filter(({ at }) => utcDateOf(at) === date).map(({ id }) => id)
        transaction.write(key, [...(transaction.read(key) ?? []), ...ids])
      }
    },
  })
}

/**
 * The one way in for both platforms' widgets. It takes each press once, and none before set-up.
 * It leaves the plan at the last press, so `followClock` comes after it.
 */
export function takePresses(presses: readonly WidgetPress[]): void {
  const profile = read(KEYS.profile)
  if (profile)
    splitByDay(untakenPresses(presses), profile.dayEnd).forEach(takeDay)
}

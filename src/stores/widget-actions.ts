import type { WidgetPress } from '@/domain/widget'
import { splitByDay } from '@/domain/widget'
import { KEYS, utcDateOf } from '@/lib/storage/keys'
import { read } from '@/lib/storage/records'
import { recordTaps } from './log-actions'
import { recoverPlan } from './plan-start-actions'
import { trackerAt, update } from './tracker-store'

export function untakenPresses(presses: readonly WidgetPress[]): WidgetPress[] {
  return presses.filter(({ id, at }) => !read(KEYS.takenPresses(utcDateOf(at)))?.includes(id))
}

/** Logs one day's presses as taps, with the plan where it stood then. Their ids are saved in the same change. */
function takeDay(presses: readonly WidgetPress[]): void {
  const first = presses[0]!
  // At a launch, this comes before the store is first mended and shown.
  update(recoverPlan, first)
  recordTaps(trackerAt(first), presses, {
    alongside: (transaction) => {
      for (const { id, at } of presses) {
        const key = KEYS.takenPresses(utcDateOf(at))
        transaction.write(key, [...(transaction.read(key) ?? []), id])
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

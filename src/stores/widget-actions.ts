import type { WidgetPress } from '@/domain/widget'
import { putEntry, tapEntry } from '@/domain/day-log'
import { splitByDay } from '@/domain/widget'
import { KEYS, utcDateOf } from '@/lib/storage/keys'
import { read } from '@/lib/storage/records'
import { latestUndoStep, useLogSession } from './log-session'
import { recoverPlan } from './plan-start-actions'
import { record, trackerAt, update } from './tracker-store'

export function untakenPresses(presses: readonly WidgetPress[]): WidgetPress[] {
  return presses.filter(({ id, at }) => !read(KEYS.takenPresses(utcDateOf(at)))?.includes(id))
}

/** Logs one day's presses as taps, with the plan where it stood then. Their ids are saved in the same change. */
function takeDay(presses: readonly WidgetPress[]): void {
  const first = presses[0]!
  // At a launch, this comes before the store is first mended and shown.
  update(recoverPlan, first)
  const tracker = trackerAt(first)
  const day = tracker.today
  let log = tracker.todayLog
  let { previousTap } = useLogSession.getState()
  let undoStep = latestUndoStep(day)
  for (const { at, offset } of presses) {
    const entry = tapEntry(log, { at, offset }, previousTap?.day === day ? previousTap : null)
    log = putEntry(log, entry)
    previousTap = { day, id: entry.id, at }
    undoStep = { change: { counts: [{ day, entry, puffs: 1 }], statements: [] }, madeOn: day, earlier: undoStep }
  }
  record(tracker, { logs: [[day, log]], measures: { logs: 1 } }, (transaction) => {
    for (const { id, at } of presses) {
      const key = KEYS.takenPresses(utcDateOf(at))
      transaction.write(key, [...(transaction.read(key) ?? []), id])
    }
  })
  useLogSession.setState({ previousTap, undoStep, tagTarget: null })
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

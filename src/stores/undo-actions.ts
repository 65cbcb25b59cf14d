import type { UndoStep } from './log-session'
import type { Day } from '@/domain/day'
import type { DatedLog } from '@/domain/day-log'
import type { DatedEntry } from '@/domain/entry-rules'
import type { Tracker } from '@/domain/tracker'
import type { LogChange } from '@/domain/undo'
import type { Transaction } from '@/lib/storage/transaction'
import { changeBetween, isEmptyChange, latestAdditionToday, reverse, withEntryMoved } from '@/domain/undo'
import { now } from '@/lib/clock'
import { KEYS } from '@/lib/storage/keys'
import { latestUndoStep, setUndoStep } from './log-session'
import { record, trackerAt } from './tracker-store'

export interface Undone {
  /** The day that it changed, or the latest of them. */
  day: Day
  /** Negative if it raised the day again, after a total had been lowered. */
  puffs: number
  /** What that day is left with. */
  total: number
  putBack: () => void
}

type Addition = Pick<UndoStep, 'change' | 'counter'>

function counterWriter(counter: UndoStep['counter'], side: 'before' | 'after'): ((transaction: Transaction) => void) | undefined {
  return counter && (({ write }) => write(KEYS.counter, counter[side]))
}

function pushStep({ today }: Tracker, addition: Addition): void {
  setUndoStep({ ...addition, madeOn: today, earlier: latestUndoStep(today) })
}

/** Saves a bulk log, day total or counter reading as one step for Undo. */
export function recordAddition(tracker: Tracker, logs: DatedLog[], extras: Pick<UndoStep, 'counter'> & { alongside?: (transaction: Transaction) => void } = {}): void {
  const { counter, alongside } = extras
  const change = changeBetween(tracker.logOn, logs)
  const measures = { logs: Number(change.counts.length > 0), tags: Number(change.counts.some(({ entry }) => entry.triggerId !== null)) }
  record(tracker, { logs, measures }, (transaction) => {
    counterWriter(counter, 'after')?.(transaction)
    alongside?.(transaction)
  })
  if (counter || !isEmptyChange(change))
    pushStep(tracker, { change, counter })
}

/** A second press must double nothing. */
export function once(run: () => void): () => void {
  let hasRun = false
  return () => {
    if (!hasRun) {
      hasRun = true
      run()
    }
  }
}

function undo(tracker: Tracker, { change, counter }: Addition): Undone | null {
  const logs = reverse(change, tracker.logOn)
  const undoing: LogChange = changeBetween(tracker.logOn, logs)
  if (isEmptyChange(undoing) && !(counter && isEmptyChange(change)))
    return null
  record(tracker, { logs }, counterWriter(counter, 'before'))
  const day = logs.length > 0 ? (Math.max(...logs.map(([changed]) => changed)) as Day) : tracker.today
  const putBack = (): void => {
    const later = trackerAt(now())
    recordAddition(later, reverse(undoing, later.logOn), { counter })
  }
  return { day, puffs: undoing.counts.reduce((sum, { puffs }) => sum - puffs, 0), total: tracker.logOn(day).total, putBack: once(putBack) }
}

/** Reverses the latest tap, bulk log, counter reading or day total made today. Null if there is none. */
export function undoLast(): Undone | null {
  const tracker = trackerAt(now())
  // A step whose entry has been deleted has nothing left to take back.
  for (let step = latestUndoStep(tracker.today); step; step = step.earlier) {
    const undone = undo(tracker, step)
    setUndoStep(step.earlier)
    if (undone)
      return undone
  }
  setUndoStep(null)
  return undo(tracker, { change: latestAdditionToday(tracker) })
}

/** Keeps Undo pointed at an entry that was moved to another day. */
export function followMove(today: Day, from: DatedEntry, to: DatedEntry): void {
  const steps: UndoStep[] = []
  for (let step = latestUndoStep(today); step; step = step.earlier) steps.push(step)
  setUndoStep(steps.reduceRight<UndoStep | null>((earlier, step) => ({ ...step, change: withEntryMoved(step.change, from, to), earlier }), null))
}

import type { UndoStep } from './log-session'
import type { Problem } from '@/domain/checked'
import type { CounterReading } from '@/domain/counter'
import type { Day } from '@/domain/day'
import type { DatedLog } from '@/domain/day-log'
import type { DatedEntry } from '@/domain/entry-rules'
import type { Tracker } from '@/domain/tracker'
import type { Transaction } from '@/lib/storage/transaction'
import { readingWithout } from '@/domain/counter'
import { additionOf, changeBetween, isEmptyChange, latestEntryToday, restatement, reverse, stands, wayBack, withEntryMoved } from '@/domain/undo'
import { now } from '@/lib/clock'
import { KEYS } from '@/lib/storage/keys'
import { latestUndoStep, setUndoStep } from './log-session'
import { currentRecords, record, trackerAt } from './tracker-store'

/** Brings back what was taken, unless the day has no room for it any more. */
export type PutBack = () => Problem | undefined

export interface Undone {
  /** The day that it changed, or the latest of them. */
  day: Day
  dayCount: number
  /** Negative if it raised the day again, after a total had been lowered. */
  puffs: number
  /** What that day is left with. */
  total: number
  isReading: boolean
  putBack: PutBack
}

type Alongside = (transaction: Transaction) => void

function counterWriter(counter: UndoStep['counter'], side: 'before' | 'after'): Alongside | undefined {
  return counter && (({ write }) => write(KEYS.counter, counter[side]))
}

/** Saves a bulk log, day total or counter reading as one step for Undo. */
export function recordAddition(tracker: Tracker, logs: DatedLog[], extras: Pick<UndoStep, 'counter'> & { alongside?: Alongside } = {}): void {
  const { counter, alongside } = extras
  const made = changeBetween(tracker.logOn, logs)
  const change = isEmptyChange(made) && logs[0] ? restatement(...logs[0]) : made
  const measures = { logs: Number(change.counts.length > 0), tags: Number(change.counts.some(({ entry }) => entry.triggerId !== null)) }
  record(tracker, { logs, measures }, (transaction) => {
    counterWriter(counter, 'after')?.(transaction)
    alongside?.(transaction)
  })
  setUndoStep({ change, counter, madeOn: tracker.today, earlier: latestUndoStep(tracker.today) })
}

/** Call it before `logs` are saved. A second press of what it gives doubles nothing. */
export function putBackFrom(tracker: Tracker, logs: DatedLog[], save: (later: Tracker, restored: DatedLog[]) => void): PutBack {
  const restore = wayBack(tracker.logOn, logs)
  let isBack = false
  return () => {
    if (isBack)
      return
    const later = trackerAt(now())
    const { value: restored, problem } = restore(later.logOn)
    isBack = !problem
    if (restored)
      save(later, restored)
    return problem
  }
}

function stepFromLog(tracker: Tracker, counter: CounterReading | null): UndoStep | null {
  const { today: day, todayLog } = tracker
  const entry = latestEntryToday(tracker)
  if (!entry)
    return null
  const readings = entry.kind === 'counter' && counter ? { before: readingWithout(counter, { day, entry }), after: counter } : undefined
  return { change: additionOf({ day, entry }, todayLog), counter: readings, madeOn: day, earlier: null }
}

/** What Undo would take back. It passes over a step whose entry has been deleted, but a reading outlives its puffs. */
export function nextUndoStep(tracker: Tracker): UndoStep | null {
  let step = latestUndoStep(tracker.today)
  while (step && !step.counter && !stands(step.change, tracker.logOn)) step = step.earlier
  return step ?? stepFromLog(tracker, currentRecords().counter)
}

/** Reverses the latest tap, bulk log, counter reading or day total made today. Null if there is none. */
export function undoLast(): Undone | null {
  const tracker = trackerAt(now())
  const step = nextUndoStep(tracker)
  if (!step)
    return null
  const { change, counter, earlier } = step
  const logs = reverse(change, tracker.logOn)
  const puffs = logs.reduce((sum, [changed, log]) => sum + tracker.logOn(changed).total - log.total, 0)
  const putBack = putBackFrom(tracker, logs, (later, restored) => recordAddition(later, restored, { counter }))
  record(tracker, { logs }, counterWriter(counter, 'before'))
  setUndoStep(earlier)
  const day = logs.length > 0 ? (Math.max(...logs.map(([changed]) => changed)) as Day) : tracker.today
  return { day, dayCount: logs.length, puffs, total: tracker.logOn(day).total, isReading: counter !== undefined, putBack }
}

/** Keeps Undo pointed at an entry that was moved to another day. */
export function followMove(today: Day, from: DatedEntry, to: DatedEntry): void {
  const steps: UndoStep[] = []
  for (let step = latestUndoStep(today); step; step = step.earlier) steps.push(step)
  setUndoStep(steps.reduceRight<UndoStep | null>((earlier, step) => ({ ...step, change: withEntryMoved(step.change, from, to), earlier }), null))
}

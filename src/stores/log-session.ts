import type { CounterReading } from '@/domain/counter'
import type { Day } from '@/domain/day'
import type { LogChange } from '@/domain/undo'
import { create } from 'zustand'

export const TAG_WINDOW_MS = 5000

/** One addition to the log, linked to the one before, so that a tap copies nothing. */
export interface UndoStep {
  change: LogChange
  madeOn: Day
  /** The counter reading before and after, if the addition came from one. */
  counter?: { before: CounterReading | null, after: CounterReading | null }
  earlier: UndoStep | null
}

/** What was just logged. None of it needs to outlive the app. */
interface LogSession {
  previousTap: { day: Day, id: number, at: number } | null
  /** The entry that the chips tag, and when they appeared or were last touched. */
  tagTarget: { day: Day, id: number, since: number } | null
  /** When these run out, Undo goes on through today's entries. */
  undoStep: UndoStep | null
}

const EMPTY_SESSION: LogSession = { previousTap: null, tagTarget: null, undoStep: null }

export const useLogSession = create<LogSession>(() => EMPTY_SESSION)

export function resetLogSession(): void {
  useLogSession.setState(EMPTY_SESSION)
}

export function closeTagWindow(): void {
  useLogSession.setState({ tagTarget: null })
}

export function extendTagWindow(): void {
  useLogSession.setState(({ tagTarget }) => ({ tagTarget: tagTarget && { ...tagTarget, since: Date.now() } }))
}

/** The latest step made since `today` began. */
export function latestUndoStep(today: Day): UndoStep | null {
  const { undoStep } = useLogSession.getState()
  return undoStep?.madeOn === today ? undoStep : null
}

/** Anything but a tap also ends a burst, and the time for a tag. */
export function setUndoStep(undoStep: UndoStep | null): void {
  useLogSession.setState({ ...EMPTY_SESSION, undoStep })
}

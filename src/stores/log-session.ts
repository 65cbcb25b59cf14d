import type { Day } from '@/domain/day'
import type { DayMark } from '@/domain/day-log'
import { create } from 'zustand'

export const TAG_WINDOW_MS = 5000

interface Addition {
  day: Day
  /** The mark that the addition cleared, for Undo to put back. */
  clearedMark: DayMark | null
}

/** What was just logged. None of it needs to outlive the app. */
interface LogSession {
  previousTap: { day: Day, at: number } | null
  /** The entry that the chips tag, and when they appeared or were last touched. */
  tagTarget: { day: Day, id: number, since: number } | null
  /** Oldest first. When they run out, Undo goes on through today's entries. */
  additions: Addition[]
}

const EMPTY_SESSION: LogSession = { previousTap: null, tagTarget: null, additions: [] }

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

/** After an edit, the newest entry of a day may no longer be the one that was added. */
export function forgetAdditionsOn(days: readonly Day[]): void {
  const additions = useLogSession.getState().additions.filter(({ day }) => !days.includes(day))
  useLogSession.setState({ ...EMPTY_SESSION, additions })
}

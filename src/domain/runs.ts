import type { Entry } from './day-log'
import { MINUTE_MS } from './day'
import { hasTime } from './day-log'

const RUN_GAP_MS = 5 * MINUTE_MS

/** Consecutive entries less than five minutes apart, oldest first. */
export type Run = [Entry, ...Entry[]]

/** Newest first. Puffs with no time join no run. */
export function latestRuns(entries: readonly Entry[], limit = Infinity): Run[] {
  const runs: Run[] = []
  let laterAt = Infinity
  for (let position = entries.length - 1; position >= 0; position--) {
    const entry = entries[position]!
    if (!hasTime(entry))
      continue
    if (laterAt - entry.at < RUN_GAP_MS)
      runs.at(-1)!.push(entry)
    else if (runs.length < limit)
      runs.push([entry])
    else break
    laterAt = entry.at
  }
  runs.forEach(run => run.reverse())
  return runs
}

export function runAround(entries: readonly Entry[], id: number): Entry[] {
  return latestRuns(entries).find(run => run.some(entry => entry.id === id)) ?? []
}

export function triggersIn(run: readonly Entry[]): (string | null)[] {
  return [...new Set(run.map(entry => entry.triggerId))]
}

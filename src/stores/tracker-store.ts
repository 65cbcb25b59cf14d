import type { Records } from './repository'
import type { Changes } from '@/domain/changes'
import type { Count } from '@/domain/count'
import type { Day, Moment } from '@/domain/day'
import type { DayLog } from '@/domain/day-log'
import type { Stored } from '@/domain/stored'
import type { Tracker } from '@/domain/tracker'
import type { Transaction } from '@/lib/storage/transaction'
import { create } from 'zustand'
import { earnedAfter, recount, weeksToKeep } from '@/domain/changes'
import { dayOf } from '@/domain/day'
import { digestOf } from '@/domain/day-digest'
import { rollOver } from '@/domain/rollover'
import { earnedIn, trackerOf } from '@/domain/stored'
import { prematureWeek, settledProfile } from '@/domain/wrong-clock'
import { now } from '@/lib/clock'
import { KEYS } from '@/lib/storage/keys'
import { read } from '@/lib/storage/records'
import { transact } from '@/lib/storage/transaction'
import { announceMilestones } from './milestone-store'
import { DEFAULT_RECORDS, readRecords, readStored, RECORD_KEYS } from './repository'

interface TrackerState {
  phase: 'starting' | 'onboarding' | 'tracking' | 'newerFormat'
  /** A new object after every change. Null outside the tracking phase. */
  tracker: Tracker | null
  records: Records
}

type Action = (transaction: Transaction) => void

export const useTrackerStore = create<TrackerState>(() => ({ phase: 'starting', tracker: null, records: DEFAULT_RECORDS }))

/** Shows what is stored, as of `moment`. */
function publish(moment: Moment): void {
  const stored = readStored(read)
  const tracker = stored?.checkpoint ? trackerOf(stored, stored.checkpoint, dayOf(moment, stored.profile.dayEnd)) : null
  useTrackerStore.setState({ phase: tracker ? 'tracking' : 'onboarding', tracker, records: readRecords(read) })
}

function writeCount({ write }: Transaction, { checkpoint, digests }: Count): void {
  digests.forEach(({ day, ...digest }) => write(KEYS.digest(day), digest))
  write(KEYS.checkpoint, checkpoint)
}

/**
 * Runs `action`, brings the plan to `moment`, and commits and publishes both.
 * No week or milestone is stored here, so whatever a clock alone did, a right clock undoes.
 */
export function update(action: Action = () => {}, moment = now()): void {
  if (useTrackerStore.getState().phase === 'newerFormat')
    return
  const before = readStored(read)
  transact((transaction) => {
    action(transaction)
    const stored = readStored(transaction.read)
    const rollover = stored && rollOver(stored, moment)
    if (rollover?.profile)
      transaction.write(KEYS.profile, rollover.profile)
    if (rollover)
      writeCount(transaction, rollover)
  })
  publish(moment)
  const { tracker } = useTrackerStore.getState()
  if (before && tracker)
    announceMilestones(earnedIn(before), tracker.earned)
}

/** The tracker for an action, rolled over first if the day has changed. */
export function trackerAt(moment: Moment): Tracker {
  const shown = useTrackerStore.getState().tracker
  if (shown && shown.today !== dayOf(moment, shown.profile.dayEnd))
    update(undefined, moment)
  const { tracker } = useTrackerStore.getState()
  if (!tracker)
    throw new Error('The plan is not set up yet')
  return tracker
}

/** Today has no digest, which keeps a tap to one write. */
export function writeLog({ write, remove }: Transaction, day: Day, log: DayLog, today: Day): void {
  write(KEYS.log(day), log)
  if (day < today)
    write(KEYS.digest(day), digestOf(log))
  else remove(KEYS.digest(day))
}

function writePlan({ write, remove }: Transaction, stored: Stored, tracker: Tracker, changes: Changes): void {
  const premature = prematureWeek(stored, tracker)
  if (premature)
    remove(KEYS.week(premature.startDay))
  weeksToKeep(stored, tracker, changes).forEach(week => write(KEYS.week(week.startDay), week))
  const profile = settledProfile(stored, tracker, changes.profile ?? tracker.profile)
  if (profile !== tracker.profile)
    write(KEYS.profile, profile)
}

function writeChanges(transaction: Transaction, tracker: Tracker, changes: Changes): void {
  const stored = readStored(read)!
  writePlan(transaction, stored, tracker, changes)
  changes.logs?.forEach(([day, log]) => writeLog(transaction, day, log, tracker.today))
  const count = recount(tracker, () => ({ ...readStored(transaction.read)!, earned: tracker.earned }), changes)
  const earned = earnedAfter(tracker, changes, count)
  if (earned !== stored.earned)
    transaction.write(KEYS.earned, earned)
  if (count)
    writeCount(transaction, count)
}

/**
 * Saves what the user logged or chose, as one change, with the weeks and milestones that now rest on it.
 * `tracker` is what `trackerAt` just gave.
 */
export function record(tracker: Tracker, changes: Changes, alongside?: Action): void {
  const written = transact((transaction) => {
    writeChanges(transaction, tracker, changes)
    alongside?.(transaction)
  })
  const { today, planDay } = tracker
  const todayKey = KEYS.log(today)
  // After a tap the past reads as it did, so what shows it need not look again.
  if (written.length === 1 && written[0] === todayKey.name && today === planDay) {
    useTrackerStore.setState({ tracker: { ...tracker, todayLog: read(todayKey)! } })
    return
  }
  const stored = readStored(read)!
  const after = trackerOf(stored, stored.checkpoint!, today)
  useTrackerStore.setState({ tracker: after, records: readRecords(read) })
  announceMilestones(tracker.earned, after.earned)
}

export function saveRecord<Name extends keyof Records>(name: Name, value: Records[Name]): void {
  update(({ write }) => write(RECORD_KEYS[name], value))
}

export function currentRecords(): Records {
  return useTrackerStore.getState().records
}

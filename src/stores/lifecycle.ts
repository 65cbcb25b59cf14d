import type { Answers } from '@/domain/profile'
import { countsAsOpen } from '@/domain/changes'
import { dayOf, MIDNIGHT } from '@/domain/day'
import { createProfile } from '@/domain/profile'
import { now, refreshZone } from '@/lib/clock'
import { onDamageFound, read } from '@/lib/storage/records'
import { isFromNewerApp, prepareStore } from '@/lib/storage/store'
import { resetLogSession } from './log-session'
import { clearFreshMilestones } from './milestone-store'
import { recoverPlan, startPlan } from './plan-start-actions'
import { readStored } from './repository'
import { trackerAt, update, useTrackerStore, writeLog } from './tracker-store'

let repair: ReturnType<typeof setTimeout> | undefined
let catchUp = (): void => {}

// Any transaction sets aside what was found, so an empty one is enough.
onDamageFound(() => {
  clearTimeout(repair)
  repair = setTimeout(() => update(recoverPlan))
})

/** Lets what was logged outside the app come in first, so that no day or week ends without it. */
export function beforeRollover(run: () => void): void {
  catchUp = run
}

/** False, with the app closed to any change, if a newer version made the store. */
function reload(): boolean {
  refreshZone()
  resetLogSession()
  const isNewer = isFromNewerApp()
  if (isNewer)
    useTrackerStore.setState({ phase: 'newerFormat', tracker: null })
  else if (useTrackerStore.getState().phase === 'newerFormat')
    useTrackerStore.setState({ phase: 'starting' })
  return !isNewer
}

/** Makes the store ready for actions. It is not an app open. */
export function loadStore(): void {
  clearFreshMilestones()
  if (reload()) {
    prepareStore()
    catchUp()
    update(recoverPlan)
  }
}

/** Rolls the day over if it has ended. That is not an app open. */
export function followClock(): void {
  refreshZone()
  if (useTrackerStore.getState().tracker) {
    catchUp()
    trackerAt(now())
  }
}

export function returnToForeground(): void {
  followClock()
  const { tracker } = useTrackerStore.getState()
  if (!tracker)
    return
  const { today, todayLog } = tracker
  if (countsAsOpen(readStored(read)!, tracker))
    update(transaction => writeLog(transaction, today, { ...todayLog, opened: true }, today))
}

export function launch(): void {
  loadStore()
  returnToForeground()
}

export function finishOnboarding(answers: Answers): void {
  update(transaction => startPlan(transaction, createProfile(answers, dayOf(now(), MIDNIGHT))))
}

/** Shows what another browser tab saved, so that the next tap here does not write over it. */
export function followOutsideChange(): void {
  if (reload())
    update(recoverPlan)
}

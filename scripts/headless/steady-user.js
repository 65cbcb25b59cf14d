import { addDays, dayOf, MIDNIGHT, MINUTE_MS } from '@/domain/day'
import { putEntries, tapEntries } from '@/domain/day-log'
import { momentDuring } from '@/domain/entry-rules'
import { clock, now, offsetAt } from '@/lib/clock'
import { finishOnboarding, launch, returnToForeground } from '@/stores/lifecycle'
import { record, trackerAt } from '@/stores/tracker-store'
import { phone } from './phone'

const WAKING_MINUTE = 7 * 60
const WAKING_MS = 15 * 60 * MINUTE_MS

export function wakeOn(day) {
  phone.setTime(momentDuring({ day, minute: WAKING_MINUTE }, MIDNIGHT, clock()).at)
  returnToForeground()
}

/** Sets up an empty phone `days` before the date that `today` falls on, and gives the set-up day. */
export function setUp(today, days, answers) {
  phone.load(new Map())
  phone.setTime(today)
  launch()
  const startDay = addDays(dayOf(now(), MIDNIGHT), -days)
  wakeOn(startDay)
  finishOnboarding({ deviceType: 'pod', currency: 'USD', reminderTime: null, disclaimerAcceptedAt: Date.now(), ...answers })
  return startDay
}

/** Spreads single taps over the waking hours from now. They are saved together, which is quicker and stores the same. */
export function tapThroughDay(taps) {
  const moment = now()
  const tracker = trackerAt(moment)
  const moments = Array.from({ length: taps }, (_, position) => {
    const at = moment.at + Math.floor((position * WAKING_MS) / taps)
    return { at, offset: offsetAt(at) }
  })
  const log = putEntries(tracker.todayLog, tapEntries(tracker.todayLog, moments, null))
  record(tracker, { logs: [[tracker.today, log]], measures: { logs: taps } })
}

/** A user with baseline `perDay`, and `days` finished days of that many taps before `today`. */
export function liveSteadily({ days, perDay, today }) {
  const terms = { baseline: perDay, goal: 0, pacePct: 10, holdEvery: 4 }
  const startDay = setUp(today, days, { terms, cost: { unitPrice: '10', puffsPerUnit: 600 } })
  for (let elapsed = 0; elapsed < days; elapsed++) {
    wakeOn(addDays(startDay, elapsed))
    tapThroughDay(perDay)
  }
  return addDays(startDay, days)
}

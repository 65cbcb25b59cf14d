// Backs up and restores the phone of `phone.js`. Each call finds the modules of the latest restart.
import { app, phone, records, tracker } from './phone'

export function ignore() {}

/** Lets paced work run to its end, calling `between` at each of its pauses. */
export async function finish(work, between = ignore) {
  const state = { isDone: false }
  work.catch(ignore).finally(() => (state.isDone = true))
  for (;;) {
    for (let turn = 0; turn < 2000 && !state.isDone; turn++) await undefined
    if (state.isDone)
      return work
    between()
    jest.advanceTimersByTime(0)
  }
}

export async function backUp(between, onProgress = ignore) {
  return (await finish(require('@/stores/backup-builder').buildBackup(Date.now(), onProgress), between)).join('')
}

export function check(text, onProgress = ignore) {
  return finish(require('@/lib/backup/reader').readBackup(text, onProgress))
}

export async function restore(text, between, onProgress = ignore) {
  const backup = await check(text)
  await finish(require('@/stores/backup-restorer').applyBackup(backup, onProgress), between)
}

/** All that any screen reads. */
export function shown() {
  if (!tracker())
    return null
  const { logOn, digestOn, weekAt, storedDays, todayLog, ...plan } = tracker()
  const { lastBackupAt, entitlement, ...kept } = records()
  return JSON.parse(JSON.stringify({
    ...plan,
    ...kept,
    weeks: Array.from({ length: plan.week.index }, (_, position) => weekAt(position + 1)),
    days: storedDays().map(day => ({ day, ...logOn(day), lastId: undefined, digest: digestOn(day) })),
    cravings: app.storedCravingDates().flatMap(date => app.read(app.KEYS.cravings(date))),
  }))
}

export function disks() {
  return [new Map(phone.values), new Map(phone.spare)]
}

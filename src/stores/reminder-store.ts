import { create } from 'zustand'
import { i18n } from '@/lib/i18n'
import { reminders } from '@/lib/reminders'
import { saveReminderTime } from './plan-actions'
import { useTrackerStore } from './tracker-store'

export const DEFAULT_REMINDER_TIME = '20:00'

export const useReminderStatus = create<{ isRefused: boolean }>(() => ({ isRefused: false }))

function chosenTime(): string | null | undefined {
  return useTrackerStore.getState().tracker?.profile.reminderTime
}

function schedule(time: string): Promise<boolean> {
  return reminders.schedule(time, {
    title: i18n.t('reminder.title'),
    body: i18n.t('reminder.body'),
    channel: i18n.t('reminder.channel'),
  })
}

/** Asks for permission if needed. A refusal leaves reminders off. */
export async function setReminder(time: string | null): Promise<void> {
  if (time === null) {
    saveReminderTime(null)
    return reminders.cancel()
  }
  const isScheduled = await schedule(time)
  saveReminderTime(isScheduled ? time : null)
  useReminderStatus.setState({ isRefused: !isScheduled })
}

/** A scheduled reminder keeps the text and zone that it was given, and permission can change outside the app. */
export async function refreshReminder(): Promise<void> {
  // A kill can leave one behind. This comes first, since a time may be chosen while it waits its turn.
  if (chosenTime() === null)
    await reminders.cancel()
  const permission = await reminders.permissionState()
  // Android still reports a first refusal as undetermined, since it may ask again.
  useReminderStatus.setState(({ isRefused }) => ({
    isRefused: permission === 'denied' || (isRefused && permission !== 'granted'),
  }))
  const time = chosenTime()
  if (time) {
    await (permission === 'granted' ? schedule(time) : setReminder(null))
  }
}

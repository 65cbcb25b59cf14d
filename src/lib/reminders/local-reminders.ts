import type { PermissionState, Reminders, ReminderText } from './types'

type PromptAnswer = Exclude<PermissionState, 'undetermined'>

interface ScheduledReminder extends ReminderText {
  time: string
}

interface LocalReminders extends Reminders {
  scheduled: () => ScheduledReminder[]
  /** `promptAnswer` is what the user says when an undetermined permission is asked for. */
  setPermission: (state: PermissionState, promptAnswer?: PromptAnswer) => void
  /** Back to granted with nothing scheduled. */
  reset: () => void
}

let scheduled: ScheduledReminder[] = []
let permission: PermissionState = 'granted'
let answer: PromptAnswer = 'granted'

/** Reminders that are listed and never shown, for the web preview and tests. */
export const localReminders: LocalReminders = {
  async schedule(time, text) {
    if (permission === 'undetermined')
      permission = answer
    scheduled = permission === 'granted' ? [{ time, ...text }] : []
    return permission === 'granted'
  },
  async cancel() {
    scheduled = []
  },
  permissionState: async () => permission,
  scheduled: () => scheduled,
  setPermission(state, promptAnswer = 'granted') {
    permission = state
    answer = promptAnswer
  },
  reset() {
    scheduled = []
    localReminders.setPermission('granted')
  },
}

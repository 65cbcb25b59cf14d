export type PermissionState = 'granted' | 'denied' | 'undetermined'

export interface ReminderText {
  title: string
  body: string
  /** The name under which Android's settings list the reminder. */
  channel: string
}

export interface Reminders {
  /** Sets the one daily reminder for `HH:mm`, asking for permission if it may. False when refused: none is left. */
  schedule: (time: string, text: ReminderText) => Promise<boolean>
  cancel: () => Promise<void>
  /** 'undetermined' while the phone would still show its prompt, which on Android outlasts the first refusal. */
  permissionState: () => Promise<PermissionState>
}

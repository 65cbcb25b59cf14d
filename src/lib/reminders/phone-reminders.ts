import type { PermissionState, Reminders, ReminderText } from './types'
import * as Notifications from 'expo-notifications'

const CHANNEL_ID = 'daily-reminder'

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
})

function stateOf({ status, granted, canAskAgain, ios }: Notifications.NotificationPermissionsStatus): PermissionState {
  if (status === 'granted' || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL)
    return 'granted'
  // Android 13+ says "denied" before it has ever asked, and sets `granted` even when notifications are switched off.
  return canAskAgain && !granted ? 'undetermined' : 'denied'
}

async function permissionState(): Promise<PermissionState> {
  return stateOf(await Notifications.getPermissionsAsync())
}

async function obtainPermission(): Promise<boolean> {
  const state = await permissionState()
  if (state !== 'undetermined')
    return state === 'granted'
  return stateOf(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })) === 'granted'
}

async function schedule(time: string, { title, body, channel }: ReminderText): Promise<boolean> {
  // Android shows its prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channel,
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  })
  const isAllowed = await obtainPermission()
  await Notifications.cancelAllScheduledNotificationsAsync()
  if (isAllowed) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
      },
    })
  }
  return isAllowed
}

async function cancel(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync()
  await Notifications.dismissAllNotificationsAsync()
}

let lastChange: Promise<unknown> = Promise.resolve()

/** Changes run one at a time, so the last call decides even while an earlier one waits on the prompt. */
function inTurn<Result>(change: () => Promise<Result>): Promise<Result> {
  const result = lastChange.then(change)
  lastChange = result.catch(() => {})
  return result
}

export const phoneReminders: Reminders = {
  schedule: (time, text) => inTurn(() => schedule(time, text)),
  cancel: () => inTurn(cancel),
  permissionState,
}

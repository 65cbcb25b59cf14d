import * as Notifications from 'expo-notifications'
import { phoneReminders as reminders } from '@/lib/reminders/phone-reminders'

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationPermissions.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}))

const TEXT = { title: 'Check in', body: 'How is today going?', channel: 'Daily reminder' }
const GRANTED = { status: 'granted', granted: true, canAskAgain: true }
const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true }
const REFUSED = { status: 'denied', granted: false, canAskAgain: false }

let phone

const scheduledHours = () => phone.scheduled.map(request => request.trigger.hour)
const nextTurn = () => new Promise(resolve => setTimeout(resolve))

beforeEach(() => {
  phone = { permission: GRANTED, answer: GRANTED, prompts: [], channels: {}, scheduled: [], shown: [] }
  Notifications.setNotificationChannelAsync.mockImplementation(async (id, { name }) => (phone.channels[id] = name))
  Notifications.getPermissionsAsync.mockImplementation(async () => phone.permission)
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    phone.prompts.push(Object.values(phone.channels))
    phone.permission = await phone.answer
    return phone.permission
  })
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    await nextTurn()
    phone.scheduled.push(request)
  })
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => (phone.scheduled = []))
  Notifications.dismissAllNotificationsAsync.mockImplementation(async () => (phone.shown = []))
})

it('schedules a daily reminder on a named channel, without asking again', async () => {
  expect(await reminders.schedule('08:05', TEXT)).toBe(true)
  expect(phone.scheduled).toHaveLength(1)
  const { content, trigger } = phone.scheduled[0]
  expect(content).toMatchObject({ title: TEXT.title, body: TEXT.body })
  expect(trigger).toMatchObject({ type: 'daily', hour: 8, minute: 5 })
  expect(phone.channels[trigger.channelId]).toBe(TEXT.channel)
  expect(phone.prompts).toEqual([])
})

it('asks once the channel exists', async () => {
  phone.permission = UNASKED
  expect(await reminders.schedule('20:00', TEXT)).toBe(true)
  expect(phone.prompts).toEqual([[TEXT.channel]])
})

it('schedules nothing when the prompt is refused, and does not ask again', async () => {
  phone.permission = UNASKED
  phone.answer = REFUSED
  expect(await reminders.schedule('20:00', TEXT)).toBe(false)
  expect(await reminders.schedule('20:00', TEXT)).toBe(false)
  expect(phone.prompts).toHaveLength(1)
  expect(phone.scheduled).toEqual([])
})

it('leaves no earlier reminder behind once permission is withdrawn', async () => {
  await reminders.schedule('08:00', TEXT)
  phone.permission = REFUSED
  await reminders.schedule('09:00', TEXT)
  expect(phone.scheduled).toEqual([])
})

it('keeps only the last of overlapping reminders', async () => {
  await Promise.all(['08:00', '09:00', '10:00'].map(time => reminders.schedule(time, TEXT)))
  expect(scheduledHours()).toEqual([10])
})

it('honours a cancel made while the prompt is open', async () => {
  const prompt = Promise.withResolvers()
  phone.permission = UNASKED
  phone.answer = prompt.promise
  const scheduling = reminders.schedule('08:00', TEXT)
  await nextTurn()
  const cancelling = reminders.cancel()
  await nextTurn()
  prompt.resolve(GRANTED)
  await scheduling
  await cancelling
  expect(phone.scheduled).toEqual([])
})

it('also removes a reminder that is showing', async () => {
  phone.shown = [TEXT]
  await reminders.cancel()
  expect(phone.shown).toEqual([])
})

it('passes on a failure and keeps working', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'))
  await expect(reminders.schedule('08:00', TEXT)).rejects.toThrow('Failed to schedule')
  await reminders.schedule('09:00', TEXT)
  expect(scheduledHours()).toEqual([9])
})

it('shows a reminder that falls due while the app is open', async () => {
  const { handleNotification } = Notifications.setNotificationHandler.mock.calls[0][0]
  expect(await handleNotification()).toMatchObject({ shouldShowList: true, shouldSetBadge: false })
})

it.each([
  ['a grant', 'granted', GRANTED],
  ['a final refusal', 'denied', REFUSED],
  ['iOS before asking', 'undetermined', UNASKED],
  ['a provisional grant on iOS', 'granted', { ...UNASKED, ios: { status: 3 } }],
  ['Android 13 before asking', 'undetermined', { ...UNASKED, status: 'denied' }],
  ['Android with notifications switched off', 'denied', { ...GRANTED, status: 'denied' }],
])('reads %s as %s', async (_, state, permission) => {
  phone.permission = permission
  expect(await reminders.permissionState()).toBe(state)
})

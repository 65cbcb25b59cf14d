import { reminders } from '@/lib/reminders/index.web'
import { localReminders } from '@/lib/reminders/local-reminders'

jest.mock('expo-notifications', () => {
  throw new Error('The web must not import expo-notifications')
})

const TEXT = { title: 'Check in', body: 'How is today going?', channel: 'Daily reminder' }

beforeEach(() => localReminders.reset())

it('lists the latest reminder until it is cancelled', async () => {
  await reminders.schedule('08:00', TEXT)
  await reminders.schedule('21:30', TEXT)
  expect(localReminders.scheduled()).toEqual([{ time: '21:30', ...TEXT }])
  await reminders.cancel()
  expect(localReminders.scheduled()).toEqual([])
})

it.each([
  ['undetermined', 'granted', 'granted'],
  ['undetermined', 'denied', 'denied'],
  ['denied', 'granted', 'denied'],
])('from %s, with a user who would answer %s, ends up %s', async (state, answer, result) => {
  localReminders.setPermission(state, answer)
  expect(await reminders.schedule('08:00', TEXT)).toBe(result === 'granted')
  expect(await reminders.permissionState()).toBe(result)
  expect(localReminders.scheduled()).toHaveLength(Number(result === 'granted'))
})

import { setUp } from '../support/phone'

jest.mock('@/lib/reminders', () => ({ reminders: jest.requireActual('@/lib/reminders/local-reminders').localReminders }))

let reminders, store
const times = () => reminders.scheduled().map(({ time }) => time)

beforeEach(() => {
  setUp();
  ({ reminders } = require('@/lib/reminders'))
  store = require('@/stores/reminder-store')
})

it('cancels a reminder that the profile does not hold', async () => {
  await reminders.schedule('20:00', {})
  await store.refreshReminder()
  expect(times()).toEqual([])
})

it('keeps one that is being set as the app returns from the prompt for permission', async () => {
  await Promise.all([store.setReminder('08:30'), store.refreshReminder()])
  expect(times()).toEqual(['08:30'])
})

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { AppState, Linking } from 'react-native'
import { localBilling } from '@/lib/billing/local-billing'
import { localReminders } from '@/lib/reminders/local-reminders'
import { disk } from '@/lib/storage/disk'
import { finishOnboarding, launch } from '@/stores/lifecycle'
import { closeSheet } from '@/stores/sheet-store'
import { hideToast } from '@/stores/toast-store'

const appStateListeners = new Set()

beforeEach(() => {
  jest.clearAllMocks()
  jest.useFakeTimers({ now: Date.parse('2027-01-06T22:15:00-07:00') })
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  })
  Linking.openURL.mockResolvedValue()
  Linking.openSettings.mockResolvedValue()
  disk.clearAll()
  localBilling.reset()
  localReminders.reset()
  closeSheet()
  hideToast()
})

export function wait(ms = 0) {
  return act(() => jest.advanceTimersByTimeAsync(ms))
}

export async function openApp(initialUrl = '/') {
  launch()
  renderRouter('src/app', { initialUrl })
  await wait()
}

export function openSetUpApp(path = '/today', answers = {}) {
  launch()
  const terms = { baseline: 200, goal: 0, pacePct: 10, holdEvery: 4 }
  finishOnboarding({
    terms,
    deviceType: 'pod',
    cost: null,
    currency: 'USD',
    reminderTime: null,
    disclaimerAcceptedAt: 0,
    ...answers,
  })
  return openApp(path)
}

/** Timers stand still meanwhile, as they do on a phone. */
export async function stayInBackground(ms) {
  const tell = state => act(async () => [...appStateListeners].forEach(listener => listener(state)))
  await tell('background')
  jest.setSystemTime(Date.now() + ms)
  await tell('active')
}

export async function press(testID) {
  fireEvent.press(screen.getByTestId(testID))
  await wait()
}

export async function pressText(text) {
  fireEvent.press(screen.getByText(text))
  await wait()
}

export async function type(testID, text) {
  fireEvent.changeText(screen.getByTestId(testID), text)
  await wait()
}

export { act, fireEvent, screen }

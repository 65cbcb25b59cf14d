import { router } from 'expo-router'
import { BackHandler, Linking } from 'react-native'
import { localBilling } from '@/lib/billing/local-billing'
import { deleteExportedFiles, shareFile } from '@/lib/export-file'
import { i18n } from '@/lib/i18n'
import { localReminders } from '@/lib/reminders/local-reminders'
import { disk } from '@/lib/storage/disk'
import { setContact } from '@/stores/settings-actions'
import { act, openApp, openSetUpApp, press, pressText, screen, stayInBackground, type, wait } from '../support/render-app'

const spies = []

function standIn(owner, name, implementation) {
  spies.push(jest.spyOn(owner, name).mockImplementation(implementation))
}

async function turnOnReminder() {
  await pressText('Daily reminder')
  await press('sheet-save')
}

afterEach(() => spies.splice(0).forEach(spy => spy.mockRestore()))

describe('reminders', () => {
  it('are scheduled again in the new language', async () => {
    await openSetUpApp('/settings')
    await turnOnReminder()
    expect(localReminders.scheduled()).toMatchObject([{ time: '20:00', title: 'Daily check-in' }])
    await press('language')
    await pressText('Polski')
    expect(localReminders.scheduled()).toMatchObject([{ time: '20:00', title: i18n.getFixedT('pl')('reminder.title') }])
    expect(localReminders.scheduled()[0].title).not.toBe('Daily check-in')
  })

  it('stay off after a refusal, with the way to enable them', async () => {
    localReminders.setPermission('undetermined', 'denied')
    await openSetUpApp('/settings')
    await turnOnReminder()
    expect(screen.getByText('Off')).toBeOnTheScreen()
    await pressText('Open phone settings')
    expect(Linking.openSettings).toHaveBeenCalled()

    localReminders.setPermission('granted')
    await stayInBackground(1000)
    expect(screen.queryByText('Open phone settings')).toBeNull()
  })

  it('say at once that they were refused in onboarding', async () => {
    localReminders.setPermission('undetermined', 'denied')
    await openApp()
    await press('notice-accept')
    await type('baseline-input', '200')
    for (const testID of ['step-next', 'step-next', 'step-next', 'step-skip', 'step-next']) {
      await wait(1000)
      await press(testID)
    }
    expect(screen.getByText('Notifications are off, so there is no reminder.')).toBeOnTheScreen()
  })

  it('turn off when permission is taken away', async () => {
    await openSetUpApp('/settings', { reminderTime: '08:30' })
    expect(screen.getByText('08:30')).toBeOnTheScreen()
    localReminders.setPermission('denied')
    await stayInBackground(1000)
    expect(screen.getByText('Off')).toBeOnTheScreen()
    expect(localReminders.scheduled()).toEqual([])
  })
})

describe('the paywall', () => {
  const ACTIVE = 'Premium is active. Thank you.'

  it.each([
    ['cancelled', undefined],
    ['pending', 'Your payment is pending. Premium unlocks as soon as it clears.'],
    ['unavailable', 'Store unavailable, try again later'],
  ])('changes nothing when a purchase is %s', async (outcome, message) => {
    await openSetUpApp('/paywall')
    localBilling.setOutcome(outcome)
    await press('buy')
    expect(screen.queryByTestId('store-message')?.props.children).toBe(message)
    expect(screen.getByTestId('buy')).toBeEnabled()
    expect(disk.getString('entitlement')).toBeUndefined()
  })

  it('spins for at most 15 seconds, and a late success still unlocks', async () => {
    await openSetUpApp('/paywall')
    localBilling.setDelay(20_000)
    await press('buy')
    await wait(14_900)
    expect(screen.getByTestId('buy')).toBeBusy()
    await wait(100)
    expect(screen.getByText('Store unavailable, try again later')).toBeOnTheScreen()
    await wait(5000)
    expect(screen.getByText(ACTIVE)).toBeOnTheScreen()
  })

  it('restores an earlier purchase, or says that there is none', async () => {
    await openSetUpApp('/paywall')
    await press('restore')
    expect(screen.getByText('No purchase was found for this store account.')).toBeOnTheScreen()
    jest.spyOn(localBilling, 'restore').mockResolvedValueOnce('restored')
    jest.spyOn(localBilling, 'entitlement').mockResolvedValueOnce({ premium: true, expiresAt: Date.now() + 1e9 })
    await press('restore')
    expect(screen.getByText(ACTIVE)).toBeOnTheScreen()
  })

  it('keeps premium offline until it expires', async () => {
    await openSetUpApp('/paywall')
    await press('buy')
    localBilling.setOutcome('unavailable')
    await stayInBackground(364 * 86_400_000)
    expect(screen.getByText(ACTIVE)).toBeOnTheScreen()
    await stayInBackground(2 * 86_400_000)
    expect(screen.queryByText(ACTIVE)).toBeNull()
  })
})

it('says so when an export cannot be shared', async () => {
  localBilling.completePurchase()
  shareFile.mockRejectedValueOnce(new Error('no space'))
  await openSetUpApp('/settings')
  await pressText('Export as CSV')
  expect(screen.getByText('That didn’t work. Please try again.')).toBeOnTheScreen()
})

it('deletes the data, cached premium, reminder and exported files', async () => {
  localBilling.completePurchase()
  await openSetUpApp('/settings', { reminderTime: '08:30' })
  expect(disk.getAllKeys()).toContain('entitlement')
  deleteExportedFiles.mockClear()
  await pressText('Delete all data')
  await press('delete-confirm')
  expect(screen.getByTestId('notice-accept')).toBeOnTheScreen()
  expect(disk.getAllKeys().sort()).toEqual(['format', 'preferences'])
  expect(localReminders.scheduled()).toEqual([])
  expect(deleteExportedFiles).toHaveBeenCalled()
})

it('cancels the reminder and removes exported files even when the wipe cannot write', async () => {
  await openSetUpApp('/settings', { reminderTime: '08:30' })
  deleteExportedFiles.mockClear()
  standIn(require('@/lib/storage/disk'), 'scrubDisk', () => {
    disk.clearAll()
    throw new Error('The disk is full')
  })
  await pressText('Delete all data')
  await press('delete-confirm')
  expect(screen.getByText('That didn’t work. Please try again.')).toBeOnTheScreen()
  expect(localReminders.scheduled()).toEqual([])
  expect(deleteExportedFiles).toHaveBeenCalled()
})

it.each([
  [true, 1],
  [false, 0],
])('shows Call in SOS only where the device can call (%s)', async (canCall, buttons) => {
  Linking.canOpenURL.mockResolvedValue(canCall)
  await openSetUpApp()
  await act(async () => {
    setContact({ name: 'Home', phone: '+15555550100' })
    router.push('/sos')
  })
  for (let step = 1; step < 4; step++) await press('sos-next')
  await stayInBackground(7 * 60_000)
  expect(screen.getByTestId('wave-time')).toHaveTextContent('03:00')
  await press('sos-next')
  expect(screen.queryAllByText('Call Home')).toHaveLength(buttons)
  await pressText('Text Home')
  expect(Linking.openURL).toHaveBeenCalledWith('sms:+15555550100')
})

it('follows the phone’s language and clock on return to the foreground', async () => {
  await openSetUpApp('/settings', { reminderTime: '20:30' })
  const localization = jest.requireMock('expo-localization')
  standIn(localization, 'getCalendars', () => [{ timeZone: 'America/Denver', uses24hourClock: false }])
  await stayInBackground(1000)
  expect(screen.getByText(/^8:30\sPM$/)).toBeOnTheScreen()

  standIn(localization, 'getLocales', () => [{ languageCode: 'it' }, { languageCode: 'de', regionCode: 'CH' }])
  await stayInBackground(1000)
  expect(screen.getByText('Sprache')).toBeOnTheScreen()
})

it('goes one step back in SOS with the phone’s back button, and leaves the first step to the navigator', async () => {
  await openSetUpApp('/sos')
  const handlers = new Set()
  standIn(BackHandler, 'addEventListener', (_, handler) => {
    handlers.add(handler)
    return { remove: () => handlers.delete(handler) }
  })
  await press('sos-next')
  expect(screen.getByText('Breathe with the ring')).toBeOnTheScreen()
  await act(async () => expect([...handlers].at(-1)()).toBe(true))
  expect(screen.getByText('How strong is the urge?')).toBeOnTheScreen()
  expect(handlers.size).toBe(0)
})

it('brings a removed contact back with Undo', async () => {
  await openSetUpApp('/settings')
  await act(async () => setContact({ name: 'Home', phone: '+15555550100' }))
  await pressText('Trusted contact')
  await wait(1000)
  await pressText('Remove contact')
  expect(screen.queryByText('Home')).toBeNull()
  await wait(1000)
  await pressText('Undo')
  expect(screen.getByText('Home')).toBeOnTheScreen()
})

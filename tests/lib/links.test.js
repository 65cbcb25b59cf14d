import { Linking } from 'react-native'
import { callNumber, canCall, openPage, openPhoneSettings, textNumber } from '@/lib/links'

describe.each([
  [callNumber, '+48600100200', 'tel:+48600100200'],
  [textNumber, '600100200', 'sms:600100200'],
  [openPage, 'https://example.com/terms', 'https://example.com/terms'],
])('%p', (open, target, url) => {
  it(`opens ${url}`, async () => {
    Linking.openURL.mockResolvedValueOnce(undefined)
    expect(await open(target)).toBe(true)
    expect(Linking.openURL).toHaveBeenLastCalledWith(url)
  })

  it('is false when no app takes the link', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'))
    expect(await open(target)).toBe(false)
  })
})

it('can call only when the phone says that it has a dialler', async () => {
  Linking.canOpenURL.mockImplementationOnce(async url => url.startsWith('tel:'))
  expect(await canCall()).toBe(true)
  Linking.canOpenURL.mockResolvedValueOnce(false)
  expect(await canCall()).toBe(false)
  Linking.canOpenURL.mockRejectedValueOnce(new Error('Could not check'))
  expect(await canCall()).toBe(false)
})

it('opens the app\'s page in the phone\'s settings', async () => {
  await openPhoneSettings()
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})

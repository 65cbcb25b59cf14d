jest.mock('@/lib/reminders', () => require('@/lib/reminders/index.web'))
jest.mock('@/lib/export-file')
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }))
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height })
  const actual = jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout')
  return { ...actual, measureParentSize: box(800), measureFirstChildLayout: box(800), measureItemLayout: box(48) }
})
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics/src/Haptics.types'),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  selectionAsync: async () => {},
}))
jest.mock('expo-symbols', () => ({ unstable_getMaterialSymbolSourceAsync: async () => null }))
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'America/Denver', uses24hourClock: true }],
  getLocales: () => [{ languageCode: 'en', currencyCode: 'USD' }],
}))
// The stock mock lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}))

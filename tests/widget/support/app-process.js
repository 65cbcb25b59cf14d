// The app's process, with the real stores and one platform's real widget code, which a test starts and kills.
import { app, phone, setClock, setUp } from '../../support/phone'

const STORES = ['lifecycle', 'tracker-store', 'log-actions', 'undo-actions', 'tag-actions', 'entry-actions', 'settings-actions', 'plan-actions', 'milestone-store', 'data-actions']

const listeners = new Set()
const AppState = { currentState: 'background', addEventListener: (_, listener) => listeners.add(listener) }
let home
let state = 'dead'

// Jest would wake this lazy global, which needs the real React Native.
delete globalThis.fetch
jest.doMock('react-native', () => ({ ...home.reactNative, AppState }))
jest.doMock('expo', () => home.expo)
jest.doMock('expo-linking', () => ({ createURL: path => `tracker://${path}` }))
jest.doMock('@/lib/reminders', () => ({ reminders: { cancel: async () => {} } }))
jest.doMock('@/lib/export-file', () => ({ deleteExportedFiles() {} }))
// These hold none of the app's state, and are slow to load at every start.
for (const name of ['react', 'i18next', 'react-i18next', 'intl-pluralrules', '@/locales/resources']) {
  const library = jest.requireActual(name)
  jest.doMock(name, () => library)
}

function become(currentState) {
  AppState.currentState = currentState
  listeners.forEach(listener => listener(currentState))
}

export function kill() {
  jest.useFakeTimers({ now: Date.now() })
  listeners.clear()
  become('background')
  state = 'dead'
}

/** Evaluates the bundle, which shows no screen yet. */
export function startProcess() {
  if (state !== 'dead')
    return
  jest.resetModules()
  require(`@/providers/widget/index.${home.platform}`)
  STORES.forEach(name => Object.assign(app, require(`@/stores/${name}`)))
  state = 'headless'
}

/** Lets the app's timers run. */
export function settle() {
  return jest.advanceTimersByTimeAsync(1000)
}

export function open() {
  startProcess()
  become('active')
  if (state === 'headless')
    app.launch()
  else app.returnToForeground()
  state = 'launched'
}

/** No timer runs, as in the background. */
export async function leave() {
  become('background')
  await jest.advanceTimersByTimeAsync(0)
}

export async function install(homeScreen) {
  home = homeScreen
  home.reset()
  Object.assign(phone, { zone: 'UTC', values: new Map() })
  setClock(0, '08:00')
  kill()
  open()
  await leave()
}

/** A phone with the plan set up and the widget showing, on which the app is not running. */
export async function setUpWithWidget(homeScreen, options) {
  await install(homeScreen)
  setUp(options)
  kill()
  open()
  await leave()
  kill()
}

/** What the disk held before `action`, and after each of its writes. */
export async function disksDuring(action) {
  const disks = [new Map(phone.values)]
  phone.afterWrite = () => disks.push(new Map(phone.values))
  await action()
  phone.afterWrite = () => {}
  return disks
}

export function nodesIn(node, childrenOf) {
  return node ? [node, ...[childrenOf(node)].flat().flatMap(child => nodesIn(child, childrenOf))] : []
}

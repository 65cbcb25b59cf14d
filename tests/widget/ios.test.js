import { app, phone, setClock, tap, timesOn, totalOn, wait, wall } from '../support/phone'
import { disksDuring, kill, leave, open, settle, setUpWithWidget } from './support/app-process'
import { ios } from './support/ios-home'

function press(times = 1) {
  for (let count = 0; count < times; count++) {
    wait(1000)
    ios.press()
  }
}

const held = () => ios.timeline.flatMap(({ props }) => props.presses).length

beforeEach(() => setUpWithWidget(ios))

it('shows the count alone from a week’s end until the app is opened', async () => {
  setClock(6, '23:59')
  expect(ios.shown().texts).toEqual(['0', 'of 200', '+1'])
  setClock(7, '00:00')
  press(2)
  expect(ios.shown()).toMatchObject({ texts: ['2', 'today', '+1'], labels: ['today 2', 'Add one'] })
  open()
  await leave()
  expect(ios.shown().texts).toEqual(['2', 'of 180', '+1'])
})

it('draws each day ahead of time, to start at the user’s hour across a change of the clocks', async () => {
  await setUpWithWidget(ios, { day: 81, zone: 'Europe/Warsaw' })
  open()
  tap(3)
  app.setDayEndHour(4)
  await leave()
  const starts = ios.timeline.slice(1, 3).map(({ timestamp }) => timestamp)
  expect(starts).toEqual(['2027-03-27T04:00+01:00', '2027-03-28T04:00+02:00'].map(Date.parse))
  expect(ios.draw({ timestamp: starts[0] }).nodes.find(({ type }) => type === 'TextView').props.text).toBe('0')
})

it('loses and doubles nothing, wherever the app is killed while taking presses in', async () => {
  for (const day of [5, 6, 7]) {
    setClock(day)
    press(3)
  }
  const { timeline } = ios
  for (const disk of await disksDuring(open)) {
    kill()
    phone.values = disk
    ios.timeline = timeline
    open()
    expect([5, 6, 7].map(totalOn)).toEqual([3, 3, 3])
  }
})

it('ignores presses that are delivered again, months later and after an Undo', async () => {
  press(3)
  const { timeline } = ios
  open()
  app.undoLast()
  await leave()
  kill()
  setClock(90)
  ios.timeline = timeline
  open()
  expect(totalOn(0)).toBe(2)
})

it('keeps a press made while the app is taking others in', async () => {
  press(2)
  open()
  ios.afterRead = jest.fn().mockImplementationOnce(press)
  await settle()
  expect(ios.shown().texts[0]).toBe('3')
  open()
  expect(totalOn(0)).toBe(3)
})

it('writes straight after its last read, with no write to the disk and no wait between', async () => {
  press(2)
  open()
  const events = []
  phone.afterWrite = () => events.push('disk')
  ios.onCall = name => events.push(name)
  press()
  jest.advanceTimersByTime(1000)
  expect(events.slice(-3)).toEqual(['disk', 'getTimeline', 'updateTimeline'])
})

it('doubles nothing when a press writes back the timeline that the app has just emptied', async () => {
  press(2)
  const save = ios.startPress()
  open()
  await settle()
  save()
  open()
  await settle()
  expect([totalOn(0), ios.shown().texts[0], held()]).toEqual([3, '3', 0])
})

it('keeps a press on a picture from before the app’s last write', async () => {
  setClock(3, '12:00')
  const stale = ios.draw()
  open()
  await leave()
  ios.press(stale)
  open()
  expect(timesOn(3)).toEqual([wall(3, '12:00')])
})

it('leaves presses in the widget until they are on the disk', async () => {
  press(2)
  phone.isFailing = () => true
  open()
  await leave()
  expect(held()).toBe(2)
  kill()
  phone.isFailing = () => false
  open()
  await leave()
  expect([totalOn(0), held()]).toEqual([2, 0])
})

it('drops the presses of a plan that was deleted just before a kill', async () => {
  press(2)
  open()
  await app.deleteAllData()
  kill()
  open()
  await leave()
  expect(JSON.stringify(ios.timeline)).not.toMatch(/figures|"at"/)
})

it('has no button on iOS 16, where it could not log', async () => {
  ios.reactNative.Platform.Version = '16.4'
  open()
  await leave()
  expect(ios.shown().texts).toEqual(['0', 'of 200'])
})

it('draws a placeholder with no props', () => {
  ios.timeline = []
  expect(ios.shown().texts).toEqual([])
})

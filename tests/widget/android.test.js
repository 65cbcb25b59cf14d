import { app, earned, phone, setClock, timesOn, totalOn, wall } from '../support/phone'
import { android } from './support/android-home'
import { disksDuring, kill, leave, open, settle, setUpWithWidget } from './support/app-process'

beforeEach(() => setUpWithWidget(android))

it('shows the new week’s budget without the app being opened', async () => {
  setClock(7, '00:20')
  await android.wake()
  expect(android.shown().texts).toEqual(['0', 'of 180', '+1'])
})

it('takes every click on one picture, also while others are still running', async () => {
  const click = android.click()
  await Promise.all(Array.from({ length: 5 }, () => android.run(click)))
  await android.run(click)
  kill()
  await android.run(click)
  expect([totalOn(0), android.shown().texts[0]]).toEqual([7, '7'])
})

it('takes a click once, at its first time, when a kill makes Android run it again on the next day', async () => {
  setClock(1, '23:59')
  await android.wake()
  const click = android.click()
  // The first disk has not seen the click. The last is written as the task ends.
  const disks = (await disksDuring(() => android.run(click))).slice(1, -1)
  expect(disks.length).toBeGreaterThan(2)
  for (const disk of disks) {
    kill()
    phone.values = disk
    setClock(2, '00:05')
    await android.run(click)
    expect([timesOn(1), totalOn(1), totalOn(2)]).toEqual([[wall(1, '23:59')], 1, 0])
  }
})

it('tells a new click from the one that is run again, whichever comes first', async () => {
  const click = android.click()
  const disks = await disksDuring(() => android.run(click))
  kill()
  phone.values = disks.at(-2)
  await Promise.all([android.run(click), android.run(click)])
  expect(totalOn(0)).toBe(2)
})

it('ends a click only after the slow drawing, with nothing left to do', async () => {
  const events = []
  phone.afterWrite = () => events.push('disk')
  android.onCall = name => events.push(name)
  await android.press()
  expect(events.slice(-3)).toEqual(['drawWidgetById', 'getWidgetInfo', 'disk'])
})

it('keeps a click while the app launches beside it', async () => {
  const task = android.press()
  open()
  app.logPuff()
  await task
  expect(totalOn(0)).toBe(2)
})

it('drops a click that arrives after Delete all data', async () => {
  const click = android.click()
  open()
  await app.deleteAllData()
  await android.run(click)
  expect([...phone.values.keys()].sort()).toEqual(['format', 'preferences'])
})

it('announces at the next open, once, the milestones that came with no screen', async () => {
  const announcedAtLaunch = async () => {
    kill()
    open()
    await settle()
    return app.useFreshMilestones.getState().milestones.map(({ key }) => key).sort()
  }
  await android.press()
  kill()
  setClock(1)
  await android.wake()
  expect(earned()).toEqual(expect.arrayContaining(['logs-1', 'progressDays-1']))
  expect(await announcedAtLaunch()).toEqual(earned().sort())
  expect(await announcedAtLaunch()).toEqual([])
})

it('draws nothing while no widget is on the home screen', async () => {
  Object.assign(android, { isPlaced: false, picture: null })
  open()
  await leave()
  expect(android.picture).toBeNull()
})

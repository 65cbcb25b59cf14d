/* global controls */
import { isDeepStrictEqual } from 'node:util'
import { expect, test } from './support/app'
import { holdAnimations, installControls } from './support/controls'
import { settle, takeTour, TOURS } from './support/tour'

/** These take both taps. A tab's second tap only opens the same tab. */
const REPEATABLE = ['log-puff', 'undo', 'Today', 'Progress', 'Milestones', 'Settings']
const GAP_MS = 100
const ARRIVED = Symbol('arrived')

test.describe.configure({ timeout: 400_000 })

/** Runs in the page. A call or a text would raise the browser's own question, which blocks every later click. */
function stayInApp() {
  window.open = () => null
  window.navigation.addEventListener('navigate', event => event.destination.url.startsWith(location.origin) || event.preventDefault())
}

async function listStops(tour, app) {
  const stops = []
  await takeTour(tour, { app }, async (name, opener) => {
    await settle(app)
    stops.push({ name, opener, ...(await app.page.evaluate(() => ({ place: controls.place(), kinds: controls.kinds() }))) })
  })
  // A control that stays on the same screen from one stop to the next is tapped once.
  const seen = new Set()
  const isNew = key => !seen.has(key) && seen.add(key)
  return stops.map(stop => ({ ...stop, kinds: stop.kinds.filter(kind => isNew(JSON.stringify([stop.place, kind]))) }))
}

async function replay(tour, app, stop) {
  await app.restore({}, '/metadata.json')
  await takeTour(tour, { app, only: stop.name }, async (name) => {
    if (name === stop.name)
      throw ARRIVED
  }).catch(thrown => thrown === ARRIVED || Promise.reject(thrown))
  await settle(app)
}

/** Undoes the last tap's move the short way. False if that did not bring the control back. */
async function stepBack(app, { place, opener }, kind) {
  const { page } = app
  const here = () => page.evaluate(() => controls.place())
  const isReady = async () => isDeepStrictEqual(await here(), place) && page.evaluate(name => controls.has(name), kind)
  await page.clock.fastForward(500)
  if (await isReady())
    return true
  await page.keyboard.press('Escape')
  if ((await here()).path !== place.path)
    await page.goto(place.path)
  await settle(app)
  if (opener && await opener.isVisible()) {
    await opener.press('Enter')
    await settle(app)
  }
  return isReady()
}

for (const tour of TOURS) {
  test(`a double tap on any control is one action: ${tour.name}`, async ({ app, page }) => {
    await page.addInitScript(installControls)
    await page.addInitScript(stayInApp)
    await holdAnimations(page)
    const stops = await listStops(tour, app)
    expect(stops.flatMap(({ kinds }) => kinds)).not.toEqual([])
    for (const stop of stops) {
      await settle(app)
      for (const kind of stop.kinds) {
        if (!(await stepBack(app, stop, kind))) {
          await replay(tour, app, stop)
          await page.clock.fastForward(500)
          await expect.poll(() => page.evaluate(() => controls.kinds()), stop.name).toContain(kind)
        }
        await expect.poll(() => page.evaluate(name => controls.isOnScreen(name), kind), stop.name).toBe(true)
        const reached = await page.evaluate(args => controls.doubleTap(...args), [kind, GAP_MS])
        expect.soft(reached, stop.name).toEqual([kind, REPEATABLE.includes(kind) ? kind : null])
      }
    }
  })
}

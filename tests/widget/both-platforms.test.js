import fc from 'fast-check'
import { LANGUAGES } from '@/locales/languages'
import { DARK, LIGHT } from '@/theme/colors'
import { app, budgets, earned, entriesOn, entryOn, phone, plan, prompt, setClock, START, tap, timesOn, totalOn, tracker, wait, wall } from '../support/phone'
import { android } from './support/android-home'
import { install, kill, leave, open, settle, setUpWithWidget } from './support/app-process'
import { ios } from './support/ios-home'

const NO_FIGURES = ['Open the app to start']
const ABOUT_VAPING = /vap|puff|nicotin|smok|buch|\bzug|züge|dampf|bouffée|모금|전자담배/i

beforeEach(() => jest.spyOn(console, 'warn').mockClear().mockImplementation(() => {}))

describe.each([ios, android])('the $platform widget', (home) => {
  async function press(times = 1, gapMs = 1000) {
    for (let count = 0; count < times; count++) {
      wait(gapMs)
      await home.press()
    }
  }

  async function pressOn(day, time, times) {
    setClock(day, time)
    await press(times)
  }

  async function textsOn(day, time) {
    setClock(day, time)
    await home.wake()
    return home.shown().texts
  }

  async function inApp(action) {
    open()
    await action()
    await leave()
  }

  beforeEach(() => setUpWithWidget(home, { baseline: 20 }))

  describe('takes each press once', () => {
    afterEach(() => expect(console.warn).not.toHaveBeenCalled())

    it('from a cold start, at its own time, and not as an app open', async () => {
      await pressOn(1, '10:15')
      expect(home.shown().texts).toEqual(['1', 'of 20', '+1'])
      kill()
      setClock(3)
      open()
      expect(timesOn(1)).toEqual([wall(1, '10:15')])
      expect([1, 2, 3].map(day => tracker().logOn(START + day).opened)).toEqual([false, false, true])
    })

    it('in a burst, which merges as taps do', async () => {
      await press(25, 100)
      await press()
      open()
      expect(entriesOn(0).map(({ count, kind }) => [count, kind])).toEqual([[25, 'tap'], [1, 'tap']])
    })

    it('between taps in the app', async () => {
      await press(2)
      await inApp(() => tap(3))
      await press(2)
      expect(home.shown().texts[0]).toBe('7')
      open()
      expect(totalOn(0)).toBe(7)
    })

    it('on each side of a day’s end, at the user’s hour', async () => {
      await inApp(() => app.setDayEndHour(4))
      await pressOn(1, '03:59', 2)
      expect(home.shown().texts[0]).toBe('2')
      expect(await textsOn(1, '04:00')).toEqual(['0', 'of 20', '+1'])
      await press()
      open()
      expect([totalOn(0), totalOn(1)]).toEqual([2, 1])
    })

    it('on each side of a week’s end, and plans from a week logged only here', async () => {
      for (let day = 0; day < 7; day++) await pressOn(day, '23:59', 12)
      await pressOn(7, '00:00', 3)
      kill()
      open()
      tap()
      expect([totalOn(6), totalOn(7)]).toEqual([12, 4])
      expect(tracker().week.decision).toMatchObject({ usage: { puffs: 84, days: 7 }, question: null })
      expect(plan()).toEqual({ week: 2, budget: 11 })
      expect(prompt(['recalculation'])).toBeFalsy()
    })

    it('for three weeks in which the app stays closed', async () => {
      for (let day = 0; day < 21; day++) {
        expect((await textsOn(day, '09:00'))[0]).toBe('0')
        await press(12)
      }
      setClock(21)
      open()
      expect(tracker().storedDays().map(day => totalOn(day - START))).toEqual([...Array.from({ length: 21 }).fill(12), 0])
      expect(budgets().slice(0, 2)).toEqual([20, 11])
    })

    it.each([['a launch', kill], ['a return to the app', () => {}]])('before %s can celebrate a day that it took over budget', async (_, between) => {
      await inApp(() => tap(15))
      await press(10)
      between()
      setClock(1)
      open()
      const announced = app.useFreshMilestones.getState().milestones.map(({ key }) => key)
      expect(tracker().progress.progressDays).toBe(0)
      expect(earned()).toEqual(expect.arrayContaining(announced))
    })

    it('on the date and at the time shown where it happened', async () => {
      await setUpWithWidget(home, { zone: 'Asia/Tokyo' })
      await pressOn(2, '01:00')
      phone.zone = 'Pacific/Honolulu'
      await pressOn(1, '14:00')
      phone.zone = 'Europe/Warsaw'
      await pressOn(3, '00:30')
      expect(home.shown().texts[0]).toBe('1')
      open()
      expect([1, 2, 3].map(timesOn)).toEqual([[wall(1, '14:00')], [wall(2, '01:00')], [wall(3, '00:30')]])
    })

    it('in any mix of presses, taps, waits, opens and kills', async () => {
      const steps = fc.array(fc.constantFrom('press', 'press', 'press', 'tap', 'look', 'kill', 'hours', 'days'), { minLength: 10, maxLength: 25 })
      await fc.assert(fc.asyncProperty(steps, async (life) => {
        await setUpWithWidget(home)
        const made = []
        const actions = {
          press: () => press().then(() => made.push(Date.now())),
          tap: () => inApp(tap).then(() => made.push(Date.now())),
          look: () => inApp(() => {}),
          kill,
          hours: () => wait(7 * 3_600_000),
          days: () => wait(5 * 86_400_000),
        }
        for (const step of life) await actions[step]()
        open()
        const logged = tracker().storedDays().flatMap(day => tracker().logOn(day).entries.map(({ at, count }) => [day, at, count]))
        expect(logged).toEqual(made.map(at => [Math.floor(at / 86_400_000), at, 1]))
      }), { seed: 15, numRuns: 15 })
    })

    it('as a tap that can be undone, tagged and edited, and that does not come back', async () => {
      await press(3)
      open()
      app.undoLast()
      app.tag(START, [entriesOn(0)[0]], 'stress')
      app.editEntry(entryOn(0, 1), { count: 5, time: wall(0, '08:00'), triggerId: null })
      await leave()
      expect(home.shown().texts[0]).toBe('6')
      kill()
      open()
      expect(entriesOn(0).map(({ count, triggerId }) => [count, triggerId])).toEqual([[1, 'stress'], [5, null]])
    })
  })

  describe('shows', () => {
    afterEach(() => expect(console.warn).not.toHaveBeenCalled())

    it('the count against the budget, with labels and a link to Today', async () => {
      await inApp(() => tap(21))
      expect(home.shown()).toMatchObject({ texts: ['21', 'of 20', '+1'], labels: ['today 21, budget 20', 'Add one'], link: 'tracker://today' })
    })

    it('the phone’s theme, unless the user chose one', async () => {
      const backgrounds = () => ['light', 'dark'].map(scheme => home.shown(scheme).background)
      expect(backgrounds()).toEqual([LIGHT.card, DARK.card])
      await inApp(() => app.setPreferences({ theme: 'dark' }))
      expect(backgrounds()).toEqual([DARK.card, DARK.card])
    })

    it('the app’s language, with no word about vaping', async () => {
      const words = []
      for (const language of LANGUAGES) {
        await inApp(() => app.setPreferences({ language }))
        words.push([...home.shown().texts, ...home.shown().labels].join(' '))
      }
      expect(new Set(words).size).toBe(LANGUAGES.length)
      expect(words.join()).not.toMatch(ABOUT_VAPING)
      expect(words.join()).not.toMatch(/[{}]|widget\./)
    })

    it('no figures before set-up', async () => {
      await install(home)
      await press()
      expect(home.shown().texts).toEqual(NO_FIGURES)
    })

    it('no figures after Delete all data, and keeps no presses', async () => {
      const { terms } = tracker().profile
      await press(3)
      await inApp(() => app.deleteAllData())
      expect(home.shown().texts).toEqual(NO_FIGURES)
      await press()
      expect([...phone.values.keys()].sort()).toEqual(['format', 'preferences'])
      await inApp(() => app.finishOnboarding({ terms, deviceType: 'pod', cost: null, currency: 'USD', reminderTime: null, disclaimerAcceptedAt: 0 }))
      expect(home.shown().texts).toEqual(['0', 'of 20', '+1'])
    })

    it('the restored figures once the store is replaced', async () => {
      await inApp(() => tap(4))
      const backup = new Map(phone.values)
      await press(3)
      open()
      await settle()
      phone.values = backup
      app.launch()
      await settle()
      expect([home.shown().texts[0], totalOn(0)]).toEqual(['4', 4])
    })
  })

  describe('keeps out of the app’s way', () => {
    it('by waiting until taps have stopped', async () => {
      open()
      await settle()
      home.onCall = jest.fn()
      for (let count = 0; count < 10; count++) {
        app.logPuff()
        await jest.advanceTimersByTimeAsync(500)
      }
      expect(home.onCall).not.toHaveBeenCalled()
      await settle()
      expect(home.shown().texts[0]).toBe('10')
      expect(jest.getTimerCount()).toBe(0)
    })

    it('when its native side throws', async () => {
      home.onCall = () => {
        throw new Error('No widget host')
      }
      await inApp(() => tap(2))
      expect(totalOn(0)).toBe(2)
      expect(console.warn).toHaveBeenCalled()
    })

    it('by leaving a newer version’s store as it is', async () => {
      phone.values.set('format', '99')
      const before = new Map(phone.values)
      await press()
      await inApp(settle)
      expect(phone.values).toEqual(before)
    })
  })
})

import format2 from '../fixtures/format-2.json'
import { app, earned, entriesOn, health, markOn, openOn, phone, plan, progress, records, repeat, restart, setClock, START, totalOn, tracker } from '../support/phone'

const CACHES = /^(?:checkpoint|digest\/|cravings-passed)/

function open(entries) {
  phone.zone = 'Europe/Warsaw'
  setClock(9, '12:00')
  restart(entries)
}

// Phones hold stores like this one. If a change makes a test fail, write a migration: never edit a fixture.
describe.each([
  ['with its caches', Object.entries(format2)],
  ['without them', Object.entries(format2).filter(([key]) => !CACHES.test(key))],
])('a store of format 2, %s', (_, entries) => {
  beforeEach(() => open(entries))

  it('holds every entry and mark', () => {
    const totals = [180, 150, 20, 0, 30, 0, 170, 120, 19]
    expect(totals.map((_, day) => [totalOn(day), tracker().digestOn(START + day).total])).toEqual(totals.map(total => [total, total]))
    expect([3, 4, 5].map(markOn)).toEqual(['noPuffs', 'notFullyLogged', null])
    expect([0, 1].map(day => tracker().digestOn(START + day).isStated)).toEqual([false, true])
    expect([1, 7, 8].flatMap(entriesOn).map(({ kind, count, triggerId }) => [kind, count, triggerId])).toEqual([
      ['total', 150, null],
      ['counter', 120, null],
      ['bulk', 15, 'coffee'],
      ['tap', 3, records().triggers[0].id],
      ['tap', 1, null],
    ])
    expect(health()).toEqual({ foundDamage: false, hasUnsaved: false })
  })

  it('holds the plan, and carries it on', () => {
    expect([1, 2].map(index => tracker().weekAt(index).budgets)).toEqual([repeat(200), [180, ...repeat(150, 6)]])
    expect(tracker().week).toMatchObject({ chosenOn: START + 8, terms: { goal: 0 }, decision: { question: { answer: 'no', ifComplete: { budget: 78 } } } })
    expect(tracker().profile).toMatchObject({ startDay: START, terms: { goal: 20 }, currency: 'PLN', reminderTime: '20:00', dayEnd: { hour: 4 } })
    expect(progress()).toEqual({ days: 7, saved: 250.5 })
    expect(earned().sort()).toEqual([...Object.keys(JSON.parse(format2.milestones)), 'daysWithLog-7'].sort())
    openOn(14)
    expect(plan()).toEqual({ week: 3, budget: 135 })
  })

  it('holds the settings and cravings', () => {
    expect(records()).toMatchObject({
      preferences: { language: 'pl', theme: 'dark' },
      contact: { name: 'Ola', phone: '+48600100200' },
      entitlement: { premium: true, expiresAt: 1_830_000_000_000 },
      answered: { review: '2' },
      counter: { reading: 1120, day: START + 7 },
      lastBulkCount: 15,
      lastBackupAt: Number(format2['last-backup']),
    })
    expect(records().triggers.filter(({ name, archived }) => name || archived)).toMatchObject([{ name: 'Złość 커피', intention: 'Spacer' }, { id: 'social' }])
    expect(app.read(app.KEYS.cravings(START + 8))).toMatchObject([{ intensityStart: 8, intensityEnd: 3, outcome: 'passed', usedContact: true }])
    expect(phone.values.get('set-aside/contact/1')).toBe('{"cut":')
  })

  it('holds what the widget left', () => {
    app.clearFreshMilestones()
    require('@/stores/widget-milestones').releaseMilestones()
    expect(app.useFreshMilestones.getState().milestones).toMatchObject([{ key: 'daysWithLog-7' }])
    expect(require('@/stores/widget-clicks').startClick('a1')).toEqual(JSON.parse(format2['unfinished-clicks'])[0])
    expect(app.read(app.KEYS.takenPresses(START + 8))).toEqual(['k3x9'])
  })
})

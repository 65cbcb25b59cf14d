import { wallTimeOf } from '@/domain/day'
import { KEYS } from '@/lib/storage/keys'
import format1 from '../fixtures/format-1.json'
import {
  app,
  earned,
  entriesOn,
  health,
  openOn,
  phone,
  plan,
  progress,
  repeat,
  restart,
  setClock,
  START,
  totalOn,
  tracker,
  wall,
} from '../support/phone'

// Phones hold stores like this one. If a change makes this test fail, write a migration: never edit the fixture.
it('opens a store of format 1 whole, and carries on from it', () => {
  phone.zone = 'Europe/Warsaw'
  setClock(9, '12:00')
  restart(Object.entries(format1))
  const { triggers, ...saved } = app.useSaved.getState()

  expect(repeat(0, 10).map((_, day) => totalOn(day))).toEqual([180, 180, 0, 0, 450, 180, 30, 100, 0, 19])
  expect([6, 8].map(day => tracker().logOn(START + day).mark)).toEqual(['notFullyLogged', 'noPuffs'])
  expect(entriesOn(9).map(entry => [wallTimeOf(entry), entry.kind, entry.count, entry.triggerId])).toEqual([
    [wall(9, '07:00'), 'bulk', 15, 'coffee'],
    [wall(9, '09:00'), 'tap', 1, null],
    [wall(9, '09:00'), 'tap', 3, triggers.at(-1).id],
  ])
  expect([1, 2].map(index => tracker().weekAt(index).budgets)).toEqual([repeat(200), [122, 122, ...repeat(150, 5)]])
  expect(progress()).toEqual({ days: 6, saved: 215 })
  expect(tracker().profile).toMatchObject({ startDay: START, terms: { goal: 20 }, currency: 'PLN', reminderTime: '20:00' })
  expect(triggers.slice(-3)).toMatchObject([{ id: 'social', archived: true }, { id: 'other' }, { name: 'Złość 커피' }])
  expect(saved).toMatchObject({
    preferences: { language: 'pl', theme: 'dark' },
    contact: { name: 'Ola', phone: '+48600100200' },
    entitlement: { premium: true, expiresAt: 1_830_000_000_000 },
    answered: { review: '2' },
  })
  expect(earned()).toEqual(expect.arrayContaining(['logs-1', 'tags-1', 'cravingsPassed-1', 'saved-100']))
  expect(app.read(KEYS.cravings)).toMatchObject([{ intensityStart: 8, intensityEnd: 3, outcome: 'passed', usedContact: true }])

  openOn(14)
  expect([plan(), progress()]).toEqual([
    { week: 3, budget: 36 },
    { days: 7, saved: 305.5 },
  ])
  expect(health()).toEqual({ foundDamage: false, hasUnsaved: false })
})

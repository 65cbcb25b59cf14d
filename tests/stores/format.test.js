import { isoDate } from '@/domain/day'
import format1 from '../fixtures/format-1.json'
import { backUp, restore } from '../support/backup'
import {
  app,
  budgets,
  entriesOn,
  health,
  markOn,
  openOn,
  phone,
  plan,
  progress,
  records,
  repeat,
  restart,
  setClock,
  START,
  storedBytes,
  tap,
  timesOn,
  totalOn,
  tracker,
  wall,
} from '../support/phone'

function open(store, day = 9) {
  phone.zone = 'Europe/Warsaw'
  setClock(day, '12:00')
  restart(store instanceof Map ? store : Object.entries(store))
}

function expectWhole() {
  const { triggers, ...others } = records()
  expect(repeat(0, 10).map((_, day) => totalOn(day))).toEqual([180, 180, 0, 0, 450, 180, 30, 100, 0, 19])
  expect([6, 8].map(markOn)).toEqual(['notFullyLogged', 'noPuffs'])
  expect([0, 4].map(day => tracker().digestOn(START + day).isStated)).toEqual([false, true])
  expect(timesOn(9)).toEqual([wall(9, '07:00'), wall(9, '09:00'), wall(9, '09:00')])
  expect(entriesOn(9).map(entry => [entry.kind, entry.count, entry.triggerId])).toEqual([
    ['bulk', 15, 'coffee'],
    ['tap', 1, null],
    ['tap', 3, triggers.at(-2).id],
  ])
  expect([1, 2].map(index => tracker().weekAt(index).budgets)).toEqual([repeat(200), [122, 122, ...repeat(150, 5)]])
  // The day that was only opened no longer counts.
  expect(progress()).toEqual({ days: 5, saved: 165 })
  expect(tracker().profile).toMatchObject({ startDay: START, terms: { goal: 20 }, currency: 'PLN', reminderTime: '20:00' })
  expect(triggers.slice(-3)).toMatchObject([{ id: 'social', archived: true }, { name: 'Złość 커피' }, { id: 'other' }])
  expect(others).toMatchObject({
    preferences: { language: 'pl', theme: 'dark' },
    contact: { name: 'Ola', phone: '+48600100200' },
    entitlement: { premium: true, expiresAt: 1_830_000_000_000 },
    answered: { review: '2' },
  })
  const awards = Object.entries(JSON.parse(format1.milestones)).map(([key, day]) => [key, key.startsWith('saved') ? { day, currency: 'PLN' } : { day }])
  expect(tracker().earned).toEqual(Object.fromEntries(awards))
  expect(app.read(app.KEYS.cravings(START + 9))).toMatchObject([{ intensityStart: 8, intensityEnd: 3, outcome: 'passed', usedContact: true }])
  expect(health()).toEqual({ foundDamage: false, hasUnsaved: false })
}

function changed(changes) {
  const values = Object.entries(changes).map(([key, change]) => [key, JSON.stringify({ ...JSON.parse(format1[key] ?? '{}'), ...change })])
  return { ...format1, ...Object.fromEntries(values) }
}

// Phones hold stores like these. If a change makes a test fail, write a migration: never edit a fixture.
describe('a store of format 1', () => {
  it('opens whole, and carries on', () => {
    open(format1)
    expectWhole()
    expect([...phone.values.keys()].filter(key => /^(?:totals|summary|plan-clock|cravings$|week\/\d$)/.test(key))).toEqual([])
    app.setDayTotal(START + 9, 140)
    openOn(14)
    expect([plan(), progress()]).toEqual([{ week: 3, budget: 126 }, { days: 6, saved: 195 }])
  })

  it('opens whole after a kill at any write of the migration', () => {
    const disks = []
    phone.afterWrite = () => disks.push(new Map(phone.values))
    open(format1)
    phone.afterWrite = () => {}
    expect(disks.length).toBeGreaterThan(20)
    for (const disk of disks) {
      open(disk)
      expectWhole()
    }
  })

  it('opens whole while no write succeeds, and is saved later', () => {
    phone.isFailing = () => true
    open(format1)
    expect([totalOn(4), plan().budget, health().hasUnsaved]).toEqual([450, 150, true])
    phone.isFailing = () => false
    jest.advanceTimersByTime(2000)
    restart()
    expectWhole()
  })

  it('first finishes a change that format 1 left in its journal', () => {
    const key = 'log/2027-01-12'
    open({ ...format1, [key]: '{"entries":[],"mark":null,"opened":false}', journal: JSON.stringify([[key, format1[key]], ['summary', format1.summary]]) })
    expectWhole()
  })

  it.each(['week/2', 'cravings', 'log/2027-01-12', 'profile', 'plan-clock', 'format'])('sets a damaged %s aside, and opens the rest', (key) => {
    open({ ...format1, [key]: '{"cut":' })
    expect([totalOn(4), totalOn(8), health().foundDamage, phone.values.get(`set-aside/${key}/1`)]).toEqual([450, 0, true, '{"cut":'])
  })

  it('can be backed up and restored, also with prices that were entered after the clock fell back', async () => {
    const [period] = JSON.parse(format1.profile).earlierCosts
    const cost = { ...period.cost, unitPrice: '999' }
    open(changed({ profile: { earlierCosts: [{ lastWeek: 0, cost }, period, { ...period, cost }] } }))
    await restore(await backUp())
    expectWhole()
  })

  it('does without its digests on a store that has no room for them, and saves taps', () => {
    const dates = repeat(0, 300).map((_, position) => isoDate(START + 10 + position))
    const logs = dates.map(date => [`log/${date}`, `{"entries":[[${Date.parse(date)},0,100]],"mark":null,"opened":true}`])
    phone.values = new Map([...Object.entries(format1), ...logs])
    phone.capacity = storedBytes() + 8000
    open(phone.values, 310)
    expect(health().hasUnsaved).toBe(false)
    restart()
    tap(100)
    restart()
    expect([totalOn(310), tracker().digestOn(START + 200).total, health().hasUnsaved]).toEqual([100, 100, false])
  })

  it('drops the weeks that a clock running ahead left behind', () => {
    const junk = repeat(0, 500).map((_, position) => [`week/${position + 3}`, { ...JSON.parse(format1['week/2']), index: position + 3, startDay: START + 14 + position * 7 }])
    open(changed(Object.fromEntries(junk)))
    expectWhole()
    expect(storedBytes()).toBeLessThan(10_000)
  })

  it('keeps the budgets of weeks that were skipped, under the terms of their time', () => {
    const [second, terms] = [JSON.parse(format1['week/2']), JSON.parse(format1.profile).terms]
    const week = (index, [previousBudget, budget], reason, usage = null) =>
      ({ index, startDay: START + (index - 1) * 7, budgets: repeat(budget), terms, step: { ...second.step, previousBudget, budget, reason, usage } })
    open(changed({
      'week/3': week(3, [150, 36], 'taper', { puffs: 119, days: 3 }),
      'week/4': week(4, [36, 36], 'hold'),
      'week/5': week(5, [36, 32], 'taper'),
      'plan-clock': { week: 5 },
      'profile': { terms: { ...terms, pacePct: 25 } },
    }), 35)
    expect([budgets(), tracker().profile.hasCollapsedBudget]).toEqual([[200, 150, 36, 36, 32, 24], true])
  })
})

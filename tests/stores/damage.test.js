import { isoDate } from '@/domain/day'
import { historyDays } from '@/domain/history'
import { recentWeeks } from '@/domain/week-results'
import {
  app,
  budgets,
  health,
  live,
  phone,
  plan,
  progress,
  repeat,
  restart,
  setUp,
  START,
  tap,
  totalOn,
  tracker,
} from '../support/phone'

const TOTALS = [180, null, 180, null, null, null, null, 150, null, null, null, null, null, null, 120, 60]
const WEEKS = ['week/2027-01-04', 'week/2027-01-11', 'week/2027-01-18']
const craving = { startedAt: 1, intensityStart: 5, intensityEnd: 2, outcome: 'passed', usedContact: true }
const phase = () => app.useTrackerStore.getState().phase

function damage(...keys) {
  keys.forEach(key => phone.values.set(key, '{"cut":'))
  restart()
}

beforeEach(() => {
  setUp()
  live(0, TOTALS)
  app.setContact({ name: 'Ola', phone: '+48600100200' })
  app.addTrigger('Driving')
  app.saveCraving(craving)
  app.saveRecord('entitlement', { premium: true, expiresAt: 2e12 })
})

it.each(['{"cut":', '[{"shape":"wrong"}]'])('opens, says so, keeps the value and shows the rest when any key holds %s', (text) => {
  const sound = new Map(phone.values)
  expect(sound.size).toBe(23)
  for (const key of sound.keys()) {
    restart(new Map(sound).set(key, text))
    // Old keys are read only when a screen needs them.
    const shown = TOTALS.map((_, day) => totalOn(day))
    recentWeeks(tracker(), 3)
    app.markDay(START + 15, null)
    app.saveCraving(craving)
    expect({
      key,
      ...health(),
      kept: phone.values.get(`set-aside/${key}/1`),
      shown,
      budgets: budgets(),
      days: progress().days,
    }).toEqual({
      key,
      foundDamage: true,
      hasUnsaved: false,
      kept: text,
      shown: TOTALS.map((total, day) => (key === `log/${isoDate(START + day)}` ? 0 : (total ?? 0))),
      budgets: [200, 162, 135],
      days: 4,
    })
    app.launch()
    expect(plan()).toEqual({ week: 3, budget: 135 })
  }
})

it('reports damage to an old day when it is first read, and only once', () => {
  damage('log/2027-01-04')
  expect(health().foundDamage).toBe(false)
  totalOn(0)
  expect(health().foundDamage).toBe(true)
  restart()
  totalOn(0)
  expect(health().foundDamage).toBe(false)
})

it('keeps each damaged copy of a key, and goes on logging', () => {
  damage('log/2027-01-19')
  damage('log/2027-01-19')
  tap()
  expect([...phone.values.keys()].filter(key => key.startsWith('set-aside/'))).toEqual([
    'set-aside/log/2027-01-19/1',
    'set-aside/log/2027-01-19/2',
  ])
  expect(totalOn(15)).toBe(1)
})

it('carries on from the weeks when the profile is damaged', () => {
  damage('profile', WEEKS[2], 'checkpoint')
  expect([phase(), tracker().profile.startDay, budgets()]).toEqual(['tracking', START, [200, 162, 135]])
})

it('keeps the log in History when nothing is left of the plan', () => {
  const { profile } = tracker()
  damage('profile', 'checkpoint', ...WEEKS)
  app.finishOnboarding(profile)
  expect(historyDays(tracker()).map(day => totalOn(day - START))).toEqual([60, 120, 150, 180, 180])
})

it('rebuilds an old week with its own budget and baseline, not with the terms of today', () => {
  app.chooseLevel(400)
  live(16, repeat(100))
  app.changeTerms({ baseline: 1000, pacePct: 15 })
  const before = [budgets(), progress()]
  damage(WEEKS[0], WEEKS[2], 'checkpoint')
  expect([budgets(), progress()]).toEqual(before)
})

it('earns the milestones that the log still proves again, with their dates', () => {
  app.tag(START + 2, tracker().logOn(START + 2).entries, 'coffee')
  const before = tracker().earned
  damage('milestones')
  expect(Object.keys(tracker().earned).sort()).toEqual(Object.keys(before).sort())
  expect(tracker().earned['progressDays-3']).toEqual(before['progressDays-3'])
})

it('does not replay the journal of a newer format', () => {
  phone.values.set('journal', JSON.stringify([['profile', 'unknown'], ['format', '3']]))
  const before = new Map(phone.values)
  restart()
  jest.runAllTimers()
  expect([phase(), phone.values]).toEqual(['newerFormat', before])
})

describe('a newer format', () => {
  const newer = new Map([
    ['format', '3'],
    ['profile', 'unknown'],
    ['journal', 'unknown'],
    ['entitlement', 'unknown'],
  ])

  function expectUntouched() {
    app.returnToForeground()
    app.followClock()
    app.followOutsideChange()
    app.saveRecord('entitlement', { premium: true, expiresAt: 1 })
    jest.runAllTimers()
    expect([phase(), phone.values]).toEqual(['newerFormat', newer])
  }

  it('is left untouched at launch', () => {
    restart(newer)
    expectUntouched()
  })

  it('is left untouched when another tab writes it', () => {
    phone.values = new Map(newer)
    app.followOutsideChange()
    expectUntouched()
  })
})

describe('deleting all data', () => {
  it('is not undone by a screen that still holds the old tracker', () => {
    const old = tracker()
    app.wipeStore()
    app.launch()
    recentWeeks(old, 3)
    app.setPreferences({ theme: 'dark' })
    restart()
    expect([phase(), [...phone.values.keys()].sort()]).toEqual(['onboarding', ['format', 'preferences']])
  })

  it('in another tab clears the contact here too', () => {
    phone.values.clear()
    app.followOutsideChange()
    expect([phase(), app.currentRecords().contact]).toEqual(['onboarding', null])
  })
})

it('does not start onboarding when another tab leaves a damaged profile', () => {
  phone.values.set('profile', '{')
  app.followOutsideChange()
  expect([phase(), totalOn(15)]).toEqual(['tracking', 60])
})

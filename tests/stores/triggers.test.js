import { insightsOf } from '@/domain/trigger-insights'
import { patternOf } from '@/domain/trigger-pattern'
import { app, live, repeat, restart, setUp, tap, tracker, traffic } from '../support/phone'

const active = () => app.currentRecords().triggers.filter(({ archived }) => !archived)

beforeEach(() => setUp())

it('spreads a tag only to the puffs that have none', () => {
  tap()
  app.toggleTag('stress')
  tap(3, 1000)
  app.toggleTag('coffee')
  app.spreadTagOverRun()
  expect(tracker().todayLog.entries.map(({ triggerId }) => triggerId)).toEqual(['stress', 'coffee', 'coffee', 'coffee'])
})

it('keeps the order and the lines through a restart, with a new trigger first', () => {
  app.addTrigger('Driving', 'I will sing')
  app.moveTrigger('meal', 1)
  restart()
  expect(active().map(({ id, intention }) => intention ?? id)).toEqual(['I will sing', 'meal', 'stress', 'boredom', 'coffee', 'social', 'other'])
})

it('neither adds nor restores past 30 active triggers', () => {
  app.changeTrigger('meal', { archived: true })
  const added = Array.from({ length: 26 }, (_, number) => app.addTrigger(`Own ${number}`))
  expect(added).toEqual([...repeat(true, 25), false])
  expect(app.changeTrigger('meal', { archived: false })).toBe(false)
  expect(active()).toHaveLength(30)
  app.changeTrigger('coffee', { archived: true })
  expect(app.changeTrigger('meal', { archived: false })).toBe(true)
})

it('keeps more than 30 that were stored before, and lets them be changed', () => {
  app.saveRecord('triggers', Array.from({ length: 40 }, (_, number) => ({ id: `own-${number}`, name: `Own ${number}`, archived: false, intention: null })))
  app.changeTrigger('own-39', { name: 'Last' })
  app.moveTrigger('own-39', 0)
  restart()
  expect([active().length, active()[0].name]).toEqual([40, 'Last'])
})

it('draws every trigger chart without reading a past day’s entries', () => {
  live(0, repeat(150, 60))
  restart()
  const { reads } = traffic(() => [insightsOf(tracker(), tracker().today - 29), patternOf(tracker(), 'coffee')])
  expect(reads.length).toBeGreaterThan(40)
  expect(reads.filter(key => !key.startsWith('digest/'))).toEqual([])
})

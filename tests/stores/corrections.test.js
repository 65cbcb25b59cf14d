import { savingsOf } from '@/domain/money'
import {
  app,
  budgets,
  bulk,
  earned,
  entriesOn,
  entryOn,
  live,
  openOn,
  phone,
  POD,
  progress,
  repeat,
  restart,
  setUp,
  START,
  totalOn,
  tracker,
  wall,
} from '../support/phone'

function edit(day, changes) {
  return app.editEntry(entryOn(day), {
    count: entriesOn(day)[0].count,
    time: wall(day, '09:00'),
    triggerId: null,
    ...changes,
  })
}
const setPrice = unitPrice => app.changeCosts({ cost: unitPrice && { ...POD, unitPrice }, currency: 'USD', deviceType: 'pod' })
const money = () => Object.fromEntries(Object.entries(savingsOf(tracker())).map(([name, amount]) => [name, amount.toFixed(2)]))

describe('edits', () => {
  beforeEach(() => {
    setUp()
    live(0, [...repeat(180), ...repeat(160), 100])
  })

  it('in a closed week change money and progress, never a budget', () => {
    expect(progress()).toEqual({ days: 14, saved: 105 })
    edit(2, { count: 20 })
    edit(8, { count: 190 })
    restart()
    expect(progress()).toEqual({ days: 13, saved: 137.5 })
    expect(budgets()).toEqual([200, 162, 144])
  })

  it('move an entry between days and weeks, updating both', () => {
    edit(7, { time: wall(6, '23:30') })
    expect([6, 7].map(totalOn)).toEqual([340, 0])
    expect(progress()).toEqual({ days: 12, saved: 90 })
  })

  it('keep the instant when the time is unchanged, and refuse the future', () => {
    const [{ at }] = entriesOn(14)
    edit(14, { triggerId: 'stress' })
    expect(edit(14, { count: 5, time: wall(14, '09:01') })).toEqual({ code: 'future' })
    expect(entriesOn(14)).toMatchObject([{ at, count: 100, triggerId: 'stress' }])
  })

  it('keep two entries that meet on one day with the same id', () => {
    app.logSeveral({ count: 1, time: wall(12, '20:00'), triggerId: null })
    app.logSeveral({ count: 2, time: wall(13, '20:00'), triggerId: null })
    app.editEntry(entryOn(12, 1), { count: 1, time: wall(13, '21:00'), triggerId: null })
    expect([12, 13].map(totalOn)).toEqual([160, 163])
  })

  it('find the day of the last puff again when it is deleted', () => {
    live(15, [...repeat(null, 20), 0])
    app.deleteEntries(START + 14, entriesOn(14))
    expect(tracker().progress).toMatchObject({ lastPuffDay: START + 13, lastConfirmedDay: START + 13 })
  })

  it('never re-plan a week that was skipped', () => {
    live(15, [...repeat(null, 40), 50])
    const before = budgets()
    edit(14, { count: 200 })
    app.setDayTotal(START + 30, 900)
    app.changeTerms({ pacePct: 25 })
    phone.values.delete('checkpoint')
    restart()
    expect(budgets()).toEqual(before)
  })

  it('can undo a delete, and never take a milestone back', () => {
    const [before, milestones, entries] = [progress(), earned(), entriesOn(0)]
    const restore = app.deleteEntries(START, entries)
    expect(progress()).toEqual({ days: 13, saved: 100 })
    restore()
    restore()
    expect([progress(), earned(), entriesOn(0)]).toEqual([before, milestones, entries])
  })
})

it('keeps entries from before the set-up day out of the plan', () => {
  setUp()
  bulk(10, wall(-1, '12:00'))
  live(0, [...repeat(180), 0])
  expect([totalOn(-1), progress().days, budgets()]).toEqual([10, 7, [200, 162]])
})

describe('savings', () => {
  it('show today so far, and add it to the week and the total', () => {
    setUp()
    live(0, [100])
    expect(money()).toEqual({ today: '25.00', week: '25.00', total: '25.00' })
    expect(earned()).toEqual(['logs-1'])
    live(1, [...repeat(100), 180])
    expect(money()).toEqual({ today: '5.00', week: '30.00', total: '205.00' })
  })

  it('take a new price from the current week, and forget one replaced within the week', () => {
    setUp()
    live(0, repeat(100, 9))
    setPrice('1000')
    setPrice('10')
    expect(money()).toEqual({ today: '50.00', week: '100.00', total: '275.00' })
    live(9, repeat(100))
    setPrice('1')
    restart()
    expect(money()).toEqual({ today: '5.00', week: '10.00', total: '535.00' })
  })

  it('are hidden without prices, and the first prices cover earlier weeks', () => {
    setUp({ cost: null })
    live(0, repeat(100, 9))
    expect(savingsOf(tracker())).toBeNull()
    setPrice('5')
    expect(money().total).toBe('225.00')
    expect(earned()).toContain('saved-100')
  })

  it('take a corrected price for earlier weeks too', () => {
    setUp()
    live(0, repeat(100, 9))
    app.changeCosts({ cost: { ...POD, unitPrice: '0.5' }, currency: 'USD', deviceType: 'pod' }, { correctsEarlierWeeks: true })
    expect(money().total).toBe('22.50')
  })

  it('leave an earned milestone in the currency that it was earned in', () => {
    setUp()
    live(0, [100, 0])
    app.changeCosts({ cost: POD, currency: 'EUR', deviceType: 'pod' })
    live(1, [100, 0])
    expect(tracker().earned).toMatchObject({ 'saved-10': { currency: 'USD' }, 'saved-50': { currency: 'EUR' } })
  })

  it('keep the baseline that was in force', () => {
    setUp()
    live(0, repeat(100, 3))
    app.changeTerms({ baseline: 1000 })
    live(3, repeat(100, 5))
    openOn(8)
    edit(1, { count: 100 })
    expect(progress().saved).toBe(175 + 225)
  })
})

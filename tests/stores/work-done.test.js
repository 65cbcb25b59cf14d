import { recentWeeks } from '@/domain/week-results'
import { app, entryOn, live, openOn, phone, repeat, restart, setClock, setUp, START, tap, tracker, traffic, wait, wall } from '../support/phone'

it('saves a tap in one write, reading nothing', () => {
  setUp()
  live(0, repeat(150, 30))
  live(30, [5])
  restart()
  expect(traffic(() => tap()).writes).toEqual(['log/2027-02-03'])
  expect(traffic(() => tap())).toEqual({ reads: [], writes: ['log/2027-02-03'] })
})

it('saves a tap in one write while the clock says 1970', () => {
  setUp()
  live(0, repeat(150, 30))
  jest.setSystemTime(0)
  restart()
  expect(traffic(() => tap()).writes).toEqual(['log/1970-01-01'])
  expect(traffic(() => tap())).toEqual({ reads: [], writes: ['log/1970-01-01'] })
})

it('stores an untagged tap in at most 64 bytes', () => {
  setUp({ zone: 'Pacific/Honolulu' })
  tap()
  const size = () => phone.values.get('log/2027-01-04').length
  for (const gapMs of [1000, 100, -60_000]) {
    const before = size()
    wait(gapMs)
    app.logPuff()
    expect(size() - before).toBeLessThanOrEqual(64)
  }
})

it('launches with the same few reads after 3 weeks as after 57', () => {
  const launchAfter = (days) => {
    setUp()
    live(0, repeat(150, days))
    setClock(days)
    return [traffic(restart), traffic(restart)]
  }
  const sizes = launches => launches.map(({ reads }) => reads.length)
  const late = launchAfter(399)
  expect(sizes(late)).toEqual(sizes(launchAfter(21)))
  expect(late[0].reads.length).toBeLessThan(50)
  expect(late[0].writes.length).toBeLessThan(10)
  expect(late[0].reads).not.toContain('*')
  expect(late[1].reads.filter(key => key.startsWith('log/'))).toEqual(['log/2028-02-07'])
})

it('catches up with the same few writes after ten weeks as after seventy years', () => {
  const writesAfter = (weeks) => {
    setUp()
    return traffic(() => openOn(weeks * 7)).writes.length
  }
  expect([writesAfter(10), writesAfter(3653)]).toEqual([2, 2])
})

it('edits week 1 with the same reads and writes at ten years as at one month', () => {
  const editAfter = (weeks) => {
    setUp()
    for (let week = 0; week <= weeks; week++) live(week * 7, [150])
    restart()
    const { reads, writes } = traffic(() => app.editEntry(entryOn(0), { count: 90, time: wall(0, '09:00'), triggerId: null }))
    return [reads.length, writes]
  }
  expect(editAfter(522)).toEqual(editAfter(4))
})

it('ends a day without writing the digests of earlier ones again', () => {
  setUp()
  live(0, repeat(150, 4))
  expect(traffic(() => openOn(4)).writes.filter(key => key.startsWith('digest/'))).toEqual(['digest/2027-01-07'])
})

it('reads no earlier week when the clock falls back to the first day of this one', () => {
  setUp()
  live(0, repeat(150, 24))
  restart()
  expect(traffic(() => openOn(21)).reads.filter(key => key.includes('2027-01-1'))).toEqual([])
})

it.each([
  [15, ['week/2027-01-18', 'week/2027-01-25', 'week/2027-02-08']],
  [35, ['week/2027-02-08']],
])('stores only the weeks that a total for day %d rests on', (day, weeks) => {
  setUp()
  openOn(37)
  const { writes } = traffic(() => app.setDayTotal(START + day, 100))
  expect(writes.filter(key => key.startsWith('week/')).sort()).toEqual(weeks)
})

it('saves a craving without rewriting those of other days', () => {
  setUp()
  const save = day => app.saveCraving({ startedAt: (START + day) * 86_400_000, intensityStart: 5, intensityEnd: 2, outcome: 'puffed', usedContact: false })
  save(0)
  save(1)
  expect(traffic(() => save(2)).writes.filter(key => key.startsWith('cravings/'))).toEqual(['cravings/2027-01-06'])
})

it('writes nothing for reading weeks, however far ahead', () => {
  setUp()
  live(0, [150, ...repeat(null, 30), 150])
  const { writes } = traffic(() => {
    recentWeeks(tracker(), 10)
    tracker().weekAt(10)
    tap()
  })
  expect(writes).toEqual(['log/2027-02-04'])
})

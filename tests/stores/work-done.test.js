import { app, live, openOn, phone, repeat, restart, setClock, setUp, tap, traffic, wait } from '../support/phone'

it('saves a tap in one write, reading nothing', () => {
  setUp()
  live(0, repeat(150, 30))
  setClock(30)
  restart()
  expect(traffic(() => tap())).toEqual({ reads: [], writes: ['log/2027-02-03'] })
})

it('saves a tap in one write while the clock says 1970', () => {
  setUp()
  live(0, repeat(150, 30))
  jest.setSystemTime(0)
  restart()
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
  expect(late[0].reads.length).toBeLessThan(25)
  expect(late[0].writes.length).toBeLessThan(10)
  expect(late[0].reads).not.toContain('*')
  expect(late[1].reads.filter(key => key.startsWith('log/'))).toEqual(['log/2028-02-07'])
})

it('catches up with two writes for each missed week', () => {
  const writesAfter = (weeks) => {
    setUp()
    return traffic(() => openOn(weeks * 7)).writes.length
  }
  expect(writesAfter(110) - writesAfter(10)).toBe(200)
})

import fc from 'fast-check'
import { backUp, check, disks, restore, shown } from '../support/backup'
import { goThrough, HOUR, steps, ZONES } from '../support/lives'
import { app, entryOn, live, openOn, phone, records, repeat, restart, setUp, START, tap, today, wall } from '../support/phone'

it('any life shows the same after a restore on an empty phone, and goes on the same way', async () => {
  const move = fc.record({ hours: fc.constantFrom(0, 0, 20, 500), zone: fc.constantFrom(...ZONES) })
  await fc.assert(fc.asyncProperty(steps(120), move, steps(30), async (life, { hours, zone }, sequel) => {
    setUp()
    goThrough(life)
    const text = await backUp()
    const [oldPhone, movedAt] = [disks(), Date.now() + hours * HOUR]
    const goOn = async (open) => {
      phone.zone = zone
      jest.setSystemTime(movedAt)
      await open()
      const atFirst = shown()
      goThrough(sequel)
      return [atFirst, shown()]
    }
    const kept = await goOn(() => restart(...oldPhone))
    const restored = await goOn(() => {
      restart([])
      return restore(text)
    })
    expect(restored).toEqual(kept)
  }), { seed: 14, numRuns: 40 })
})

it('holds no cache or premium status, and a restore keeps the phone’s own', async () => {
  setUp()
  live(0, repeat(150, 9))
  app.saveRecord('entitlement', { premium: true, expiresAt: 5 })
  const [text, madeAt] = [await backUp(), Date.now()]
  expect(text).not.toMatch(/premium|digest|checkpoint|progressDays"/)
  await restore(text)
  expect(records()).toMatchObject({ entitlement: { premium: true, expiresAt: 5 }, lastBackupAt: madeAt })
  restart([])
  await restore(text)
  expect(records().entitlement.premium).toBe(false)
})

it('sums up the days, puffs and dates in the file', async () => {
  setUp()
  live(0, [150, 0, null, 320])
  app.markDay(START + 2, 'noPuffs')
  openOn(6)
  expect((await check(await backUp())).summary).toEqual({ firstDay: START, lastDay: START + 3, days: 3, puffs: 470 })
})

it('leaves out a damaged day, which is set aside as usual', async () => {
  setUp()
  live(0, [10, 20, 30])
  phone.values.set('log/2027-01-04', '{"entries":[[')
  restart()
  expect((await check(await backUp())).summary.puffs).toBe(50)
  jest.advanceTimersByTime(0)
  expect(phone.values.get('set-aside/log/2027-01-04/1')).toBe('{"entries":[[')
})

describe('a long log', () => {
  beforeEach(() => {
    setUp()
    for (let day = 0; day < 12; day++) {
      openOn(day)
      tap(1000)
    }
  })

  it('is backed up as it stood, while taps, edits and the day’s end go on', async () => {
    const [before, at] = [shown(), Date.now()]
    const text = await backUp(() => {
      app.editEntry(entryOn(1), { count: 9, time: wall(11, '01:00'), triggerId: null })
      openOn(today() + 1)
      tap()
    })
    expect(today()).toBeGreaterThan(11)
    jest.setSystemTime(at)
    await restore(text)
    expect(shown()).toEqual(before)
  })

  it('reports rising progress in each direction, and is restored without reading an old day again', async () => {
    const shares = [[], [], []]
    const [saving, checking, restoring] = shares.map(list => share => list.push(share))
    const text = await backUp(undefined, saving)
    await check(text, checking)
    await restore(text, undefined, restoring)
    for (const list of shares) {
      expect(list.length).toBeGreaterThan(1)
      expect(list).toEqual([...new Set(list)].filter(share => share > 0 && share <= 1).sort())
    }
    phone.reads = []
    restart()
    expect(phone.reads.filter(key => key.startsWith('log/'))).toEqual(['log/2027-01-15'])
  })
})

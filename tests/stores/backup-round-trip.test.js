import fc from 'fast-check'
import { backUp, check, disks, restore, shown } from '../support/backup'
import { app, bulk, entriesOn, entryOn, live, openOn, phone, records, repeat, restart, setClock, setUp, START, tap, today, totalOn, tracker, wait, wall } from '../support/phone'

const HOUR = 3_600_000
const ZONES = ['UTC', 'Asia/Tokyo', 'Pacific/Honolulu', 'Europe/Berlin', 'Pacific/Kiritimati']
const NAMES = ['Kawa ☕', '=1+1', '"},{"\\', '<b>{{x}}</b>', '커피', '\uFFFD']
const pick = (choices, n) => choices[n % choices.length]

function withEntry(change) {
  return (a, b) => {
    const day = today() - (a % 9)
    if (entriesOn(day).length > 0)
      change(entryOn(day, b % entriesOn(day).length), a, b)
  }
}

function after(ms, then) {
  wait(ms)
  then()
}

const ACTIONS = {
  taps: (a, b) => tap(1 + (a % 5), pick([100, 2000], b)),
  bulk: (a, b) => bulk(1 + (a % 200), b % 2 ? null : wall(today() - (b % 7), '01:30'), pick([null, ...records().triggers.map(({ id }) => id)], b)),
  total: (a, b) => app.setDayTotal(START + today() - (b % 9), a % 400),
  mark: (a, b) => app.markDay(START + today() - (a % 9), pick(['noPuffs', 'notFullyLogged', null], b)),
  undo: () => app.undoLast(),
  edit: withEntry((entry, a, b) => app.editEntry(entry, { count: 1 + (b % 200), time: wall(today() - 1 - (a % 5), '05:00'), triggerId: 'meal' })),
  remove: withEntry(({ day, entry }) => app.deleteEntries(day, [entry])),
  terms: (a, b) => app.changeTerms({ baseline: 100 + (a % 300), goal: b % 60, pacePct: 1 + (a % 25), holdEvery: 3 + (b % 4) }),
  price: (a, b) => app.changeCosts({ cost: a % 5 ? { unitPrice: `${1 + (a % 30)}.99`, puffsPerUnit: 100 } : null, currency: pick(['USD', 'KRW'], b), deviceType: 'pod' }),
  level: a => app.chooseLevel(60 + (a % 300)),
  recalculate: () => app.takeRecalculation(),
  keepLevel: () => app.keepLevel(),
  answer: a => app.answerQuestion(pick(['yes', 'no', null], a)),
  dismiss: a => app.dismissPrompt(pick(['review', 'yesterday', 'away'], a)),
  dayEnd: a => app.setDayEndHour(a % 7),
  trigger: a => app.addTrigger(`${pick(NAMES, a)} ${records().triggers.length}`),
  intention: (a, b) => app.changeTrigger(pick(records().triggers, a).id, { intention: pick(NAMES, b), archived: b % 3 === 0 }),
  craving: (a, b) => app.saveCraving({ startedAt: Date.now(), intensityStart: 1 + (a % 10), intensityEnd: null, outcome: pick(['passed', 'puffed', 'abandoned'], b), usedContact: false }),
  counter: (a, b) => app.logReading({ reading: (records().counter?.reading ?? 0) + (a % 500), meaning: pick(['rise', 'rise', 'newDevice', 'start'], b), through: tracker().today }),
  settings(a, b) {
    app.setContact(a % 3 ? { name: pick(NAMES, b), phone: '+15555550100' } : null)
    app.setPreferences({ language: pick([null, 'pl', 'ko'], a), theme: pick(['dark', 'system'], b) })
    app.saveReminderTime(pick([null, '08:30'], b))
  },
  later: a => after((a % 40) * HOUR, app.returnToForeground),
  nextDays: a => after((1 + (a % 4)) * 24 * HOUR, app.returnToForeground),
  away: a => after((a % 25) * 24 * HOUR, app.followClock),
  clockBack: a => after(-(a % 12) * 24 * HOUR, app.returnToForeground),
  startAgain: () => app.restartPlanToday(),
  travel(a) {
    phone.zone = pick(ZONES, a)
    app.returnToForeground()
  },
}

const steps = maxLength => fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(9999), fc.nat(9999)), { maxLength, size: 'max' })

function goThrough(life) {
  for (const [name, a, b] of life) after(1000, () => ACTIONS[name](a, b))
}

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

it('keeps the puffs of an entry that Undo took past the limit', async () => {
  setUp()
  setClock(0, '15:00')
  app.setDayTotal(START, 500)
  app.setDayTotal(START, 100)
  app.editEntry(entryOn(0), { count: 100, time: wall(0, '09:00'), triggerId: null })
  app.undoLast()
  await restore(await backUp())
  expect(totalOn(0)).toBe(500)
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

import {
  app,
  bulk,
  entriesOn,
  entryOn,
  health,
  live,
  openOn,
  phone,
  POD,
  repeat,
  restart,
  setClock,
  setUp,
  START,
  storedBytes,
  tap,
  totalOn,
  tracker,
  traffic,
  wall,
} from '../support/phone'

const NOW = 15
const craving = { startedAt: 1, intensityStart: 5, intensityEnd: 2, outcome: 'passed', usedContact: true }

const ACTIONS = {
  'a tap': () => app.logPuff(),
  'a tag that earns a milestone': () => app.tag(START + NOW, entriesOn(NOW), 'stress'),
  'a back-dated bulk log': () => app.logSeveral({ count: 30, time: wall(10, '12:00'), triggerId: null }),
  'a day total': () => app.setDayTotal(START + 13, 600),
  'a mark': () => app.markDay(START + 3, 'notFullyLogged'),
  'an undo': () => app.undoLast(),
  'a move between weeks': () => app.editEntry(entryOn(2), { count: 90, time: wall(9, '12:00'), triggerId: null }),
  'a delete': () => app.deleteEntries(START + 8, entriesOn(8)),
  'new terms': () => app.changeTerms({ goal: 50 }),
  'a new price': () => app.changeCosts({ cost: { ...POD, unitPrice: '9' }, currency: 'EUR', deviceType: 'pod' }),
  'a chosen level': () => app.chooseLevel(300),
  'a recalculation': () => app.takeRecalculation(),
  'a yes about light days': () => app.answerQuestion('yes'),
  'a craving': () => app.saveCraving(craving),
}

/** All that is stored but the caches, and the figures that rest on those. */
function stored() {
  const facts = [...phone.values].filter(([key]) => !/^(?:checkpoint|digest|cravings-passed)/.test(key))
  const shown = tracker() && { ...tracker().progress, earned: tracker().earned, days: repeat(0, 16).map((_, day) => tracker().digestOn(START + day)) }
  return { ...Object.fromEntries(facts.map(([key, text]) => [key, JSON.parse(text)])), shown }
}

/** The disk as a kill after each single write of `action` would leave it. */
function disksDuring(action) {
  const disks = []
  phone.afterWrite = () => disks.push(new Map(phone.values))
  action()
  phone.afterWrite = () => {}
  expect(disks.length).toBeGreaterThan(0)
  return disks
}

function expectAllOrNothing(action) {
  const untouched = stored()
  const disks = disksDuring(action)
  const done = stored()
  for (const disk of disks) {
    restart(disk)
    expect([untouched, done]).toContainEqual(stored())
  }
  expect(stored()).toEqual(done)
}

beforeEach(() => {
  setUp()
  live(0, [...repeat(180), ...repeat(150, 6), 20, 140, 60])
})

describe.each(Object.entries(ACTIONS))('%s', (_, action) => {
  it('is whole or undone after a kill that follows any of its writes', () => expectAllOrNothing(action))

  it('is kept in memory, and saved by the retry, whichever write fails', () => {
    const start = new Map(phone.values)
    const { writes } = traffic(action)
    const [done, { progress, todayLog }] = [stored(), tracker()]
    const time = Date.now()
    writes.forEach((_, failing) => {
      jest.setSystemTime(time)
      restart(start)
      Object.assign(phone, { writes: [], isFailing: position => position >= failing })
      action()
      expect([health().hasUnsaved, tracker().progress, tracker().todayLog.entries]).toEqual([true, progress, todayLog.entries])
      phone.isFailing = () => false
      jest.advanceTimersByTime(2000)
      expect([health().hasUnsaved, stored()]).toEqual([false, done])
    })
  })
})

it('finishes catching up after a kill at any write', () => {
  setClock(NOW + 21)
  const disks = disksDuring(app.returnToForeground)
  const done = stored()
  for (const disk of disks) {
    restart(disk)
    expect(stored()).toEqual(done)
  }
})

it('finishes set-up after a kill at any write', () => {
  const { profile } = tracker()
  restart([])
  expectAllOrNothing(() => app.finishOnboarding(profile))
})

it('survives a second kill while it finishes the first', () => {
  const midway = disksDuring(ACTIONS['a move between weeks']).filter(disk => disk.has('journal'))[1]
  expectAllOrNothing(() => restart(midway))
  expect([2, 9].map(totalOn)).toEqual([0, 240])
})

it('never replays an old journal over later taps, whichever write failed', () => {
  const start = new Map(phone.values)
  const { writes } = traffic(ACTIONS['a tag that earns a milestone'])
  writes.forEach((_, failing) => {
    restart(start)
    Object.assign(phone, { writes: [], isFailing: position => position === failing })
    ACTIONS['a tag that earns a milestone']()
    tap(2)
    restart()
    expect(totalOn(NOW)).toBe(62)
  })
})

it('keeps days of logging through a disk that stays full', () => {
  phone.isFailing = () => true
  live(NOW + 1, repeat(100))
  bulk(5)
  jest.advanceTimersByTime(10_000)
  expect(health().hasUnsaved).toBe(true)
  phone.isFailing = () => false
  jest.advanceTimersByTime(2000)
  restart()
  expect([totalOn(NOW + 1), totalOn(NOW + 7), tracker().week.index]).toEqual([100, 105, 4])
})

it('works the totals out again when the journal of a half-done change is damaged', () => {
  const stale = phone.values.get('checkpoint')
  const disks = disksDuring(() => app.setDayTotal(START + 13, 900))
  const { progress } = tracker()
  const halfDone = disks.at(-3).set('checkpoint', stale).set('journal', '[["log/')
  for (const disk of disksDuring(() => restart(halfDone))) {
    restart(disk)
    expect([totalOn(13), tracker().progress, phone.values.get('set-aside/journal/1')]).toEqual([900, progress, '[["log/'])
  }
})

it('makes room on a full store when entries are deleted, and then saves what was waiting', () => {
  tap(300)
  openOn(NOW + 1)
  phone.capacity = storedBytes()
  app.setContact({ name: 'Ola', phone: '+48600100200' })
  tap(3)
  expect(health().hasUnsaved).toBe(true)
  app.deleteEntries(START + NOW, entriesOn(NOW))
  jest.advanceTimersByTime(2000)
  expect(health().hasUnsaved).toBe(false)
  restart()
  expect([totalOn(NOW), totalOn(NOW + 1), app.currentRecords().contact.name]).toEqual([0, 3, 'Ola'])
})

it('never saves half of a move to make room', () => {
  bulk(5, wall(14, '20:00'))
  phone.capacity = storedBytes() - 3000
  app.editEntry(entryOn(14), { count: 140, time: wall(13, '12:00'), triggerId: null })
  app.deleteEntries(START + 14, entriesOn(14))
  phone.capacity = Infinity
  restart()
  expect([13, 14].map(totalOn)).toEqual([20, 145])
})

it('leaves nothing behind of an action that throws', () => {
  const [before, shown] = [new Map(phone.values), tracker()]
  const fail = () => {
    throw new Error('midway')
  }
  const emptied = { ...shown.logOn(START + 2), entries: [], total: 0 }
  expect(() => app.record(shown, { logs: [[START + 2, emptied]] }, fail)).toThrow('midway')
  expect([phone.values, tracker() === shown, totalOn(2)]).toEqual([before, true, 180])
  expect(traffic(() => tap()).writes).toEqual(['log/2027-01-19'])
})

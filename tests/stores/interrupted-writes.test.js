import {
  app,
  bulk,
  entriesOn,
  health,
  live,
  phone,
  POD,
  repeat,
  restart,
  setClock,
  setUp,
  START,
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
  'a move between weeks': () => app.editEntry(entriesOn(2)[0], { count: 90, time: wall(9, '12:00'), triggerId: null }),
  'a delete': () => app.deleteEntry(entriesOn(8)[0]),
  'new terms': () => app.changeTerms({ goal: 50 }),
  'a new price': () => app.changeCosts({ cost: { ...POD, unitPrice: '9' }, currency: 'EUR', deviceType: 'pod' }),
  'a chosen level': () => app.chooseLevel(300),
  'a recalculation': () => app.takeRecalculation({ [START + 13]: true }),
  'a craving': () => app.saveCraving(craving),
}

/** All that is stored, but for when the app last looked. */
function stored() {
  return Object.fromEntries(
    [...phone.values].filter(([key]) => key !== 'plan-clock').map(([key, text]) => [key, JSON.parse(text)]),
  )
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

function expectKillsToChangeNothing(action) {
  const disks = disksDuring(action)
  const done = stored()
  for (const disk of disks) {
    restart(disk)
    expect(stored()).toEqual(done)
  }
}

beforeEach(() => {
  setUp()
  live(0, [...repeat(180), ...repeat(150, 6), 20, 140, 60])
})

describe.each(Object.entries(ACTIONS))('%s', (_, action) => {
  it('is whole after a kill that follows any of its writes', () => expectKillsToChangeNothing(action))

  it('is kept in memory, and saved by the retry, whichever write fails', () => {
    const start = new Map(phone.values)
    const { writes } = traffic(action)
    const [done, { summary, todayLog }] = [stored(), tracker()]
    const time = Date.now()
    writes.forEach((_, failing) => {
      jest.setSystemTime(time)
      restart(start)
      Object.assign(phone, { writes: [], isFailing: position => position === failing })
      action()
      expect([health().hasUnsaved, tracker().summary, tracker().todayLog]).toEqual([true, summary, todayLog])
      jest.advanceTimersByTime(2000)
      expect([health().hasUnsaved, stored()]).toEqual([false, done])
    })
  })
})

it('finishes catching up after a kill at any write', () => {
  setClock(NOW + 21)
  expectKillsToChangeNothing(app.returnToForeground)
})

it('finishes set-up after a kill at any write', () => {
  const { profile } = tracker()
  restart([])
  expectKillsToChangeNothing(() => app.finishOnboarding(profile))
})

it('survives a second kill while it finishes the first', () => {
  const [, midway] = disksDuring(ACTIONS['a move between weeks'])
  expectKillsToChangeNothing(() => restart(midway))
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
  const disks = disksDuring(ACTIONS['a day total'])
  const { summary } = tracker()
  const halfDone = disks[1].set('journal', '[["log/')
  for (const disk of disksDuring(() => restart(halfDone))) {
    restart(disk)
    expect([totalOn(13), tracker().summary, phone.values.get('set-aside/journal/1')]).toEqual([600, summary, '[["log/'])
  }
})

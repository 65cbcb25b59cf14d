import {
  app,
  bulk,
  entriesOn,
  phone,
  progress,
  restart,
  seeded,
  setUp,
  START,
  tap,
  TERMS,
  totalOn,
  tracker,
  wait,
  wall,
} from '../support/phone'
import { createOracle } from './oracle'

const HOUR = 3_600_000
/** Hours from UTC. None of these changes its clocks. */
const ZONES = { 'UTC': 0, 'Asia/Tokyo': 9, 'Pacific/Honolulu': -10, 'Asia/Kolkata': 5.5 }
const today = () => Math.floor((Date.now() + ZONES[phone.zone] * HOUR) / (24 * HOUR)) - START

function actionsOn(oracle, random) {
  const pick = choices => choices[random(choices.length)]
  const earlierDay = () => today() - 1 - random(7)
  // The plan never follows a flight back to an earlier date.
  const reach = () => oracle.reach(oracle.planDay = Math.max(oracle.planDay ?? 0, today()))
  const opened = () => {
    reach()
    if (today() > 0 && today() === oracle.planDay)
      oracle.on(today()).opened = true
  }
  /** One time in four, the addition is undone. */
  const add = (day, puffs, change = () => {}) => {
    if (random(4) === 0)
      return app.undoLast()
    oracle.add(day, puffs)
    change()
  }
  const withEntry = change => () => {
    const day = today() - random(20)
    const entry = pick(entriesOn(day))
    if (!entry)
      return
    oracle.add(day, -entry.count)
    change(entry, day)
  }
  const openAfter = hours => () => {
    wait(random(hours) * HOUR)
    app.returnToForeground()
    opened()
  }

  return {
    taps() {
      const count = random(5)
      tap(count, pick([100, 2000]))
      oracle.add(today(), count)
      tap(1, 100)
      add(today(), 1)
    },
    bulk() {
      const [day, count] = [pick([today(), earlierDay()]), 1 + random(200)]
      bulk(count, day === today() ? null : wall(day, '15:00'))
      add(day, count)
    },
    total() {
      const [day, extra] = [pick([today(), earlierDay()]), 1 + random(300)]
      app.setDayTotal(START + day, oracle.on(day).total + extra)
      add(day, extra, () => Object.assign(oracle.on(day), { stated: oracle.on(day).total, isLeftOut: false }))
    },
    mark() {
      const [day, mark] = [today() - random(15), pick(['noPuffs', 'notFullyLogged', null])]
      app.markDay(START + day, mark)
      oracle.mark(day, mark)
    },
    move: withEntry((entry, from) => {
      const [day, count] = [earlierDay(), 1 + random(200)]
      // Early enough to be past in the zone where the entry was logged, too.
      expect(app.editEntry({ day: START + from, entry }, { count, time: wall(day, '01:00'), triggerId: 'meal' })).toBeUndefined()
      oracle.add(day, count)
    }),
    remove: withEntry((entry, day) => {
      const restore = app.deleteEntries(START + day, [entry])
      if (random(2) === 0)
        return
      restore()
      oracle.add(day, entry.count)
    }),
    terms() {
      oracle.terms = { baseline: 150 + random(300), goal: random(60), pacePct: 1 + random(25), holdEvery: 3 + random(4) }
      app.changeTerms(oracle.terms)
    },
    price() {
      const cents = 1 + random(40)
      app.changeCosts({ cost: { unitPrice: String(cents), puffsPerUnit: 100 }, currency: 'USD', deviceType: 'pod' })
      oracle.weeks.slice(Math.floor(oracle.planDay / 7)).forEach(week => (week.cents = cents))
    },
    budget() {
      const isRecalculated = oracle.planDay >= 7 && random(2) === 0
      const level = isRecalculated ? oracle.recalculated(oracle.planDay) : 60 + random(300)
      if (isRecalculated)
        app.takeRecalculation()
      else app.chooseLevel(level)
      oracle.setLevel(oracle.planDay, level, !isRecalculated)
    },
    later: openAfter(30),
    muchLater: () => openAfter(pick([30, 60, 60, 400]))(),
    leftOpen() {
      wait(random(30) * HOUR)
      app.followClock()
      reach()
    },
    travel() {
      phone.zone = pick(Object.keys(ZONES))
      if (random(3) === 0)
        restart()
      else app.returnToForeground()
      opened()
    },
  }
}

it.each([1, 2, 3, 4, 5, 6])('totals, budgets and money agree with the oracle through random use, seed %d', (seed) => {
  const random = seeded(seed)
  const oracle = createOracle(TERMS, 25)
  const actions = Object.entries(actionsOn(oracle, random))
  setUp()
  actions.find(([name]) => name === 'later')[1]()
  wait(24 * HOUR)
  actions.find(([name]) => name === 'leftOpen')[1]()

  for (let step = 0; step < 400; step++) {
    const [name, act] = actions[random(actions.length)]
    wait(1000)
    act()
    const days = Array.from({ length: 22 }, (_, back) => today() + 1 - back)
    const weeks = oracle.weeks.slice(0, Math.floor(oracle.planDay / 7) + 1)
    expect({
      step,
      name,
      totals: days.map(totalOn),
      budgets: weeks.map((_, position) => tracker().weekAt(position + 1).budgets),
      ...progress(),
    }).toEqual({
      step,
      name,
      totals: days.map(day => oracle.on(day).total),
      budgets: weeks.map(({ budgets }) => budgets),
      ...oracle.progressBefore(oracle.planDay),
    })
  }
  expect(oracle.weeks.length).toBeGreaterThan(10)
})

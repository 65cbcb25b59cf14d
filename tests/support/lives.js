// Random lives for property tests: anything that a user, a clock or a flight can do.
import fc from 'fast-check'
import { app, bulk, entriesOn, entryOn, phone, records, START, tap, today, tracker, wait, wall } from './phone'

export const HOUR = 3_600_000
export const ZONES = ['UTC', 'Asia/Tokyo', 'Pacific/Honolulu', 'Europe/Berlin', 'Pacific/Kiritimati']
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
  correctEarlierPrices: () => app.changeCosts({ cost: tracker().profile.cost, currency: 'USD', deviceType: 'pod' }, { correctsEarlierWeeks: true }),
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

export const steps = maxLength => fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(9999), fc.nat(9999)), { maxLength, size: 'max' })

export function goThrough(life, afterEach = () => {}) {
  for (const [name, a, b] of life) {
    after(1000, () => ACTIONS[name](a, b))
    afterEach()
  }
}

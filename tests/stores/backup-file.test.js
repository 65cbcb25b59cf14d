import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { backUp, check, ignore, restore, shown } from '../support/backup'
import { app, budgets, earned, entriesOn, health, markOn, openOn, phone, plan, progress, records, restart, setClock, START, tap, totalOn, tracker } from '../support/phone'

// Written by version 1. Every later version must open it as it is.
const TEXT = readFileSync('tests/fixtures/backup-1.json', 'utf8')

function emptyPhone() {
  phone.zone = 'Europe/Warsaw'
  setClock(16, '13:00')
  restart([])
}

function edited(path, value) {
  const file = JSON.parse(TEXT)
  const keys = path.split('.')
  const owner = keys.slice(0, -1).reduce((part, key) => part[key], file)
  Object.defineProperty(owner, keys.at(-1), { value: typeof value === 'function' ? value(file) : value, enumerable: true })
  return JSON.stringify(file)
}

const refusalOf = text => check(text).then(() => 'accepted', ({ reason, place }) => `${reason} ${place}`.trim())

beforeEach(emptyPhone)

it('opens the backup of version 1', async () => {
  await restore(TEXT)
  expect(budgets()).toEqual([200, 180, 120])
  expect([0, 7, 8, 15].map(totalOn)).toEqual([190, 45, 30, 90])
  expect([markOn(1), markOn(9), entriesOn(7)[0].triggerId]).toEqual(['notFullyLogged', 'noPuffs', 'coffee'])
  expect(progress()).toEqual({ days: 9, saved: expect.closeTo(50.903) })
  expect(earned()).toEqual(expect.arrayContaining(['saved-50', 'cravingsPassed-1']))
  expect(tracker().earned['saved-50']).toEqual({ day: START + 8, currency: 'USD' })
  expect(tracker().profile).toMatchObject({ currency: 'PLN', reminderTime: '20:30', dayEnd: { hour: 3 }, terms: { goal: 20, pacePct: 15 } })
  expect(records()).toMatchObject({ contact: { name: '민지' }, counter: { reading: 4290 }, preferences: { theme: 'dark' } })
  expect(records().triggers).toContainEqual(expect.objectContaining({ name: 'Łóżko ☕', intention: 'Say "no" {twice}' }))
})

const sorted = (_, value) => (value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value)

it.each([
  ['on one line', JSON.stringify(JSON.parse(TEXT))],
  ['indented with tabs', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ['with sorted keys', JSON.stringify(JSON.parse(TEXT), sorted, 2)],
  ['with a byte-order mark and Windows line ends', `\uFEFF${TEXT.replaceAll('\n', '\r\n')}\r\n`],
  ['with escapes for all but ASCII', TEXT.replace(/[\u0080-\uFFFF]/g, unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`)],
  ['with accents as separate characters', TEXT.normalize('NFD')],
])('reads the same file %s', async (_, text) => {
  expect(await check(text)).toEqual(await check(TEXT))
})

it.each([
  ['empty', ''],
  ['empty', '\uFEFF \r\n'],
  ['csv', '\uFEFFdate;time;count;trigger\r\n2027-01-04;09:00;1;\r\n'],
  ['foreign', '{"version":1,"days":[]}'],
  ['foreign', '{"note":"vape-reduction-tracker-backup"}'],
  ['foreign', '\uFFFDPNG\r\n'],
  ['foreign', '['.repeat(100_000)],
  ['encoding', `\uFFFD\uFFFD${[...TEXT].join('\0')}`],
  ['encoding', TEXT.replace('ó', '\uFFFD')],
  ['damaged', TEXT.replace('"opened":false,', '"opened":false')],
  ['damaged', TEXT + TEXT],
  ['newer', '{"format":"vape-reduction-tracker-backup","version":2,"anything":{}}'],
].map(([reason, text], position) => ({ reason, text, position })))('names the cause: $reason ($position)', async ({ reason, text }) => {
  expect(await refusalOf(text)).toBe(reason)
})

it('knows a file that is cut short anywhere', async () => {
  const { readBackup } = require('@/lib/backup/reader')
  const reasons = new Set()
  for (let length = 1; length < TEXT.trim().length; length++) await readBackup(TEXT.slice(0, length), ignore).then(reasons.add, ({ reason }) => reasons.add(reason))
  expect([...reasons]).toEqual(['cutShort'])
})

it.each([
  ['version', '1'],
  ['profile.terms.goal', 200],
  ['profile.cost.unitPrice', '0'],
  ['profile.startDay', '2027-02-30'],
  ['profile.startDay', '2027-01-05', 'weeks.0.startDay'],
  ['profile.earlierCosts.1', file => file.profile.earlierCosts[0], 'profile.earlierCosts'],
  ['reached.day', '2199-01-01'],
  ['weeks.1.decision', null],
  ['weeks.1.budgets.0', -1],
  ['weeks.2.chosenOn', '2027-01-04'],
  ['weeks.3', file => file.weeks[0]],
  ['cravings.0.intensityStart', 11],
  ['cravings.1', file => file.cravings[0]],
  ['triggers.7', file => file.triggers[0]],
  ['triggers.7', { id: '__proto__', name: 'A', archived: false, intention: null }, 'triggers.7.id'],
  ['triggers.7', { id: 'a', name: 'x'.repeat(25), archived: false, intention: null }, 'triggers.7.name'],
  ['triggers.0.intention', 'x'.repeat(81)],
  ['triggers', []],
  ['contact.name', 'x'.repeat(41)],
  ['contact.phone', '*21*5550100#'],
  ['milestones.__proto__', { day: '2027-01-04' }, '__proto__'],
  ['answered.constructor', '1', 'constructor'],
  ['days', undefined],
  ['days.0', 5],
  ['days.1.date', '2027-01-04', 'days.2027-01-04'],
  ['days.0.date', '2026-01-04', 'days.2026-01-04.entries.0'],
  ['days.6.entries.2.2', 201, 'days.2027-01-11.entries.2'],
  ['days.6.entries.2.2', 0.5, 'days.2027-01-11.entries.2'],
  ['days.6.entries.3', file => file.days[6].entries[2], 'days.2027-01-11.entries.3'],
].map(([path, value, place = path]) => ({ path, value, place })))('refuses an impossible $path, at $place', async ({ path, value, place }) => {
  expect(await refusalOf(edited(path, value))).toBe(`impossible ${place}`)
})

it('refuses over 100 MB unread, names a file that cannot be read, and lets go of both', async () => {
  const { readBackupFile } = require('@/lib/backup/reader')
  const file = { text: jest.fn().mockRejectedValue(new Error('Offline')), release: jest.fn(async () => {}) }
  await expect(readBackupFile({ ...file, size: 100_000_001 }, ignore)).rejects.toMatchObject({ reason: 'tooLarge' })
  expect(file.text).not.toHaveBeenCalled()
  await expect(readBackupFile({ ...file, size: 100_000_000 }, ignore)).rejects.toMatchObject({ reason: 'unreadable' })
  expect(file.release).toHaveBeenCalledTimes(2)
})

describe('a mangled file is refused with a cause, or gives an app that works', () => {
  const pathsIn = (value, path = []) => [path.join('.'), ...Object.entries(value instanceof Object ? value : {}).flatMap(([key, part]) => pathsIn(part, [...path, key]))]
  const PATHS = pathsIn(JSON.parse(TEXT)).slice(1)
  const odd = fc.constantFrom(undefined, null, 0, 1, -1, 1.5, 1500, 1e21, '', 'toString', '1970-01-01', '2027-01-12', '2060-01-01', [], {}, { piece: 0 }, true)

  async function isRefusedOrWorks(text) {
    const refusal = await check(text).then(ignore, error => error)
    if (refusal)
      return expect(refusal).toBeInstanceOf(require('@/lib/backup/refusal').Refusal)
    setClock(16, '13:00')
    await restore(text)
    openOn(30)
    tap()
    const before = shown()
    await restore(await backUp())
    app.launch()
    expect([shown(), health().foundDamage]).toEqual([before, false])
    expect([plan().budget, progress().saved].every(figure => figure >= 0)).toBe(true)
  }

  it('with any value replaced', () =>
    fc.assert(fc.asyncProperty(fc.constantFrom(...PATHS), fc.oneof(odd, odd, fc.jsonValue({ maxDepth: 2 })), (path, value) => isRefusedOrWorks(edited(path, value))), { seed: 14, numRuns: 800 }))

  it('with any characters replaced', () => {
    const inserted = fc.string({ unit: fc.constantFrom(...'{}[]",:\\09-e\0é'), maxLength: 2 })
    const splice = (at, cut, text) => isRefusedOrWorks(TEXT.slice(0, at) + text + TEXT.slice(at + cut))
    return fc.assert(fc.asyncProperty(fc.nat(TEXT.length), fc.nat(3), inserted, splice), { seed: 14, numRuns: 800, unbiased: true })
  })
})

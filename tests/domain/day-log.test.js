import fc from 'fast-check'
import { digestOf } from '@/domain/day-digest'
import { addEntry, EMPTY_LOG, markOf, puffsIn, putEntries, setMark, setTotal, tapEntries } from '@/domain/day-log'
import { isCounted, statOf } from '@/domain/day-stat'
import { latestRuns } from '@/domain/runs'
import { insightsOf } from '@/domain/trigger-insights'

fc.configureGlobal({ seed: 1 })

const at = ms => ({ at: ms, offset: 0 })
const tapsAt = times => times.reduce((log, time, position) => putEntries(log, tapEntries(log, [at(time)], position > 0 ? { id: log.lastId, at: times[position - 1] } : null)), EMPTY_LOG)
const counts = log => log.entries.map(({ count }) => count)

it.each([
  [[0, 299], [2]],
  [
    [0, 300],
    [1, 1],
  ],
  [
    [0, 250, 500, 750, 1100],
    [4, 1],
  ],
  [
    [5000, 4900],
    [1, 1],
  ],
])('taps at %j ms make entries of %j', (times, expected) => {
  expect(counts(tapsAt(times))).toEqual(expected)
})

it('counts every tap once, in order, whatever the clock does', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2000), { minLength: 1, maxLength: 300, size: 'max' }), (times) => {
      const log = tapsAt(times)
      const instants = log.entries.map(entry => entry.at)
      expect([puffsIn(log.entries), log.total]).toEqual([times.length, times.length])
      expect(new Set(log.entries.map(({ id }) => id)).size).toBe(log.entries.length)
      expect(instants).toEqual([...instants].sort((one, other) => one - other))
    }),
  )
})

it('makes the same log of taps that come together as of taps that come one by one', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2000), { minLength: 2, maxLength: 300, size: 'max' }), ([first, ...later]) => {
      const log = tapsAt([first])
      expect(putEntries(log, tapEntries(log, later.map(at), { id: log.lastId, at: first }))).toEqual(tapsAt([first, ...later]))
      expect(log).toEqual(tapsAt([first]))
    }),
  )
})

it('reaches any series of day totals, and never touches the puffs that have a time', () => {
  const tapped = tapsAt([0, 1000])
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 2, max: 10_000 }), { minLength: 1 }), (totals) => {
      const log = totals.reduce((before, total) => setTotal(before, total, at(500), 2000).value, tapped)
      expect([puffsIn(log.entries), statOf(log)]).toEqual([totals.at(-1), { total: totals.at(-1), state: 'logged', isStated: true }])
      expect(log.entries.filter(({ kind }) => kind === 'tap')).toEqual(tapped.entries)
    }),
  )
})

it('keeps No puffs for when a day that was left out is put back', () => {
  const leftOut = setMark(setMark(EMPTY_LOG, 'noPuffs'), 'notFullyLogged')
  expect([leftOut, setMark(leftOut, null), setMark(setMark(leftOut, null), null)].map(markOf)).toEqual(['notFullyLogged', 'noPuffs', null])
})

it('reads a total of 0 as No puffs', () => {
  expect(markOf(setTotal(EMPTY_LOG, 0, at(0), 0).value)).toBe('noPuffs')
})

it('splits runs at five minutes, and keeps day totals out of runs and hours', () => {
  const log = setTotal(tapsAt([0, 299_999, 599_999, 7_200_000]), 100, at(400_000), 8_000_000).value
  const { entries } = log
  const times = runs => runs.map(run => run.map(entry => entry.at))
  expect(times(latestRuns(entries))).toEqual([[7_200_000], [599_999], [0, 299_999]])
  expect(times(latestRuns(entries, 1))).toEqual([[7_200_000]])
  expect(digestOf(log).hours.slice(0, 4)).toEqual([3, 0, 1, 0])
})

it.each([
  ['nothing', EMPTY_LOG, false],
  ['an open', { ...EMPTY_LOG, opened: true }, true],
  ['No puffs', setMark(EMPTY_LOG, 'noPuffs'), true],
  ['an entry', tapsAt([0]), true],
  ['an entry and Not fully logged', { ...tapsAt([0]), opened: true, isLeftOut: true }, false],
])('whether a day with %s is counted', (_, log, expected) => {
  expect(isCounted(statOf(log))).toBe(expected)
})

it('ranks triggers by puffs, not entries, beside the untagged', () => {
  const drafts = [
    ['stress', 1],
    ['stress', 1],
    ['coffee', 15],
    [null, 3],
  ]
  const log = drafts.reduce(
    (sum, [triggerId, count]) => addEntry(sum, { ...at(0), count, triggerId, kind: 'bulk' }, 0),
    EMPTY_LOG,
  )
  expect(insightsOf({ today: 9, digestOn: () => digestOf(log) }, 8)).toMatchObject({
    puffs: 40,
    untagged: 6,
    shares: [
      { triggerId: 'coffee', puffs: 30 },
      { triggerId: 'stress', puffs: 4 },
    ],
  })
})

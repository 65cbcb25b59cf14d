import fc from 'fast-check'
import { addEntry, addTap, EMPTY_LOG, puffsIn, setTotal, takeBackLast } from '@/domain/day-log'
import { isCounted, puffsByHour, statOf } from '@/domain/day-stat'
import { latestRuns } from '@/domain/runs'
import { insightsOf } from '@/domain/trigger-insights'

fc.configureGlobal({ seed: 1 })

const at = ms => ({ at: ms, offset: 0 })
const tapsAt = times => times.reduce((log, time, position) => addTap(log, at(time), times[position - 1] ?? null), EMPTY_LOG)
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

it('counts every tap once, in order, and takes them back one at a time, whatever the clock does', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2000), { minLength: 1, maxLength: 300, size: 'max' }), (times) => {
      const log = tapsAt(times)
      const instants = log.entries.map(entry => entry.at)
      expect([puffsIn(log.entries), puffsIn(takeBackLast(log, 0).entries)]).toEqual([times.length, times.length - 1])
      expect(new Set(log.entries.map(({ id }) => id)).size).toBe(log.entries.length)
      expect(instants).toEqual([...instants].sort((one, other) => one - other))
    }),
  )
})

it('reaches any day total with the fewest entries, which one undo removes', () => {
  const tapped = tapsAt([0, 1000])
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 10_000 }), (total) => {
      const { value } = setTotal(tapped, total, at(500), 2000)
      expect([puffsIn(value.entries), value.entries.length]).toEqual([total, 2 + Math.ceil((total - 2) / 200)])
      expect(takeBackLast(value, 3000)).toEqual(tapped)
    }),
  )
})

it('reads a total of 0 as No puffs', () => {
  expect(setTotal(EMPTY_LOG, 0, at(0), 0).value).toEqual({ ...EMPTY_LOG, mark: 'noPuffs' })
})

it('splits runs at five minutes, and keeps day totals out of runs and hours', () => {
  const { entries } = setTotal(tapsAt([0, 299_999, 599_999, 7_200_000]), 100, at(400_000), 8_000_000).value
  const times = runs => runs.map(run => run.map(entry => entry.at))
  expect(times(latestRuns(entries))).toEqual([[7_200_000], [599_999], [0, 299_999]])
  expect(times(latestRuns(entries, 1))).toEqual([[7_200_000]])
  expect(puffsByHour(entries).slice(0, 4)).toEqual([3, 0, 1, 0])
})

it.each([
  ['nothing', EMPTY_LOG, false],
  ['an open', { ...EMPTY_LOG, opened: true }, true],
  ['No puffs', { ...EMPTY_LOG, mark: 'noPuffs' }, true],
  ['an entry', tapsAt([0]), true],
  ['an entry and Not fully logged', { ...tapsAt([0]), opened: true, mark: 'notFullyLogged' }, false],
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
  expect(insightsOf({ today: 9, logOn: () => log }, 8)).toMatchObject({
    puffs: 40,
    untagged: 6,
    shares: [
      { triggerId: 'coffee', puffs: 30 },
      { triggerId: 'stress', puffs: 4 },
    ],
  })
})

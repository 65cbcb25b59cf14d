import fc from 'fast-check'
import { DAY_MS } from '@/domain/day'
import { digestOf } from '@/domain/day-digest'
import { addEntry, EMPTY_LOG } from '@/domain/day-log'
import { busiestHour, insightsOf, topTrigger } from '@/domain/trigger-insights'
import { patternOf } from '@/domain/trigger-pattern'

// Wednesday, 6 January 2027.
const TODAY = 20_824
const RUNS = { seed: 8, numRuns: 120 }
const weekdayOf = day => new Date(day * DAY_MS).getUTCDay()
const sum = puffs => puffs.reduce((total, { count }) => total + count, 0)
const coffee = puffs => puffs.filter(({ triggerId }) => triggerId === 'coffee')
const tagged = puffs => puffs.filter(({ triggerId }) => triggerId !== null)
const recent = puffs => puffs.filter(({ ago }) => ago < 56)

function trackerWith(puffs) {
  const logs = new Map()
  for (const { ago, hour = 9, kind = 'bulk', ...entry } of puffs) {
    const day = TODAY - ago
    logs.set(day, addEntry(logs.get(day) ?? EMPTY_LOG, { ...entry, kind, at: day * DAY_MS + hour * 3_600_000, offset: 0 }, 0))
  }
  return { today: TODAY, digestOn: day => digestOf(logs.get(day) ?? EMPTY_LOG) }
}

/** `countsOn(ago)` gives the day's puffs with coffee, with stress and with no tag. */
function daily(days, countsOn) {
  return Array.from({ length: days }, (_, ago) => countsOn(ago).map((count, at) => ({ ago, count, triggerId: ['coffee', 'stress', null][at] }))).flat()
}

const coffeeIn = puffs => patternOf(trackerWith(puffs), 'coffee')

const anyPuffs = fc.array(
  fc.record({
    ago: fc.integer({ min: 0, max: 62 }),
    hour: fc.integer({ min: 0, max: 23 }),
    count: fc.integer({ min: 1, max: 30 }),
    triggerId: fc.constantFrom('coffee', 'stress', null),
    kind: fc.constantFrom('bulk', 'bulk', 'bulk', 'counter'),
  }),
  { maxLength: 200, size: 'max' },
)
const always = check => fc.assert(fc.property(anyPuffs, check), RUNS)

it('names a top trigger that no other beats within the days asked for', () => {
  always((puffs) => {
    const week = tagged(puffs).filter(({ ago }) => ago >= 1 && ago <= 7)
    const top = topTrigger(trackerWith(puffs), TODAY - 7, TODAY - 1)
    const totals = { coffee: sum(coffee(week)), stress: sum(week) - sum(coffee(week)) }
    expect(top && [top.puffs, totals[top.triggerId]]).toEqual(week.length === 0 ? null : [Math.max(...Object.values(totals)), top.puffs])
    expect(insightsOf(trackerWith(puffs), TODAY - 55).untagged).toBe(sum(recent(puffs)) - sum(tagged(recent(puffs))))
  })
})

it('names the busiest hour with its share of the timed puffs, and admits a tie', () => {
  always((puffs) => {
    const timed = coffee(recent(puffs)).filter(({ kind }) => kind === 'bulk')
    const busiest = busiestHour(coffeeIn(puffs).hours)
    expect(busiest === null).toBe(timed.length === 0)
    if (!busiest)
      return
    const hours = Array.from({ length: 24 }, (_, hour) => sum(timed.filter(puff => puff.hour === hour)))
    const most = hours[busiest.hour]
    expect(hours.filter((count, hour) => count > most || (count === most && hour < busiest.hour))).toEqual([])
    expect(busiest).toMatchObject({ share: most / sum(timed), isTied: hours.filter(count => count === most).length > 1 })
  })
})

it('names only weekdays that are above all the others, averaged over finished days with a tag', () => {
  always((puffs) => {
    const { averages, verdict, peaks } = coffeeIn(puffs).weekdays
    expect(averages.map(({ day }) => weekdayOf(day))).toEqual([1, 2, 3, 4, 5, 6, 0])
    for (const { day, puffs: average } of averages) {
      const same = tagged(recent(puffs)).filter(({ ago }) => ago > 0 && weekdayOf(TODAY - ago) === weekdayOf(day))
      expect(average).toBe(same.length === 0 ? null : sum(coffee(same)) / new Set(same.map(({ ago }) => ago)).size)
    }
    const figures = isNamed => averages.filter(({ day }) => peaks.includes(day) === isNamed).map(({ puffs }) => puffs ?? 0)
    expect(Math.min(...figures(true))).toBeGreaterThan(Math.max(...figures(false)))
    expect(peaks.length > 0).toBe(verdict === 'peak')
  })
})

it('states a trend with the shares before and since its date, from the weeks that it draws', () => {
  const directions = new Set()
  always((puffs) => {
    const { weeks, change } = coffeeIn(puffs).trend
    directions.add(change?.direction)
    if (!change)
      return
    const drawn = tagged(puffs).filter(({ ago }) => weeks.some(({ first, share }) => share !== null && TODAY - ago >= first && TODAY - ago < first + 7))
    const shareOf = part => sum(coffee(part)) / sum(part)
    expect(change.before).toBe(shareOf(drawn.filter(({ ago }) => TODAY - ago < change.since)))
    expect(change.after).toBe(shareOf(drawn.filter(({ ago }) => TODAY - ago >= change.since)))
    const moved = change.after - change.before
    expect({ up: moved > 0.04, down: moved < -0.04, steady: Math.abs(moved) < 0.05 }[change.direction]).toBe(true)
  })
  expect(directions).toEqual(new Set(['up', 'down', 'steady', undefined]))
})

it('draws the same conclusions however many puffs go untagged', () => {
  always((puffs) => {
    const [all, few] = [coffeeIn(puffs), coffeeIn(tagged(puffs))]
    expect([all.trend.change, all.weekdays, all.hours]).toEqual([few.trend.change, few.weekdays, few.hours])
  })
})

it('does not take less tagging for less coffee', () => {
  const { change } = coffeeIn(daily(56, ago => (ago < 28 ? [2, 6, 92] : [20, 60, 20]))).trend
  expect(change).toEqual({ direction: 'steady', since: TODAY - 27, before: 0.25, after: 0.25 })
})

it.each([
  ['one week', daily(7, () => [20, 20])],
  ['one large batch a week', daily(56, ago => (ago % 7 === 0 ? [100, 50] : [0, 0, 80]))],
  ['a trigger that was hardly used', daily(56, ago => [ago === 3 ? 4 : 0, 30])],
])('has too little to tell from %s', (_, puffs) => {
  expect(coffeeIn(puffs)).toMatchObject({ trend: { change: null }, weekdays: { verdict: 'tooLittle' } })
})

it('finds a weekend habit, and none where the days are alike', () => {
  const weekend = coffeeIn(daily(28, ago => [weekdayOf(TODAY - ago) % 6 === 0 ? 20 : 5]))
  expect(weekend.weekdays.peaks.map(weekdayOf)).toEqual([6, 0])
  expect(coffeeIn(daily(28, ago => [20 + (ago % 2)])).weekdays.verdict).toBe('even')
})

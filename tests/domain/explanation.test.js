import fc from 'fast-check'
import { decideBudget, withAnswer } from '@/domain/decision'
import { explain } from '@/domain/explanation'
import { i18n } from '@/lib/i18n'

jest.mock('expo-localization', () => ({ getCalendars: () => [{}], getLocales: () => [{}] }))

/** An average is shown to one decimal, and a budget is whole. */
const ROUNDING = 0.55
const isNear = (one, other) => Math.abs(one - other) <= ROUNDING

// Each sentence, with what must hold for a reader to call it true. `base` is the figure that the text before it gave.
const CLAIMS = [
  [/^You averaged (\S+) over (\d+) days?\.$/, ([average, count], { counted }) => count === counted.length && Math.abs(average - counted.reduce((sum, { total }) => sum + total, 0) / count) < 0.051],
  [/^There was no logged day .* budget of (\d+)\.$/, ([figure], { previous, counted }) => figure === previous && counted.every(({ state }) => state === 'opened')],
  [/^The log may be incomplete, .* budget of (\d+)\.$/, ([figure], { previous, counted, answer }) => figure === previous && answer !== 'yes' && counted.some(({ total }) => total < previous / 2)],
  [/^(\d+)% less is (\d+)\.$/, ([pct, figure], { base, budget, terms }) => pct === terms.pacePct && figure === budget && isNear(base * (1 - pct / 100), figure)],
  [/^The plan counts at most 20% more than your budget of (\d+), and (\d+)% less than that is (\d+)\.$/, ([from, pct, figure], { base, previous, budget }) => from === previous && base + 0.05 >= from * 1.2 && figure === budget && isNear(from * 1.2 * (1 - pct / 100), figure)],
  [/^A hold week keeps the budget at (\d+)\./, ([figure], { previous, budget, isHold }) => isHold && figure === budget && figure === previous],
  [/^A hold week stays at the level you reached, which makes it (\d+)\.$/, ([figure], { base, budget, isHold }) => isHold && figure === budget && isNear(base, figure)],
  [/^(\d+)% is less than one puff here, .* to (\d+)\.$/, ([pct, figure], { base, previous, budget }) => base * pct < 100 && figure === budget && figure === previous - 1],
  [/^That brings the budget to your goal of (\d+)\.$/, ([figure], { previous, budget, terms }) => figure === budget && figure === terms.goal && previous > figure],
  [/^The budget stays at your goal of (\d+)\.$/, ([figure], { previous, budget, terms }) => figure === budget && figure === terms.goal && figure === previous],
  [/^You raised your goal, so the budget rises to (\d+)\.$/, ([figure], { previous, budget, terms }) => figure === budget && figure === terms.goal && figure > previous],
  [/^It rose/, (_, { previous, budget }) => budget > previous],
]

function anyDay(previous) {
  return fc.oneof(
    { weight: 3, arbitrary: fc.record({ state: fc.constant('logged'), total: fc.integer({ min: 1, max: previous * 2 + 2 }), isStated: fc.boolean() }) },
    fc.constantFrom('unknown', 'opened', 'noPuffs', 'notFullyLogged').map(state => ({ state, total: 0, isStated: state === 'noPuffs' })),
  )
}

const anyWeek = fc.oneof(fc.nat(12), fc.nat(1500)).chain(previous => fc.record({
  previous: fc.constant(previous),
  index: fc.integer({ min: 2, max: 13 }),
  terms: fc.record({ baseline: fc.constant(1500), goal: fc.oneof(fc.constant(0), fc.nat(previous + 2)), pacePct: fc.integer({ min: 1, max: 25 }), holdEvery: fc.integer({ min: 3, max: 6 }) }),
  days: fc.array(anyDay(previous), { maxLength: 7 }).map(days => days.map((stat, day) => ({ ...stat, day }))),
  answer: fc.constantFrom(null, 'yes', 'no'),
}))

it('says only what is true of a week’s figures, and always names the budget', () => {
  const used = new Set()
  fc.assert(fc.property(anyWeek, (week) => {
    const { index, previous, days, terms, answer } = week
    const decision = withAnswer(decideBudget(index, previous, days, terms), answer)
    const { sentences, figures } = explain(decision, terms.pacePct)
    const texts = sentences.map(sentence => i18n.t(`step.${sentence}`, { ...figures, lng: 'en' }))
    const counted = days.filter(({ state }) => !['unknown', 'notFullyLogged'].includes(state))
    const facts = { ...week, counted, budget: decision.budget, isHold: index % terms.holdEvery === 0 }
    for (const text of texts) {
      const [pattern, isTrue] = CLAIMS.find(([candidate]) => candidate.test(text))
      const numbers = pattern.exec(text).slice(1).map(Number)
      expect([text, isTrue(numbers, facts)]).toEqual([text, true])
      facts.base ??= numbers[0]
      used.add(pattern)
    }
    expect(texts.join(' ')).toMatch(new RegExp(` ${decision.budget}\\.`))
  }), { seed: 12, numRuns: 3000 })
  expect(used.size).toBe(CLAIMS.length)
})

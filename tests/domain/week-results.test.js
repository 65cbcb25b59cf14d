import fc from 'fast-check'
import { ceilingBelowOutliers } from '@/domain/week-results'

it.each([
  ['one mistyped total', [200, 190, 180, 170, 162, 1000], 260],
  ['two of them', [200, 190, 180, 170, 162, 150, 1000, 6000], 260],
  ['a slip among weeks of nothing', [0, 0, 0, 0.3, 0, 40], 6],
  ['an ordinary heavy week', [200, 190, 180, 400], undefined],
  ['a whole taper', Array.from({ length: 53 }, (_, week) => Math.round(200 * 0.85 ** week)), undefined],
  ['a few puffs beside none', [0, 0, 0, 3], undefined],
  ['a single figure', [200], undefined],
])('sets the scale for %s', (_, figures, ceiling) => {
  expect(ceilingBelowOutliers(figures)).toBe(ceiling)
})

it.each([
  ['a trial tap in week 1', [200, 4], 200],
  ['the weeks before an early stop', [60, 36, 31, ...Array.from({ length: 20 }).fill(0)], 60],
])('never cuts a budget, as beside %s', (_, figures, highestBudget) => {
  expect(ceilingBelowOutliers(figures, highestBudget)).toBeUndefined()
})

it('cuts at least one figure and at most a quarter, or none', () => {
  fc.assert(fc.property(fc.array(fc.oneof(fc.nat(200), fc.nat(200), fc.nat(10_000)), { minLength: 4 }), (figures) => {
    const ceiling = ceilingBelowOutliers(figures)
    const cut = figures.filter(figure => figure > ceiling).length
    expect(cut > 0).toBe(ceiling !== undefined)
    expect(cut).toBeLessThanOrEqual(figures.length / 4)
  }), { seed: 1 })
})

import type { Cost, Profile } from './profile'
import Big from 'big.js'

export function priceOfPuffs(puffs: number, { unitPrice, puffsPerUnit }: Cost): Big {
  return new Big(unitPrice).times(puffs).div(puffsPerUnit)
}

/** `avoidedThrough` gives the running count of puffs avoided up to the end of a week. */
export function savedThrough(week: number, profile: Profile, avoidedThrough: (week: number) => number): Big {
  const periods = [...profile.earlierCosts, ...(profile.cost ? [{ lastWeek: week, cost: profile.cost }] : [])]
  let saved = new Big(0)
  let priced = 0
  for (const { lastWeek, cost } of periods) {
    const avoided = Math.max(priced, avoidedThrough(Math.min(lastWeek, week)))
    saved = saved.plus(priceOfPuffs(avoided - priced, cost))
    priced = avoided
  }
  return saved
}

// The rules once more, as plainly as possible and with no caches, sharing no code with the app.

/** Days are numbered from the set-up day, and prices are in cents a puff. */
export function createOracle(terms, cents) {
  const days = new Map()
  const weeks = [{ terms, cents, budgets: Array.from({ length: 7 }).fill(terms.baseline) }]
  const on = day => days.get(day) ?? days.set(day, { total: 0, mark: null, opened: false }).get(day)
  const isVouched = ({ total, mark }) => mark === 'noPuffs' || (total > 0 && !mark)
  const isCounted = day => isVouched(day) || (day.opened && !day.mark)

  function budgetAfter(position, { goal, pacePct, holdEvery }) {
    const previous = weeks[position].budgets[6]
    const counted = [0, 1, 2, 3, 4, 5, 6].map(day => on(position * 7 + day)).filter(isCounted)
    const hasLog = counted.some(isVouched)
    const average = hasLog ? counted.reduce((sum, { total }) => sum + total, 0) / counted.length : previous
    const round = value => Math.round(value + 1e-9)
    if (previous <= goal)
      return goal
    if ((position + 2) % holdEvery === 0)
      return Math.max(goal, round(Math.min(average, previous)))
    const budget = round(Math.min(average, previous * 1.2) * (1 - pacePct / 100))
    return Math.max(goal, hasLog && average <= previous && budget >= previous ? previous - 1 : budget)
  }

  const oracle = {
    terms,
    on,
    weeks,
    reach(day) {
      while (weeks.length * 7 <= day) {
        const budgets = Array.from({ length: 7 }).fill(budgetAfter(weeks.length - 1, oracle.terms))
        weeks.push({ terms: oracle.terms, cents: weeks.at(-1).cents, budgets })
      }
    },
    add(day, puffs) {
      on(day).total += puffs
      if (puffs > 0 && on(day).mark === 'noPuffs')
        on(day).mark = null
    },
    setLevel: (today, level) => weeks[Math.floor(today / 7)].budgets.fill(level, today % 7),
    recalculated: today => budgetAfter(Math.floor(today / 7) - 1, weeks[Math.floor(today / 7)].terms),
    progressBefore(today) {
      const figures = { days: 0, cents: 0 }
      for (let day = 0; day < today; day++) {
        const week = weeks[Math.floor(day / 7)]
        if (!isCounted(on(day)))
          continue
        figures.days += Number(on(day).total <= week.budgets[day % 7])
        figures.cents += Math.max(0, week.terms.baseline - on(day).total) * week.cents
      }
      return { days: figures.days, saved: figures.cents / 100 }
    },
  }
  return oracle
}

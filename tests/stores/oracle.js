// The rules once more, as plainly as possible and with no caches, sharing no code with the app.

/** Days are numbered from the set-up day, and prices are in cents a puff. */
export function createOracle(terms, cents) {
  const days = new Map()
  const weeks = [{ terms, cents, budgets: Array.from({ length: 7 }).fill(terms.baseline) }]
  const on = day => days.get(day) ?? days.set(day, { total: 0, stated: null, isLeftOut: false, opened: false }).get(day)
  const isVouched = ({ total, stated, isLeftOut }) => !isLeftOut && (total > 0 || stated === 0)
  const isCounted = day => isVouched(day) || (day.opened && !day.isLeftOut)

  function formula(position, average, hasLog, { goal, pacePct, holdEvery }) {
    const previous = weeks[position].budgets[6]
    const round = value => Math.round(value + 1e-9)
    if (previous <= goal)
      return goal
    if ((position + 2) % holdEvery === 0)
      return Math.max(goal, round(Math.min(average, previous)))
    const budget = round(Math.min(average, previous * 1.2) * (1 - pacePct / 100))
    return Math.max(goal, hasLog && average <= previous && budget >= previous ? previous - 1 : budget)
  }

  function budgetAfter(position, terms) {
    const { budgets: { 6: previous }, chosenAt = 0 } = weeks[position]
    const counted = [0, 1, 2, 3, 4, 5, 6].slice(chosenAt).map(day => on(position * 7 + day)).filter(isCounted)
    const hasLog = counted.some(isVouched)
    const average = hasLog ? counted.reduce((sum, { total }) => sum + total, 0) / counted.length : previous
    const [budget, planned] = [formula(position, average, hasLog, terms), formula(position, previous, true, terms)]
    const hasLightDay = counted.some(({ total, stated }) => total < previous / 2 && (stated !== total || counted.length < 3))
    return hasLightDay && budget < planned - 2 ? planned : budget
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
    add: (day, puffs) => (on(day).total += puffs),
    mark(day, mark) {
      const log = on(day)
      if (mark === 'noPuffs' && log.total === 0)
        Object.assign(log, { stated: 0, isLeftOut: false })
      else if (mark === null && !log.isLeftOut && log.total === 0 && log.stated === 0)
        log.stated = null
      else if (mark !== 'noPuffs')
        log.isLeftOut = mark !== null
    },
    setLevel(day, level, isChosen) {
      const week = weeks[Math.floor(day / 7)]
      week.budgets.fill(level, day % 7)
      week.chosenAt = isChosen ? day % 7 : 0
    },
    recalculated: today => budgetAfter(Math.floor(today / 7) - 1, weeks[Math.floor(today / 7)].terms),
    progressBefore(today) {
      const figures = { days: 0, cents: 0 }
      for (let day = 0; day < today; day++) {
        const week = weeks[Math.floor(day / 7)]
        if (!isVouched(on(day)) && !(isCounted(on(day)) && week.budgets[day % 7] <= 10))
          continue
        figures.days += Number(on(day).total <= week.budgets[day % 7])
        figures.cents += Math.max(0, week.terms.baseline - on(day).total) * week.cents
      }
      return { days: figures.days, saved: figures.cents / 100 }
    },
  }
  return oracle
}

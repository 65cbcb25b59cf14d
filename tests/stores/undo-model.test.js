// Plays random actions on the real stores and on a plain list of puffs, and compares them after each.
import { app, bulk, entriesOn, markOn, openOn, restart, seeded, setUp, START, tap, today, totalOn, tracker, wait, wall } from '../support/phone'

const ACTIONS = 120
const REACH = 3

/** Each addition is a lot: some puffs on a day. A step holds what one action added to or took from which lots. */
function createModel() {
  const model = { lots: [], steps: [], said: {}, born: 0 }
  const on = day => model.lots.filter(lot => lot.day === day && lot.count > 0)
  const total = day => on(day).reduce((sum, { count }) => sum + count, 0)
  const said = day => (model.said[day] ??= { total: null, leftOut: false })
  const newLot = (day, kind) => model.lots[model.lots.push({ day, kind, count: 0, madeOn: today(), order: model.born++ }) - 1]
  const apply = ({ parts, statement }) => {
    parts.forEach(([lot, puffs]) => (lot.count = Math.max(0, lot.count + puffs)))
    for (const name of statement ? ['total', 'leftOut'] : []) {
      if (said(statement.day)[name] === statement.from[name])
        said(statement.day)[name] = statement.to[name]
    }
  }
  const act = (step) => {
    apply(step)
    model.steps.push(step)
  }
  const stands = ({ parts, statement }) => parts.some(([lot, puffs]) => puffs < 0 || lot.count > 0) || (statement && said(statement.day).total === statement.to.total)
  const fromLog = () => {
    const lot = on(today()).sort((one, other) => one.order - other.order).at(-1)
    const statement = lot?.kind === 'total' ? { day: lot.day, from: { ...said(lot.day), total: null }, to: { ...said(lot.day) } } : undefined
    return lot?.madeOn === today() ? { parts: [[lot, lot.kind === 'tap' ? 1 : lot.count]], statement } : undefined
  }
  const next = () => model.steps.findLast(stands) ?? fromLog()
  const undo = () => {
    const step = next()
    model.steps.length = Math.max(0, model.steps.indexOf(step))
    const parts = step.parts
      .map(([lot, puffs]) => [lot, lot.kind === 'bulk' ? lot.count : Math.min(puffs, lot.count)])
      .filter(([, puffs]) => puffs !== 0)
    const { day, from, to } = step.statement ?? {}
    const before = step.statement && { ...said(day) }
    apply({ parts: parts.map(([lot, puffs]) => [lot, -puffs]), statement: step.statement && { day, from: to, to: from } })
    const statement = step.statement && { day, from: { ...said(day) }, to: before }
    const isSaidAgain = statement && (parts.length === 0 || JSON.stringify(statement.from) !== JSON.stringify(before))
    return { parts, statement: isSaidAgain ? statement : undefined }
  }
  const setTotal = (day, wanted) => {
    let excess = total(day) - wanted
    const parts = excess < 0 ? [[newLot(day, 'total'), -excess]] : []
    for (const lot of on(day).filter(({ kind }) => kind === 'total').reverse()) {
      if (excess > 0)
        parts.push([lot, -Math.min(excess, lot.count)])
      excess -= lot.count
    }
    act({ parts, statement: { day, from: { ...said(day) }, to: { total: wanted, leftOut: false } } })
  }
  const mark = day => (said(day).leftOut ? 'notFullyLogged' : said(day).total === 0 && total(day) === 0 ? 'noPuffs' : null)
  return Object.assign(model, { on, total, saidOf: said, newLot, act, next, undo, setTotal, mark })
}

function actionsFor(model, random) {
  const someDay = () => today() - random(REACH)
  const withEntry = use => () => {
    const day = someDay()
    const entries = entriesOn(day).slice().sort((one, other) => one.id - other.id)
    const position = random(entries.length)
    if (entries.length > 0)
      use({ day: START + day, entry: entries[position] }, model.on(day)[position])
  }
  let undone = []
  const undo = () => {
    const isPossible = model.next() !== undefined
    const result = app.undoLast()
    expect(result !== null).toBe(isPossible)
    if (!result)
      return
    const step = model.undo()
    expect([result.puffs, result.total]).toEqual([step.parts.reduce((sum, [, puffs]) => sum + puffs, 0), model.total(result.day - START)])
    undone.push({ step, putBack: result.putBack })
  }
  const putBack = () => {
    const last = undone.pop()
    if (last) {
      expect(last.putBack()).toBeUndefined()
      model.act(last.step)
    }
  }
  /** The notice that offers Put back outlasts a tap, a tag and the day's end, and nothing else. */
  const closing = action => () => {
    undone = []
    action()
  }
  const tapOnce = () => {
    tap()
    model.act({ parts: [[model.newLot(today(), 'tap'), 1]] })
  }

  const others = {
    bulk() {
      const [day, count] = [someDay(), 1 + random(200)]
      expect(bulk(count, wall(day, '07:00'))).toBeUndefined()
      model.act({ parts: [[model.newLot(day, 'bulk'), count]] })
    },
    total() {
      const day = someDay()
      const timed = model.on(day).reduce((sum, { kind, count }) => sum + (kind === 'total' ? 0 : count), 0)
      const total = [timed, model.total(day), timed + random(600), timed + random(600)][random(4)]
      expect(app.setDayTotal(START + day, total)).toBeUndefined()
      model.setTotal(day, total)
    },
    edit: withEntry((source, lot) => {
      const [day, count] = [random(2) ? someDay() : lot.day, random(2) ? 1 + random(200) : lot.count]
      if (lot.kind === 'total')
        return
      expect(app.editEntry(source, { count, time: wall(day, '06:30'), triggerId: null })).toBeUndefined()
      Object.assign(lot, { day, count })
    }),
    delete: withEntry(({ day, entry }, lot) => {
      const restore = app.deleteEntries(day, [entry])
      if (random(3) === 0)
        return restore()
      lot.count = 0
      if (lot.kind === 'total')
        model.saidOf(lot.day).total = null
    }),
    mark() {
      const day = someDay()
      const was = model.mark(day)
      const mark = [null, 'noPuffs', 'notFullyLogged'][random(3)]
      app.markDay(START + day, mark)
      if (mark === 'noPuffs')
        Object.assign(model.saidOf(day), model.total(day) === 0 && { total: 0, leftOut: false })
      else Object.assign(model.saidOf(day), mark === null && was === 'noPuffs' ? { total: null } : { leftOut: mark !== null })
    },
  }
  const rare = [
    closing(() => {
      restart()
      model.steps = []
    }),
    () => {
      openOn(today() + 1)
      model.steps = []
    },
    withEntry(({ day, entry }) => app.tag(day, [entry], 'coffee')),
  ]
  return [tapOnce, tapOnce, undo, undo, undo, putBack, putBack, ...Object.values(others).map(closing), () => rare[random(rare.length)]()]
}

it.each(Array.from({ length: 16 }, (_, seed) => [seed + 1, (seed % 2) * 4]))('undoes and puts back as the model does: seed %d, day ends at %d', (seed, hour) => {
  setUp()
  app.setDayEndHour(hour)
  openOn(REACH)
  const random = seeded(seed * 7919)
  const model = createModel()
  const actions = actionsFor(model, random)
  for (let count = 0; count < ACTIONS; count++) {
    wait(1000)
    actions[random(actions.length)]()
    const days = Array.from({ length: today() + 1 }, (_, day) => day)
    expect(days.map(day => [totalOn(day), markOn(day)])).toEqual(days.map(day => [model.total(day), model.mark(day)]))
    expect(app.nextUndoStep(tracker()) !== null).toBe(model.next() !== undefined)
  }
})

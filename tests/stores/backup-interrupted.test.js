import { backUp, disks, restore, shown } from '../support/backup'
import { app, health, live, openOn, phone, records, repeat, restart, setClock, setUp, storedBytes, tap, totalOn } from '../support/phone'

const OLD_NUMBER = '+15555550100'
const NEW_NUMBER = '+15555550199'
const FILLER = 66_000
const inFiles = () => phone.files.values.text + phone.files.spare.text

let text, newData, oldData, oldPhone

/** A backup of one life, and a phone with another. */
async function prepare(tapsADay = 0) {
  setUp({ baseline: 300 })
  for (let day = 0; day < 9; day++) {
    live(day, [250])
    tap(tapsADay)
  }
  app.setContact({ name: 'New', phone: NEW_NUMBER })
  text = await backUp()
  openOn(10)
  newData = shown()

  phone.keepsFiles = true
  setUp({ day: 5 })
  app.setContact({ name: 'Old', phone: OLD_NUMBER })
  app.saveRecord('entitlement', { premium: true, expiresAt: null })
  live(5, repeat(100, 6))
  setClock(10)
  oldData = shown()
  oldPhone = disks()
}

function statesDuring() {
  const states = []
  phone.afterWrite = () => states.push({ stores: disks(), files: { ...phone.files } })
  return states
}

function expectWholeAfterLaunch({ stores, files }) {
  phone.files = { ...files }
  restart(...stores)
  const isNew = records().contact.phone === NEW_NUMBER
  expect(shown()).toEqual(isNew ? newData : oldData)
  expect([records().entitlement.premium, health()]).toEqual([true, { hasUnsaved: false, foundDamage: false }])
  expect([...phone.spare.keys()].filter(key => key !== 'filler')).toEqual([])
  expect(inFiles().includes(OLD_NUMBER)).toBe(!isNew)
  return isNew ? 'new' : 'old'
}

it('a kill after any write leaves the old data or the new, whole, and none of what was replaced', async () => {
  await prepare()
  const states = statesDuring()
  await restore(text)
  phone.afterWrite = () => {}
  expect(states.map(expectWholeAfterLaunch).join()).toMatch(/^(?:old,){10,}(?:new,?){10,}$/)
})

it.each([
  ['one write', (write, failing) => write === failing],
  ['every write from some point', (write, failing) => write >= failing],
])('if %s fails, the restore says whether it happened, and the next launch agrees', async (_, fails) => {
  await prepare()
  const oldFiles = { ...phone.files }
  phone.writes = []
  await restore(text)
  const outcomes = new Set()
  for (let failing = phone.writes.length - 1; failing >= 0; failing--) {
    phone.files = { ...oldFiles }
    restart(...oldPhone)
    Object.assign(phone, { writes: [], isFailing: write => fails(write, failing) })
    const outcome = await restore(text).then(() => 'new', ({ reason }) => reason === 'noRoom' && 'old')
    expect(shown()).toEqual(outcome === 'new' ? newData : oldData)
    phone.isFailing = () => false
    expect(expectWholeAfterLaunch({ stores: disks(), files: phone.files })).toBe(outcome)
    outcomes.add(outcome)
  }
  expect([...outcomes]).toEqual(['new', 'old'])
})

describe('with a long backup', () => {
  beforeEach(() => prepare(1200))

  it('one that does not fit changes nothing', async () => {
    phone.capacity = storedBytes() + text.length / 2
    await expect(restore(text)).rejects.toMatchObject({ reason: 'noRoom' })
    expect(disks()).toEqual(oldPhone)
  })

  it('one that fits only once is used where it is, and can be replaced or deleted', async () => {
    const small = await backUp()
    phone.capacity = storedBytes() + text.length + FILLER + 20_000
    await restore(text)
    expect([phone.values.size, inFiles().includes(OLD_NUMBER)]).toEqual([0, false])
    tap(3)
    restart()
    expect([totalOn(10), totalOn(8)]).toEqual([3, 1450])

    const inSpare = disks()
    await restore(small)
    expect([shown(), phone.spare.size, inFiles().includes(NEW_NUMBER)]).toEqual([oldData, 0, false])
    restart(...inSpare)
    app.wipeStore()
    restart()
    expect([shown(), phone.spare.size]).toEqual([null, 0])
  })

  it('taps and a widget’s load meanwhile go to the old data, and disturb nothing', async () => {
    const between = jest.fn(() => {
      app.loadStore()
      tap()
      expect(records().contact.name).toBe('Old')
    })
    await restore(text, between)
    expect(between).toHaveBeenCalled()
    expect(shown()).toEqual(newData)
  })

  it('is called off by its caller, or by another tab that clears what it wrote', async () => {
    const callOff = () => {
      throw new Error('Called off')
    }
    await expect(restore(text, undefined, callOff)).rejects.toThrow()
    expect(disks()).toEqual(oldPhone)
    await expect(restore(text, () => phone.spare.clear())).rejects.toThrow()
    restart()
    expect(shown()).toEqual(oldData)
  })
})

it('a change that could not be saved before the restore does not come back after it', async () => {
  await prepare()
  phone.isFailing = () => true
  tap()
  phone.isFailing = () => false
  await restore(text)
  jest.advanceTimersByTime(5000)
  restart()
  expect(shown()).toEqual(newData)
})

it('deleting all data overwrites what clearing leaves in both files', async () => {
  await prepare()
  const states = statesDuring()
  await restore(text)
  const { stores, files } = states.find(state => state.files.spare.text.includes(NEW_NUMBER))
  Object.assign(phone, { values: stores[0], spare: stores[1], files, afterWrite() {} })
  require('@/lib/storage/disk').disk.clearAll()
  expect([OLD_NUMBER, NEW_NUMBER].map(number => inFiles().includes(number))).toEqual([true, true])
  app.wipeStore()
  expect(inFiles()).toMatch(/^(?:filler0+){2}$/)
})

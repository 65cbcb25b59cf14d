import fc from 'fast-check'
import { addEntry, EMPTY_LOG, removeEntries, setMark, tagEntries } from '@/domain/day-log'
import { decodeLog, encodeLog } from '@/lib/storage/log-format'

const NOW = Date.UTC(2027, 0, 6)

function pickIds({ entries }, place) {
  return entries.length > 0 ? [entries[place % entries.length].id] : []
}

function readBack(text) {
  return decodeLog(JSON.parse(text), text)
}

const change = fc.oneof(
  { weight: 4, arbitrary: fc.nat(50).map(later => log => addEntry(log, { at: NOW + later, offset: 60, count: 1, triggerId: null, kind: 'tap' }, NOW + later)) },
  fc.tuple(fc.nat(), fc.constantFrom('coffee', '],"opened":false}', null)).map(([place, id]) => log => tagEntries(log, pickIds(log, place), id, NOW)),
  fc.nat().map(place => log => removeEntries(log, pickIds(log, place))),
  fc.constantFrom('notFullyLogged', null).map(mark => log => setMark(log, mark)),
  // A restart, on text as the app writes it or laid out otherwise.
  fc.constantFrom(0, 1).map(indent => log => readBack(JSON.stringify(JSON.parse(encodeLog(log)), null, indent))),
)

it('writes the same text for a log, whatever was read or written before it', () => {
  fc.assert(fc.property(fc.array(change, { maxLength: 30, size: 'max' }), (changes) => {
    changes.reduce((before, apply) => {
      const log = apply(before)
      const unseen = { ...log, entries: log.entries.map(entry => ({ ...entry })) }
      expect(encodeLog(log)).toBe(encodeLog(unseen))
      expect(readBack(encodeLog(log)).entries).toEqual(log.entries)
      return log
    }, EMPTY_LOG)
  }), { seed: 1, numRuns: 100 })
})

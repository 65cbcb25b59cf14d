import { csvHeader, csvRows } from '@/domain/csv'

const entry = { at: Date.parse('2027-01-07T03:15Z'), offset: -420, count: 15, kind: 'bulk', triggerId: 'own' }

it('starts with the mark that makes Excel read UTF-8', () => {
  expect(csvHeader(',')).toBe('\uFEFFdate,time,count,trigger\r\n')
})

it.each([
  ['Złość', '"Złość"'],
  ['커피', '"커피"'],
  ['a,"b"', '"a,""b"""'],
  ['a;b', '"a;b"'],
  ...['=1+1', '+1', '-1', '@A1', '＝1'].map(formula => [formula, `"'${formula}"`]),
])('writes the trigger %s as %s, at the time where it was logged', (name, cell) => {
  expect(csvRows(0, [entry], () => name, ',')).toBe(`2027-01-06,20:15,15,${cell}\r\n`)
})

it('leaves an untagged cell empty, and writes nothing for an empty day', () => {
  expect(csvRows(0, [{ ...entry, triggerId: null }], String, ';')).toBe('2027-01-06;20:15;15;\r\n')
  expect(csvRows(0, [], String, ',')).toBe('')
})

it('gives a day one row for each trigger of its puffs with no time, after the others', () => {
  const untimed = [['total', null], ['counter', 'own'], ['counter', null]].map(([kind, triggerId]) => ({ ...entry, kind, triggerId }))
  expect(csvRows(20_824, [...untimed, entry], String, ',')).toBe('2027-01-06,20:15,15,"own"\r\n2027-01-06,,30,\r\n2027-01-06,,15,"own"\r\n')
})

it('invents no time for a day total', () => {
  expect(csvRows(20_824, [{ ...entry, kind: 'total', triggerId: null }], String, ',')).toBe('2027-01-06,,15,\r\n')
})

import fc from 'fast-check'
import { parseTriggerName } from '@/domain/triggers'
import { parseBaseline, parseCurrency, parseDecimal, parseGoal, parseName, parsePhone, parseWhole } from '@/domain/typed-input'

fc.configureGlobal({ seed: 1, numRuns: 2000 })

const outcome = ({ value, problem }) => problem?.code ?? value
const whole = text => outcome(parseWhole(text, { min: 1, max: 1500 }))
const price = text => outcome(parseDecimal(text, 100_000_000))
const phone = text => outcome(parsePhone(text))
const name = text => outcome(parseName(text, 24))

const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'0112599 .,-+()e') }))
const digitsOf = text => text.normalize('NFKC').replace(/\D/g, '')
const grouped = (number, mark) => String(number).replace(/\B(?=(\d{3})+$)/g, mark)

function examples(parse, table) {
  it.each(table.flatMap(([expected, ...texts]) => texts.map(text => [text, expected])))('reads %j as %j', (text, expected) => {
    expect(parse(text)).toBe(expected)
  })
}

describe('whole numbers', () => {
  examples(whole, [
    [
      1500,
      '1500',
      ' 1500 ',
      '1 500',
      '1\u00A0500',
      '1\u202F500',
      '1\u2009500',
      '1,500',
      '1.500',
      '1’500',
      '１５００',
      '１，５００',
      '\u200E1500',
    ],
    [7, '007'],
    ['empty', '', '  '],
    ['notWhole', '1,5', '1.50', '0,500', '1,5000'],
    ['negative', '-3', '−3'],
    ['notDigits', '1e3', '12abc', '0x10', '2²', 'Infinity'],
    ['outOfRange', '0', '1501', '1600', '9'.repeat(400)],
  ])

  it('gives the digits typed, or a cause', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const read = whole(text)
        if (typeof read === 'string')
          return ['empty', 'notWhole', 'negative', 'notDigits', 'outOfRange'].includes(read)
        return read === Number(digitsOf(text)) && read >= 1 && read <= 1500 && !/[-e]|[.,]\d{0,2}$/.test(text)
      }),
    )
  })

  it('keeps the goal below the baseline', () => {
    expect(['0', '199', '200'].map(text => outcome(parseGoal(text, 200)))).toEqual([0, 199, 'goalNotBelow'])
    expect(['51', '50'].map(text => outcome(parseBaseline(text, 50)))).toEqual([51, 'baselineNotAbove'])
  })
})

describe('prices', () => {
  examples(price, [
    ['39.99', '39,99', '39.99', '３９．９９'],
    ['15000', '15,000', '15.000', '15 000'],
    ['1234.5', '1.234,50', '1,234.50', '1 234,5'],
    ['0.5', ',5', '0.50'],
    ['12', '12.'],
    ['empty', ''],
    ['negative', '-5', '-.5'],
    ['notDecimal', '.', '1.2.3', '0.125', '1,234,56', '12.3456'],
    ['notDigits', '$5', '5 zł', '1e3'],
    ['decimalOutOfRange', '0', '0,00', '100000000.01'],
  ])

  it('reads any amount, however its region writes it', () => {
    const marks = fc.constantFrom([',', '.'], ['.', ','], [' ', ','], ['\u202F', ','], ['', '.'], ['', ','])
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2_000_000_000 }), marks, (cents, [group, mark]) => {
        const text = `${grouped(Math.floor(cents / 100), group)}${mark}${String(cents % 100).padStart(2, '0')}`
        return Number(price(text)) === cents / 100
      }),
    )
  })

  it('gives the digits typed, or a cause', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const read = price(text)
        if (!/^\d/.test(read))
          return ['empty', 'negative', 'notDecimal', 'notDigits', 'decimalOutOfRange'].includes(read)
        const places = /[.,](\d{1,2})\s*$/.exec(text)?.[1].length ?? 0
        return Number(read) === Number(digitsOf(text)) / 10 ** places
      }),
    )
  })
})

describe('phone numbers', () => {
  examples(phone, [
    ['+48600100200', '+48 600-100-200', '\u202A+48 600\u2011100\u2011200\u202C', '(+48) 600.100.200', '＋４８600100200'],
    ['+4930123456', '+49 (0)30 123456', '+49.(0)30.123456', '+49 ( 0 ) 30/123456'],
    ['0301234', '(0)30 1234'],
    ['empty', ' '],
    ['phoneLength', '1234', '+', '1'.repeat(21)],
    ['phoneCharacters', '12345+', '++12345', '555-CALL', '12345;6', '*21*12345#'],
  ])

  it('gives 5 to 20 of the digits typed, or a cause', () => {
    fc.assert(
      fc.property(
        anyText.filter(text => !/\( *0 *\)/.test(text)),
        (text) => {
          const read = phone(text)
          return (
            ['empty', 'phoneLength', 'phoneCharacters'].includes(read)
            || (/^\+?\d{5,20}$/.test(read) && digitsOf(read) === digitsOf(text))
          )
        },
      ),
    )
  })
})

describe('names', () => {
  examples(name, [
    ['After work', '  After \n work '],
    ['Café', 'Cafe\u0301', 'Café\u0000'],
    ['🚗'.repeat(24), '🚗'.repeat(24)],
    ['empty', ' ', '\u200B', '\u200D', '\u3164', '\u0007'],
    ['tooLong', '커'.repeat(25)],
  ])

  it('gives a name that fits and reads the same again, or a cause', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 30, size: 'max' }), (text) => {
        const read = name(text)
        return ['empty', 'tooLong'].includes(read) || ([...read].length <= 24 && name(read) === read)
      }),
    )
  })

  it('keeps trigger names unique, ignoring case', () => {
    const typed = ['STRASSE', 'złość', 'Zlosc']
    expect(typed.map(text => outcome(parseTriggerName(text, ['Straße', 'ZŁOŚĆ'])))).toEqual(['nameTaken', 'nameTaken', 'Zlosc'])
  })
})

it('reads a currency code in any case', () => {
  expect([' pln', 'zł'].map(text => outcome(parseCurrency(text, ['PLN'])))).toEqual(['PLN', 'currency'])
})

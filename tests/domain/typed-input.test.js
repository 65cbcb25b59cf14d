import fc from 'fast-check'
import { parseTriggerName } from '@/domain/triggers'
import { parseBaseline, parseCurrency, parseGoal, parseName, parsePhone, parsePrice, parseWhole } from '@/domain/typed-input'

fc.configureGlobal({ seed: 1, numRuns: 2000 })

const outcome = ({ value, problem }) => problem?.code ?? value
const whole = text => outcome(parseWhole(text, { min: 1, max: 1500 }))
const priceIn = (code, decimals) => text => outcome(parsePrice(text, { code, decimals }))
const price = priceIn('CHF', 2)
const phone = text => outcome(parsePhone(text))
const name = text => outcome(parseName(text, 24))

// Other scripts' digits and currency signs have properties of their own.
const anyText = fc.oneof(fc.string({ unit: 'binary' }).filter(text => !/(?!\d)\p{Nd}|\p{Sc}/u.test(text)), fc.string({ unit: fc.constantFrom(...'0112599 .,-+()e') }))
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
    [200, '۲۰۰', '٢٠٠', '२००', '\u061C٢٠٠'],
    [1500, '١٬٥٠٠'],
    [7, '007'],
    ['empty', '', '  '],
    ['notWhole', '1,5', '1.50', '0,500', '1,5000', '١٫٥٠٠'],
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

  it('reads the digits of any script', () => {
    const scripts = Intl.supportedValuesOf('numberingSystem')
      .map(numberingSystem => new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }))
      .filter(script => /\p{Nd}/u.test(script.format(1)))
    expect(scripts.length).toBeGreaterThan(50)
    fc.assert(fc.property(fc.constantFrom(...scripts), fc.integer({ min: 1, max: 1500 }), (script, count) => whole(script.format(count)) === count))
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
    ['12', '12.', '12 kr.', 'Fr. 12', 'Rs.12', 'chf 12', '12CHF', '12원', '12 zł'],
    ['12.99', '$12.99', '12,99 €', 'R$ 12,99', 'US$12.99', '12,99 $CA', '￥12.99'],
    ['0.99', '$.99', '€ ,99'],
    ['4.5', '٤٫٥'],
    ['125000', '1,25,000', '₹1,25,000.00'],
    ['empty', ''],
    ['negative', '-5', '-.5', '-$5', '$-5'],
    ['notDecimal', '.', '1.2.3', '0.125', '1,234,56', '12.3456', '٤٫٥٠٠', '1,25,00'],
    ['notDigits', '$', '15k', '1만원', '12abc', '1$2', '1e3'],
    ['decimalOutOfRange', '0', '0,00', '100000000.01'],
  ])

  describe('with three decimals', () => {
    examples(priceIn('KWD', 3), [
      ['4.5', '4.500', '4,500', '4.5', 'KD 4.500', '٤٫٥٠٠ د.ك.'],
      ['0.75', '0.750'],
      ['1250.125', '1,250.125'],
      ['1250000', '1,250,000'],
      ['notDecimal', '4.5000'],
    ])
  })

  describe('with no decimals', () => {
    examples(priceIn('KRW', 0), [['13000', '13,000', '₩13.000', '13,000원', '13000.00']])
  })

  it('reads what Intl writes for a currency in its own region', () => {
    const regions = Object.entries({ 'en-US': 'USD', 'en-IN': 'INR', 'de-DE': 'EUR', 'de-CH': 'CHF', 'fr-CA': 'CAD', 'pl-PL': 'PLN', 'pt-BR': 'BRL', 'da-DK': 'DKK', 'ja-JP': 'JPY', 'ar-KW': 'KWD', 'bn-BD': 'BDT' })
      .map(([locale, currency]) => new Intl.NumberFormat(locale, { style: 'currency', currency }))
    fc.assert(
      fc.property(fc.constantFrom(...regions), fc.integer({ min: 1, max: 100_000_000 }), (region, units) => {
        const { currency, maximumFractionDigits: decimals } = region.resolvedOptions()
        const amount = units / 10 ** decimals
        expect(Number(priceIn(currency, decimals)(region.format(amount)))).toBe(amount)
      }),
    )
  })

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
    ['With the kids 👨‍👩‍👧‍👦👨‍👩‍👧‍👦', 'With the kids 👨‍👩‍👧‍👦👨‍👩‍👧‍👦'],
    ['tooLong', '커'.repeat(25), `a${'\u0301'.repeat(500)}`],
  ])

  it('counts what is drawn as one character once', () => {
    const character = fc.constantFrom('a', '커', 'q\u0323\u0307', 'क्षि', 'กี่', '👍🏽', '🇵🇱', '1️⃣', '❤️', '👨‍👩‍👧‍👦', '👩🏽‍❤️‍💋‍👨🏿', '🏴󠁧󠁢󠁳󠁣󠁴󠁿')
    fc.assert(
      fc.property(fc.array(character, { minLength: 22, maxLength: 27 }), characters =>
        (name(characters.join('')) === 'tooLong') === (characters.length > 24)),
    )
  })

  it('gives a name that reads the same again, or a cause', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 30, size: 'max' }), (text) => {
        const read = name(text)
        return ['empty', 'tooLong'].includes(read) || name(read) === read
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

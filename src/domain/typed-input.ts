import type { Checked } from './checked'
import type { Range } from './limits'
import Big from 'big.js'
import { refuse } from './checked'
import { BASELINE, MAX_PRICE, PHONE_DIGITS } from './limits'

// Direction marks and zero-width spaces come along when a number is pasted from a contacts app.
const INVISIBLE = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g
// Joiners, variation selectors and Hangul fillers belong inside some names, but alone they draw nothing.
// eslint-disable-next-line no-misleading-character-class -- each is meant singly
const DRAWS_NOTHING = /^[ \u00AD\u115F\u1160\u2800\u3164\uFFA0\u200C\u200D\uFE00-\uFE0F]*$/
// eslint-disable-next-line no-control-regex -- pasted text can hold them
const CONTROLS = /[\u0000-\u001F\u007F-\u009F]/g
const DASHES = /[\u2010-\u2015\u2212]/g
const DIGIT = /\p{Nd}/u
const GROUPED_DIGITS = /^[1-9]\d{0,2}([ .,'’])\d{3}(?:\1\d{3})*$/
const INDIAN_GROUPED_DIGITS = /^[1-9]\d?(?:,\d\d)+,\d{3}$/
/** The third is Arabic, and unlike the others never groups thousands. */
const LAST_MARK = /([.,\u066B])(\d*)$/
const CURRENCY_SIGN = /^[A-Z]{0,3}\p{Sc}[A-Z]{0,2}$/iu
/** Symbols that are made of letters. Other letters are refused, since "15k" is not 15. */
const CURRENCY_WORDS = 'zł zl kr kč ft lei fr sfr rs rp rm r tl kd bd ksh s/ din дин лв руб р грн 원 円 元 دك دب دا دإ دت رس رع رق جم'.split(' ')
/** A flag, or a character with the accents, skin tones and joined parts that are drawn as one with it. */
const DRAWN_AS_ONE
  // eslint-disable-next-line no-misleading-character-class -- each is meant singly
  = /\p{Regional_Indicator}{2}|.(?:\u200D\p{Extended_Pictographic}|[\u094D\u09CD\u0ACD\u0B4D\u0C4D\u0D4D][\u0915-\u0D3A]|[\p{M}\p{Emoji_Modifier}\u200C\u200D\u1160-\u11FF\u{E0020}-\u{E007F}])*/gu
/** No emoji is longer, but accents can be piled on one letter without end. */
const MOST_UNITS_IN_CHARACTER = 16

interface Currency {
  code: string
  decimals: number
}

function tidy(text: string): string {
  return text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim()
}

/** Unicode keeps each script's digits in a run of ten from zero, and some runs adjoin. */
function plainDigit(digit: string): string {
  const codePoint = digit.codePointAt(0)!
  let before = 0
  while (DIGIT.test(String.fromCodePoint(codePoint - before - 1))) before++
  return String(before % 10)
}

/** NFKC turns full-width marks into plain ones. It would also read "2²" as 22, so those stay as typed. */
function tidyDigits(text: string): string {
  return tidy(text)
    .replace(/[\uFF01-\uFF5E]/g, wide => wide.normalize('NFKC'))
    .replace(/\p{Nd}/gu, plainDigit)
    .replace(/\u060C/g, ',')
    .replace(/\u066C/g, ' ')
    .replace(DASHES, '-')
}

function ungroup(text: string): string | null {
  return [/^\d+$/, GROUPED_DIGITS, INDIAN_GROUPED_DIGITS].some(form => form.test(text)) ? text.replace(/\D/g, '') : null
}

function refuseNumber(text: string, forSeparators: Checked<never>): Checked<never> {
  if (text === '')
    return refuse('empty')
  if (/^-[ .,\p{Sc}]*\d/u.test(text))
    return refuse('negative')
  return /^[\d .,\u066B]+$/.test(text) ? forSeparators : refuse('notDigits')
}

export function parseWhole(typed: string, range: Range): Checked<number> {
  const text = tidyDigits(typed)
  const digits = ungroup(text)
  if (digits === null)
    return refuseNumber(text, refuse('notWhole'))
  const value = Number(digits)
  return value < range.min || value > range.max ? refuse('outOfRange', range) : { value }
}

function readDecimal(text: string, places: number): string | null {
  const [tail = '', mark, fraction = ''] = LAST_MARK.exec(text) ?? []
  const whole = text.slice(0, text.length - tail.length)
  // A mark that comes twice, or before too many digits, can only group thousands.
  if (!mark || whole.includes(mark) || fraction.length > places)
    return ungroup(text)
  const digits = ungroup(fraction ? whole || '0' : whole)
  return digits && `${digits}.${fraction || 0}`
}

/** A positive decimal, as a string so that money stays exact. Either mark may be the decimal one. */
export function parseDecimal(typed: string, max: number, places = 2): Checked<string> {
  const text = tidyDigits(typed)
  const decimal = readDecimal(text, places)
  if (decimal === null)
    return refuseNumber(text, refuse('notDecimal', { max: places }))
  const value = new Big(decimal)
  return value.eq(0) || value.gt(max) ? refuse('decimalOutOfRange', { max }) : { value: value.toFixed() }
}

function withoutSymbols(text: string, code: string): string {
  const drop = (affix: string): string => {
    const symbol = affix.replace(/[ .]/g, '').toLowerCase()
    return CURRENCY_SIGN.test(symbol) || [code.toLowerCase(), ...CURRENCY_WORDS].includes(symbol) ? '' : affix
  }
  // The dot in "Rs.50" ends the symbol, and the one in "$.50" begins the number.
  const leading = /^\D*?\p{Sc}(?=\.\d)|^[^\d,\u066B-]+/u
  return /\d/.test(text) ? text.replace(leading, drop).replace(/[^\d.,]\D*$/, drop) : text
}

export function parsePrice(typed: string, { code, decimals }: Currency): Checked<string> {
  return parseDecimal(withoutSymbols(tidyDigits(typed), code), MAX_PRICE, Math.max(2, decimals))
}

export function parseBaseline(typed: string, goal: number): Checked<number> {
  const baseline = parseWhole(typed, BASELINE)
  return baseline.value !== undefined && baseline.value <= goal ? refuse('baselineNotAbove', { min: goal }) : baseline
}

export function parseGoal(typed: string, baseline: number): Checked<number> {
  const goal = parseWhole(typed, { min: 0, max: baseline - 1 })
  return goal.problem?.code === 'outOfRange' ? refuse('goalNotBelow', { max: baseline }) : goal
}

export function parsePhone(typed: string): Checked<string> {
  const text = tidyDigits(typed)
  if (text === '')
    return refuse('empty')
  // In "+49 (0)30 …" the zero is for callers inside the country and must not be dialled.
  const value = text.replace(/^(\(?\+[\d .)-]+)\( ?0 ?\)/, '$1').replace(/[ ./()[\]-]/g, '')
  if (!/^\+?\d*$/.test(value))
    return refuse('phoneCharacters')
  const digitCount = value.replace('+', '').length
  return digitCount < PHONE_DIGITS.min || digitCount > PHONE_DIGITS.max ? refuse('phoneLength', PHONE_DIGITS) : { value }
}

export function parseName(typed: string, max: number): Checked<string> {
  const value = tidy(typed.replace(CONTROLS, ' ')).normalize('NFC')
  if (DRAWS_NOTHING.test(value))
    return refuse('empty')
  const isTooLong = value.length > max * MOST_UNITS_IN_CHARACTER || value.match(DRAWN_AS_ONE)!.length > max
  return isTooLong ? refuse('tooLong', { max }) : { value }
}

export function parseCurrency(typed: string, knownCodes: readonly string[]): Checked<string> {
  const value = tidyDigits(typed).toUpperCase()
  return knownCodes.includes(value) ? { value } : refuse('currency')
}

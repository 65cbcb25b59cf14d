import type { Checked } from './checked'
import type { Range } from './limits'
import Big from 'big.js'
import { refuse } from './checked'
import { BASELINE, PHONE_DIGITS } from './limits'

// Direction marks and zero-width spaces come along when a number is pasted from a contacts app.
const INVISIBLE = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g
// Joiners, variation selectors and Hangul fillers belong inside some names, but alone they draw nothing.
// eslint-disable-next-line no-misleading-character-class -- each is meant singly
const DRAWS_NOTHING = /^[ \u00AD\u115F\u1160\u2800\u3164\uFFA0\u200C\u200D\uFE00-\uFE0F]*$/
// eslint-disable-next-line no-control-regex -- pasted text can hold them
const CONTROLS = /[\u0000-\u001F\u007F-\u009F]/g
const DASHES = /[\u2010-\u2015\u2212]/g
const GROUPED_DIGITS = /^[1-9]\d{0,2}([ .,'’])\d{3}(?:\1\d{3})*$/
const FRACTION = /([.,])(\d{0,2})$/

function tidy(text: string): string {
  return text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim()
}

/** NFKC turns full-width digits and marks into plain ones. It would also read "2²" as 22, so those stay as typed. */
function tidyDigits(text: string): string {
  return tidy(text)
    .replace(/[\uFF01-\uFF5E]/g, wide => wide.normalize('NFKC'))
    .replace(DASHES, '-')
}

function ungroup(text: string): string | null {
  return /^\d+$/.test(text) || GROUPED_DIGITS.test(text) ? text.replace(/\D/g, '') : null
}

function refuseNumber(text: string, withSeparators: 'notWhole' | 'notDecimal'): Checked<never> {
  if (text === '')
    return refuse('empty')
  if (/^- ?[.,]?\d/.test(text))
    return refuse('negative')
  return refuse(/^[\d .,]+$/.test(text) ? withSeparators : 'notDigits')
}

export function parseWhole(typed: string, range: Range): Checked<number> {
  const text = tidyDigits(typed)
  const digits = ungroup(text)
  if (digits === null)
    return refuseNumber(text, 'notWhole')
  const value = Number(digits)
  return value < range.min || value > range.max ? refuse('outOfRange', range) : { value }
}

/** A positive decimal, as a string so that money stays exact. Either mark may be the decimal one. */
export function parseDecimal(typed: string, max: number): Checked<string> {
  const text = tidyDigits(typed)
  const [tail = '', mark, fraction] = FRACTION.exec(text) ?? []
  const whole = text.slice(0, text.length - tail.length)
  const digits = ungroup(fraction ? whole || '0' : whole)
  if (digits === null || (mark && whole.includes(mark)))
    return refuseNumber(text, 'notDecimal')
  const value = new Big(`${digits}.${fraction || 0}`)
  return value.eq(0) || value.gt(max) ? refuse('decimalOutOfRange', { max }) : { value: value.toFixed() }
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
  return [...value].length > max ? refuse('tooLong', { max }) : { value }
}

export function parseCurrency(typed: string, knownCodes: readonly string[]): Checked<string> {
  const value = tidyDigits(typed).toUpperCase()
  return knownCodes.includes(value) ? { value } : refuse('currency')
}

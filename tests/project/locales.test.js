import { globSync, readFileSync } from 'node:fs'
import { renderHook } from '@testing-library/react-native'
import { createElement } from 'react'
import { MILESTONES } from '@/domain/milestones'
import { LanguageContext } from '@/hooks/use-language'
import { useMilestoneText } from '@/hooks/use-milestone-text'
import { i18n } from '@/lib/i18n'
import { LANGUAGES } from '@/locales/languages'
import { resources } from '@/locales/resources'

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: false }], getLocales: () => [{}] }))
jest.mock('@/hooks/use-tracker', () => ({ useTrackerPart: select => select({ profile: { currency: 'EUR' } }) }))

const PLURAL_SUFFIX = /_(?:zero|one|two|few|many|other)$/
const BLAME = {
  en: /fail|relaps/i,
  pl: /poraż[kc]|niepowodze|nieudan|nie uda|nie powiod|nawr[oó]t|wpad[kc]/i,
  de: /fehlgeschlagen|fehlschl|scheiter|versag|misserfolg|missl[iu]ng|rückf[aä]ll/i,
  fr: /échec|échou|rechut|\brat[ée]/i,
  ko: /실패|재발|재흡연/,
}

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  )
}

const textsOf = language => flatten(resources[language].translation)
const placeholdersIn = text => [...new Set(text.match(/\{\{.*?\}\}/g))].sort()
const english = Object.fromEntries(textsOf('en'))

describe.each(LANGUAGES)('%s', (language) => {
  const texts = textsOf(language)

  it('has every English key and no other, with its own plural categories', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
    const expected = Object.keys(english).flatMap(key =>
      PLURAL_SUFFIX.test(key) ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)) : key,
    )
    expect(texts.map(([key]) => key).sort()).toEqual([...new Set(expected)].sort())
  })

  it('keeps each placeholder and its format', () => {
    const found = texts.map(([key, text]) => [key, placeholdersIn(text)])
    expect(found).toEqual(texts.map(([key]) => [key, placeholdersIn(english[key.replace(PLURAL_SUFFIX, '_other')])]))
  })

  it('has no empty string', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([])
  })

  it('never speaks of failure or relapse', () => {
    expect(texts.filter(([, text]) => BLAME[language].test(text))).toEqual([])
  })

  it('offers at least 15 different distractions', () => {
    const ideas = Object.values(i18n.t('distraction', { lng: language, returnObjects: true }))
    expect(new Set(ideas).size).toBeGreaterThanOrEqual(15)
  })

  it('gives every milestone its own title and condition, filled in', async () => {
    await i18n.changeLanguage(language)
    const wrapper = ({ children }) => createElement(LanguageContext, { value: language }, children)
    const { result } = renderHook(useMilestoneText, { wrapper })
    for (const part of ['title', 'condition']) {
      const shown = MILESTONES.map(milestone => result.current(milestone)[part])
      expect(shown.filter(text => /^$|^milestone\.|[{}]/.test(text))).toEqual([])
      expect(new Set(shown).size).toBe(MILESTONES.length)
    }
  })
})

it('keeps no text that the source never asks for', () => {
  const source = globSync('src/**/*.{ts,tsx}').map(file => readFileSync(file, 'utf8')).join('\n')
  // A key built from a template stands for every key of that shape.
  const shapes = source.match(/(?<=\bt\(`)\w+\.[^`]+/g).map(template => new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+')}$`))
  const keys = Object.keys(english).map(key => key.replace(PLURAL_SUFFIX, '').replace(/^(distraction)\..*/, '$1'))
  expect(keys.filter(key => !source.includes(`'${key}'`) && !shapes.some(shape => shape.test(key)))).toEqual([])
})

it.each([
  ['fr', 'a no-break space at double punctuation, and curled apostrophes', /[^\u00A0][:;?!»]|«[^\u00A0]|\}\} ?%|['"]/],
  ['ko', 'no ordinal made from a digit', /\}\}번째/],
  ['ko', 'no particle that depends on how a placeholder ends', /\}\}’?(?:[은는이가을를와과]|으?로)(?!\p{Script=Hangul})/u],
])('writes %s with %s', (language, _, fault) => {
  expect(textsOf(language).filter(([, text]) => fault.test(text))).toEqual([])
})

it.each([
  [1, '1 buch'],
  [2, '2 buchy'],
  [5, '5 buchów'],
  [12, '12 buchów'],
  [22, '22 buchy'],
])('declines %i puffs in Polish', (count, text) => {
  expect(i18n.t('common.puffs', { lng: 'pl', count })).toBe(text)
})

it.each([['en', '12,345.6'], ['de', '12.345,6']])('writes a number inside a text as %s does', (lng, number) => {
  expect(i18n.t('common.perDay', { lng, budget: 12_345.6 })).toContain(number)
})

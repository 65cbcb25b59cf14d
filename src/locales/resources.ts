import type { Language } from './languages'
import { de } from './de'
import { en } from './en'
import { fr } from './fr'
import { ko } from './ko'
import { pl } from './pl'

interface PluralCategories {
  en: 'one' | 'other'
  pl: 'one' | 'few' | 'many' | 'other'
  de: 'one' | 'other'
  fr: 'one' | 'many' | 'other'
  ko: 'other'
}

type KeyWith<Key, Category extends string> = Key extends `${infer Stem}_${PluralCategories['en']}` ? `${Stem}_${Category}` : Key

/** The English keys, with each plural in the categories of another language. */
type Translated<English, Category extends string> = {
  [Key in keyof English as KeyWith<Key, Category>]: English[Key] extends string ? string : Translated<English[Key], Category>
}

/** A language's texts load when they are first read. */
export const resources = {
  en: { get translation() { return en } },
  pl: { get translation() { return pl } },
  de: { get translation() { return de } },
  fr: { get translation() { return fr } },
  ko: { get translation() { return ko } },
} satisfies { [Code in Language]: { translation: Translated<typeof en, PluralCategories[Code]> } }

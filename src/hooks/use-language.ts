import type { Formatter } from '@/lib/format'
import type { Language } from '@/locales/languages'
import { createContext, use } from 'react'
import { formatterFor } from '@/lib/format'

export const LanguageContext = createContext<Language>('en')

export function useLanguage(): Language {
  return use(LanguageContext)
}

export function useFormat(): Formatter {
  return formatterFor(useLanguage())
}

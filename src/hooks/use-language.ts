import type { Formatter } from '@/lib/format'
import type { PhoneSettings } from '@/lib/region'
import type { Language } from '@/locales/languages'
import { createContext, use } from 'react'
import { formatterFor } from '@/lib/format'

export const LanguageContext = createContext<Language>('en')
export const PhoneSettingsContext = createContext<PhoneSettings | undefined>(undefined)

export function useLanguage(): Language {
  return use(LanguageContext)
}

export function useFormat(): Formatter {
  return formatterFor(useLanguage(), use(PhoneSettingsContext))
}

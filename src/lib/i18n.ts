import type { Language } from '@/locales/languages'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { resources } from '@/locales/resources'
import { formatterFor } from './format'
// Hermes has no plural rules, and without them i18next gets Polish wrong in silence.
import 'intl-pluralrules'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
})
i18n.services.formatter!.add('number', (value: number, language) => formatterFor(language as Language).number(value))

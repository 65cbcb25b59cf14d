export const LANGUAGES = ['en', 'pl', 'de', 'fr', 'ko'] as const
export type Language = (typeof LANGUAGES)[number]

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pl: 'Polski',
  de: 'Deutsch',
  fr: 'Français',
  ko: '한국어',
}

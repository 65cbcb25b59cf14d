import type { ReactNode } from 'react'
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, useLayoutEffect, useState } from 'react'
import { useColorScheme } from 'react-native'
import { LanguageContext, PhoneSettingsContext } from '@/hooks/use-language'
import { useRecord } from '@/hooks/use-record'
import { IsDarkContext } from '@/hooks/use-theme'
import { onForeground } from '@/lib/app-state'
import { applyLanguage, applyTheme } from '@/lib/host'
import { i18n } from '@/lib/i18n'
import { refreshPhoneSettings } from '@/lib/region'
import { DARK, LIGHT } from '@/theme/colors'

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { theme, language: chosen } = useRecord('preferences')
  const [phone, setPhone] = useState(refreshPhoneSettings)
  const language = chosen ?? phone.language
  const phoneScheme = useColorScheme()
  const isDark = (theme === 'system' ? phoneScheme : theme) === 'dark'
  const { page } = isDark ? DARK : LIGHT
  const navigation = isDark ? DarkTheme : DefaultTheme

  useEffect(() => onForeground(() => setPhone(refreshPhoneSettings())), [])
  // Texts hold numbers, so a new region draws them again too.
  useLayoutEffect(() => {
    void i18n.changeLanguage(language)
    applyLanguage(language)
  }, [language, phone.region])
  useEffect(() => applyTheme(theme), [theme])
  useEffect(() => void setBackgroundColorAsync(page), [page])

  return (
    <LanguageContext value={language}>
      <PhoneSettingsContext value={phone}>
        <IsDarkContext value={isDark}>
          <ThemeProvider value={{ ...navigation, colors: { ...navigation.colors, background: page } }}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            {children}
          </ThemeProvider>
        </IsDarkContext>
      </PhoneSettingsContext>
    </LanguageContext>
  )
}

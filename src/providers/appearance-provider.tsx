import type { ReactNode } from 'react'
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, useLayoutEffect, useState } from 'react'
import { useColorScheme } from 'react-native'
import { LanguageContext } from '@/hooks/use-language'
import { useRecord } from '@/hooks/use-record'
import { IsDarkContext } from '@/hooks/use-theme'
import { applyLanguage, applyTheme } from '@/lib/host'
import { i18n } from '@/lib/i18n'
import { phoneLanguage } from '@/lib/region'
import { DARK, LIGHT } from '@/theme/colors'

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { theme, language: chosen } = useRecord('preferences')
  const [defaultLanguage] = useState(phoneLanguage)
  const language = chosen ?? defaultLanguage
  const phoneScheme = useColorScheme()
  const isDark = (theme === 'system' ? phoneScheme : theme) === 'dark'
  const { page } = isDark ? DARK : LIGHT
  const navigation = isDark ? DarkTheme : DefaultTheme

  useLayoutEffect(() => {
    void i18n.changeLanguage(language)
    applyLanguage(language)
  }, [language])
  useEffect(() => applyTheme(theme), [theme])
  useEffect(() => void setBackgroundColorAsync(page), [page])

  return (
    <LanguageContext value={language}>
      <IsDarkContext value={isDark}>
        <ThemeProvider value={{ ...navigation, colors: { ...navigation.colors, background: page } }}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          {children}
        </ThemeProvider>
      </IsDarkContext>
    </LanguageContext>
  )
}

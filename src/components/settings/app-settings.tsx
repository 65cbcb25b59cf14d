import type { ReactNode } from 'react'
import type { Language } from '@/locales/languages'
import { router } from 'expo-router'
import Globe from 'lucide-react-native/icons/globe'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useTranslation } from 'react-i18next'
import { CheckRow } from '@/components/ui/check-row'
import { Column } from '@/components/ui/layout'
import { List, ListRow, SectionTitle } from '@/components/ui/list'
import { Segments } from '@/components/ui/segments'
import { Sheet } from '@/components/ui/sheet'
import { useLanguage } from '@/hooks/use-language'
import { useIsPremium } from '@/hooks/use-premium'
import { useRecord } from '@/hooks/use-record'
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales/languages'
import { setPreferences } from '@/stores/settings-actions'
import { closeSheet, openSheet } from '@/stores/sheet-store'
import { THEME_CHOICES } from '@/theme/choices'

function chooseLanguage(language: Language): void {
  setPreferences({ language })
  closeSheet()
}

function LanguageSheet(): ReactNode {
  const { t } = useTranslation()
  const current = useLanguage()
  return (
    <Sheet title={t('settings.language')}>
      <List>
        {LANGUAGES.map(language => (
          <CheckRow
            key={language}
            role="radio"
            label={LANGUAGE_NAMES[language]}
            checked={language === current}
            onPress={() => chooseLanguage(language)}
          />
        ))}
      </List>
    </Sheet>
  )
}

export function AppSettings(): ReactNode {
  const { t } = useTranslation()
  const language = useLanguage()
  const isPremium = useIsPremium()
  const theme = useRecord('preferences').theme
  return (
    <>
      <List title={t('settings.app')}>
        <ListRow
          testID="language"
          icon={Globe}
          label={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => openSheet(<LanguageSheet />)}
        />
        <ListRow
          icon={Sparkles}
          label={t('common.premium')}
          value={t(isPremium ? 'settings.premiumOn' : 'settings.premiumOff')}
          onPress={() => router.navigate('/paywall')}
        />
      </List>
      <Column gap="sm">
        <SectionTitle>{t('settings.theme')}</SectionTitle>
        <Segments
          label={t('settings.theme')}
          options={THEME_CHOICES}
          value={theme}
          nameOf={choice => t(`settings.${choice}`)}
          onChange={choice => setPreferences({ theme: choice })}
        />
      </Column>
    </>
  )
}

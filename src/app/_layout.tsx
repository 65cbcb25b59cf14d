import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { Stack } from 'expo-router'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { DeadEnd } from '@/components/shell/dead-end'
import { GestureRoot } from '@/components/shell/gesture-root'
import { NoticeHost } from '@/components/shell/notice-host'
import { TapShield } from '@/components/shell/tap-shield'
import { AppearanceProvider } from '@/providers/appearance-provider'
import { useLaunch } from '@/providers/use-launch'
import { closeSheet } from '@/stores/sheet-store'
import { useTrackerStore } from '@/stores/tracker-store'
import '@/lib/i18n'

void preventAutoHideAsync()

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  useEffect(() => {
    hide()
    // It may be the sheet that could not be drawn.
    closeSheet()
  }, [])
  return (
    <AppearanceProvider>
      <DeadEnd title={t('trouble.crashTitle')} body={t('trouble.crashBody')} action={{ label: t('trouble.retry'), run: retry }} />
      <TapShield />
    </AppearanceProvider>
  )
}

function Routes(): ReactNode {
  const { t } = useTranslation()
  const phase = useTrackerStore(state => state.phase)
  if (phase === 'newerFormat')
    return <DeadEnd title={t('trouble.newerTitle')} body={t('trouble.newerBody')} />
  return (
    <NoticeHost>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={phase === 'tracking'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={phase !== 'tracking'}>
          <Stack.Screen name="(onboarding)/welcome" />
        </Stack.Protected>
      </Stack>
    </NoticeHost>
  )
}

export default function RootLayout(): ReactNode {
  const isReady = useLaunch()
  return (
    <GestureRoot style={{ flex: 1 }}>
      <AppearanceProvider>{isReady && <Routes />}</AppearanceProvider>
      <TapShield />
    </GestureRoot>
  )
}

import type { ReactNode } from 'react'
import { Stack } from 'expo-router'
import { SheetHost } from '@/components/shell/sheet-host'
import { usePhoneServices } from '@/providers/use-phone-services'
import { useTrackerStore } from '@/stores/tracker-store'

// A screen opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' }

export default function AppLayout(): ReactNode {
  usePhoneServices()
  // After Delete all data, the screens must go before they read a tracker that is gone.
  const hasTracker = useTrackerStore(state => state.tracker !== null)
  return (
    hasTracker && (
      <SheetHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="sos" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
      </SheetHost>
    )
  )
}

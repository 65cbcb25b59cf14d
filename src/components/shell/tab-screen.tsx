import type { ReactNode } from 'react'
import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { SafeAreaView } from 'react-native-screens/experimental'
import { useColors } from '@/hooks/use-theme'

const ABOVE_TAB_BAR = { bottom: true }

/** Native tabs mount every tab at launch, so each one's content waits until it is first shown. */
export function TabScreen({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors()
  const isFocused = useIsFocused()
  const [wasShown, setWasShown] = useState(isFocused)
  if (isFocused && !wasShown)
    setWasShown(true)
  return (
    <SafeAreaView edges={ABOVE_TAB_BAR} style={{ flex: 1, backgroundColor: colors.page }}>
      {wasShown && children}
    </SafeAreaView>
  )
}

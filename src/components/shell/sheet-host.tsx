import type { ReactNode } from 'react'
import { usePathname } from 'expo-router'
import { Fragment, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { closeSheet, useSheet } from '@/stores/sheet-store'

const styles = StyleSheet.create({ fill: { flex: 1 } })

/** Draws the open sheet over the screens and tab bar, which leave the screen reader and the tab order meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const { sheet, serial } = useSheet()
  // A link, or a browser's back button, can change the screen under a sheet.
  const pathname = usePathname()
  useEffect(() => closeSheet, [pathname])
  const covered = sheet && { 'aria-hidden': true, 'inert': true, 'pointerEvents': 'none' as const }
  return (
    <>
      <View collapsable={false} style={styles.fill} {...covered}>
        {children}
      </View>
      <Fragment key={serial}>{sheet}</Fragment>
    </>
  )
}

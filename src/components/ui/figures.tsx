import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/hooks/use-theme'
import { RADIUS, SPACE } from '@/theme/metrics'
import { Copy } from './copy'

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, minWidth: '40%', maxWidth: '100%', borderRadius: RADIUS.tile, padding: SPACE.md, gap: SPACE.xs },
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  level: { height: '100%', borderRadius: RADIUS.pill },
})

export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.tiles}>{children}</View>
}

export function Tile({ figure, label, testID }: { figure: string, label: string, testID?: string }): ReactNode {
  const colors = useColors()
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.fill }]}>
      <Copy type="figure" testID={testID}>
        {figure}
      </Copy>
      <Copy type="caption" tone="soft">
        {label}
      </Copy>
    </View>
  )
}

/** A thin bar. It is decoration: the text beside it must give the figure. */
export function Meter({ share, neutral }: { share: number, neutral?: boolean }): ReactNode {
  const colors = useColors()
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.fill }]}>
      <View
        style={[styles.level, { width: `${Math.min(1, share) * 100}%`, backgroundColor: neutral ? colors.mark : colors.ringTo }]}
      />
    </View>
  )
}

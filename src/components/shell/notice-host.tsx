import type { ReactNode } from 'react'
import type { PlacedNotice } from './use-notice'
import { useIsFocused } from 'expo-router'
import { createContext, use } from 'react'
import { StyleSheet, View } from 'react-native'
import { NoticeSlotContext } from '@/components/ui/notice-slot'
import { useColors } from '@/hooks/use-theme'
import { COLUMN, SPACE } from '@/theme/metrics'
import { MilestoneNotice } from './milestone-notice'
import { NoticePill } from './notice-pill'
import { useNotice } from './use-notice'

const NoticeContext = createContext<PlacedNotice | null>(null)

/** A notice of three lines takes some of the gaps around the pacing line, and a longer one grows away from the pad. */
const OVERHANG = 6

const styles = StyleSheet.create({
  pageEnd: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  pacingLine: { position: 'absolute', left: 0, right: 0, bottom: -OVERHANG, minHeight: 68, justifyContent: 'center' },
})

/** Shows the notice when `place` is where it belongs. */
export function NoticePlace({ place }: Pick<PlacedNotice, 'place'>): ReactNode {
  const placed = use(NoticeContext)
  const colors = useColors()
  const isFocused = useIsFocused()
  return placed?.place === place && isFocused && (
    <View style={[styles[place], { backgroundColor: colors.page }]}>
      {placed.notice === 'milestone' ? <MilestoneNotice /> : <NoticePill {...placed.notice} />}
    </View>
  )
}

const PAGE_END = <NoticePlace place="pageEnd" />

/** A notice takes its room from the end of the page's scrolling part, or stands in for Today's pacing line. It covers no control and moves none. */
export function NoticeHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <NoticeContext value={useNotice()}>
      <NoticeSlotContext value={PAGE_END}>{children}</NoticeSlotContext>
    </NoticeContext>
  )
}

import type { ReactNode } from 'react'
import { useIsFocused } from 'expo-router'
import { createContext, use } from 'react'
import { StyleSheet, View } from 'react-native'
import { NoticeSlotContext } from '@/components/ui/notice-slot'
import { COLUMN, SPACE } from '@/theme/metrics'
import { MilestoneNotice } from './milestone-notice'
import { NoticePill } from './notice-pill'
import { useNotice } from './use-notice'

const NoticeContext = createContext<ReturnType<typeof useNotice>>(null)

const styles = StyleSheet.create({ strip: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs } })

function NoticeStrip(): ReactNode {
  const notice = use(NoticeContext)
  const isFocused = useIsFocused()
  return notice && isFocused && <View style={styles.strip}>{notice === 'milestone' ? <MilestoneNotice /> : <NoticePill {...notice} />}</View>
}

const STRIP = <NoticeStrip />

/** A notice takes its room from the end of the page's scrolling part, so it covers nothing and moves no footer. */
export function NoticeHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <NoticeContext value={useNotice()}>
      <NoticeSlotContext value={STRIP}>{children}</NoticeSlotContext>
    </NoticeContext>
  )
}

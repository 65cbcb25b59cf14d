import type { ReactNode } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import { useRef, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { TabScreen } from '@/components/shell/tab-screen'
import { DayLinks } from '@/components/today/day-links'
import { DaySummary } from '@/components/today/day-summary'
import { LatestRuns } from '@/components/today/latest-runs'
import { PuffPad } from '@/components/today/puff-pad'
import { QuickActions } from '@/components/today/quick-actions'
import { RunTagOffer, TagStrip } from '@/components/today/tag-strip'
import { AfterFirstDraw } from '@/components/ui/after-first-draw'
import { PageFrame } from '@/components/ui/page'
import { COLUMN, SPACE } from '@/theme/metrics'

const styles = StyleSheet.create({
  upper: { flex: 1 },
  content: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.lg, gap: SPACE.md },
})

/** Only the upper half scrolls or changes height, so the tap target never moves. */
export default function Today(): ReactNode {
  const scrollRef = useRef<ScrollView>(null)
  const { height } = useWindowDimensions()
  const padHeight = Math.round(Math.min(220, Math.max(92, height * 0.25 - 50)))

  // The most that it has been, so that a passing notice does not resize the ring.
  const [upper, setUpper] = useState<{ windowHeight: number, height: number }>()
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (upper?.windowHeight !== height || layout.height > upper.height)
      setUpper({ windowHeight: height, height: layout.height })
  }

  const hasScrolledRef = useRef(false)
  const showRing = (): void => {
    if (hasScrolledRef.current)
      scrollRef.current?.scrollTo({ y: 0, animated: false })
    hasScrolledRef.current = false
  }

  return (
    <TabScreen>
      <PageFrame
        inTab
        footer={(
          <>
            <RunTagOffer />
            <TagStrip />
            <PuffPad height={padHeight} onLog={showRing} />
            <QuickActions />
          </>
        )}
      >
        <ScrollView
          ref={scrollRef}
          style={styles.upper}
          onLayout={measure}
          onScroll={() => void (hasScrolledRef.current = true)}
          scrollEventThrottle={16}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
        >
          <DaySummary room={upper?.windowHeight === height ? upper.height - 2 * SPACE.sm : null} />
          <AfterFirstDraw>
            <LatestRuns />
            <DayLinks />
          </AfterFirstDraw>
        </ScrollView>
      </PageFrame>
    </TabScreen>
  )
}

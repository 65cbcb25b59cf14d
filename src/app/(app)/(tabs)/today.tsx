import type { ReactNode } from 'react'
import { useRef } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { TabScreen } from '@/components/shell/tab-screen'
import { BudgetRing } from '@/components/today/budget-ring'
import { DayLinks } from '@/components/today/day-links'
import { LatestRuns } from '@/components/today/latest-runs'
import { PromptCard } from '@/components/today/prompt-card'
import { PuffPad } from '@/components/today/puff-pad'
import { QuickActions } from '@/components/today/quick-actions'
import { RunTagOffer, TagStrip } from '@/components/today/tag-strip'
import { WeekBanner } from '@/components/today/week-banner'
import { PageFrame } from '@/components/ui/page'
import { usePrompt } from '@/hooks/use-prompt'
import { COLUMN, SPACE } from '@/theme/metrics'

const styles = StyleSheet.create({
  upper: { flex: 1 },
  content: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.lg, gap: SPACE.md },
})

/** Only the upper half scrolls or changes height, so the tap target never moves. */
export default function Today(): ReactNode {
  const scrollRef = useRef<ScrollView>(null)
  const { height } = useWindowDimensions()
  const prompt = usePrompt()
  const ringSize = Math.round(Math.min(280, Math.max(144, height * 0.26)))
  const padHeight = Math.round(Math.min(220, Math.max(92, height * 0.25 - 50)))

  const showRing = (): void => scrollRef.current?.scrollTo({ y: 0, animated: false })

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
        <ScrollView ref={scrollRef} style={styles.upper} showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
          <WeekBanner />
          <BudgetRing size={ringSize} />
          {prompt && <PromptCard prompt={prompt} />}
          <LatestRuns />
          <DayLinks />
        </ScrollView>
      </PageFrame>
    </TabScreen>
  )
}

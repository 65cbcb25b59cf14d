import type { ReactNode } from 'react'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { untaggedAround } from '@/domain/tagging'
import { useIntention } from '@/hooks/use-intention'
import { usePrompt } from '@/hooks/use-prompt'
import { useTaggedTarget } from '@/hooks/use-tag-target'
import { useTrackerPart } from '@/hooks/use-tracker'
import { MIN_TARGET, SPACE } from '@/theme/metrics'
import { BudgetRing } from './budget-ring'
import { PromptCard } from './prompt-card'
import { PromptLine } from './prompt-line'
import { WeekBanner } from './week-banner'

/** Below this height, in points of text, a card and the ring cannot share the screen. */
const CARD_HEIGHT_NEEDED = 620
const RING = { least: 128, usual: 144, most: 280 }
const GAP = SPACE.md

const styles = StyleSheet.create({
  stacked: { gap: GAP },
  beside: { flexDirection: 'row-reverse', alignItems: 'center', justifyContent: 'center', gap: GAP },
})

/** Whether a tag has brought up both its note and the offer for its run. */
function useHasNoteAndOffer(): boolean {
  const entry = useTaggedTarget()
  const note = useIntention()(entry?.triggerId ?? null)
  return useTrackerPart(({ todayLog }) => entry !== null && note !== null && untaggedAround(todayLog, entry.id).length > 0)
}

/** The banner, the ring and the prompt, fitted into `room`. The ring gives way first, then the banner moves to its side. */
export function DaySummary({ room }: { room: number | null }): ReactNode {
  const { height, fontScale } = useWindowDimensions()
  const prompt = usePrompt()
  const isShort = height / fontScale < CARD_HEIGHT_NEEDED
  const isCrowded = useHasNoteAndOffer() && isShort
  const [promptHeight, setPromptHeight] = useState(0)
  const fullSize = Math.min(RING.most, Math.max(RING.usual, height * 0.26))
  const spare = prompt && room !== null ? room - promptHeight - GAP : Infinity
  const spareUnderBanner = spare - MIN_TARGET - GAP
  const isBeside = isCrowded || spareUnderBanner < RING.usual
  const ringSize = isBeside ? Math.max(RING.least, Math.min(RING.usual, spare)) : Math.min(fullSize, spareUnderBanner)

  return (
    <>
      <View style={isBeside ? styles.beside : styles.stacked}>
        <WeekBanner isNarrow={isBeside} />
        <BudgetRing size={Math.round(ringSize)} />
      </View>
      {prompt && (
        <View onLayout={event => setPromptHeight(event.nativeEvent.layout.height)}>
          {isShort ? <PromptLine prompt={prompt} /> : <PromptCard prompt={prompt} />}
        </View>
      )}
    </>
  )
}

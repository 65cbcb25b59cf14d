import type { ReactNode } from 'react'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { usePrompt } from '@/hooks/use-prompt'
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

/** The banner, the ring and the prompt, fitted into `room`. The ring gives way first, then the banner moves to its side. */
export function DaySummary({ room }: { room: number | null }): ReactNode {
  const { height, fontScale } = useWindowDimensions()
  const prompt = usePrompt()
  const [promptHeight, setPromptHeight] = useState(0)
  const fullSize = Math.min(RING.most, Math.max(RING.usual, height * 0.26))
  const spare = prompt && room !== null ? room - promptHeight - GAP : Infinity
  const spareUnderBanner = spare - MIN_TARGET - GAP
  const isBeside = spareUnderBanner < RING.usual
  const ringSize = isBeside ? Math.max(RING.least, Math.min(RING.usual, spare)) : Math.min(fullSize, spareUnderBanner)

  return (
    <>
      <View style={isBeside ? styles.beside : styles.stacked}>
        <WeekBanner />
        <BudgetRing size={Math.round(ringSize)} />
      </View>
      {prompt && (
        <View onLayout={event => setPromptHeight(event.nativeEvent.layout.height)}>
          {height / fontScale < CARD_HEIGHT_NEEDED ? <PromptLine prompt={prompt} /> : <PromptCard prompt={prompt} />}
        </View>
      )}
    </>
  )
}

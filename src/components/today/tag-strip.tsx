import type { ReactNode } from 'react'
import { startTransition, useDeferredValue, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { IntentionLine, SpreadOffer } from '@/components/triggers/after-tag'
import { TagChips } from '@/components/triggers/tag-chips'
import { AfterFirstDraw } from '@/components/ui/after-first-draw'
import { useRecord } from '@/hooks/use-record'
import { useTaggedTarget, useTagWindow } from '@/hooks/use-tag-target'
import { useSheet } from '@/stores/sheet-store'
import { PacingLine } from './pacing-line'

const STRIP_HEIGHT = 56
const SETTLE_MS = 250

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT, justifyContent: 'center' },
  shown: { flex: 1 },
  // Android keeps the views of what is not displayed, so touches and screen readers are shut out as well.
  hidden: { display: 'none', pointerEvents: 'none' },
})

/** True from a moment after launch, except under a sheet, which can have the same chips. */
function useIsSettled(): boolean {
  const hasSheet = useSheet(state => state.sheet !== null)
  const [isSettled, setIsSettled] = useState(false)
  useEffect(() => {
    if (hasSheet)
      return
    const timer = setTimeout(startTransition, SETTLE_MS, () => setIsSettled(true))
    return () => {
      clearTimeout(timer)
      setIsSettled(false)
    }
  }, [hasSheet])
  return isSettled && !hasSheet
}

/**
 * A slot of fixed height, so that nothing moves when the chips take over from the pacing line.
 * The chips wait in it unseen, so that a tap does not have to build them.
 */
export function TagStrip(): ReactNode {
  const hasTriggers = useRecord('triggers').some(({ archived }) => !archived)
  const isOpen = useTagWindow()
  // A tap draws the count first, but the chips go at once.
  const canTag = useDeferredValue(isOpen) && isOpen && hasTriggers
  const isSettled = useIsSettled()
  return (
    <View style={styles.strip}>
      <AfterFirstDraw>{!canTag && <PacingLine />}</AfterFirstDraw>
      {(canTag || isSettled) && <View aria-hidden={!canTag} style={canTag ? styles.shown : styles.hidden}><TagChips /></View>}
    </View>
  )
}

/** What follows a tag. It takes its room from the page above, so the chips and the pad stay where they are. */
export function RunTagOffer(): ReactNode {
  const entry = useTaggedTarget()
  return entry && (
    <>
      <IntentionLine entry={entry} />
      <SpreadOffer entry={entry} />
    </>
  )
}

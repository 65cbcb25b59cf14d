import type { ReactNode } from 'react'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

interface RingRoomProps {
  /** Below this, the page scrolls. */
  min: number
  max: number
  children: (size: number) => ReactNode
}

const styles = StyleSheet.create({
  // Out of the flow, so that the ring's size cannot change the room that it is measured from.
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
})

/** Gives a ring the room that the text and the controls leave, so that it shrinks before they are pushed out of view. */
export function RingRoom({ min, max, children }: RingRoomProps): ReactNode {
  const [size, setSize] = useState<number>()
  return (
    <View
      style={{ flexGrow: 1, minHeight: min, maxHeight: max }}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.floor(Math.min(layout.width, layout.height)))}
    >
      <View style={[styles.content, size === undefined && styles.unmeasured]}>{children(size ?? min)}</View>
    </View>
  )
}

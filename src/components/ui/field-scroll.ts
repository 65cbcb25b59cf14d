import type { RefObject } from 'react'
import type { HostInstance, ScrollView } from 'react-native'
import { createContext, useRef } from 'react'
import { SPACE } from '@/theme/metrics'

/** A field calls this with its frame when it takes the focus, and with null when it loses it. */
export const FollowFieldContext = createContext<(field: HostInstance | null) => void>(() => {})

interface FieldScroll {
  scrollRef: RefObject<ScrollView | null>
  follow: (field: HostInstance | null) => void
  /** For when the keyboard makes the scroll view shorter, or a message makes its content longer. */
  reveal: () => void
}

/** Keeps the focused field in view, with its label and its message. A phone's scroll view does not. */
export function useFieldScroll(): FieldScroll {
  const scrollRef = useRef<ScrollView>(null)
  const fieldRef = useRef<HostInstance>(null)

  const reveal = (): void => {
    const scroller = fieldRef.current && scrollRef.current?.getNativeScrollRef()
    if (!scroller || !fieldRef.current?.isConnected)
      return
    const frame = scroller.getBoundingClientRect()
    const field = fieldRef.current.getBoundingClientRect()
    // Where the field is taller than the room, its top wins.
    const distance = Math.min(Math.max(0, field.bottom + SPACE.sm - frame.bottom), field.top - frame.top)
    if (distance !== 0)
      scrollRef.current?.scrollTo({ y: scroller.scrollTop + distance, animated: false })
  }

  const follow = (field: HostInstance | null): void => {
    fieldRef.current = field
    reveal()
  }

  return { scrollRef, follow, reveal }
}

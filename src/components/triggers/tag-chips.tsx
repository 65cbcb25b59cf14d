import type { ReactNode } from 'react'
import Check from 'lucide-react-native/icons/check'
import { memo, useEffect, useRef } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Copy } from '@/components/ui/copy'
import { Icon } from '@/components/ui/icon'
import { Touch } from '@/components/ui/touch'
import { activeTriggers } from '@/domain/triggers'
import { useRecord } from '@/hooks/use-record'
import { useTaggedTarget } from '@/hooks/use-tag-target'
import { useColors } from '@/hooks/use-theme'
import { useTriggerName } from '@/hooks/use-trigger-name'
import { extendTagWindow, useLogSession } from '@/stores/log-session'
import { toggleTag } from '@/stores/tag-actions'
import { RADIUS, SPACE } from '@/theme/metrics'
import { triggerIcon } from './trigger-icon'

const styles = StyleSheet.create({
  chips: { flexGrow: 1, gap: SPACE.xs },
  chip: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: SPACE.xs + 2, borderRadius: RADIUS.tile },
})

const TagChip = memo(({ id, name, isChosen }: { id: string, name: string, isChosen: boolean }): ReactNode => {
  const colors = useColors()
  const tone = isChosen ? 'onInverse' : 'text'
  return (
    <Touch
      testID={`trigger-${id}`}
      role="checkbox"
      aria-checked={isChosen}
      onPress={() => toggleTag(id)}
      style={[styles.chip, { backgroundColor: isChosen ? colors.inverse : colors.fill }]}
    >
      <Icon shape={isChosen ? Check : triggerIcon(id)} tone={tone} size={18} />
      <Copy type="caption" tone={tone} maxScale={1.5} numberOfLines={1}>
        {name}
      </Copy>
    </Touch>
  )
})

/** Tags the latest tap. */
export const TagChips = memo((): ReactNode => {
  const nameOf = useTriggerName()
  const triggers = activeTriggers(useRecord('triggers'))
  const chosen = useTaggedTarget()?.triggerId
  const scrollRef = useRef<ScrollView>(null)

  // The chips come back where the thumb expects them.
  useEffect(() => useLogSession.subscribe((session, before) => {
    if (before.tagTarget && !session.tagTarget)
      scrollRef.current?.scrollTo({ x: 0, animated: false })
  }), [])

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={500}
      onScroll={extendTagWindow}
      contentContainerStyle={styles.chips}
    >
      {triggers.map(({ id }) => <TagChip key={id} id={id} name={nameOf(id)} isChosen={id === chosen} />)}
    </ScrollView>
  )
})

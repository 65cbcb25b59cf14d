import type { ReactNode } from 'react'
import Check from 'lucide-react-native/icons/check'
import Layers from 'lucide-react-native/icons/layers'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { triggerIcon } from '@/components/triggers/trigger-icon'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { Icon } from '@/components/ui/icon'
import { Touch } from '@/components/ui/touch'
import { puffsIn } from '@/domain/day-log'
import { runAround, triggersIn } from '@/domain/runs'
import { useRecord } from '@/hooks/use-record'
import { useTagExpiry, useTagTarget } from '@/hooks/use-tag-target'
import { useColors } from '@/hooks/use-theme'
import { useTrackerPart } from '@/hooks/use-tracker'
import { useTriggerName } from '@/hooks/use-trigger-name'
import { announce } from '@/lib/screen-reader'
import { extendTagWindow } from '@/stores/log-session'
import { spreadTagOverRun, toggleTag } from '@/stores/tag-actions'
import { FLOAT_SHADOW, RADIUS, SPACE } from '@/theme/metrics'
import { PacingLine } from './pacing-line'

const STRIP_HEIGHT = 56

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT, justifyContent: 'center' },
  chips: { flexGrow: 1, gap: SPACE.xs },
  chip: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: SPACE.xs + 2, borderRadius: RADIUS.tile },
  runOffer: { alignSelf: 'center', boxShadow: FLOAT_SHADOW },
})

function useTagOf(entryId: number | null): string | null {
  return useTrackerPart(tracker => tracker.todayLog.entries.findLast(({ id }) => id === entryId)?.triggerId ?? null)
}

function TagChips({ tagged }: { tagged: string | null }): ReactNode {
  const colors = useColors()
  const nameOf = useTriggerName()
  const triggers = useRecord('triggers').filter(({ archived }) => !archived)
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={500}
      onScroll={extendTagWindow}
      contentContainerStyle={styles.chips}
    >
      {triggers.map(({ id }) => {
        const tone = id === tagged ? 'onInverse' : 'text'
        return (
          <Touch
            key={id}
            testID={`trigger-${id}`}
            role="checkbox"
            aria-checked={id === tagged}
            onPress={() => toggleTag(id)}
            style={[styles.chip, { backgroundColor: id === tagged ? colors.inverse : colors.fill }]}
          >
            <Icon shape={id === tagged ? Check : triggerIcon(id)} tone={tone} size={18} />
            <Copy type="caption" tone={tone} maxScale={1.5} numberOfLines={1}>
              {nameOf(id)}
            </Copy>
          </Touch>
        )
      })}
    </ScrollView>
  )
}

/** A slot of fixed height, so that nothing moves when the chips take over from the pacing line. */
export function TagStrip(): ReactNode {
  useTagExpiry()
  const targetId = useTagTarget()
  const tagged = useTagOf(targetId)
  const hasTriggers = useRecord('triggers').some(({ archived }) => !archived)
  return <View style={styles.strip}>{targetId !== null && hasTriggers ? <TagChips tagged={tagged} /> : <PacingLine />}</View>
}

/** After a tag, offers it for the rest of the run. */
export function RunTagOffer(): ReactNode {
  const { t } = useTranslation()
  const nameOf = useTriggerName()
  const targetId = useTagTarget()
  const tagged = useTagOf(targetId)
  const puffs = useTrackerPart(({ todayLog }) => {
    const run = targetId === null || tagged === null ? [] : runAround(todayLog.entries, targetId)
    return triggersIn(run).length > 1 ? puffsIn(run) : 0
  })

  const tagRun = (): void => {
    spreadTagOverRun()
    announce(t('today.tagged', { trigger: nameOf(tagged) }))
  }

  return (
    puffs > 0 && (
      <Button
        testID="tag-run"
        maxScale={1.2}
        compact
        icon={Layers}
        label={t('today.tagRun', { count: puffs })}
        onPress={tagRun}
        style={styles.runOffer}
      />
    )
  )
}

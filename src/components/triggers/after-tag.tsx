import type { ReactNode } from 'react'
import type { Entry } from '@/domain/day-log'
import Layers from 'lucide-react-native/icons/layers'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/ui/button'
import { Copy } from '@/components/ui/copy'
import { wallTimeOf } from '@/domain/day'
import { puffsIn } from '@/domain/day-log'
import { untaggedAround } from '@/domain/tagging'
import { useFormat } from '@/hooks/use-language'
import { useRecord } from '@/hooks/use-record'
import { useTrackerPart } from '@/hooks/use-tracker'
import { useTriggerName } from '@/hooks/use-trigger-name'
import { announce, announceNext } from '@/lib/screen-reader'
import { spreadTagOverRun } from '@/stores/tag-actions'

const styles = StyleSheet.create({ offer: { alignSelf: 'center' } })

/** The user's own words for the trigger that they have just chosen. */
export function IntentionLine({ entry }: { entry: Entry }): ReactNode {
  const intention = useRecord('triggers').find(({ id }) => id === entry.triggerId)?.intention
  useEffect(() => {
    if (intention)
      announceNext(intention)
  }, [intention])
  return intention ? <Copy testID="intention" type="small" tone="soft" maxScale={1.2} centered>{intention}</Copy> : null
}

/** Offers the entry's tag for the untagged puffs just before it. */
export function SpreadOffer({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const nameOf = useTriggerName()
  const untagged = untaggedAround(useTrackerPart(tracker => tracker.todayLog), entry.id)
  const [first] = untagged

  const spread = (): void => {
    spreadTagOverRun()
    announce(t('tagging.done', { trigger: nameOf(entry.triggerId) }))
  }

  return first && (
    <Button
      testID="tag-run"
      maxScale={1.2}
      compact
      icon={Layers}
      label={t('tagging.spread', { count: puffsIn(untagged), time: format.time(wallTimeOf(first).minute) })}
      onPress={spread}
      style={styles.offer}
    />
  )
}

import type { ReactNode } from 'react'
import type { TriggerInsights } from '@/domain/trigger-insights'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import Tag from 'lucide-react-native/icons/tag'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { EmptyState } from '@/components/ui/empty-state'
import { Meter } from '@/components/ui/figures'
import { Icon, IconDisc } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Touch } from '@/components/ui/touch'
import { useRecord } from '@/hooks/use-record'
import { useShareText } from '@/hooks/use-share-text'
import { useTriggerName } from '@/hooks/use-trigger-name'
import { MIN_TARGET, SPACE } from '@/theme/metrics'
import { triggerIcon } from './trigger-icon'

const CHEVRON = 18

const styles = StyleSheet.create({ row: { minHeight: MIN_TARGET }, line: { gap: 0, columnGap: SPACE.sm }, end: { width: CHEVRON } })

function ShareRow({ triggerId, puffs, of }: { triggerId: string | null, puffs: number, of: number }): ReactNode {
  const { t } = useTranslation()
  const shareText = useShareText()
  const nameOf = useTriggerName()
  const isUntagged = triggerId === null
  return (
    <Row style={styles.row}>
      <IconDisc shape={isUntagged ? CircleDashed : triggerIcon(triggerId)} tone={isUntagged ? 'soft' : 'accent'} size={32} />
      <Column fill gap="xs">
        <Row spread wrap style={styles.line}>
          <Copy type="smallLabel">{nameOf(triggerId)}</Copy>
          <Copy type="small" tone="soft">{`${t('common.puffs', { count: puffs })} · ${shareText(puffs / of)}`}</Copy>
        </Row>
        <Meter share={puffs / of} neutral={isUntagged} />
      </Column>
      <View style={styles.end}>{!isUntagged && <Icon shape={ChevronRight} tone="soft" size={CHEVRON} />}</View>
    </Row>
  )
}

function NoTags(): ReactNode {
  const { t } = useTranslation()
  return useRecord('triggers').some(({ archived }) => !archived)
    ? <EmptyState icon={Tag} title={t('insights.noTagsTitle')} body={t('insights.noTagsBody')} action={{ label: t('common.goToToday'), run: () => router.dismissTo('/today') }} />
    : <EmptyState icon={Tag} title={t('myTriggers.noneTitle')} body={t('myTriggers.noneBody')} />
}

export function SharesCard({ insights: { puffs, untagged, shares } }: { insights: TriggerInsights }): ReactNode {
  const { t } = useTranslation()
  const shareText = useShareText()
  const nameOf = useTriggerName()
  const [top, second] = shares
  if (!top)
    return <Card title={t('insights.byTag')}><NoTags /></Card>

  const figures = { trigger: nameOf(top.triggerId), share: shareText(top.puffs / puffs), untagged: shareText(untagged / puffs) }
  return (
    <Card title={t('insights.byTag')}>
      <Copy type="small" tone="soft">{t(second?.puffs === top.puffs ? 'insights.byTagTie' : 'insights.byTagSentence', figures)}</Copy>
      {shares.map(share => (
        <Touch key={share.triggerId} testID="share-row" onPress={() => router.navigate({ pathname: '/trigger', params: { id: share.triggerId } })}>
          <ShareRow {...share} of={puffs} />
        </Touch>
      ))}
      <View accessible><ShareRow triggerId={null} puffs={untagged} of={puffs} /></View>
      <Copy type="caption" tone="soft">{t('insights.openHint')}</Copy>
    </Card>
  )
}

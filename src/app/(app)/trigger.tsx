import type { ReactNode } from 'react'
import { Redirect, useLocalSearchParams } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'
import { HoursCard } from '@/components/triggers/hours-card'
import { TrendCard, WeekdaysCard } from '@/components/triggers/pattern-cards'
import { TriggerSheet } from '@/components/triggers/trigger-sheet'
import { Copy } from '@/components/ui/copy'
import { LeadCard } from '@/components/ui/lead-card'
import { List, ListRow } from '@/components/ui/list'
import { BackHeader, Page } from '@/components/ui/page'
import { patternOf } from '@/domain/trigger-pattern'
import { useIsPremium } from '@/hooks/use-premium'
import { useRecord } from '@/hooks/use-record'
import { useShareText } from '@/hooks/use-share-text'
import { useTracker } from '@/hooks/use-tracker'
import { useTriggerName } from '@/hooks/use-trigger-name'
import { openSheet } from '@/stores/sheet-store'

export default function TriggerDetail(): ReactNode {
  const { t } = useTranslation()
  const { id = '' } = useLocalSearchParams<{ id?: string }>()
  const nameOf = useTriggerName()
  const shareText = useShareText()
  const trigger = useRecord('triggers').find(known => known.id === id)
  const { puffs, tagged, total, hours, weekdays, trend } = patternOf(useTracker(), id)
  if (!useIsPremium() || puffs === 0)
    return <Redirect href="/triggers" />

  return (
    <Page header={<BackHeader title={nameOf(id)} />}>
      <LeadCard label={t('pattern.total')} figure={puffs} testID="pattern-total">
        <Copy type="small" tone="soft">{t('pattern.share', { share: shareText(puffs / tagged), tagged: shareText(tagged / total) })}</Copy>
      </LeadCard>
      <HoursCard hours={hours} puffs={puffs} />
      <WeekdaysCard weekdays={weekdays} />
      <TrendCard trend={trend} />
      {trigger && (
        <List>
          <ListRow
            label={t('intention.title')}
            detail={trigger.intention ?? t('common.notSet')}
            endIcon={Pencil}
            onPress={() => openSheet(<TriggerSheet trigger={trigger} />)}
          />
        </List>
      )}
    </Page>
  )
}

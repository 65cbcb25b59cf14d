import type { ReactNode } from 'react'
import { router } from 'expo-router'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Tags from 'lucide-react-native/icons/tags'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { HoursCard } from '@/components/triggers/hours-card'
import { SharesCard } from '@/components/triggers/shares-card'
import { EmptyState } from '@/components/ui/empty-state'
import { List, ListRow } from '@/components/ui/list'
import { BackHeader, Page } from '@/components/ui/page'
import { Segments } from '@/components/ui/segments'
import { addDays } from '@/domain/day'
import { insightsOf } from '@/domain/trigger-insights'
import { useIsPremium } from '@/hooks/use-premium'
import { useTracker } from '@/hooks/use-tracker'

const PERIODS = [7, 30]

function Insights(): ReactNode {
  const { t } = useTranslation()
  const tracker = useTracker()
  const [days, setDays] = useState(7)
  const insights = insightsOf(tracker, addDays(tracker.today, 1 - days))
  return (
    <>
      <Segments label={t('insights.period')} options={PERIODS} value={days} nameOf={count => t('common.days', { count })} onChange={setDays} />
      <SharesCard insights={insights} />
      <HoursCard hours={insights.hours} puffs={insights.puffs} />
    </>
  )
}

export default function Triggers(): ReactNode {
  const { t } = useTranslation()
  const unlock = { label: t('insights.unlock'), run: () => router.navigate('/paywall') }
  return (
    <Page header={<BackHeader title={t('insights.title')} />}>
      {useIsPremium() ? <Insights /> : <EmptyState icon={Sparkles} title={t('insights.lockedTitle')} body={t('insights.lockedBody')} action={unlock} />}
      <List>
        <ListRow icon={Tags} label={t('myTriggers.title')} onPress={() => router.navigate('/my-triggers')} />
      </List>
    </Page>
  )
}

import type { ReactNode } from 'react'
import { router } from 'expo-router'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { InsightCharts } from '@/components/triggers/insight-charts'
import { EmptyState } from '@/components/ui/empty-state'
import { BackHeader, Page } from '@/components/ui/page'
import { Segments } from '@/components/ui/segments'
import { useIsPremium } from '@/hooks/use-premium'

const PERIODS = [7, 30]

export default function Triggers(): ReactNode {
  const { t } = useTranslation()
  const isPremium = useIsPremium()
  const [days, setDays] = useState(7)
  return (
    <Page header={<BackHeader title={t('insights.title')} />}>
      {isPremium
        ? (
            <>
              <Segments
                label={t('insights.period')}
                options={PERIODS}
                value={days}
                nameOf={count => t('common.days', { count })}
                onChange={setDays}
              />
              <InsightCharts days={days} />
            </>
          )
        : (
            <EmptyState
              icon={Sparkles}
              title={t('insights.lockedTitle')}
              body={t('insights.lockedBody')}
              action={{ label: t('insights.unlock'), run: () => router.navigate('/paywall') }}
            />
          )}
    </Page>
  )
}

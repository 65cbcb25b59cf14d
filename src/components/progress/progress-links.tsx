import type { ReactNode } from 'react'
import type { Tracker } from '@/domain/tracker'
import { router } from 'expo-router'
import ListIcon from 'lucide-react-native/icons/list'
import Tag from 'lucide-react-native/icons/tag'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import { useTranslation } from 'react-i18next'
import { List, ListRow } from '@/components/ui/list'
import { addDays, DAYS_IN_WEEK } from '@/domain/day'
import { topTrigger } from '@/domain/trigger-insights'
import { useTriggerName } from '@/hooks/use-trigger-name'

export function ProgressLinks({ tracker }: { tracker: Tracker }): ReactNode {
  const { t } = useTranslation()
  const nameOf = useTriggerName()
  const top = topTrigger(tracker, addDays(tracker.today, 1 - DAYS_IN_WEEK), tracker.today)
  const topText = top
    ? t('insights.top', { trigger: nameOf(top.triggerId), puffs: t('common.puffs', { count: top.puffs }) })
    : t('insights.noTop')
  return (
    <List>
      <ListRow icon={ListIcon} label={t('history.title')} onPress={() => router.navigate('/history')} />
      <ListRow
        icon={Tag}
        label={t('insights.title')}
        detail={topText}
        onPress={() => router.navigate('/triggers')}
      />
      <ListRow icon={TrendingDown} label={t('plan.title')} onPress={() => router.navigate('/plan')} />
    </List>
  )
}

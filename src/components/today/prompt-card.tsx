import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import type { Day } from '@/domain/day'
import type { Prompt } from '@/domain/prompts'
import { router } from 'expo-router'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { DayTotalSheet } from '@/components/logging/day-total-sheet'
import { LevelSheet } from '@/components/plan/level-sheet'
import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { FormSheet } from '@/components/ui/form-sheet'
import { Column, Row } from '@/components/ui/layout'
import { addDays } from '@/domain/day'
import { isRealDay } from '@/domain/plan-start'
import { hasDoubtsAboutLastWeek } from '@/domain/review'
import { useTrackerPart } from '@/hooks/use-tracker'
import { markDay } from '@/stores/log-actions'
import { changeTerms, dismissPrompt, takeRecalculation } from '@/stores/plan-actions'
import { restartPlanToday } from '@/stores/plan-start-actions'
import { openSheet } from '@/stores/sheet-store'
import { SPACE } from '@/theme/metrics'

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, gap: SPACE.sm },
  top: { alignItems: 'flex-start', marginRight: -SPACE.md },
  dismiss: { marginTop: -SPACE.sm },
})

function RestartSheet(): ReactNode {
  const { t } = useTranslation()
  const label = t('prompt.clock.action')
  return (
    <FormSheet title={label} saveLabel={label} value onSave={restartPlanToday}>
      <Copy>{t('prompt.clock.confirm')}</Copy>
    </FormSheet>
  )
}

function answersTo({ kind, figure }: Prompt, today: Day, t: TFunction): [label: string, run: () => void][] {
  const yesterday = addDays(today, -1)
  switch (kind) {
    case 'clock':
      return isRealDay(today) ? [[t('prompt.clock.action'), () => openSheet(<RestartSheet />)]] : []
    case 'review':
      return [[t('prompt.review.action'), () => router.navigate('/review')]]
    case 'recalculation':
      return [[t('prompt.recalculation.action', { figure }), () => takeRecalculation()]]
    case 'baseline':
      return [[t('prompt.baseline.action', { figure }), () => changeTerms({ baseline: figure })]]
    case 'setUpDay':
      return [[t('prompt.setUpDay.action'), () => openSheet(<DayTotalSheet day={today} />)]]
    case 'yesterday':
      return [
        [t('day.noPuffs'), () => markDay(yesterday, 'noPuffs')],
        [t('prompt.yesterday.action'), () => openSheet(<DayTotalSheet day={yesterday} />)],
        [t('prompt.yesterday.notLogged'), () => markDay(yesterday, 'notFullyLogged')],
      ]
    default:
      return [[t('level.title'), () => openSheet(<LevelSheet />)]]
  }
}

export function PromptCard({ prompt }: { prompt: Prompt }): ReactNode {
  const { t } = useTranslation()
  const today = useTrackerPart(tracker => tracker.today)
  const { kind, figure } = prompt
  const hasDoubts = useTrackerPart(tracker => kind === 'review' && hasDoubtsAboutLastWeek(tracker))
  return (
    <Card testID={`prompt-${kind}`} style={styles.card}>
      <Row gap="xs" style={styles.top}>
        <Column fill>
          <Copy type="smallLabel">{t(`prompt.${kind}.title`, { figure })}</Copy>
          <Copy type="small" tone="soft">
            {t(`prompt.${kind}.body`, { figure })}
            {hasDoubts && ` ${t('prompt.review.doubts')}`}
          </Copy>
        </Column>
        <Column style={styles.dismiss}>
          <IconButton plain icon={X} label={t('prompt.dismiss')} onPress={() => dismissPrompt(kind)} />
        </Column>
      </Row>
      <Row wrap>
        {answersTo(prompt, today, t).map(([label, run]) => (
          <Button key={label} look="secondary" compact label={label} onPress={run} />
        ))}
      </Row>
    </Card>
  )
}

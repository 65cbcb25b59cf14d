import type { ReactNode } from 'react'
import type { Day } from '@/domain/day'
import { router } from 'expo-router'
import Calendar from 'lucide-react-native/icons/calendar'
import ListIcon from 'lucide-react-native/icons/list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { HistoryList } from '@/components/history/history-list'
import { JumpSheet } from '@/components/history/jump-sheet'
import { PromptCard } from '@/components/today/prompt-card'
import { Button, IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { BackHeader, PageFrame } from '@/components/ui/page'
import { historyDays } from '@/domain/history'
import { usePrompt } from '@/hooks/use-prompt'
import { useTracker } from '@/hooks/use-tracker'
import { openSheet } from '@/stores/sheet-store'

const PROMPTS = ['recalculation'] as const

export default function History(): ReactNode {
  const { t } = useTranslation()
  const tracker = useTracker()
  const prompt = usePrompt(PROMPTS)
  const [jumpedTo, setJumpedTo] = useState<Day | null>(null)
  const allDays = historyDays(tracker)
  const days = jumpedTo === null ? allDays : allDays.filter(day => day <= jumpedTo)
  const range = { min: allDays.at(-1) ?? tracker.today, max: allDays[0] ?? tracker.today }
  const isEmpty = allDays.length <= 1 && tracker.todayLog.entries.length === 0
  const jump = (): void => openSheet(<JumpSheet shown={jumpedTo ?? tracker.today} days={range} onJump={setJumpedTo} />)

  const footer = [
    prompt && <PromptCard key="prompt" prompt={prompt} />,
    days.length < allDays.length && (
      <Button key="latest" look="secondary" label={t('history.showNewer')} onPress={() => setJumpedTo(null)} />
    ),
  ].filter(Boolean)

  return (
    <PageFrame
      header={(
        <BackHeader title={t('history.title')}>
          <IconButton icon={Calendar} label={t('history.jump')} onPress={jump} />
        </BackHeader>
      )}
      footer={footer.length > 0 && footer}
    >
      <HistoryList
        key={jumpedTo}
        tracker={tracker}
        days={days}
        footer={
          isEmpty && (
            <EmptyState
              icon={ListIcon}
              title={t('history.emptyTitle')}
              body={t('history.emptyBody')}
              action={{ label: t('common.goToToday'), run: () => router.dismissTo('/today') }}
            />
          )
        }
      />
    </PageFrame>
  )
}

import type { ReactNode } from 'react'
import type { EntryRow, RunRow, UntimedRow } from '@/domain/history'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useTranslation } from 'react-i18next'
import { DayTotalSheet } from '@/components/logging/day-total-sheet'
import { EntrySheet } from '@/components/logging/entry-sheet'
import { RunSheet } from '@/components/logging/run-sheet'
import { IconButton } from '@/components/ui/button'
import { wallTimeOf } from '@/domain/day'
import { hasTime, puffsIn } from '@/domain/day-log'
import { useFormat } from '@/hooks/use-language'
import { useTagSummary } from '@/hooks/use-tag-summary'
import { useTrackerPart } from '@/hooks/use-tracker'
import { openSheet } from '@/stores/sheet-store'
import { HistoryLine } from './history-line'

export function EntryLine({ row: { day, entry, isLast, isInRun } }: { row: EntryRow }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const summaryOf = useTagSummary()
  return (
    <HistoryLine
      testID="history-entry"
      when={hasTime(entry) ? format.time(wallTimeOf(entry).minute) : t('history.untimed')}
      puffs={entry.count}
      tags={summaryOf([entry])}
      isLast={isLast}
      isIndented={isInRun}
      onPress={() => openSheet(<EntrySheet day={day} entry={entry} />)}
    />
  )
}

export function UntimedLine({ row: { day, entries, isLast } }: { row: UntimedRow }): ReactNode {
  const { t } = useTranslation()
  const summaryOf = useTagSummary()
  const total = useTrackerPart(tracker => tracker.logOn(day).total)
  return (
    <HistoryLine
      testID="history-entry"
      when={t('history.untimed')}
      puffs={puffsIn(entries)}
      tags={summaryOf(entries)}
      isLast={isLast}
      onPress={() => openSheet(<DayTotalSheet day={day} suggested={total} />)}
    />
  )
}

export function RunLine({ row: { day, run, isOpen, isLast }, onToggle }: { row: RunRow, onToggle: () => void }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const summaryOf = useTagSummary()
  const time = format.time(wallTimeOf(run[0]).minute)
  return (
    <HistoryLine
      testID="history-run"
      aria-expanded={isOpen}
      when={time}
      puffs={puffsIn(run)}
      tags={summaryOf(run)}
      isLast={isLast}
      endIcon={isOpen ? ChevronUp : ChevronDown}
      onPress={onToggle}
    >
      <IconButton plain icon={Ellipsis} label={t('run.edit', { time })} onPress={() => openSheet(<RunSheet day={day} run={run} />)} />
    </HistoryLine>
  )
}

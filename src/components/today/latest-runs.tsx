import type { ReactNode } from 'react'
import type { Run } from '@/domain/runs'
import Tag from 'lucide-react-native/icons/tag'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TriggerChoice } from '@/components/triggers/trigger-choice'
import { triggerIcon } from '@/components/triggers/trigger-icon'
import { List, ListRow } from '@/components/ui/list'
import { Sheet } from '@/components/ui/sheet'
import { wallTimeOf } from '@/domain/day'
import { puffsIn } from '@/domain/day-log'
import { latestRuns, triggersIn } from '@/domain/runs'
import { useFormat } from '@/hooks/use-language'
import { useTrackerPart } from '@/hooks/use-tracker'
import { useTriggerName } from '@/hooks/use-trigger-name'
import { closeSheet, openSheet } from '@/stores/sheet-store'
import { tag } from '@/stores/tag-actions'

const RUNS_SHOWN = 5

function RunSheet({ run, title }: { run: Run, title: string }): ReactNode {
  const [day] = useState(useTrackerPart(tracker => tracker.today))
  const [first = null, ...others] = triggersIn(run)
  const choose = (triggerId: string | null): void => {
    tag(day, run, triggerId)
    closeSheet()
  }
  return (
    <Sheet title={title}>
      <TriggerChoice value={others.length === 0 ? first : null} onChange={choose} />
    </Sheet>
  )
}

// Entries are immutable, so a tap draws only the run that it joins.
const RunRow = memo(
  ({ run }: { run: Run }): ReactNode => {
    const { t } = useTranslation()
    const format = useFormat()
    const nameOf = useTriggerName()
    const label = `${format.time(wallTimeOf(run[0]).minute)} · ${t('common.puffs', { count: puffsIn(run) })}`
    const [triggerId, ...others] = triggersIn(run).filter(id => id !== null)
    const tagText = triggerId ? nameOf(triggerId) : t('today.addTag')
    return (
      <ListRow
        testID="run"
        label={label}
        value={others.length > 0 ? t('today.mixedTags') : tagText}
        endIcon={triggerId ? triggerIcon(triggerId) : Tag}
        onPress={() => openSheet(<RunSheet run={run} title={label} />)}
      />
    )
  },
  (before, after) =>
    before.run.length === after.run.length && before.run.every((entry, position) => entry === after.run[position]),
)

export function LatestRuns(): ReactNode {
  const { t } = useTranslation()
  const runs = latestRuns(
    useTrackerPart(tracker => tracker.todayLog.entries),
    RUNS_SHOWN,
  )
  return (
    runs.length > 0 && (
      <List title={t('today.runs')}>
        {runs.map(run => (
          <RunRow key={run[0].id} run={run} />
        ))}
      </List>
    )
  )
}

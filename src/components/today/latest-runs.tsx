import type { ReactNode } from 'react'
import type { Day } from '@/domain/day'
import type { Run } from '@/domain/runs'
import Tag from 'lucide-react-native/icons/tag'
import { memo, useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'
import { RunSheet } from '@/components/logging/run-sheet'
import { List, ListRow } from '@/components/ui/list'
import { wallTimeOf } from '@/domain/day'
import { puffsIn } from '@/domain/day-log'
import { latestRuns } from '@/domain/runs'
import { useFormat } from '@/hooks/use-language'
import { useOfferedTriggers } from '@/hooks/use-offered-triggers'
import { useTagSummary } from '@/hooks/use-tag-summary'
import { useTrackerPart } from '@/hooks/use-tracker'
import { openSheet } from '@/stores/sheet-store'

const RUNS_SHOWN = 5

// Entries are immutable, so a tap draws only the run that it joins.
const RunRow = memo(
  ({ day, run }: { day: Day, run: Run }): ReactNode => {
    const { t } = useTranslation()
    const format = useFormat()
    const summary = useTagSummary()(run)
    const offersTag = useOfferedTriggers().length > 0 && summary === null
    return (
      <ListRow
        testID="run"
        label={`${format.time(wallTimeOf(run[0]).minute)} · ${t('common.puffs', { count: puffsIn(run) })}`}
        value={offersTag ? t('run.tag') : (summary ?? undefined)}
        endIcon={offersTag ? Tag : undefined}
        onPress={() => openSheet(<RunSheet day={day} run={run} />)}
      />
    )
  },
  (before, after) =>
    before.run.length === after.run.length && before.run.every((entry, position) => entry === after.run[position]),
)

export function LatestRuns(): ReactNode {
  const { t } = useTranslation()
  const today = useTrackerPart(tracker => tracker.today)
  // A tap draws the count first.
  const entries = useDeferredValue(useTrackerPart(tracker => tracker.todayLog.entries))
  const runs = latestRuns(entries, RUNS_SHOWN)
  return (
    runs.length > 0 && (
      <List title={t('run.latest')}>
        {runs.map(run => (
          <RunRow key={run[0].id} day={today} run={run} />
        ))}
      </List>
    )
  )
}

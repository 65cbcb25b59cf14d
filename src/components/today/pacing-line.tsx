import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Copy } from '@/components/ui/copy'
import { wallTimeOf } from '@/domain/day'
import { puffsIn } from '@/domain/day-log'
import { lastPuffAt, minutesSince, usualBy } from '@/domain/pacing'
import { useNow } from '@/hooks/use-now'
import { useTrackerPart } from '@/hooks/use-tracker'
import { offsetAt } from '@/lib/clock'

const REFRESH_MS = 20_000
const AS_USUAL_SHARE = 0.05

function sinceText(t: TFunction, minutes: number): string {
  if (minutes === 0)
    return t('today.lastPuffNow')
  return minutes < 60
    ? t('today.lastPuffMinutes', { minutes })
    : t('today.lastPuffHours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 })
}

function comparisonText(t: TFunction, total: number, usual: number): string {
  const puffs = Math.abs(total - usual)
  return puffs <= usual * AS_USUAL_SHARE
    ? t('today.asUsual')
    : t(total < usual ? 'today.fewerThanUsual' : 'today.moreThanUsual', { puffs })
}

export function PacingLine(): ReactNode {
  const { t } = useTranslation()
  const now = useNow(REFRESH_MS)
  const entries = useTrackerPart(tracker => tracker.todayLog.entries)
  const summary = useTrackerPart(tracker => tracker.summary)
  // A day total says that there were puffs, but not when.
  const lastAt = entries.length > 0 ? lastPuffAt(entries) : summary.lastPuffAt
  const { minute } = wallTimeOf({ at: now, offset: offsetAt(now) })
  const idleText = t(entries.length === 0 && summary.tally.daysWithLog > 0 ? 'today.noneYet' : 'today.firstHint')
  const parts = [
    lastAt === null ? idleText : sinceText(t, minutesSince(lastAt, now)),
    ...(lastAt !== null && summary.usualHours ? [comparisonText(t, puffsIn(entries), usualBy(minute, summary.usualHours))] : []),
  ]
  return (
    <Copy testID="pacing-line" type="small" tone="soft" centered maxScale={1.2}>
      {parts.join(' · ')}
    </Copy>
  )
}

import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Copy } from '@/components/ui/copy'
import { wallTimeOf } from '@/domain/day'
import { lastPuffAt, minutesSince, usualBy, usualHours } from '@/domain/pacing'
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
  const { entries, total } = useTrackerPart(tracker => tracker.todayLog)
  const { lastPuffDay } = useTrackerPart(tracker => tracker.progress)
  const planDay = useTrackerPart(tracker => tracker.planDay)
  const profile = useTrackerPart(tracker => tracker.profile)
  const digestOn = useTrackerPart(tracker => tracker.digestOn)
  const hours = usualHours({ planDay, profile, digestOn })
  // A day total says that there were puffs, but not when.
  const lastAt = total > 0 || lastPuffDay === null ? lastPuffAt(entries) : digestOn(lastPuffDay).lastPuffAt
  const { minute } = wallTimeOf({ at: now, offset: offsetAt(now) })
  const idleText = t(total === 0 && lastPuffDay !== null ? 'today.noneYet' : 'today.firstHint')
  const parts = [
    lastAt === null ? idleText : sinceText(t, minutesSince(lastAt, now)),
    ...(lastAt !== null && hours ? [comparisonText(t, total, usualBy(minute, hours, profile.dayEnd.hour))] : []),
  ]
  return (
    <Copy testID="pacing-line" type="small" tone="soft" centered maxScale={1.2}>
      {parts.join(' · ')}
    </Copy>
  )
}

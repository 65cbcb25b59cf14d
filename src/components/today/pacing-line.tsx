import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import type { LastPuff } from '@/domain/pacing'
import type { Tracker } from '@/domain/tracker'
import { useTranslation } from 'react-i18next'
import { NoticePlace } from '@/components/shell/notice-host'
import { Copy } from '@/components/ui/copy'
import { DAY_MS, wallTimeOf } from '@/domain/day'
import { lastPuff, minutesSince, usualBy, usualHours } from '@/domain/pacing'
import { useFormat } from '@/hooks/use-language'
import { useNow } from '@/hooks/use-now'
import { useTrackerPart } from '@/hooks/use-tracker'
import { offsetAt } from '@/lib/clock'

const REFRESH_MS = 20_000
const AS_USUAL_SHARE = 0.05

function sinceText(t: TFunction, minutes: number): string {
  if (minutes === 0)
    return t('today.lastPuffNow')
  if (minutes < 60)
    return t('today.lastPuffMinutes', { minutes })
  const hours = Math.floor(minutes / 60)
  return hours < 24
    ? t('today.lastPuffHours', { hours, minutes: minutes % 60 })
    : t('today.lastPuffDays', { days: Math.floor(hours / 24), hours: hours % 24 })
}

function comparisonText(t: TFunction, total: number, usual: number): string {
  const puffs = Math.abs(total - usual)
  return puffs <= usual * AS_USUAL_SHARE
    ? t('today.asUsual')
    : t(total < usual ? 'today.fewerThanUsual' : 'today.moreThanUsual', { puffs })
}

function useLastPuffText({ today, progress }: Tracker, last: LastPuff | null, now: number): string {
  const { t } = useTranslation()
  const format = useFormat()
  if (!last)
    return t(progress.lastConfirmedDay === null ? 'today.firstHint' : 'today.noneYet')
  if (last.known === 'time')
    return sinceText(t, minutesSince(last.at, now))
  const daysAgo = today - last.day
  if (daysAgo <= 1)
    return t(daysAgo === 0 ? 'today.firstHint' : 'today.noneYet')
  return last.known === 'day' ? t('today.lastLoggedDaysAgo', { count: daysAgo }) : t('today.lastLoggedOn', { date: format.fullDate(last.day) })
}

export function PacingLine(): ReactNode {
  const { t } = useTranslation()
  const now = useNow(REFRESH_MS)
  const tracker = useTrackerPart(whole => whole)
  const { today, todayLog, planDay, profile, digestOn } = tracker
  const hours = usualHours({ planDay, profile, digestOn })
  const last = lastPuff(tracker, now)
  const lastText = useLastPuffText(tracker, last, now)
  const time = wallTimeOf({ at: now, offset: offsetAt(now) })
  // After a clear day, the days with puffs are no longer what is usual.
  const canCompare = hours && last?.known === 'time' && now - last.at < DAY_MS && !todayLog.isLeftOut
  const parts = [
    lastText,
    ...(canCompare ? [comparisonText(t, todayLog.total, usualBy(time, today, hours, profile.dayEnd.hour))] : []),
  ]
  return (
    <>
      <Copy testID="pacing-line" type="small" tone="soft" centered maxScale={1.2}>
        {parts.join(' · ')}
      </Copy>
      <NoticePlace place="pacingLine" />
    </>
  )
}

import type { ReactNode } from 'react'
import type { DayEnd } from '@/domain/day'
import Moon from 'lucide-react-native/icons/moon'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/ui/chip'
import { Copy } from '@/components/ui/copy'
import { FormSheet } from '@/components/ui/form-sheet'
import { Row } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list'
import { dayOf, MINUTE_MS, withEndHour } from '@/domain/day'
import { DAY_END_HOURS } from '@/domain/limits'
import { useFormat } from '@/hooks/use-language'
import { useNow } from '@/hooks/use-now'
import { useTrackerPart } from '@/hooks/use-tracker'
import { offsetAt } from '@/lib/clock'
import { setDayEndHour } from '@/stores/plan-actions'
import { openSheet } from '@/stores/sheet-store'

function useHourName(): (hour: number) => string {
  const { t } = useTranslation()
  const format = useFormat()
  return hour => (hour === 0 ? t('dayEnd.midnight') : format.hour(hour))
}

/** In the small hours, a change also bears on the day that is running. */
function EffectOnToday({ saved, hour }: { saved: DayEnd, hour: number }): ReactNode {
  const { t } = useTranslation()
  const nameOf = useHourName()
  const at = useNow(MINUTE_MS)
  const now = { at, offset: offsetAt(at) }
  const chosen = withEndHour(saved, hour, now)
  if (dayOf(now, chosen) > dayOf(now, saved))
    return <Copy role="status" type="smallLabel">{t('dayEnd.startsNow')}</Copy>
  return chosen.begunDay !== null && <Copy role="status" type="smallLabel">{t('dayEnd.alreadyBegun', { time: nameOf(hour) })}</Copy>
}

function DayEndSheet({ saved }: { saved: DayEnd }): ReactNode {
  const { t } = useTranslation()
  const nameOf = useHourName()
  const [hour, setHour] = useState(saved.hour)
  return (
    <FormSheet title={t('dayEnd.title')} value={hour} onSave={setDayEndHour}>
      <Copy type="small" tone="soft">{t('dayEnd.body')}</Copy>
      <Row wrap role="radiogroup" aria-label={t('dayEnd.title')}>
        {DAY_END_HOURS.map(option => (
          <Chip key={option} testID={`day-end-${option}`} role="radio" label={nameOf(option)} selected={option === hour} onPress={() => setHour(option)} />
        ))}
      </Row>
      <EffectOnToday saved={saved} hour={hour} />
    </FormSheet>
  )
}

export function DayEndRow(): ReactNode {
  const { t } = useTranslation()
  const nameOf = useHourName()
  const dayEnd = useTrackerPart(tracker => tracker.profile.dayEnd)
  return (
    <ListRow
      testID="setting-day-end"
      icon={Moon}
      label={t('dayEnd.title')}
      value={nameOf(dayEnd.hour)}
      onPress={() => openSheet(<DayEndSheet saved={dayEnd} />)}
    />
  )
}

import type { ReactNode } from 'react'
import type { Day } from '@/domain/day'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'
import { Row } from '@/components/ui/layout'
import { Picker } from '@/components/ui/picker'
import { clockText, dayFromIso, minuteFromClockText } from '@/domain/day'

/** The picker needs a date, though it shows none. */
const ANY_DAY: Day = dayFromIso('2027-01-01')

export function ReminderTime({ value, onChange }: { value: string, onChange: (time: string) => void }): ReactNode {
  const { t } = useTranslation()
  return (
    <Card>
      <Row spread wrap>
        <Copy type="label">{t('common.time')}</Copy>
        <Picker
          mode="time"
          label={t('common.time')}
          value={{ day: ANY_DAY, minute: minuteFromClockText(value) }}
          onChange={({ minute }) => onChange(clockText(minute))}
        />
      </Row>
    </Card>
  )
}

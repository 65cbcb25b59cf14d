import type { ReactNode } from 'react'
import type { Day } from '@/domain/day'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FormSheet } from '@/components/ui/form-sheet'
import { Row } from '@/components/ui/layout'
import { Picker } from '@/components/ui/picker'

interface JumpSheetProps {
  shown: Day
  days: { min: Day, max: Day }
  onJump: (day: Day) => void
}

export function JumpSheet({ shown, days, onJump }: JumpSheetProps): ReactNode {
  const { t } = useTranslation()
  const [time, setTime] = useState({ day: shown, minute: 0 })
  return (
    <FormSheet
      title={t('history.jump')}
      value={time.day}
      saveLabel={t('history.go')}
      onSave={day => onJump(Math.max(day, days.min) as Day)}
    >
      <Row>
        <Picker mode="date" label={t('common.date')} value={time} days={days} onChange={setTime} />
      </Row>
    </FormSheet>
  )
}

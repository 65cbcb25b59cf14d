import type { ComponentProps, ReactNode } from 'react'
import type { Checked } from '@/domain/checked'
import type { Day, DayTime } from '@/domain/day'
import type { FieldBinding } from '@/hooks/use-typed-form'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { ScrollView } from 'react-native-gesture-handler'
import { TriggerChoice } from '@/components/triggers/trigger-choice'
import { Chip } from '@/components/ui/chip'
import { Copy } from '@/components/ui/copy'
import { Column, Row } from '@/components/ui/layout'
import { Picker } from '@/components/ui/picker'
import { TextField } from '@/components/ui/text-field'
import { wallTimeDuring } from '@/domain/day'
import { useIntention } from '@/hooks/use-intention'
import { useFormat } from '@/hooks/use-language'
import { useOfferedTriggers } from '@/hooks/use-offered-triggers'
import { useTrackerPart } from '@/hooks/use-tracker'

const QUICK_AMOUNTS = [5, 10, 20, 50, 100]
/** Below this height the chips take one row, so that Save stays in view. */
const SHORT_SCREEN = 700

interface CountFieldProps {
  field: FieldBinding
  count: Checked<number>
  testID: string
}

export function CountField({ field, count, testID }: CountFieldProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Column gap="sm">
      <TextField testID={testID} large label={t('bulk.count')} problem={count.problem} {...field} />
      <Row>
        {QUICK_AMOUNTS.map(amount => (
          <Chip
            key={amount}
            label={String(amount)}
            aria-label={t('common.puffs', { count: amount })}
            selected={amount === count.value}
            onPress={() => field.onChangeText(String(amount))}
            style={{ flex: 1, paddingHorizontal: 0 }}
          />
        ))}
      </Row>
    </Column>
  )
}

interface WhenFieldProps {
  value: DayTime
  days: { min: Day, max: Day }
  isDateOnly?: boolean
  onChange: (value: DayTime) => void
}

export function WhenField({ days, isDateOnly, ...picker }: WhenFieldProps): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { day } = picker.value
  const isNextDate = useTrackerPart(({ profile }) => wallTimeDuring(picker.value, profile.dayEnd).date > day)
  return (
    <Column gap="sm">
      <Copy type="smallLabel" tone="soft">
        {t('bulk.when')}
      </Copy>
      <Row wrap>
        <Picker mode="date" label={t('common.date')} days={days} {...picker} />
        {!isDateOnly && <Picker mode="time" label={t('common.time')} {...picker} />}
      </Row>
      {isNextDate && !isDateOnly && <Copy type="small" tone="soft">{t('bulk.afterMidnight', { day: format.dayAndDate(day) })}</Copy>}
    </Column>
  )
}

export function TriggerField({ label, ...choice }: ComponentProps<typeof TriggerChoice> & { label?: string }): ReactNode {
  const { t } = useTranslation()
  const isShort = useWindowDimensions().height < SHORT_SCREEN
  const [first] = useState(choice.value)
  const intention = useIntention()(choice.value === first ? null : choice.value)
  if (useOfferedTriggers(first).length === 0)
    return null
  const chips = <TriggerChoice {...choice} />
  return (
    <Column gap="sm">
      <Copy type="smallLabel" tone="soft">
        {label ?? t('bulk.trigger')}
      </Copy>
      {isShort
        ? (
            <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
              {chips}
            </ScrollView>
          )
        : (
            chips
          )}
      {intention !== null && <Copy type="small" tone="soft" aria-live="polite">{intention}</Copy>}
    </Column>
  )
}

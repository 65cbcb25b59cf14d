import type { ReactNode } from 'react'
import type { Checked } from '@/domain/checked'
import type { Day, DayTime } from '@/domain/day'
import type { FieldBinding } from '@/hooks/use-typed-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { ScrollView } from 'react-native-gesture-handler'
import { TriggerChoice } from '@/components/triggers/trigger-choice'
import { Chip } from '@/components/ui/chip'
import { Copy } from '@/components/ui/copy'
import { Column, Row } from '@/components/ui/layout'
import { Picker } from '@/components/ui/picker'
import { TextField } from '@/components/ui/text-field'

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
  onChange: (value: DayTime) => void
}

export function WhenField({ days, ...picker }: WhenFieldProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Column gap="sm">
      <Copy type="smallLabel" tone="soft">
        {t('bulk.when')}
      </Copy>
      <Row wrap>
        <Picker mode="date" label={t('common.date')} days={days} {...picker} />
        <Picker mode="time" label={t('common.time')} {...picker} />
      </Row>
    </Column>
  )
}

export function TriggerField(choice: Parameters<typeof TriggerChoice>[0]): ReactNode {
  const { t } = useTranslation()
  const isShort = useWindowDimensions().height < SHORT_SCREEN
  const chips = <TriggerChoice {...choice} />
  return (
    <Column gap="sm">
      <Copy type="smallLabel" tone="soft">
        {t('bulk.trigger')}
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
    </Column>
  )
}

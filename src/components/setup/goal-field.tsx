import type { ReactNode } from 'react'
import type { Checked } from '@/domain/checked'
import type { FieldBinding } from '@/hooks/use-typed-form'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/ui/chip'
import { Row } from '@/components/ui/layout'
import { TextField } from '@/components/ui/text-field'

const SHARES = [
  ['quit', 0],
  ['quarter', 0.25],
  ['half', 0.5],
] as const

export function GoalField({
  field,
  goal,
  baseline,
}: {
  field: FieldBinding
  goal: Checked<number>
  baseline: number
}): ReactNode {
  const { t } = useTranslation()
  const choices = SHARES.map(([name, share]) => ({ name, puffs: Math.floor(baseline * share) })).filter(
    (choice, position, all) => choice.puffs !== all[position - 1]?.puffs,
  )
  return (
    <>
      <TextField
        testID="goal-input"
        large
        label={t('goal.label')}
        hint={t('goal.hint', { max: baseline - 1 })}
        problem={goal.problem}
        {...field}
      />
      <Row wrap>
        {choices.map(({ name, puffs }) => (
          <Chip
            key={name}
            label={t(`goal.${name}`)}
            selected={puffs === goal.value}
            onPress={() => field.onChangeText(String(puffs))}
          />
        ))}
      </Row>
    </>
  )
}

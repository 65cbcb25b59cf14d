import type { ReactNode } from 'react'
import type { Problem } from '@/domain/checked'
import type { FieldBinding } from '@/hooks/use-typed-form'
import { useTranslation } from 'react-i18next'
import { TextField } from '@/components/ui/text-field'
import { Estimator } from './estimator'

interface BaselineFieldProps {
  field: FieldBinding
  problem: Problem | undefined
  onPuffsPerUnit?: (text: string) => void
}

export function BaselineField({ field, problem, onPuffsPerUnit }: BaselineFieldProps): ReactNode {
  const { t } = useTranslation()
  const fill = (puffs: number, puffsPerUnit: number | undefined): void => {
    field.onChangeText(String(puffs))
    if (puffsPerUnit)
      onPuffsPerUnit?.(String(puffsPerUnit))
  }
  return (
    <>
      <TextField
        testID="baseline-input"
        large
        label={t('baseline.label')}
        hint={t('baseline.hint')}
        problem={problem}
        {...field}
      />
      <Estimator onUse={fill} />
    </>
  )
}

import type { ReactNode } from 'react'
import type { Problem } from '@/domain/checked'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { closeSheet } from '@/stores/sheet-store'
import { Button } from './button'
import { ProblemText } from './problem-text'
import { Sheet } from './sheet'

interface FormSheetProps<Value> {
  title: string
  isDirty?: boolean
  /** What the fields say. Undefined while any of them is refused, which disables Save. */
  value: Value | undefined
  /** A problem keeps the sheet open, with everything in it. */
  onSave: (value: Value) => Problem | undefined | void
  saveLabel?: string
  saveTestID?: string
  /** Other actions, below Save. */
  footer?: ReactNode
  children: ReactNode
}

export function FormSheet<Value>({
  title,
  isDirty,
  value,
  onSave,
  saveLabel,
  saveTestID = 'sheet-save',
  footer,
  children,
}: FormSheetProps<Value>): ReactNode {
  const { t } = useTranslation()
  const [refusal, setRefusal] = useState<{ problem: Problem, of: string }>()
  const fields = JSON.stringify(value)

  const save = (): void => {
    const problem = onSave(value!)
    if (problem)
      setRefusal({ problem, of: fields })
    else closeSheet()
  }

  return (
    <Sheet title={title} isDirty={isDirty}>
      {children}
      {refusal && refusal.of === fields && <ProblemText problem={refusal.problem} />}
      <Button testID={saveTestID} label={saveLabel ?? t('common.save')} disabled={value === undefined} onPress={save} />
      {footer}
    </Sheet>
  )
}

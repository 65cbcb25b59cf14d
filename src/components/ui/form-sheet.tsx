import type { ReactNode } from 'react'
import type { FieldFault } from './field-faults'
import type { Problem } from '@/domain/checked'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { closeSheet } from '@/stores/sheet-store'
import { Button } from './button'
import { Copy } from './copy'
import { ReportFaultContext } from './field-faults'
import { ProblemText } from './problem-text'
import { Sheet } from './sheet'

interface FormSheetProps<Value> {
  title: string
  /** For typed text that leaves `value` as it was. Any change to `value` counts by itself. */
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
  const [firstFields] = useState(fields)
  const [faults, setFaults] = useState<FieldFault[]>([])
  const reportFault = useCallback((fault: FieldFault) => {
    setFaults(known => [...known, fault])
    return () => setFaults(known => known.filter(other => other !== fault))
  }, [])
  const fault = faults.find(({ isEmpty }) => !isEmpty) ?? faults[0]
  const obstacle = fault ? t(fault.isEmpty ? 'form.fillIn' : 'form.correct', { field: fault.label }) : t('form.incomplete')

  const save = (): void => {
    const problem = onSave(value!)
    if (problem)
      setRefusal({ problem, of: fields })
    else closeSheet()
  }

  return (
    <Sheet title={title} isDirty={isDirty || fields !== firstFields}>
      <ReportFaultContext value={reportFault}>{children}</ReportFaultContext>
      {value === undefined && <Copy testID="save-obstacle" type="small" tone="soft" centered>{obstacle}</Copy>}
      {refusal && refusal.of === fields && <ProblemText problem={refusal.problem} />}
      <Button testID={saveTestID} label={saveLabel ?? t('common.save')} disabled={value === undefined} accessibilityHint={value === undefined ? obstacle : undefined} onPress={save} />
      {footer}
    </Sheet>
  )
}

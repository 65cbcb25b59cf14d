import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Copy } from '@/components/ui/copy'
import { FormSheet } from '@/components/ui/form-sheet'
import { restartPlanToday } from '@/stores/plan-start-actions'

export function RestartSheet(): ReactNode {
  const { t } = useTranslation()
  const label = t('prompt.clock.action')
  return (
    <FormSheet title={label} saveLabel={label} value onSave={restartPlanToday}>
      <Copy>{t('prompt.clock.confirm')}</Copy>
    </FormSheet>
  )
}

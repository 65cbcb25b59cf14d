import type { ReactNode } from 'react'
import Constants from 'expo-constants'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Copy } from '@/components/ui/copy'

export function MedicalNotice(): ReactNode {
  const { t } = useTranslation()
  return (
    <Card title={t('notice.title')}>
      <Copy type="small" tone="soft">
        {t('notice.body')}
      </Copy>
      <Copy type="caption" tone="soft">
        {t('notice.version', { version: Constants.expoConfig?.version })}
      </Copy>
    </Card>
  )
}

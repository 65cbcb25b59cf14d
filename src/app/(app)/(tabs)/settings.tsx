import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppSettings } from '@/components/settings/app-settings'
import { DataSettings } from '@/components/settings/data-settings'
import { PlanSettings } from '@/components/settings/plan-settings'
import { SupportSettings } from '@/components/settings/support-settings'
import { MedicalNotice } from '@/components/setup/medical-notice'
import { TabPage } from '@/components/shell/tab-page'
import { PromptCard } from '@/components/today/prompt-card'
import { usePrompt } from '@/hooks/use-prompt'

const PROMPTS = ['newBaseline'] as const

export default function Settings(): ReactNode {
  const { t } = useTranslation()
  const prompt = usePrompt(PROMPTS)
  return (
    <TabPage title={t('tab.settings')}>
      <PlanSettings />
      {prompt && <PromptCard prompt={prompt} />}
      <SupportSettings />
      <AppSettings />
      <DataSettings />
      <MedicalNotice />
    </TabPage>
  )
}

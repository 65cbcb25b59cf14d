import type { ReactNode } from 'react'
import Pointer from 'lucide-react-native/icons/pointer'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import { useTranslation } from 'react-i18next'
import { MedicalNotice } from '@/components/setup/medical-notice'
import { Feature } from '@/components/ui/feature'
import { Intro } from '@/components/ui/intro'

/** The notice comes straight after the title, so that it is in view on the smallest phone. */
export function WelcomeStep(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Intro title={t('onboarding.welcome')} />
      <MedicalNotice />
      <Feature icon={Pointer} title={t('onboarding.tapTitle')} body={t('onboarding.tapBody')} />
      <Feature icon={TrendingDown} title={t('onboarding.calmTitle')} body={t('onboarding.calmBody')} />
      <Feature icon={ShieldCheck} title={t('onboarding.privateTitle')} body={t('onboarding.privateBody')} />
    </>
  )
}

import type { ReactNode } from 'react'
import Pointer from 'lucide-react-native/icons/pointer'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { startRestore } from '@/components/backup/start-restore'
import { MedicalNotice } from '@/components/setup/medical-notice'
import { Button } from '@/components/ui/button'
import { Feature } from '@/components/ui/feature'
import { Icon } from '@/components/ui/icon'
import { Intro } from '@/components/ui/intro'
import { Ring } from '@/components/ui/ring'

const TALL_SCREEN = 760

/** On a small phone the picture gives way, so that the notice is in view without scrolling. */
export function WelcomeStep(): ReactNode {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
  return (
    <>
      {height >= TALL_SCREEN && (
        <Ring size={136} share={0.72}>
          <Icon shape={TrendingDown} tone="accent" size={44} />
        </Ring>
      )}
      <Intro title={t('onboarding.welcome')} />
      <MedicalNotice />
      <Button testID="backup-restore" look="quiet" compact label={t('backup.restore')} onPress={startRestore} />
      <Feature icon={Pointer} title={t('onboarding.tapTitle')} body={t('onboarding.tapBody')} />
      <Feature icon={TrendingDown} title={t('onboarding.calmTitle')} body={t('onboarding.calmBody')} />
      <Feature icon={ShieldCheck} title={t('onboarding.privateTitle')} body={t('onboarding.privateBody')} />
    </>
  )
}

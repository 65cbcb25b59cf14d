import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { QuestionStep } from '@/components/onboarding/question-step'
import { WelcomeStep } from '@/components/onboarding/welcome-step'
import { SheetHost } from '@/components/shell/sheet-host'
import { Button } from '@/components/ui/button'
import { Intro } from '@/components/ui/intro'
import { Row } from '@/components/ui/layout'
import { Page } from '@/components/ui/page'
import { StepHeader } from '@/components/ui/step-header'
import { ONBOARDING_STEPS, useOnboarding } from '@/hooks/use-onboarding'

export default function Welcome(): ReactNode {
  const { t } = useTranslation()
  const onboarding = useOnboarding()
  const { position, canGoOn, back, next, skip } = onboarding
  const step = ONBOARDING_STEPS[position]!
  const header = <StepHeader step={position + 1} steps={ONBOARDING_STEPS.length} onBack={back} />

  if (step === 'notice') {
    return (
      <SheetHost>
        <Page header={header} footer={<Button testID="notice-accept" label={t('onboarding.accept')} onPress={next} />}>
          <WelcomeStep />
        </Page>
      </SheetHost>
    )
  }

  const footer = (
    <Row wrap>
      {(step === 'cost' || step === 'reminder') && (
        <Button testID="step-skip" look="secondary" label={t('common.skip')} onPress={skip} style={{ flexGrow: 1 }} />
      )}
      <Button
        testID="step-next"
        label={t(step === 'reminder' ? 'onboarding.remindMe' : 'common.next')}
        disabled={!canGoOn}
        onPress={next}
        style={{ flexGrow: 3 }}
      />
    </Row>
  )
  return (
    <Page key={step} header={header} footer={footer}>
      <Intro title={t(`onboarding.${step}Title`)} body={t(`onboarding.${step}Body`)} />
      <QuestionStep step={step} onboarding={onboarding} />
    </Page>
  )
}

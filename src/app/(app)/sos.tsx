import type { ReactNode } from 'react'
import type { Craving } from '@/domain/craving'
import X from 'lucide-react-native/icons/x'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SosStep } from '@/components/sos/sos-step'
import { Button, IconButton } from '@/components/ui/button'
import { Page } from '@/components/ui/page'
import { StepHeader } from '@/components/ui/step-header'
import { newCraving } from '@/domain/craving'
import { onBack } from '@/lib/host'
import { goBack } from '@/lib/navigation'
import { saveCraving } from '@/stores/craving-actions'
import { useSheet } from '@/stores/sheet-store'

const STEPS = ['rate', 'breathe', 'distract', 'wave', 'act'] as const

export default function Sos(): ReactNode {
  const { t } = useTranslation()
  const [position, setPosition] = useState(0)
  const [craving, setCraving] = useState(() => newCraving(Date.now()))
  const [waveStartedAt, setWaveStartedAt] = useState(0)
  const step = STEPS[position]!

  const saveStart = useEffectEvent(() => saveCraving(craving))
  useEffect(() => saveStart(), [])

  // Back closes an open sheet first, and leaves SOS from its first step.
  const hasSheet = useSheet(state => state.sheet !== null)
  useEffect(() => (position > 0 && !hasSheet ? onBack(() => setPosition(position - 1)) : undefined), [position, hasSheet])

  const record = (changes: Partial<Craving>): void => {
    saveCraving({ ...craving, ...changes })
    setCraving({ ...craving, ...changes })
  }

  const next = (): void => {
    if (STEPS[position + 1] === 'wave' && waveStartedAt === 0)
      setWaveStartedAt(Date.now())
    setPosition(position + 1)
  }

  return (
    <Page
      key={step}
      header={(
        <StepHeader step={position + 1} steps={STEPS.length} onBack={() => setPosition(position - 1)}>
          <IconButton label={t('common.close')} icon={X} onPress={goBack} />
        </StepHeader>
      )}
      footer={step !== 'act' && <Button testID="sos-next" label={t('common.next')} onPress={next} />}
    >
      <SosStep step={step} craving={craving} waveStartedAt={waveStartedAt} record={record} />
    </Page>
  )
}

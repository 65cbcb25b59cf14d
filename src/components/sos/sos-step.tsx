import type { ReactNode } from 'react'
import type { Craving } from '@/domain/craving'
import { useTranslation } from 'react-i18next'
import { Copy } from '@/components/ui/copy'
import { Intro } from '@/components/ui/intro'
import { Ring } from '@/components/ui/ring'
import { URGE_LEVELS } from '@/domain/craving'
import { goBack } from '@/lib/navigation'
import { Breathing } from './breathing'
import { Distraction } from './distraction'
import { SosActions } from './sos-actions'
import { UrgeScale } from './urge-scale'
import { WaveTimer } from './wave-timer'

const RING_SIZE = 168

interface SosStepProps {
  step: 'rate' | 'breathe' | 'distract' | 'wave' | 'act'
  craving: Craving
  waveStartedAt: number
  record: (changes: Partial<Craving>) => void
}

function UrgeRing({ craving: { intensityStart, intensityEnd } }: { craving: Craving }): ReactNode {
  const { t } = useTranslation()
  const level = intensityEnd ?? intensityStart
  return (
    <>
      <Ring size={RING_SIZE} share={(level ?? 0) / URGE_LEVELS.length}>
        <Copy type="display">{level ?? '–'}</Copy>
        <Copy type="caption" tone="soft" maxScale={1.2}>
          {t('sos.urge')}
        </Copy>
      </Ring>
      {intensityStart !== null && intensityEnd !== null && (
        <Copy tone="soft" centered>
          {t('sos.urgeWas', { level: intensityStart })}
        </Copy>
      )}
    </>
  )
}

export function SosStep({ step, craving, waveStartedAt, record }: SosStepProps): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Intro title={t(`sos.${step}Title`)} body={step === 'rate' || step === 'wave' ? t(`sos.${step}Body`) : undefined} />
      {(step === 'rate' || step === 'act') && <UrgeRing craving={craving} />}
      {step === 'rate' && (
        <UrgeScale
          label={t('sos.rateTitle')}
          value={craving.intensityStart}
          onChange={intensityStart => record({ intensityStart })}
        />
      )}
      {step === 'breathe' && <Breathing />}
      {step === 'distract' && <Distraction />}
      {step === 'wave' && (
        <>
          <WaveTimer startedAt={waveStartedAt} size={RING_SIZE} />
          <Copy type="label">{t('sos.rateAgain')}</Copy>
          <UrgeScale
            label={t('sos.rateAgain')}
            value={craving.intensityEnd}
            onChange={intensityEnd => record({ intensityEnd })}
          />
        </>
      )}
      {step === 'act' && <SosActions record={record} onDone={goBack} />}
    </>
  )
}

import type { ReactNode } from 'react'
import type { Craving } from '@/domain/craving'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Copy } from '@/components/ui/copy'
import { Intro } from '@/components/ui/intro'
import { Column } from '@/components/ui/layout'
import { Ring } from '@/components/ui/ring'
import { URGE_LEVELS } from '@/domain/craving'
import { goBack } from '@/lib/navigation'
import { Breathing } from './breathing'
import { Distraction } from './distraction'
import { SosActions } from './sos-actions'
import { UrgeScale } from './urge-scale'
import { WaveTimer } from './wave-timer'

const styles = StyleSheet.create({ stage: { flexGrow: 1, justifyContent: 'center' } })

interface SosStepProps {
  step: 'rate' | 'breathe' | 'distract' | 'wave' | 'act'
  craving: Craving
  waveStartedAt: number
  record: (changes: Partial<Craving>) => void
}

function UrgeRing({ craving: { intensityStart, intensityEnd }, size }: { craving: Craving, size: number }): ReactNode {
  const { t } = useTranslation()
  const level = intensityEnd ?? intensityStart
  return (
    <>
      <Ring size={size} share={(level ?? 0) / URGE_LEVELS.length}>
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

/** The ring takes the room that is left, and the controls sit below it in the page's flow. */
export function SosStep({ step, craving, waveStartedAt, record }: SosStepProps): ReactNode {
  const { t } = useTranslation()
  const size = Math.min(260, Math.max(132, Math.round(useWindowDimensions().height * 0.4 - 100)))
  const stage = {
    rate: <UrgeRing craving={craving} size={size} />,
    breathe: <Breathing size={Math.max(232, size * 1.2)} />,
    distract: <Distraction />,
    wave: <WaveTimer startedAt={waveStartedAt} size={size} />,
    act: <UrgeRing craving={craving} size={size} />,
  }
  return (
    <>
      <Intro title={t(`sos.${step}Title`)} body={step === 'rate' || step === 'wave' ? t(`sos.${step}Body`) : undefined} />
      <Column testID="sos-stage" gap="lg" style={styles.stage}>
        {stage[step]}
      </Column>
      {step === 'rate' && (
        <UrgeScale
          label={t('sos.rateTitle')}
          value={craving.intensityStart}
          onChange={intensityStart => record({ intensityStart })}
        />
      )}
      {step === 'wave' && (
        <>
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

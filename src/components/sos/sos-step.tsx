import type { ReactNode } from 'react'
import type { Craving } from '@/domain/craving'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Copy } from '@/components/ui/copy'
import { Intro } from '@/components/ui/intro'
import { Column } from '@/components/ui/layout'
import { URGE_LEVELS } from '@/domain/craving'
import { goBack } from '@/lib/navigation'
import { Breathing } from './breathing'
import { Distraction } from './distraction'
import { FigureRing } from './figure-ring'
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

function UrgeRing({ craving: { intensityStart, intensityEnd } }: { craving: Craving }): ReactNode {
  const { t } = useTranslation()
  const level = intensityEnd ?? intensityStart
  return (
    <>
      <FigureRing share={(level ?? 0) / URGE_LEVELS.length} figure={String(level ?? '–')} caption={t('sos.urge')} />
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
  const stage = {
    rate: <UrgeRing craving={craving} />,
    breathe: <Breathing />,
    distract: <Distraction />,
    wave: <WaveTimer startedAt={waveStartedAt} />,
    // Nothing can be rated here, so an empty ring would only be a gap.
    act: (craving.intensityEnd ?? craving.intensityStart) !== null && <UrgeRing craving={craving} />,
  }
  return (
    <>
      <Intro title={t(`sos.${step}Title`)} body={step === 'rate' || step === 'wave' ? t(`sos.${step}Body`) : undefined} />
      <Column testID="sos-stage" gap="sm" style={styles.stage}>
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
        <Column gap="sm">
          <Copy type="label">{t('sos.rateAgain')}</Copy>
          <UrgeScale
            label={t('sos.rateAgain')}
            value={craving.intensityEnd}
            onChange={intensityEnd => record({ intensityEnd })}
          />
        </Column>
      )}
      {step === 'act' && <SosActions record={record} onDone={goBack} />}
    </>
  )
}

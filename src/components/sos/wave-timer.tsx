import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Copy } from '@/components/ui/copy'
import { WAVE_MS } from '@/domain/craving'
import { clockText } from '@/domain/day'
import { useNow } from '@/hooks/use-now'
import { FigureRing } from './figure-ring'

export function WaveTimer({ startedAt }: { startedAt: number }): ReactNode {
  const { t } = useTranslation()
  const elapsed = Math.min(WAVE_MS, Math.max(0, useNow(500) - startedAt))
  const secondsLeft = Math.ceil((WAVE_MS - elapsed) / 1000)
  return (
    <>
      <FigureRing testID="wave-time" role="timer" share={elapsed / WAVE_MS} figure={clockText(secondsLeft)} />
      {secondsLeft === 0 && (
        <Copy aria-live="polite" centered>
          {t('sos.waveDone')}
        </Copy>
      )}
    </>
  )
}

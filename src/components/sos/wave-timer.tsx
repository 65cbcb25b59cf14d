import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Copy } from '@/components/ui/copy'
import { Ring } from '@/components/ui/ring'
import { WAVE_MS } from '@/domain/craving'
import { clockText } from '@/domain/day'
import { useNow } from '@/hooks/use-now'

export function WaveTimer({ startedAt, size }: { startedAt: number, size: number }): ReactNode {
  const { t } = useTranslation()
  const elapsed = Math.min(WAVE_MS, Math.max(0, useNow(500) - startedAt))
  const secondsLeft = Math.ceil((WAVE_MS - elapsed) / 1000)
  return (
    <>
      <Ring size={size} share={elapsed / WAVE_MS}>
        <Copy testID="wave-time" role="timer" type="display" maxScale={1}>
          {clockText(secondsLeft)}
        </Copy>
      </Ring>
      {secondsLeft === 0 && (
        <Copy aria-live="polite" centered>
          {t('sos.waveDone')}
        </Copy>
      )}
    </>
  )
}

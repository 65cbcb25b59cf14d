import type { ReactNode } from 'react'
import type { TextProps } from 'react-native'
import { Copy } from '@/components/ui/copy'
import { Ring } from '@/components/ui/ring'
import { RingRoom } from './ring-room'

interface FigureRingProps extends Pick<TextProps, 'role' | 'testID'> {
  share: number
  figure: string
  caption?: string
}

const SMALLEST_RING = 84
const ROOMY_RING = 132

/** As room runs out the caption goes first, then the ring, and the figure stays. */
export function FigureRing({ share, figure, caption, ...text }: FigureRingProps): ReactNode {
  return (
    <RingRoom min={40} max={260}>
      {(size) => {
        const isRoomy = size >= ROOMY_RING
        const label = (
          <Copy type={isRoomy ? 'display' : 'figure'} maxScale={1} {...text}>
            {figure}
          </Copy>
        )
        return size < SMALLEST_RING
          ? label
          : (
              <Ring size={size} share={share}>
                {label}
                {isRoomy && caption && (
                  <Copy type="caption" tone="soft" maxScale={1.2}>
                    {caption}
                  </Copy>
                )}
              </Ring>
            )
      }}
    </RingRoom>
  )
}

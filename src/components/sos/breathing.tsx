import type { ReactNode } from 'react'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated'
import { Copy } from '@/components/ui/copy'
import { Ring } from '@/components/ui/ring'
import { BREATH_CYCLES, breathAt } from '@/domain/craving'
import { useNow } from '@/hooks/use-now'
import { announce } from '@/lib/screen-reader'
import { RingRoom } from './ring-room'

const EXHALED = 0.72

const styles = StyleSheet.create({ lung: { position: 'absolute' } })

export function Breathing(): ReactNode {
  const { t } = useTranslation()
  const [startedAt] = useState(() => Date.now())
  const breath = breathAt(Math.max(0, useNow(250) - startedAt))
  const instruction = breath ? t(`sos.${breath.phase}`) : t('sos.breatheDone')
  const isStill = useReducedMotion()
  const scale = useSharedValue(isStill ? 1 : EXHALED)
  const lung = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  const beginPhase = useEffectEvent(() => {
    announce(instruction)
    if (!isStill) {
      scale.set(
        withTiming(breath?.phase === 'out' ? EXHALED : 1, {
          duration: breath?.remainingMs ?? 1000,
          easing: Easing.inOut(Easing.sin),
        }),
      )
    }
  })
  useEffect(() => beginPhase(), [instruction])

  return (
    <>
      <RingRoom min={216} max={288}>
        {size => (
          <>
            <Animated.View style={[styles.lung, lung]}>
              <Ring size={size} share={1} />
            </Animated.View>
            <View style={{ maxWidth: size * 0.56 }}>
              <Copy type="label" centered maxScale={1.1}>
                {instruction}
              </Copy>
              {breath && (
                <Copy type="display" centered>
                  {Math.ceil(breath.remainingMs / 1000)}
                </Copy>
              )}
            </View>
          </>
        )}
      </RingRoom>
      {breath && (
        <Copy tone="soft" centered>
          {t('sos.cycle', { cycle: breath.cycle, cycles: BREATH_CYCLES })}
        </Copy>
      )}
    </>
  )
}

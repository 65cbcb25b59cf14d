import type { BottomSheetBackdropProps, BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet'
import type { ReactNode, Ref } from 'react'
import type { GestureResponderEvent } from 'react-native'
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useColors } from '@/hooks/use-theme'
import { onBack } from '@/lib/host'
import { closeSheet } from '@/stores/sheet-store'
import { admitPress } from '@/stores/tap-guard'
import { SCRIM } from '@/theme/colors'
import { COLUMN, RADIUS, SPACE } from '@/theme/metrics'
import { IconButton } from './button'
import { Heading } from './copy'
import { FollowFieldContext, useFieldScroll } from './field-scroll'
import { InSheetContext } from './in-sheet'
import { Row } from './layout'
import { SHEET_EXIT, SHEET_FRAME } from './sheet-parts'

interface SheetProps {
  title: string
  /** With a changed field inside, a stray swipe or a tap outside does not close it. */
  isDirty?: boolean
  children: ReactNode
}

const OPEN_ANIMATION = { duration: 220 }
const RETRY_MS = 700

const styles = StyleSheet.create({
  ground: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  scrim: { backgroundColor: SCRIM, pointerEvents: 'none' },
  content: { ...COLUMN, paddingHorizontal: SPACE.lg, gap: SPACE.lg },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.pill, marginVertical: SPACE.sm },
})

// The library's own handle, ground and backdrop announce themselves in English. The Close button does their job.
function Handle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: useColors().mark }]} />
}

function Ground({ style }: Pick<BottomSheetBackdropProps, 'style'>): ReactNode {
  return <View style={[style, styles.ground, { backgroundColor: useColors().card }]} />
}

function Scrim({ animatedIndex }: BottomSheetBackdropProps): ReactNode {
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }))
  return <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]} />
}

/** It depends on no animation, so even a sheet that never rose can be tapped away. */
function Outside({ isDirty }: Pick<SheetProps, 'isDirty'>): ReactNode {
  const press = (event: GestureResponderEvent): void => {
    if (isDirty)
      Keyboard.dismiss()
    else if (admitPress(event))
      closeSheet()
  }
  return <Pressable testID="sheet-outside" aria-hidden accessible={false} tabIndex={-1} onPress={press} style={StyleSheet.absoluteFill} />
}

/** Shown by `openSheet`. */
export function Sheet({ title, isDirty, children }: SheetProps): ReactNode {
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  const { scrollRef, follow, reveal } = useFieldScroll()
  useEffect(() => onBack(closeSheet), [])

  // On a busy phone the library can miss its opening move.
  const sheetRef = useRef<BottomSheet>(null)
  const [hasRisen, setHasRisen] = useState(false)
  useEffect(() => {
    const timer = hasRisen ? undefined : setInterval(() => sheetRef.current?.snapToIndex(0), RETRY_MS)
    return () => clearInterval(timer)
  }, [hasRisen])

  // After a resize the library ignores a move to position 0, so the tallest sheet stops short of it.
  const [maxHeight, setMaxHeight] = useState<number>()

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      exiting={SHEET_EXIT}
      onAccessibilityEscape={closeSheet}
      onLayout={event => setMaxHeight(event.nativeEvent.layout.height - top - SPACE.sm)}
      style={[StyleSheet.absoluteFill, SHEET_FRAME.style]}
    >
      <Outside isDirty={isDirty} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={OPEN_ANIMATION}
        detached={SHEET_FRAME.detached}
        topInset={top}
        maxDynamicContentSize={maxHeight}
        enablePanDownToClose={!isDirty}
        keyboardBlurBehavior="restore"
        onChange={() => setHasRisen(true)}
        onClose={closeSheet}
        handleComponent={Handle}
        backgroundComponent={Ground}
        backdropComponent={Scrim}
      >
        <BottomSheetScrollView
          ref={scrollRef as Ref<BottomSheetScrollViewMethods>}
          onLayout={reveal}
          onContentSizeChange={reveal}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.lg }]}
        >
          <Row spread>
            <Heading>{title}</Heading>
            <IconButton label={t('common.close')} icon={X} onPress={closeSheet} />
          </Row>
          <InSheetContext value>
            <FollowFieldContext value={follow}>{children}</FollowFieldContext>
          </InSheetContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  )
}

import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet'
import type { ReactNode } from 'react'
import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useColors } from '@/hooks/use-theme'
import { onBack } from '@/lib/host'
import { closeSheet } from '@/stores/sheet-store'
import { COLUMN, RADIUS, SPACE } from '@/theme/metrics'
import { IconButton } from './button'
import { Heading } from './copy'
import { InSheetContext } from './in-sheet'
import { Row } from './layout'
import { SHEET_EXIT, SHEET_FRAME } from './sheet-parts'

interface SheetProps {
  title: string
  /** With typed text inside, a stray swipe or a tap outside does not close it. */
  isDirty?: boolean
  children: ReactNode
}

const OPEN_ANIMATION = { duration: 220 }

const styles = StyleSheet.create({
  ground: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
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

function Backdrop({ isDirty, ...props }: BottomSheetBackdropProps & { isDirty?: boolean }): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDirty ? 'none' : 'close'}
      />
    </View>
  )
}

/** Shown by `openSheet`. */
export function Sheet({ title, isDirty, children }: SheetProps): ReactNode {
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  useEffect(() => onBack(closeSheet), [])

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      exiting={SHEET_EXIT}
      onAccessibilityEscape={closeSheet}
      style={[StyleSheet.absoluteFill, SHEET_FRAME.style]}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={OPEN_ANIMATION}
        detached={SHEET_FRAME.detached}
        topInset={top + SPACE.sm}
        enablePanDownToClose={!isDirty}
        keyboardBlurBehavior="restore"
        onClose={closeSheet}
        handleComponent={Handle}
        backgroundComponent={Ground}
        backdropComponent={props => <Backdrop {...props} isDirty={isDirty} />}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.lg }]}
        >
          <Row spread>
            <Heading>{title}</Heading>
            <IconButton label={t('common.close')} icon={X} onPress={closeSheet} />
          </Row>
          <InSheetContext value>{children}</InSheetContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  )
}

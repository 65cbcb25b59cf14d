import type { ReactNode } from 'react'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { use } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useColors } from '@/hooks/use-theme'
import { goBack } from '@/lib/navigation'
import { COLUMN, SPACE } from '@/theme/metrics'
import { IconButton } from './button'
import { Heading } from './copy'
import { FollowFieldContext, useFieldScroll } from './field-scroll'
import { Column, Row } from './layout'
import { NoticeSlotContext } from './notice-slot'

interface PageProps {
  header?: ReactNode
  /** Stays in view, above the keyboard. */
  footer?: ReactNode
  /** The tab bar already keeps the page clear of the home bar. */
  inTab?: boolean
  children: ReactNode
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  roomy: { paddingVertical: SPACE.xs },
  content: { ...COLUMN, flexGrow: 1, padding: SPACE.lg, gap: SPACE.lg },
  bar: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
})

/** A page whose content does its own scrolling. */
export function PageFrame({ header, footer, inTab, children }: PageProps): ReactNode {
  const colors = useColors()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.page, paddingTop: top, paddingBottom: inTab ? 0 : bottom }]}>
      <KeyboardAvoidingView behavior="padding" enabled={!inTab} style={styles.fill}>
        {header && <View style={styles.bar}>{header}</View>}
        {children}
        {use(NoticeSlotContext)}
        {footer && (
          <View style={[styles.footer, { borderColor: colors.border }, !inTab && styles.roomy]}>
            <Column gap="sm" style={styles.bar}>
              {footer}
            </Column>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  )
}

export function Page({ children, ...frame }: PageProps): ReactNode {
  const { scrollRef, follow, reveal } = useFieldScroll()
  return (
    <PageFrame {...frame}>
      <ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} onLayout={reveal} onContentSizeChange={reveal}>
        <FollowFieldContext value={follow}>{children}</FollowFieldContext>
      </ScrollView>
    </PageFrame>
  )
}

export function BackHeader({ title, children }: { title: string, children?: ReactNode }): ReactNode {
  const { t } = useTranslation()
  return (
    <Row gap="md">
      <IconButton label={t('common.back')} icon={ChevronLeft} onPress={goBack} />
      <Heading level={1} type="figure" maxScale={1.2} style={styles.fill}>
        {title}
      </Heading>
      {children}
    </Row>
  )
}

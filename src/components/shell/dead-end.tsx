import type { ComponentProps, ReactNode } from 'react'
import Info from 'lucide-react-native/icons/info'
import { View } from 'react-native'
import { EmptyState } from '@/components/ui/empty-state'
import { useColors } from '@/hooks/use-theme'
import { SPACE } from '@/theme/metrics'

/** Fills the screen when the app cannot go on. */
export function DeadEnd(props: Omit<ComponentProps<typeof EmptyState>, 'icon'>): ReactNode {
  const colors = useColors()
  return (
    <View role="main" style={{ flex: 1, justifyContent: 'center', padding: SPACE.xl, backgroundColor: colors.page }}>
      <EmptyState icon={Info} {...props} />
    </View>
  )
}

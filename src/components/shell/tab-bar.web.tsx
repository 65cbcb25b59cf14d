import type { TabTriggerSlotProps } from 'expo-router/ui'
import type { ReactNode } from 'react'
import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Copy } from '@/components/ui/copy'
import { Icon } from '@/components/ui/icon'
import { useColors } from '@/hooks/use-theme'
import { SPACE } from '@/theme/metrics'
import { TABS } from './tab-list'

const styles = StyleSheet.create({
  fill: { flex: 1, flexShrink: 1 },
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  // A long label widens its tab, and so keeps clear of the screen's edge.
  tab: { flex: 1, minWidth: 'auto', paddingHorizontal: SPACE.sm, height: 57, alignItems: 'center', justifyContent: 'center', gap: 3 },
})

function Tab({ tab, isFocused, ...link }: TabTriggerSlotProps & { tab: (typeof TABS)[number] }): ReactNode {
  const { t } = useTranslation()
  const tone = isFocused ? 'accent' : 'soft'
  return (
    <Pressable {...link} role="tab" aria-selected={isFocused} style={styles.tab}>
      <Icon shape={tab.icon} tone={tone} size={22} />
      <Copy type="caption" tone={tone} maxScale={1}>
        {t(`tab.${tab.name}`)}
      </Copy>
    </Pressable>
  )
}

function Bar({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors()
  const { bottom } = useSafeAreaInsets()
  return (
    <View role="navigation">
      <View role="tablist" style={[styles.bar, { paddingBottom: bottom, backgroundColor: colors.card, borderColor: colors.border }]}>
        {children}
      </View>
    </View>
  )
}

export function TabBar(): ReactNode {
  return (
    <Tabs style={styles.fill}>
      <TabSlot style={styles.fill} />
      <TabList asChild>
        <Bar>
          {TABS.map(tab => <TabTrigger key={tab.name} name={tab.name} href={`/${tab.name}`} asChild><Tab tab={tab} /></TabTrigger>)}
        </Bar>
      </TabList>
    </Tabs>
  )
}

import type { ReactNode } from 'react'
import { BottomTabBar, Tabs } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Copy } from '@/components/ui/copy'
import { Icon } from '@/components/ui/icon'
import { useColors } from '@/hooks/use-theme'
import { TABS } from './tab-list'

export function TabBar(): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const { bottom } = useSafeAreaInsets()
  const tabBarStyle = { height: 58 + bottom, backgroundColor: colors.card, borderTopColor: colors.border }
  return (
    <Tabs
      tabBar={props => (
        <View role="navigation">
          <BottomTabBar {...props} />
        </View>
      )}
      screenOptions={{ headerShown: false, tabBarStyle, tabBarLabelPosition: 'below-icon' }}
    >
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            tabBarIcon: ({ focused }) => <Icon shape={icon} tone={focused ? 'accent' : 'soft'} size={22} />,
            tabBarLabel: ({ focused }) => (
              <Copy
                type="caption"
                tone={focused ? 'accent' : 'soft'}
                maxScale={1}
                style={{ marginHorizontal: -5, maxWidth: 'auto' }}
              >
                {t(`tab.${name}`)}
              </Copy>
            ),
          }}
        />
      ))}
    </Tabs>
  )
}

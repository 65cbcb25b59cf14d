import type { ReactNode } from 'react'
import { NativeTabs } from 'expo-router/unstable-native-tabs'
import { useTranslation } from 'react-i18next'
import { useColors } from '@/hooks/use-theme'
import { TABS } from './tab-list'

export function TabBar(): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <NativeTabs
      backgroundColor={colors.card}
      indicatorColor={colors.fill}
      iconColor={{ default: colors.soft, selected: colors.text }}
      labelStyle={{ default: { color: colors.soft }, selected: { color: colors.text } }}
      labelVisibilityMode="labeled"
      // A bar that shrank on scroll would move the tap target.
      minimizeBehavior="never"
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ name, sf, md }) => (
        <NativeTabs.Trigger key={name} name={name} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Label>{t(`tab.${name}`)}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={sf} md={md} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  )
}

import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { useUnistyles } from 'react-native-unistyles';

import type { TabNavigatorProps } from '@/shared/services/nativeControls';

export function NativeTabNavigator({ tabs }: TabNavigatorProps) {
  const { colors } = useUnistyles().theme;

  return (
    <NativeTabs
      backgroundColor={colors.card}
      disableTransparentOnScrollEdge
      iconColor={{ default: colors.textSecondary, selected: colors.accent }}
      indicatorColor={colors.accentContainer}
      labelStyle={{ default: { color: colors.textSecondary }, selected: { color: colors.accent } }}
      labelVisibilityMode="labeled"
      rippleColor={colors.accentContainer}
      shadowColor={colors.separator}
      tintColor={colors.accent}
    >
      {tabs.map((tab) => (
        <NativeTabs.Trigger
          contentStyle={{ backgroundColor: colors.background }}
          key={tab.name}
          name={tab.name}
        >
          <NativeTabs.Trigger.Label>{tab.label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon md={tab.materialSymbol} sf={tab.sfSymbol} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}

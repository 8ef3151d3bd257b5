import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { Pressable, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { TabDefinition, TabNavigatorProps } from '@/shared/services/nativeControls';

const ICON_PATHS: Record<TabDefinition['materialSymbol'], string> = {
  description: 'M6 3h8l4 4v14H6zM9.5 12h5M9.5 16h5',
  donut_large: 'M12 3.5a8.5 8.5 0 1 0 8.5 8.5M12 8a4 4 0 1 0 4 4M16 4.5A8.5 8.5 0 0 1 19.5 8',
  notifications: 'M4.5 18h15L18 16v-6a6 6 0 0 0-12 0v6zM10.5 21h3',
  tune: 'M4 7h16M4 17h16M15 4v6M9 14v6',
};

function TabBar({ navigation, state, tabs }: BottomTabBarProps & TabNavigatorProps) {
  const { colors } = useUnistyles().theme;

  function selectTab(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({ label, materialSymbol, name }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? colors.accent : colors.textSecondary;
        return (
          <Pressable
            aria-selected={isSelected}
            key={name}
            onPress={() => selectTab(name)}
            role="tab"
            style={styles.tab}
          >
            <Svg aria-hidden fill="none" height={24} viewBox="0 0 24 24" width={24}>
              <Path
                d={ICON_PATHS[materialSymbol]}
                stroke={color}
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={1.8}
              />
            </Svg>
            {/* The labels of the system tab bars do not follow the text size. */}
            <Text allowFontScaling={false} style={styles.label(color)}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

export function TabNavigator({ isLazy = true, tabs }: TabNavigatorProps & { isLazy?: boolean }) {
  const { colors } = useUnistyles().theme;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        lazy: isLazy,
        sceneStyle: { backgroundColor: colors.background },
      }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ label, name }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}

/** Mounts every tab at launch, as the phone's native tabs do. */
export function EagerTabNavigator({ tabs }: TabNavigatorProps) {
  return <TabNavigator isLazy={false} tabs={tabs} />;
}

const styles = StyleSheet.create(({ colors, spacing, typography }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  label: (color: string) => ({ ...typography.caption, fontSize: 12, color }),
}));

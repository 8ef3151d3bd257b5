import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '../../theme/createTheme';
import { Logo } from '../Logo';
import { Text } from '../Text';

const COLLAPSED_SCALE = 0.72;

interface TabHeaderProps {
  title: string;
  trailing: ReactNode;
  isCollapsed: boolean;
}

export function TabHeader({ isCollapsed, title, trailing }: TabHeaderProps) {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isCollapsed ? COLLAPSED_SCALE : 1, { duration: 180 }) }],
  }));

  return (
    <View style={styles.header}>
      <Animated.View
        style={[
          {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.sm,
            transformOrigin: 'left center',
          },
          scaleStyle,
        ]}
      >
        <Logo />
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
      </Animated.View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.sm,
    minHeight: 60,
    paddingVertical: theme.spacing.xs,
    paddingLeft: theme.spacing.xl,
    paddingRight: theme.spacing.lg,
  },
}));

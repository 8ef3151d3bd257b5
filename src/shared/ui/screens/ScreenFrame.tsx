import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

interface ScreenFrameProps {
  header: ReactNode;
  toolbar: ReactNode;
  isScrolled: boolean;
  children: ReactNode;
}

function HeaderSeparator({ isVisible }: { isVisible: boolean }) {
  const { colors } = useUnistyles().theme;
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: 180 }),
  }));
  return <Animated.View style={[{ height: 1, backgroundColor: colors.separator }, opacityStyle]} />;
}

export function ScreenFrame({ children, header, isScrolled, toolbar }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {/* iOS native tabs inset a scroll view only if it is the first descendant, so this comes first. */}
      <View collapsable={false} style={styles.top(insets.top)}>
        {header}
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        <HeaderSeparator isVisible={isScrolled} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  top: (topInset: number) => ({ paddingTop: topInset }),
  toolbar: {
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
  },
}));

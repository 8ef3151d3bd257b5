import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

interface ScreenFrameProps {
  header: ReactNode;
  toolbar: ReactNode;
  isScrolled: boolean;
  children: ReactNode;
}

export function ScreenFrame({ children, header, isScrolled, toolbar }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {/* iOS native tabs inset a scroll view only if it is the first descendant, so this comes first. */}
      <View collapsable={false} style={styles.top(insets.top, isScrolled)}>
        {header}
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  top: (topInset: number, isScrolled: boolean) => ({
    paddingTop: topInset,
    borderBottomWidth: 1,
    borderBottomColor: isScrolled ? theme.colors.separator : theme.colors.background,
  }),
  toolbar: {
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
  },
}));

import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { closeDevMenu, openDevMenu, useDevMenuStore } from './devMenuStore';
import { MenuAction, MenuText } from './MenuControls';

export function DevMenu({ children }: { children: ReactNode }) {
  const isOpen = useDevMenuStore((state) => state.isOpen);

  if (!isOpen) {
    return (
      <Pressable
        aria-label="Open dev menu"
        onPress={openDevMenu}
        role="button"
        style={styles.handle}
        testID="dev-menu-handle"
      />
    );
  }
  return (
    <Modal aria-label="Dev menu" onRequestClose={closeDevMenu}>
      <View style={styles.screen}>
        <View style={styles.header}>
          <MenuText variant="headline">Dev menu</MenuText>
          <MenuAction label="Close" />
        </View>
        <ScrollView contentContainerStyle={styles.sections}>{children}</ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create(({ colors, radii, spacing }, runtime) => ({
  // Narrower than the screen margin, so it covers no control.
  handle: {
    position: 'absolute',
    top: '45%',
    left: 0,
    width: spacing.md,
    height: 56,
    borderTopRightRadius: radii.small,
    borderBottomRightRadius: radii.small,
    backgroundColor: colors.outline,
    opacity: 0.4,
  },
  screen: {
    flex: 1,
    paddingTop: runtime.insets.top,
    paddingBottom: runtime.insets.bottom,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
  sections: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
}));

import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { guardAgainstDoubleTap } from '../DoubleTapGuard';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface SheetProps {
  title: string;
  isVisible: boolean;
  /** Called by the close button, a tap outside the sheet, and Android's back button. */
  onClose: () => void;
  /** Pinned under the title. A sheet with a toolbar keeps its full height while it is filtered. */
  toolbar?: ReactNode;
  /** Pinned above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ isVisible, ...contentProps }: SheetProps) {
  // A modal would cover the screen that a notification or a shortcut opens above this one.
  const isShown = useIsFocused() && isVisible;
  // The cleanup runs when the sheet closes and reveals the screen under it.
  useEffect(() => (isShown ? guardAgainstDoubleTap : undefined), [isShown]);

  return (
    <Modal
      aria-label={contentProps.title}
      visible={isShown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={contentProps.onClose}
    >
      {/* An iOS tab's safe area includes the tab bar, which the modal covers. */}
      <SafeAreaProvider>
        <SheetContent {...contentProps} />
      </SafeAreaProvider>
    </Modal>
  );
}

/** Mounts on each opening, so React Compiler cannot reuse the styles of an earlier theme. */
function SheetContent({
  children,
  footer,
  onClose,
  title,
  toolbar,
}: Omit<SheetProps, 'isVisible'>) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' }}
      >
        <View
          onAccessibilityEscape={onClose}
          style={styles.sheet(insets.top, insets.bottom, toolbar !== undefined)}
        >
          <View style={styles.header}>
            <Text role="heading" variant="section" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              tone="secondary"
              accessibilityLabel="Close"
              onPress={onClose}
            />
          </View>
          {toolbar && <View style={styles.content}>{toolbar}</View>}
          <ScrollView keyboardShouldPersistTaps="handled">
            <View style={styles.content}>{children}</View>
          </ScrollView>
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: theme.colors.scrim,
  },
  sheet: (topInset: number, bottomInset: number, isFullHeight: boolean) => ({
    flexGrow: isFullHeight ? 1 : 0,
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    marginTop: topInset + theme.spacing.xl,
    paddingBottom: bottomInset + theme.spacing.sm,
    borderTopLeftRadius: theme.radii.sheet,
    borderTopRightRadius: theme.radii.sheet,
    backgroundColor: theme.colors.background,
  }),
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: theme.spacing.md,
    paddingLeft: theme.spacing.xl,
    paddingBottom: theme.spacing.sm,
  },
  title: { flex: 1 },
  footer: { paddingTop: theme.spacing.md },
  content: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.md,
  },
}));

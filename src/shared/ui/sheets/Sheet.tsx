import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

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

export function Sheet({ children, footer, isVisible, onClose, title, toolbar }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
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
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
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
  content: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.md,
  },
}));

import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface DialogProps {
  title: string;
  cancelLabel: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  isDestructive?: boolean;
  onCancel: () => void;
  onConfirm: () => void;
  children: ReactNode;
}

export function Dialog({
  cancelLabel,
  children,
  confirmLabel,
  isConfirmDisabled = false,
  isDestructive = false,
  onCancel,
  onConfirm,
  title,
}: DialogProps) {
  return (
    <Modal aria-label={title} onRequestClose={onCancel} transparent>
      <View style={styles.scrim}>
        <View style={styles.card} testID="system-dialog">
          <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
            <Text role="heading" style={styles.title}>
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <Pressable onPress={onCancel} role="button" style={styles.button(false)}>
              <Text style={styles.buttonLabel(false)}>{cancelLabel}</Text>
            </Pressable>
            <Pressable
              disabled={isConfirmDisabled}
              onPress={onConfirm}
              role="button"
              style={styles.button(isConfirmDisabled)}
            >
              <Text style={styles.buttonLabel(isDestructive)}>{confirmLabel}</Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create(({ colors, radii, spacing, typography }) => ({
  scrim: { flex: 1, justifyContent: 'center', padding: spacing.md, backgroundColor: colors.scrim },
  card: { maxHeight: '100%', borderRadius: radii.sheet, backgroundColor: colors.card },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.sm },
  title: { ...typography.section, color: colors.text },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
  button: (isDisabled: boolean) => ({
    maxWidth: '100%',
    padding: spacing.md,
    opacity: isDisabled ? 0.4 : 1,
  }),
  buttonLabel: (isDestructive: boolean) => ({
    ...typography.bodyStrong,
    color: isDestructive ? colors.danger : colors.accent,
  }),
}));

import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DISABLED_OPACITY } from '../touchTarget';

interface RowFrameProps {
  children: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isChecked?: boolean;
  isDisabled?: boolean;
  minHeight?: number;
  accessibilityLabel?: string;
}

/** The padding and pressed state of a row, for content that `ListRow` cannot express. */
export function RowFrame({
  accessibilityLabel,
  children,
  isChecked,
  isDisabled = false,
  minHeight = 56,
  onPress,
  role = 'button',
}: RowFrameProps) {
  if (!onPress) {
    return <View style={styles.row(minHeight)}>{children}</View>;
  }
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row(minHeight),
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (minHeight: number) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  }),
  pressed: { backgroundColor: theme.colors.inset },
  disabled: { opacity: DISABLED_OPACITY },
}));

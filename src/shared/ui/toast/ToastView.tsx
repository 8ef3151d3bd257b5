import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { MAX_BAR_FONT_SCALE, Text } from '../Text';
import { TextButton } from '../TextButton';
import { runToastAction, type Toast, toastStore } from './toastStore';

export function ToastView() {
  const toast = useStore(toastStore, (state) => state.toast);
  return toast && <ToastContent toast={toast} />;
}

/** Mounts with the toast, so React Compiler cannot reuse the styles of an earlier theme. */
function ToastContent({ toast }: { toast: Toast }) {
  return (
    <View role="status" style={styles.toast}>
      <Text
        variant="callout"
        tone="onToast"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {toast.message}
      </Text>
      {toast.action && (
        <TextButton
          label={toast.action.label}
          tone="toastAction"
          onPress={() => runToastAction(toast)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    marginHorizontal: theme.spacing.lg,
    marginBottom: theme.spacing.md,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radii.field,
    backgroundColor: theme.colors.toast,
    boxShadow: theme.floatingShadow,
  },
  message: { flex: 1, paddingHorizontal: theme.spacing.sm, paddingVertical: theme.spacing.md },
}));

import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import {
  ACTION_TOAST_DURATION_MS,
  dismissToast,
  TOAST_DURATION_MS,
  toastStore,
} from './toastStore';
import { ToastView } from './ToastView';

/** Announces and expires toasts, and renders them while no screen has a `ToastOutlet`. */
export function ToastHost() {
  const { outletCount, toast } = useStore(toastStore);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      dismissToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (toast === null || outletCount > 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <ToastView />
    </View>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  container: { position: 'absolute', right: 0, bottom: runtime.insets.bottom, left: 0 },
}));

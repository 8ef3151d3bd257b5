import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** Holds the number of `guardAgainstDoubleTap` calls since touches were last allowed. */
const requestCountStore = createStore(() => 0);

/** Blocks touches briefly, so that a double tap's second tap cannot press what the first revealed. */
export function guardAgainstDoubleTap(): void {
  requestCountStore.setState((requestCount) => requestCount + 1);
}

export function useDoubleTapGuardOnFocus(): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      guardAgainstDoubleTap();
    }
  }, [isFocused]);
}

/** Covers every screen and the tab bar while touches are blocked. */
export function DoubleTapGuard() {
  const requestCount = useStore(requestCountStore);

  useEffect(() => {
    if (requestCount > 0) {
      const timer = setTimeout(() => requestCountStore.setState(0), DOUBLE_TAP_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [requestCount]);

  // A flattened view would receive no touches.
  return requestCount > 0 ? (
    <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}

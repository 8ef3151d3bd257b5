import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;

function TouchBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  // A flattened view would receive no touches.
  return isBlocking ? (
    <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}

/** Covers a screen that has just gained focus, so the second tap of a double tap cannot press it. */
export function DoubleTapGuard() {
  return useIsFocused() ? <TouchBlocker /> : null;
}

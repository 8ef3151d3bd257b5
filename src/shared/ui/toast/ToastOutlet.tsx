import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { registerToastOutlet } from './toastStore';
import { ToastView } from './ToastView';

/**
 * Renders the toast inside the focused screen. That keeps it clear of the screen's tab bar,
 * floating button and footer, and visible when the screen is a native modal.
 */
export function ToastOutlet() {
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? registerToastOutlet() : undefined), [isFocused]);
  return isFocused ? <ToastView /> : null;
}

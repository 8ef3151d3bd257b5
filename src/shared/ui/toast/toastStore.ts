import { createStore } from 'zustand/vanilla';

export const TOAST_DURATION_MS = 4000;

/** The duration of a toast with an action, and therefore the time for which Undo is offered. */
export const ACTION_TOAST_DURATION_MS = 8000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

interface ToastState {
  toast: null | Toast;
  /** The number of focused screens that render the toast themselves. */
  outletCount: number;
}

export const toastStore = createStore<ToastState>(() => ({ toast: null, outletCount: 0 }));

/** Replaces the current toast. */
export function showToast(toast: Toast): void {
  // The copy gives a repeated toast a new identity, which restarts its timer.
  toastStore.setState({ toast: { ...toast } });
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}

/** Dismisses first, so that the action runs once and can show a toast of its own. */
export function runToastAction(toast: Toast): void {
  if (toastStore.getState().toast === toast) {
    dismissToast();
    toast.action?.onPress();
  }
}

/** Returns the unregister function. */
export function registerToastOutlet(): () => void {
  toastStore.setState(({ outletCount }) => ({ outletCount: outletCount + 1 }));
  return () => toastStore.setState(({ outletCount }) => ({ outletCount: outletCount - 1 }));
}

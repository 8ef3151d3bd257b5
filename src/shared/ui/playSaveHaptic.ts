import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSaveHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch((error: unknown) =>
    console.warn('Haptics.notificationAsync failed', error),
  );
}

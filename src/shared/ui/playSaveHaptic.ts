import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { logError } from '../lib/logError';

export function playSaveHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(logError);
}

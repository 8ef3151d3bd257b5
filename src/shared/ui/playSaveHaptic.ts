import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import { logError } from '../lib/logError';

export function playSaveHaptic(): void {
  // On Android, `notificationAsync` ignores the touch feedback setting, and `Confirm` needs Android 11.
  const haptic =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : notificationAsync(NotificationFeedbackType.Success);
  haptic.catch(logError);
}

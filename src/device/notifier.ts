import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier } from '@/shared/services/notifier';

import { getPermissionStatus, getRequestStatus } from './permissionStatus';

const CHANNEL_ID = 'reminders';

async function createChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      description: 'Pace, deadline and renewal reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

export function createDeviceNotifier(): Notifier {
  // The tap that launched the app can arrive both as the last response and as an event.
  let lastTapKey: string | undefined;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async scheduleNotification({ id, fireAtMs, title, body, route }) {
      await createChannel();
      // iOS rejects an instant that passed while earlier notifications were being scheduled.
      if (fireAtMs <= Date.now()) {
        return;
      }
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { route } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAtMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelAllNotifications: () => Notifications.cancelAllScheduledNotificationsAsync(),
    getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists.
      await createChannel();
      return getRequestStatus(await Notifications.requestPermissionsAsync());
    },
    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        const tapKey = `${notification.request.identifier}@${notification.date}`;
        const route = notification.request.content.data?.route;
        if (tapKey !== lastTapKey && typeof route === 'string') {
          lastTapKey = tapKey;
          listener(route);
        }
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}

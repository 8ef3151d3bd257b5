import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalNotification, Notifier } from '@/shared/services/notifier';

import { createEventChannel } from './createEventChannel';
import { createFakePermission, type FakePermission } from './fakePermission';

export interface FakeNotifier extends Notifier {
  permission: FakePermission;
  store: StoreApi<{ notifications: LocalNotification[] }>;
  /** Returns the notifications in the order in which they were scheduled. */
  getScheduledNotifications(): LocalNotification[];
  simulateTap(route: string): void;
}

export function createFakeNotifier(): FakeNotifier {
  const permission = createFakePermission();
  const store: FakeNotifier['store'] = createStore(() => ({
    notifications: [] as LocalNotification[],
  }));
  const taps = createEventChannel<string>();

  return {
    permission,
    store,
    getScheduledNotifications: () => store.getState().notifications,
    simulateTap: taps.emitEvent,
    scheduleNotification: async (notification) =>
      store.setState(({ notifications }) => ({
        notifications: [...notifications.filter(({ id }) => id !== notification.id), notification],
      })),
    cancelAllNotifications: async () => store.setState({ notifications: [] }),
    getPermission: permission.getStatus,
    requestPermission: permission.requestStatus,
    subscribeToTaps: taps.subscribeToEvents,
  };
}

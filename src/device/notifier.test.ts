import { beforeEach, expect, test, vi } from 'vitest';

import { createDeviceNotifier } from './notifier';

const library = vi.hoisted(() => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  scheduleNotificationAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));
vi.mock('expo-notifications', () => library);
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const REMINDER = { id: 'pace-1', title: 'Florida RN', body: '2 h behind', route: '/credentials/1' };

const createTap = (date: number) => ({
  notification: {
    date,
    request: { identifier: REMINDER.id, content: { data: { route: REMINDER.route } } },
  },
});

beforeEach(() => vi.resetAllMocks());

test('a reminder is scheduled at its instant with its route', async () => {
  const fireAtMs = Date.now() + 60_000;

  await createDeviceNotifier().scheduleNotification({ ...REMINDER, fireAtMs });

  expect(library.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    {
      identifier: 'pace-1',
      content: { title: 'Florida RN', body: '2 h behind', data: { route: '/credentials/1' } },
      trigger: { type: 'date', date: fireAtMs, channelId: 'reminders' },
    },
  ]);
});

test('a reminder whose instant has passed is skipped', async () => {
  await createDeviceNotifier().scheduleNotification({ ...REMINDER, fireAtMs: Date.now() - 1 });

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('the permission is %s for the response %j', async (expectedStatus, response) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await createDeviceNotifier().getPermission()).toBe(expectedStatus);
});

test('a refused request is denied, and follows the creation of the channel', async () => {
  library.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await createDeviceNotifier().requestPermission()).toBe('denied');
  expect(library.setNotificationChannelAsync).toHaveBeenCalledBefore(
    library.requestPermissionsAsync,
  );
});

test('the launching tap is reported once, and a later tap is reported too', () => {
  library.getLastNotificationResponse.mockReturnValue(createTap(1000));
  const listener = vi.fn();
  createDeviceNotifier().subscribeToTaps(listener);
  const [emitTap] = library.addNotificationResponseReceivedListener.mock.lastCall!;

  emitTap(createTap(1000));
  expect(listener).toHaveBeenCalledExactlyOnceWith('/credentials/1');
  emitTap(createTap(2000));
  expect(listener).toHaveBeenCalledTimes(2);
});

import type { SharePayload } from 'expo-sharing';
import { EventEmitter } from 'node:events';
import { beforeEach, expect, test, vi } from 'vitest';

import type { LaunchIntent } from '@/shared/services/launchIntentSource';
import { createTemporaryDirectory } from '@dev/node/temporaryDirectory';
import { Directory, File, Paths, setRootDirectory } from '@dev/testing/expoFileSystemStandIn';

import { createDeviceLaunchIntentSource } from './launchIntentSource';

const system = vi.hoisted(() => ({
  platform: { OS: 'ios' },
  routes: [] as string[],
  payloads: [] as SharePayload[],
  getResolvedSharedPayloadsAsync: vi.fn(),
}));
const events = new EventEmitter();

function addListener(eventName: string, listener: () => void) {
  events.on(eventName, listener);
  return { remove: () => events.off(eventName, listener) };
}

const getShareDirectory = () => new Directory(Paths.cache, 'share');

vi.mock('expo-file-system', () => import('@dev/testing/expoFileSystemStandIn'));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('react-native', () => ({
  Platform: system.platform,
  AppState: { addEventListener: addListener },
  Linking: { addEventListener: addListener },
}));
vi.mock('@modules/shortcuts', () => ({
  pendingRouteModule: { takeRoute: () => system.routes.pop() ?? null, addListener },
}));
vi.mock('expo-sharing', () => ({
  getSharedPayloads: () => system.payloads,
  getResolvedSharedPayloadsAsync: system.getResolvedSharedPayloadsAsync,
  clearSharedPayloads() {
    system.payloads = [];
    getShareDirectory().delete();
  },
}));

beforeEach(() => {
  setRootDirectory(createTemporaryDirectory());
  events.removeAllListeners();
  vi.resetAllMocks();
  system.platform.OS = 'ios';
  system.payloads = [];
});

function shareFile(name: string) {
  getShareDirectory().create();
  const file = new File(getShareDirectory(), name);
  file.write(Uint8Array.of(1, 2));
  system.payloads = [{ shareType: 'file', value: file.uri }];
  return file;
}

function recordIntents(source = createDeviceLaunchIntentSource()) {
  const intents: LaunchIntent[] = [];
  const unsubscribe = source.subscribeToIntents((intent) => intents.push(intent));

  /** Intents are handled in order, so a final route shows that all earlier work has finished. */
  async function flushIntents() {
    await vi.waitUntil(() => system.routes.length === 0 && system.payloads.length === 0);
    system.routes.push('/final');
    events.emit('onRouteChange');
    await vi.waitUntil(() => system.routes.length === 0);
    return intents.slice(0, -1);
  }
  return { flushIntents, unsubscribe };
}

const getFiles = (intents: LaunchIntent[]) =>
  intents.flatMap((intent) => (intent.type === 'files' ? intent.files : []));

test('the shortcut that launched the app is delivered once', async () => {
  system.routes.push('/activities/new');
  const { flushIntents } = recordIntents();
  events.emit('change', 'active');

  expect(await flushIntents()).toEqual([{ type: 'route', route: '/activities/new' }]);
});

test('a share is delivered once, as a copy that survives clearing the payloads', async () => {
  const { flushIntents } = recordIntents();
  shareFile('Ethics 2026.pdf');
  events.emit('url');
  events.emit('change', 'active');

  const files = getFiles(await flushIntents());
  expect(files.map((file) => file.name)).toEqual(['Ethics 2026.pdf']);
  expect(await new File(files[0]!.uri).bytes()).toEqual(Uint8Array.of(1, 2));
});

test('a link attached to a shared file is never fetched', async () => {
  shareFile('a.pdf');
  system.payloads.push({ shareType: 'url', value: 'https://provider.example/a.pdf' });

  expect(getFiles(await recordIntents().flushIntents())).toHaveLength(1);
  expect(system.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test('a share that arrives while another is being resolved is delivered too', async () => {
  system.platform.OS = 'android';
  const firstFile = shareFile('first');
  system.getResolvedSharedPayloadsAsync.mockImplementationOnce(async () => {
    system.getResolvedSharedPayloadsAsync.mockResolvedValue([
      { contentUri: shareFile('second').uri, originalName: 'Second.pdf' },
    ]);
    events.emit('url');
    return [{ contentUri: firstFile.uri, originalName: 'First.pdf' }];
  });

  const files = getFiles(await recordIntents().flushIntents());
  expect(files.map((file) => file.name)).toEqual(['First.pdf', 'Second.pdf']);
});

test('files copied after their subscriber left go to the next subscriber', async () => {
  const source = createDeviceLaunchIntentSource();
  shareFile('a.pdf');
  recordIntents(source).unsubscribe();
  await vi.waitUntil(() => system.payloads.length === 0);

  expect(getFiles(await recordIntents(source).flushIntents())).toMatchObject([{ name: 'a.pdf' }]);
});

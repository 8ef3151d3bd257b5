import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { getSettings, updateSettings } from '@/entities/settings/service';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { dismissToast, toastStore } from '@/shared/ui/toast/toastStore';
import {
  createDevicePair,
  getActivityTitles,
  relaunchRuntime,
  syncInOrder,
} from '@dev/testing/syncHelpers';
import { addActivity, createTestRuntime } from '@dev/testing/testRuntime';

import { disableSync, enableSync, eraseRemoteData } from './syncActions';
import { DOWNLOAD_POLL_INTERVAL_MS, runSync, startSync, SYNC_DELAY_MS } from './syncScheduler';

beforeEach(dismissToast);
afterEach(() => vi.useRealTimers());

const EMPTY_CONTENTS = { snapshotIds: [], certificateHashes: [] };

const startScheduler = (runtime: Runtime) => onTestFinished(startSync(runtime));
const waitForState = (runtime: Runtime, syncState: string) =>
  vi.waitFor(() => expect(getSettings(runtime).syncState).toBe(syncState), { timeout: 20_000 });

const waitForTitles = (runtime: Runtime, titles: string[]) =>
  vi.waitFor(() => expect(getActivityTitles(runtime)).toEqual(titles), { timeout: 20_000 });

test('sync is off by default and then writes nothing', async () => {
  const runtime = await createTestRuntime();
  addActivity(runtime);

  await runSync(runtime);

  expect(getSettings(runtime).syncState).toBe('off');
  expect(await runtime.services.syncStore.listContents()).toEqual(EMPTY_CONTENTS);
});

test('cancelling the directory picker leaves sync off', async () => {
  const runtime = await createTestRuntime();
  vi.spyOn(runtime.services.syncStore, 'requestAccess').mockResolvedValue(false);

  await enableSync(runtime);

  expect(getSettings(runtime).syncOn).toBe(false);
});

test('a change is pending at once and then syncs by itself', async () => {
  const { first, second } = await createDevicePair();
  await runSync(first);
  startScheduler(first);

  addActivity(first, { title: 'x' });

  expect(getSettings(first).syncState).toBe('pending');
  await waitForState(first, 'upToDate');
  await runSync(second);
  expect(getActivityTitles(second)).toEqual(['x']);
});

test('a change made during a sync leaves the state pending', async () => {
  const { first } = await createDevicePair();
  vi.spyOn(first.services.syncStore, 'pushSnapshot').mockImplementation(
    async () => void addActivity(first),
  );

  await runSync(first);

  expect(getSettings(first).syncState).toBe('pending');
});

test('sync runs at launch and on foreground', async () => {
  const { first, second } = await createDevicePair();
  addActivity(first, { title: 'x' });
  await runSync(first);

  startScheduler(second);
  await waitForTitles(second, ['x']);

  addActivity(first, { title: 'y' });
  await runSync(first);
  second.notifyForeground();
  await waitForTitles(second, ['x', 'y']);
});

test('a snapshot that is still downloading is pulled again after the poll interval', async () => {
  const { first, second } = await createDevicePair();
  addActivity(first, { title: 'x' });
  await runSync(first);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  await disableSync(second);
  startScheduler(second);
  vi.spyOn(second.services.syncStore, 'pullSnapshots').mockResolvedValueOnce([]);
  await enableSync(second);
  await vi.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  expect(getSettings(second).syncProblem).toBe('downloading');

  await vi.advanceTimersByTimeAsync(DOWNLOAD_POLL_INTERVAL_MS);

  await waitForTitles(second, ['x']);
});

test('an outage is pending across a restart and shows one toast', async () => {
  const { first } = await createDevicePair();
  first.services.networkMonitor.setOnline(false);
  await runSync(first);
  expect(toastStore.getState().toast?.message).toMatch(/offline/);
  dismissToast();

  const relaunchedRuntime = await relaunchRuntime(first.services);
  expect(getSettings(relaunchedRuntime).syncState).toBe('pending');
  await runSync(relaunchedRuntime);

  expect(toastStore.getState().toast).toBeNull();
});

test('a sync that a kill interrupted is pending at the next launch', async () => {
  const { first } = await createDevicePair();
  await updateSettings(first, { syncState: 'syncing' });

  const relaunchedRuntime = await relaunchRuntime(first.services);
  startScheduler(relaunchedRuntime);

  expect(getSettings(relaunchedRuntime).syncState).toBe('pending');
});

test('a refusal is an error and leaves local records untouched', async () => {
  const { first, second } = await createDevicePair();
  addActivity(first, { title: 'remote' });
  addActivity(second, { title: 'local' });
  second.services.syncStore.setRefusing(true);

  await syncInOrder(first, second);

  expect(getSettings(second)).toMatchObject({ syncState: 'error', syncProblem: 'refused' });
  expect(getActivityTitles(second)).toEqual(['local']);
});

test('turning sync off during a pull stops the run before it merges', async () => {
  const { first, second } = await createDevicePair();
  addActivity(first);
  await runSync(first);
  const { syncStore } = second.services;
  const { pullSnapshots } = syncStore;
  syncStore.pullSnapshots = (ids) => {
    void disableSync(second);
    return pullSnapshots(ids);
  };

  await runSync(second);

  expect(getSettings(second).syncState).toBe('off');
  expect(getActivityTitles(second)).toEqual([]);
});

test('erasing the remote data turns sync off and keeps local records', async () => {
  const { first } = await createDevicePair();
  addActivity(first, { title: 'x' });
  await runSync(first);

  await eraseRemoteData(first);

  expect(await first.services.syncStore.listContents()).toEqual(EMPTY_CONTENTS);
  expect(getSettings(first).syncOn).toBe(false);
  expect(getActivityTitles(first)).toEqual(['x']);
});

test('erasing the remote data while offline rejects and leaves sync on', async () => {
  const { first } = await createDevicePair();
  first.services.networkMonitor.setOnline(false);

  await expect(eraseRemoteData(first)).rejects.toMatchObject({ reason: 'unreachable' });
  expect(getSettings(first).syncOn).toBe(true);
});

import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { deleteCredential } from '@/entities/credential/service';
import { updateSettings } from '@/entities/settings/service';
import { REFRESH_DELAY_MS } from '@/shared/runtime/startRefreshTask';
import { texasCredential } from '@dev/testing/factories';
import { addCredential, createTestRuntime } from '@dev/testing/testRuntime';

import { startWidgets } from './widgetScheduler';

afterEach(() => vi.useRealTimers());

async function startWithCredential() {
  const runtime = await createTestRuntime();
  const credentialId = addCredential(runtime, texasCredential);
  const getFirstEntry = () => runtime.services.widgetPublisher.getTimeline()[0];
  vi.useFakeTimers();
  onTestFinished(startWidgets(runtime));
  await vi.advanceTimersByTimeAsync(REFRESH_DELAY_MS);

  expect(getFirstEntry()).toMatchObject({ accent: 'teal' });
  return { credentialId, getFirstEntry, runtime };
}

test('deleting the last credential empties the timeline', async () => {
  const { credentialId, getFirstEntry, runtime } = await startWithCredential();

  runtime.store.write((transaction) => deleteCredential(transaction, credentialId));
  await vi.advanceTimersByTimeAsync(REFRESH_DELAY_MS);

  expect(getFirstEntry()).toBeUndefined();
});

test('an accent change publishes the timeline again', async () => {
  const { getFirstEntry, runtime } = await startWithCredential();

  await updateSettings(runtime, { accent: 'plum' });
  await vi.advanceTimersByTimeAsync(REFRESH_DELAY_MS);

  expect(getFirstEntry()).toMatchObject({ accent: 'plum' });
});

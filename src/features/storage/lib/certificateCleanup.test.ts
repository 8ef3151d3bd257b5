import { describe, expect, it } from 'vitest';

import { deleteActivity } from '@/entities/activity/service';
import { CERTIFICATE_RETENTION_MS } from '@/entities/certificate/service';
import { addActivityWithCertificate } from '@dev/testing/addCertificate';
import { createTestRuntime } from '@dev/testing/testRuntime';

import { deleteUnusedCertificates } from './certificateCleanup';

async function cleanUpAfter(runtime, elapsedMs) {
  const { clock, fileStore } = runtime.services;
  clock.setTimeMs(clock.getTimeMs() + elapsedMs);
  await deleteUnusedCertificates(runtime);
  return fileStore.documents.listFiles('certificates');
}

async function addAndDeleteActivity(runtime, content) {
  const { activityId, certificate } = await addActivityWithCertificate(runtime, content);
  runtime.store.write((transaction) => deleteActivity(transaction, activityId));
  return certificate;
}

describe('deleteUnusedCertificates', () => {
  it('keeps two different files that have the same name', async () => {
    const runtime = await createTestRuntime();
    await addActivityWithCertificate(runtime, 'first');
    await addActivityWithCertificate(runtime, 'second');

    expect(await cleanUpAfter(runtime, CERTIFICATE_RETENTION_MS)).toHaveLength(2);
  });

  it('keeps the file of a deleted activity while Undo is possible', async () => {
    const runtime = await createTestRuntime();
    const { localPath } = await addAndDeleteActivity(runtime, 'bytes');

    expect(await cleanUpAfter(runtime, CERTIFICATE_RETENTION_MS - 1)).toEqual([localPath]);
  });

  it('deletes the file of a deleted activity after Undo has expired', async () => {
    const runtime = await createTestRuntime();
    await addAndDeleteActivity(runtime, 'bytes');

    expect(await cleanUpAfter(runtime, CERTIFICATE_RETENTION_MS)).toEqual([]);
  });

  it('deletes the thumbnail with its certificate', async () => {
    const runtime = await createTestRuntime();
    const { cache } = runtime.services.fileStore;
    const { sha256 } = await addAndDeleteActivity(runtime, 'bytes');
    await cache.writeFile(`thumbnails/${sha256}.jpg`, new Uint8Array(1));

    await cleanUpAfter(runtime, CERTIFICATE_RETENTION_MS);

    expect(await cache.listFiles('thumbnails')).toEqual([]);
  });

  it('keeps a file that another activity still uses', async () => {
    const runtime = await createTestRuntime();
    await addActivityWithCertificate(runtime, 'transcript');
    const { localPath } = await addAndDeleteActivity(runtime, 'transcript');

    expect(await cleanUpAfter(runtime, CERTIFICATE_RETENTION_MS)).toEqual([localPath]);
  });

  it('deletes a file whose row was never committed', async () => {
    const runtime = await createTestRuntime();
    await runtime.services.fileStore.documents.writeFile(
      'certificates/orphan.pdf',
      new Uint8Array(1),
    );

    expect(await cleanUpAfter(runtime, 0)).toEqual([]);
  });
});

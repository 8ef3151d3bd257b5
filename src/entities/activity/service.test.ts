import { describe, expect, it } from 'vitest';

import { addActivityWithCertificate } from '@dev/testing/addCertificate';
import { createActivityDraft, createLinks } from '@dev/testing/factories';
import {
  addActivity,
  addCredential,
  addSampleActivities,
  createTestRuntime,
} from '@dev/testing/testRuntime';

import { FreeLimitError } from '../entitlement/service';
import { insertActivities } from './lib/insertActivities';
import { countActivities, selectActivity } from './lib/queries';
import { deleteActivity, restoreActivity, updateActivity } from './service';

function insertDrafts({ store }, count) {
  const drafts = Array.from({ length: count }, (_, index) => ({
    ...createActivityDraft(),
    id: `activity-${index}`,
  }));
  store.write((transaction) => insertActivities(transaction, drafts));
}

describe('free limit', () => {
  it('refuses the 21st activity', async () => {
    const runtime = await createTestRuntime();
    insertDrafts(runtime, 20);

    expect(() => addActivity(runtime)).toThrow(FreeLimitError);
  });

  it('inserts none of a batch that does not fit', async () => {
    const runtime = await createTestRuntime();

    expect(() => insertDrafts(runtime, 21)).toThrow(FreeLimitError);
    expect(countActivities(runtime.store.database)).toBe(0);
  });
});

describe('createActivity', () => {
  it('gives the first activity of a certificate the same id on every device', async () => {
    const first = await addActivityWithCertificate(await createTestRuntime(), 'same bytes');
    const second = await addActivityWithCertificate(await createTestRuntime(), 'same bytes');

    expect(second.activityId).toBe(first.activityId);
  });

  it('lets one certificate back several activities', async () => {
    const runtime = await createTestRuntime();

    await addActivityWithCertificate(runtime, 'transcript');
    await addActivityWithCertificate(runtime, 'transcript');

    expect(countActivities(runtime.store.database)).toBe(2);
  });

  it('does not inherit links from a deleted activity of the same certificate', async () => {
    const runtime = await createTestRuntime();
    const { activityId } = await addActivityWithCertificate(runtime, 'bytes', {
      links: createLinks(addCredential(runtime)),
    });
    runtime.store.write((transaction) => deleteActivity(transaction, activityId));

    await addActivityWithCertificate(runtime, 'bytes');

    expect(selectActivity(runtime.store.database, activityId).links).toEqual([]);
  });
});

describe('updateActivity', () => {
  it('replaces the links', async () => {
    const runtime = await createTestRuntime();
    const { texasId, activityIds } = addSampleActivities(runtime);
    const links = [{ credentialId: texasId, hours: 2.5 }];

    runtime.store.write((transaction) => updateActivity(transaction, activityIds[0], { links }));

    expect(selectActivity(runtime.store.database, activityIds[0]).links).toEqual(links);
  });
});

describe('deleteActivity', () => {
  it('is undone with its certificate and links', async () => {
    const runtime = await createTestRuntime();
    const links = createLinks(addCredential(runtime));
    const { activityId, certificate } = await addActivityWithCertificate(runtime, 'bytes', {
      links,
    });
    const deletedActivity = runtime.store.write((transaction) =>
      deleteActivity(transaction, activityId),
    );

    runtime.store.write((transaction) => restoreActivity(transaction, deletedActivity));

    expect(selectActivity(runtime.store.database, activityId)).toMatchObject({
      certificateId: certificate.id,
      links,
    });
  });
});

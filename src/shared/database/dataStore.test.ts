import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { saveLink } from '@/entities/activity/service';
import { countCredentials } from '@/entities/credential/lib/queries';
import { createCredential } from '@/entities/credential/service';
import { updateReminderSetting } from '@/entities/reminderSetting/service';
import { createCredentialDraft } from '@dev/testing/factories';
import { addCredential, createTestRuntime, grantPro } from '@dev/testing/testRuntime';

import { createRuntime } from '../runtime/createRuntime';

describe('DataStore.write', () => {
  it('rolls back and keeps the revision when the callback throws', async () => {
    const { store } = await createTestRuntime();

    const writeAndThrow = (transaction) => {
      createCredential(transaction, createCredentialDraft());
      throw new Error('simulated failure');
    };

    expect(() => store.write(writeAndThrow)).toThrow('simulated failure');
    expect(countCredentials(store.database)).toBe(0);
    expect(store.revisions.getState()).toEqual({
      revision: 0,
      recordRevision: 0,
      totalsRevision: 0,
    });
  });

  it('increments recordRevision only for a synced table', async () => {
    const runtime = await createTestRuntime();

    grantPro(runtime);
    addCredential(runtime);

    expect(runtime.store.revisions.getState()).toEqual({
      revision: 2,
      recordRevision: 1,
      totalsRevision: 1,
    });
  });

  it('versions a row after the greatest updatedAt seen, when the clock is behind it', async () => {
    const { store } = await createTestRuntime();
    store.write((transaction) => transaction.observeUpdatedAt(Date.UTC(2030, 0, 1)));

    const { updatedAt } = store.write((transaction) => transaction.getRowVersion());

    expect(updatedAt).toBe(Date.UTC(2030, 0, 1) + 1);
  });

  it('does not increment totalsRevision for a reminder setting', async () => {
    const runtime = await createTestRuntime();
    const credentialId = addCredential(runtime);

    runtime.store.write((transaction) =>
      updateReminderSetting(transaction, credentialId, { paceOn: false }),
    );

    expect(runtime.store.revisions.getState()).toMatchObject({
      recordRevision: 2,
      totalsRevision: 1,
    });
  });

  it('enforces foreign keys', async () => {
    const { store } = await createTestRuntime();
    const danglingLink = { activityId: 'missing', credentialId: 'missing', hours: null };

    expect(() => store.write((transaction) => saveLink(transaction, danglingLink))).toThrow(
      expect.objectContaining({
        cause: expect.objectContaining({ message: 'FOREIGN KEY constraint failed' }),
      }),
    );
  });
});

describe('migrations', () => {
  it('keep the records when they run again', async () => {
    const runtime = await createTestRuntime();
    addCredential(runtime);

    const relaunchedRuntime = await createRuntime(runtime.services);

    expect(countCredentials(relaunchedRuntime.store.database)).toBe(1);
  });

  it('keep the records when they fail', async () => {
    const runtime = await createTestRuntime();
    addCredential(runtime);
    runtime.store.database.run(sql`DELETE FROM __drizzle_migrations`);

    await expect(createRuntime(runtime.services)).rejects.toThrow();

    expect(countCredentials(runtime.store.database)).toBe(1);
  });
});

import { describe, expect, it } from 'vitest';

import { floridaCredential } from '@dev/testing/factories';
import {
  addCredential,
  addSampleActivities,
  createTestRuntime,
  grantPro,
} from '@dev/testing/testRuntime';

import { selectActivity } from '../activity/lib/queries';
import { FreeLimitError, saveEntitlement } from '../entitlement/service';
import { getNextCycleDates } from './lib/cycleDates';
import { countCredentials, selectCredential } from './lib/queries';
import {
  deleteCredential,
  deleteCycle,
  recordVerification,
  renewCredential,
  restoreCredential,
  updateCredential,
} from './service';

const nextFloridaRules = { ...floridaCredential, ...getNextCycleDates(floridaCredential) };

async function createSampleRuntime() {
  const runtime = await createTestRuntime();
  return { runtime, ...runtime.store, ...addSampleActivities(runtime) };
}

describe('createCredential', () => {
  it('refuses a third credential on the free tier', async () => {
    const { runtime } = await createSampleRuntime();
    expect(() => addCredential(runtime)).toThrow(FreeLimitError);
  });

  it('does not count a deleted credential toward the limit', async () => {
    const { runtime, write, database, texasId } = await createSampleRuntime();
    write((transaction) => deleteCredential(transaction, texasId));

    addCredential(runtime);

    expect(countCredentials(database)).toBe(2);
  });
});

describe('after a downgrade', () => {
  async function createDowngradedRuntime() {
    const sample = await createSampleRuntime();
    grantPro(sample.runtime);
    addCredential(sample.runtime);
    sample.write((transaction) => saveEntitlement(transaction, null));
    return sample;
  }

  it('blocks adding over the limit', async () => {
    const { runtime } = await createDowngradedRuntime();
    expect(() => addCredential(runtime)).toThrow(FreeLimitError);
  });

  it('allows editing and renewing', async () => {
    const { write, database, floridaId } = await createDowngradedRuntime();

    write((transaction) =>
      updateCredential(transaction, floridaId, { ...floridaCredential, name: 'Renamed' }),
    );
    write((transaction) => renewCredential(transaction, floridaId, nextFloridaRules));

    expect(selectCredential(database, floridaId)).toMatchObject({
      name: 'Renamed',
      cycleEnd: '2029-04-30',
    });
  });
});

describe('updateCredential', () => {
  it.each([
    [{ licenseNumber: 'RN1' }, null],
    [{ name: 'Renamed' }, 'active'],
  ])('after %o leaves the registry result %s', async (changes, expectedResult) => {
    const { write, database, floridaId } = await createSampleRuntime();
    write((transaction) => recordVerification(transaction, floridaId, 'active'));

    write((transaction) =>
      updateCredential(transaction, floridaId, { ...floridaCredential, ...changes }),
    );

    expect(selectCredential(database, floridaId).verifyResult).toBe(expectedResult);
  });

  it('leaves the rules of a past cycle unchanged', async () => {
    const { write, database, floridaId } = await createSampleRuntime();
    write((transaction) => renewCredential(transaction, floridaId, nextFloridaRules));

    write((transaction) =>
      updateCredential(transaction, floridaId, { ...nextFloridaRules, requiredHours: 26 }),
    );

    expect(
      selectCredential(database, floridaId).cycles.map(({ requiredHours }) => requiredHours),
    ).toEqual([24, 26]);
  });
});

describe('renewCredential', () => {
  it('is undone by deleting the new cycle', async () => {
    const { write, database, floridaId } = await createSampleRuntime();
    const cycleIndex = write((transaction) =>
      renewCredential(transaction, floridaId, nextFloridaRules),
    );

    write((transaction) => deleteCycle(transaction, floridaId, cycleIndex));

    expect(selectCredential(database, floridaId).cycleEnd).toBe('2027-04-30');
  });

  it('refuses a cycle that overlaps the old one', async () => {
    const { write, floridaId } = await createSampleRuntime();
    const overlappingRules = { ...nextFloridaRules, cycleStart: '2027-04-30' };

    expect(() =>
      write((transaction) => renewCredential(transaction, floridaId, overlappingRules)),
    ).toThrow('cycleStart (2027-04-30)');
  });
});

describe('deleteCredential', () => {
  it('keeps activities and removes only their link to it', async () => {
    const { write, database, floridaId, texasId, activityIds } = await createSampleRuntime();

    write((transaction) => deleteCredential(transaction, floridaId));

    expect(selectActivity(database, activityIds[0]).links).toEqual([
      { credentialId: texasId, hours: null },
    ]);
  });

  it('is undone with its links', async () => {
    const { write, database, floridaId, activityIds } = await createSampleRuntime();
    write((transaction) => deleteCredential(transaction, floridaId));

    write((transaction) => restoreCredential(transaction, floridaId));

    expect(selectActivity(database, activityIds[0]).links).toHaveLength(2);
  });
});

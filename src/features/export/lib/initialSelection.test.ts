import { expect, it } from 'vitest';

import { saveCycle, setArchived } from '@/entities/credential/service';
import { loadCredentialTotals } from '@/entities/progress/service';
import { floridaCredential, texasCredential } from '@dev/testing/factories';
import { addCredential, createTestRuntime } from '@dev/testing/testRuntime';

import { type ExportRouteParams, getInitialSelection } from './initialSelection';

async function createFixture() {
  const runtime = await createTestRuntime();
  const floridaId = addCredential(runtime, floridaCredential);
  const archivedId = addCredential(runtime, texasCredential);
  runtime.store.write((transaction) => {
    setArchived(transaction, archivedId, true);
    for (const [cycleIndex, cycleStart, cycleEnd] of [
      [-1, '2023-05-01', '2025-04-30'],
      [-2, '2021-05-01', '2023-04-30'],
    ] as const) {
      saveCycle(transaction, floridaId, { ...floridaCredential, cycleIndex, cycleStart, cycleEnd });
    }
  });
  const getSelection = (params: ExportRouteParams) =>
    getInitialSelection(loadCredentialTotals(runtime), params, '2027-01-10');
  return { archivedId, floridaId, getSelection };
}

it.each([{}, { credentialId: 'deleted' }])(
  'selects the active credentials for %j',
  async (params) => {
    const { floridaId, getSelection } = await createFixture();

    expect(getSelection(params)).toEqual({
      credentialIds: [floridaId],
      period: { kind: 'currentCycle' },
    });
  },
);

it('selects an archived credential that the route names', async () => {
  const { archivedId, getSelection } = await createFixture();

  expect(getSelection({ credentialId: archivedId }).credentialIds).toEqual([archivedId]);
});

it.each([
  ['0', { kind: 'currentCycle' }],
  ['-1', { kind: 'previousCycle' }],
  ['-2', { kind: 'dateRange', startDate: '2021-05-01', endDate: '2023-04-30' }],
  ['seven', { kind: 'currentCycle' }],
])('selects the period for cycleIndex %s', async (cycleIndex, expectedPeriod) => {
  const { floridaId, getSelection } = await createFixture();

  expect(getSelection({ credentialId: floridaId, cycleIndex }).period).toEqual(expectedPeriod);
});

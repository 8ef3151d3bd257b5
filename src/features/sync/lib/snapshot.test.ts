import { getTableColumns } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';

import { activityCredentialTable, activityTable } from '@/entities/activity/model';
import { credentialCycleTable, credentialTable } from '@/entities/credential/model';
import { reminderSettingTable } from '@/entities/reminderSetting/model';
import { nodeCryptography } from '@dev/node/nodeCryptography';
import { createLinks, floridaCredential } from '@dev/testing/factories';
import { addActivityWithFile } from '@dev/testing/syncHelpers';
import { addCredential, createTestRuntime } from '@dev/testing/testRuntime';

import { type RecordSet, ROW_SCHEMAS, type TableName } from './recordSet';
import { mergeRecordSets, selectRecordSet } from './recordStorage';
import { decodeSnapshot, encodeSnapshot } from './snapshot';

let records: RecordSet;

beforeAll(async () => {
  const runtime = await createTestRuntime();
  await addActivityWithFile(runtime, 'file', {
    title: `Nguyễn ≥ "x" \\ '); DROP TABLE activity; -- 🩺`,
    provider: '007',
    notes: '["line 1",\n"line 2"]',
    categorySplit: [{ hours: 1, category: 'ethics' }],
    links: createLinks(addCredential(runtime, floridaCredential)),
  });
  records = selectRecordSet(runtime.store.database);
});

/** Encodes with a valid checksum and without validation. */
async function encodeUnchecked(value: unknown): Promise<Uint8Array> {
  const body = JSON.stringify(value);
  const checksum = await nodeCryptography.computeSha256(new TextEncoder().encode(body));
  const header = JSON.stringify({ format: 'perennial-snapshot', version: 1, checksum });
  return new TextEncoder().encode(`${header}\n${body}`);
}

const changeRows = (tableName: TableName, changes: object) => ({
  ...records,
  [tableName]: records[tableName].map((row) => ({ ...row, ...changes })),
});

test('a device that merges a snapshot encodes the same bytes', async () => {
  const snapshot = await encodeSnapshot(nodeCryptography, records);
  const { store } = await createTestRuntime();

  mergeRecordSets(store, [await decodeSnapshot(nodeCryptography, snapshot.bytes)]);

  expect(selectRecordSet(store.database)).toEqual(records);
  expect(await encodeSnapshot(nodeCryptography, selectRecordSet(store.database))).toEqual(snapshot);
});

test('every value of hours up to 100 is stored exactly by a merge', async () => {
  const hourValues = Array.from({ length: 10_000 }, (_, index) => (index + 1) / 100);
  const activities = hourValues.flatMap((hours, index) =>
    records.activities.map((row) => ({ ...row, hours, id: String(index).padStart(5, '0') })),
  );
  const { store } = await createTestRuntime();

  mergeRecordSets(store, [{ ...records, activities, links: [] }]);

  expect(selectRecordSet(store.database).activities.map((row) => row.hours)).toEqual(hourValues);
});

test.each([
  ['credentials', credentialTable],
  ['cycles', credentialCycleTable],
  ['reminderSettings', reminderSettingTable],
  ['activities', activityTable],
  ['links', activityCredentialTable],
] as const)('the schema of %s has every column of its table', (tableName, table) => {
  expect(Object.keys(ROW_SCHEMAS[tableName].shape).sort()).toEqual(
    Object.keys(getTableColumns(table)).sort(),
  );
});

test('a snapshot that is truncated at any offset is damaged', async () => {
  const { bytes } = await encodeSnapshot(nodeCryptography, records);

  for (let byteCount = 0; byteCount < bytes.length; byteCount += 7) {
    await expect(decodeSnapshot(nodeCryptography, bytes.slice(0, byteCount))).rejects.toMatchObject(
      {
        reason: 'damaged',
      },
    );
  }
});

test('a changed value fails the checksum', async () => {
  const { bytes } = await encodeSnapshot(nodeCryptography, records);
  const changedText = new TextDecoder().decode(bytes).replace('"hours":3', '"hours":9');

  await expect(
    decodeSnapshot(nodeCryptography, new TextEncoder().encode(changedText)),
  ).rejects.toMatchObject({ reason: 'damaged' });
});

test.each<[TableName, object]>([
  ['cycles', { cycleEnd: '2025-05-01' }],
  ['cycles', { cycleIndex: 1 }],
  ['cycles', { deletedAt: 1 }],
  ['activities', { completedOn: '2027-02-30' }],
  ['activities', { hours: 0 }],
  ['activities', { certificateId: 'absent' }],
  ['links', { credentialId: 'absent' }],
  ['links', { activityId: 'absent' }],
  ['credentials', { verifyUrl: 'javascript:alert(1)' }],
  ['certificates', { sha256: '../../SQLite/perennial' }],
  ['certificates', { mime: 'exe' }],
])('%s with %j fail validation', async (tableName, changes) => {
  const bytes = await encodeUnchecked(changeRows(tableName, changes));

  await expect(decodeSnapshot(nodeCryptography, bytes)).rejects.toMatchObject({
    reason: 'damaged',
  });
});

test('a path in a snapshot is ignored', async () => {
  const bytes = await encodeUnchecked(changeRows('certificates', { localPath: '../other' }));

  expect(await decodeSnapshot(nodeCryptography, bytes)).toEqual(records);
});

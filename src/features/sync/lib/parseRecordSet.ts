import { z } from 'zod';

import { yieldToEventLoop } from '@/shared/lib/yieldToEventLoop';

import { type RecordSet, ROW_SCHEMAS, TABLE_NAMES } from './recordSet';

const ROWS_PER_CHUNK = 500;

const tablesSchema = z.record(z.enum(TABLE_NAMES), z.array(z.unknown()));

async function parseRows<Row>(rowSchema: z.ZodType<Row>, values: unknown[]): Promise<Row[]> {
  const rows: Row[] = [];
  for (const value of values) {
    rows.push(rowSchema.parse(value));
    if (rows.length % ROWS_PER_CHUNK === 0) {
      await yieldToEventLoop();
    }
  }
  return rows;
}

function assertIdsExist(ids: (null | string)[], existingIds: string[], description: string): void {
  const existingIdSet = new Set(existingIds);
  const missingId = ids.find((id) => id !== null && !existingIdSet.has(id));
  if (missingId !== undefined) {
    throw new Error(`id (${missingId}) has no ${description}`);
  }
}

function assertReferences(records: RecordSet): void {
  const { activities, certificates, credentials, cycles, links, reminderSettings } = records;
  const getIds = (rows: { id: string }[]) => rows.map((row) => row.id);
  const getCredentialIds = (rows: { credentialId: string }[]) =>
    rows.map((row) => row.credentialId);
  const firstCycles = cycles.filter((cycle) => cycle.cycleIndex === 0);
  const linkedActivityIds = links.map((link) => link.activityId);
  const usedCertificateIds = activities.map((activity) => activity.certificateId);

  assertIdsExist(
    getCredentialIds([...cycles, ...reminderSettings, ...links]),
    getIds(credentials),
    'credential row',
  );
  assertIdsExist(linkedActivityIds, getIds(activities), 'activity row');
  assertIdsExist(usedCertificateIds, getIds(certificates), 'certificate row');
  assertIdsExist(getIds(credentials), getCredentialIds(firstCycles), 'cycle at cycleIndex 0');
}

/**
 * Rejects unless every row and reference is valid. The result has its keys in schema order and no
 * others, so equal records serialize to equal bytes on every device.
 */
export async function parseRecordSet(value: unknown): Promise<RecordSet> {
  const tables = tablesSchema.parse(value);
  const records = {
    certificates: await parseRows(ROW_SCHEMAS.certificates, tables.certificates),
    credentials: await parseRows(ROW_SCHEMAS.credentials, tables.credentials),
    cycles: await parseRows(ROW_SCHEMAS.cycles, tables.cycles),
    reminderSettings: await parseRows(ROW_SCHEMAS.reminderSettings, tables.reminderSettings),
    activities: await parseRows(ROW_SCHEMAS.activities, tables.activities),
    links: await parseRows(ROW_SCHEMAS.links, tables.links),
  };
  assertReferences(records);
  return records;
}

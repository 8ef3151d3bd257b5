import type { RowVersion } from '@/shared/database/syncColumns';

import type { CertificateRow, RecordSet, Row, TableName } from './recordSet';

/** Fixes the key order of nested values, which SQLite returns as they were written. */
const NESTED_KEYS = ['category', 'hours'];

/** Two devices write equal versions when the system has restored one's device id onto the other. */
function hasGreaterContent<Content extends object>(row: Content, otherRow: Content): boolean {
  const differences = (Object.keys(row) as (keyof Content)[])
    .filter((key) => row[key] !== otherRow[key])
    .sort();
  const serializeRow = (source: Content) =>
    JSON.stringify(
      differences.map((key) => source[key]),
      NESTED_KEYS,
    );
  return differences.length > 0 && serializeRow(row) > serializeRow(otherRow);
}

function isNewerRow<Versioned extends RowVersion>(row: Versioned, otherRow: Versioned): boolean {
  if (row.updatedAt !== otherRow.updatedAt) {
    return row.updatedAt > otherRow.updatedAt;
  }
  if (row.updatedBy !== otherRow.updatedBy) {
    return row.updatedBy > otherRow.updatedBy;
  }
  return hasGreaterContent(row, otherRow);
}

/** Devices can name the same file differently, and one reader can fail to count its pages. */
function isPreferredCertificate(row: CertificateRow, otherRow: CertificateRow): boolean {
  return row.pageCount === otherRow.pageCount
    ? row.fileName > otherRow.fileName
    : row.pageCount > otherRow.pageCount;
}

/**
 * Returns the incoming rows that are absent from `local` or supersede its rows. Absence never
 * deletes, and the merged state depends on neither the order nor the repetition of its inputs.
 */
export function getMergeChanges(local: RecordSet, incomingSets: RecordSet[]): RecordSet {
  function getChangedRows<Name extends TableName>(
    tableName: Name,
    getKey: (row: Row<Name>) => string,
    isSuperseding: (row: Row<Name>, otherRow: Row<Name>) => boolean,
  ): Row<Name>[] {
    const localRows = new Map(local[tableName].map((row) => [getKey(row), row]));
    const changedRows = new Map<string, Row<Name>>();
    for (const row of incomingSets.flatMap((records) => records[tableName])) {
      const key = getKey(row);
      const currentRow = changedRows.get(key) ?? localRows.get(key);
      if (currentRow === undefined || isSuperseding(row, currentRow)) {
        changedRows.set(key, row);
      }
    }
    return [...changedRows.values()];
  }

  const getId = (row: { id: string }) => row.id;
  const activities = getChangedRows('activities', getId, isNewerRow);
  const mergedActivities = new Map(
    [...local.activities, ...activities].map((row) => [row.id, row]),
  );
  const usedCertificateIds = new Set(
    [...mergedActivities.values()].map((row) => row.certificateId),
  );

  return {
    certificates: getChangedRows('certificates', getId, isPreferredCertificate).filter((row) =>
      usedCertificateIds.has(row.id),
    ),
    credentials: getChangedRows('credentials', getId, isNewerRow),
    cycles: getChangedRows('cycles', (row) => `${row.credentialId}/${row.cycleIndex}`, isNewerRow),
    reminderSettings: getChangedRows('reminderSettings', (row) => row.credentialId, isNewerRow),
    activities,
    links: getChangedRows('links', (row) => `${row.activityId}/${row.credentialId}`, isNewerRow),
  };
}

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

const hasSameVersion = (row: RowVersion, otherRow: RowVersion) =>
  row.updatedAt === otherRow.updatedAt && row.updatedBy === otherRow.updatedBy;

function isNewerRow<Versioned extends RowVersion>(row: Versioned, otherRow: Versioned): boolean {
  if (hasSameVersion(row, otherRow)) {
    return hasGreaterContent(row, otherRow);
  }
  return row.updatedAt === otherRow.updatedAt
    ? row.updatedBy > otherRow.updatedBy
    : row.updatedAt > otherRow.updatedAt;
}

const pickNewerRow = <Versioned extends RowVersion>(currentRow: Versioned, row: Versioned) =>
  isNewerRow(row, currentRow) ? row : currentRow;

/**
 * A saved certificate can be replaced but not removed. So a newer live row without one was edited
 * before the certificate reached its device, and inherits it.
 */
function mergeActivityRows(currentRow: Row<'activities'>, row: Row<'activities'>) {
  const newerRow = pickNewerRow(currentRow, row);
  const olderRow = newerRow === row ? currentRow : row;
  if (newerRow.certificateId !== null || olderRow.certificateId === null) {
    return newerRow;
  }
  if (hasSameVersion(newerRow, olderRow)) {
    return olderRow;
  }
  return newerRow.deletedAt === null
    ? { ...newerRow, certificateId: olderRow.certificateId }
    : newerRow;
}

/** Devices can name the same file differently, and one reader can fail to count its pages. */
function pickCertificateRow(currentRow: CertificateRow, row: CertificateRow): CertificateRow {
  const isPreferred =
    row.pageCount === currentRow.pageCount
      ? row.fileName > currentRow.fileName
      : row.pageCount > currentRow.pageCount;
  return isPreferred ? row : currentRow;
}

/**
 * Returns the rows that merging `incomingSets` adds to `local` or replaces in it. Absence never
 * deletes. A row only ever advances in one total order, so devices that exchange rows converge.
 */
export function getMergeChanges(local: RecordSet, incomingSets: RecordSet[]): RecordSet {
  function getChangedRows<Name extends TableName>(
    tableName: Name,
    getKey: (row: Row<Name>) => string,
    mergeRows: (currentRow: Row<Name>, row: Row<Name>) => Row<Name>,
  ): Row<Name>[] {
    const localRows = new Map(local[tableName].map((row) => [getKey(row), row]));
    const changedRows = new Map<string, Row<Name>>();
    for (const row of incomingSets.flatMap((records) => records[tableName])) {
      const key = getKey(row);
      const currentRow = changedRows.get(key) ?? localRows.get(key);
      const mergedRow = currentRow === undefined ? row : mergeRows(currentRow, row);
      if (mergedRow !== currentRow) {
        changedRows.set(key, mergedRow);
      }
    }
    return [...changedRows.values()];
  }

  const getId = (row: { id: string }) => row.id;
  const activities = getChangedRows('activities', getId, mergeActivityRows);
  const mergedActivities = new Map(
    [...local.activities, ...activities].map((row) => [row.id, row]),
  );
  const usedCertificateIds = new Set(
    [...mergedActivities.values()].map((row) => row.certificateId),
  );

  return {
    certificates: getChangedRows('certificates', getId, pickCertificateRow).filter((row) =>
      usedCertificateIds.has(row.id),
    ),
    credentials: getChangedRows('credentials', getId, pickNewerRow),
    cycles: getChangedRows(
      'cycles',
      (row) => `${row.credentialId}/${row.cycleIndex}`,
      pickNewerRow,
    ),
    reminderSettings: getChangedRows('reminderSettings', (row) => row.credentialId, pickNewerRow),
    activities,
    links: getChangedRows('links', (row) => `${row.activityId}/${row.credentialId}`, pickNewerRow),
  };
}

import { getTableColumns, inArray } from 'drizzle-orm';

import { activityCredentialTable, activityTable } from '@/entities/activity/model';
import { getCertificatePath } from '@/entities/certificate/lib/contentAddress';
import { certificateTable } from '@/entities/certificate/model';
import { credentialCycleTable, credentialTable } from '@/entities/credential/model';
import { reminderSettingTable } from '@/entities/reminderSetting/model';
import { upsertRows } from '@/shared/database/bulkWrites';
import type { DataStore, Transaction } from '@/shared/database/dataStore';
import type { Database } from '@/shared/services/database';

import { getMergeChanges } from './merge';
import { type CertificateRow, getLastUpdatedAt, type RecordSet } from './recordSet';

const { localPath, retainUntil, ...certificateColumns } = getTableColumns(certificateTable);

/** Assigning `id` its own value would still make SQLite look up the links of each updated row. */
const { id, ...activityValueColumns } = getTableColumns(activityTable);

/** Leaves out certificates that only the review queue or Undo refers to. */
export function selectUsedCertificates(database: Database): CertificateRow[] {
  const usedIds = database.select({ id: activityTable.certificateId }).from(activityTable);
  return database
    .select(certificateColumns)
    .from(certificateTable)
    .where(inArray(certificateTable.id, usedIds))
    .orderBy(certificateTable.id)
    .all();
}

/** Returns every synced row, tombstones included, in primary key order. */
export function selectRecordSet(database: Database): RecordSet {
  return {
    certificates: selectUsedCertificates(database),
    credentials: database.select().from(credentialTable).orderBy(credentialTable.id).all(),
    cycles: database
      .select()
      .from(credentialCycleTable)
      .orderBy(credentialCycleTable.credentialId, credentialCycleTable.cycleIndex)
      .all(),
    reminderSettings: database
      .select()
      .from(reminderSettingTable)
      .orderBy(reminderSettingTable.credentialId)
      .all(),
    activities: database.select().from(activityTable).orderBy(activityTable.id).all(),
    links: database
      .select()
      .from(activityCredentialTable)
      .orderBy(activityCredentialTable.activityId, activityCredentialTable.credentialId)
      .all(),
  };
}

/** Writes the result of `getMergeChanges`. The free limits do not apply to merged rows. */
export function writeMergeChanges(transaction: Transaction, changes: RecordSet): void {
  const { database } = transaction;
  const certificates = changes.certificates.map((row) => ({
    ...row,
    localPath: getCertificatePath(row.sha256, row.mime),
    retainUntil: 0,
  }));
  upsertRows(database, certificateTable, certificates, [
    certificateTable.fileName,
    certificateTable.pageCount,
  ]);
  upsertRows(database, credentialTable, changes.credentials);
  upsertRows(database, credentialCycleTable, changes.cycles);
  upsertRows(database, reminderSettingTable, changes.reminderSettings);
  upsertRows(database, activityTable, changes.activities, Object.values(activityValueColumns));
  upsertRows(database, activityCredentialTable, changes.links);
  transaction.observeUpdatedAt(getLastUpdatedAt(changes));
}

/** Merges `incomingSets` into the database in one transaction. Commits nothing when no row changes. */
export function mergeRecordSets(store: DataStore, incomingSets: RecordSet[]): void {
  const changes = getMergeChanges(selectRecordSet(store.database), incomingSets);
  if (Object.values(changes).some((rows) => rows.length > 0)) {
    store.write((transaction) => writeMergeChanges(transaction, changes));
  }
}

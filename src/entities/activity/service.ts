import { and, eq } from 'drizzle-orm';

import { upsertRows } from '@/shared/database/bulkWrites';
import type { Transaction } from '@/shared/database/dataStore';

import { getFirstActivityId } from '../certificate/lib/contentAddress';
import { selectCertificate } from '../certificate/lib/queries';
import { retainCertificate } from '../certificate/service';
import { assertCanAddRecord } from '../entitlement/service';
import { countActivities, selectActivity } from './lib/queries';
import {
  type ActivityCredential,
  activityCredentialTable,
  type ActivityDraft,
  type ActivityFields,
  activityTable,
  type LinkDraft,
  type LinkedActivity,
} from './model';

function pickFields(source: ActivityFields): ActivityFields {
  const { title, provider, hours, completedOn, category, categorySplit, notes, certificateId } =
    source;
  return { title, provider, hours, completedOn, category, categorySplit, notes, certificateId };
}

function getLiveActivity({ database }: Transaction, id: string): LinkedActivity {
  const activity = selectActivity(database, id);
  if (activity === null) {
    throw new Error(`activity (${id}) does not exist`);
  }
  return activity;
}

function updateActivityRow(
  transaction: Transaction,
  id: string,
  values: Partial<typeof activityTable.$inferInsert>,
): void {
  transaction.database
    .update(activityTable)
    .set({ ...values, ...transaction.getRowVersion() })
    .where(eq(activityTable.id, id))
    .run();
}

export function saveLinks(transaction: Transaction, links: ActivityCredential[]): void {
  const rows = links.map((link) => ({ ...link, ...transaction.getRowVersion(), deletedAt: null }));
  upsertRows(transaction.database, activityCredentialTable, rows);
}

export function saveLink(transaction: Transaction, link: ActivityCredential): void {
  saveLinks(transaction, [link]);
}

export function deleteLink(
  transaction: Transaction,
  activityId: string,
  credentialId: string,
): void {
  transaction.database
    .update(activityCredentialTable)
    .set({ ...transaction.getRowVersion(), deletedAt: transaction.nowMs })
    .where(
      and(
        eq(activityCredentialTable.activityId, activityId),
        eq(activityCredentialTable.credentialId, credentialId),
      ),
    )
    .run();
}

function replaceLinks(
  transaction: Transaction,
  { id, links: storedLinks }: LinkedActivity,
  links: LinkDraft[],
): void {
  for (const { credentialId } of storedLinks) {
    if (!links.some((link) => link.credentialId === credentialId)) {
      deleteLink(transaction, id, credentialId);
    }
  }
  const storedHoursById = new Map(storedLinks.map((link) => [link.credentialId, link.hours]));
  saveLinks(
    transaction,
    links
      .filter((link) => storedHoursById.get(link.credentialId) !== link.hours)
      .map((link) => ({ ...link, activityId: id })),
  );
}

function createActivityId(transaction: Transaction, certificateId: null | string): string {
  const certificate =
    certificateId === null ? null : selectCertificate(transaction.database, certificateId);
  if (certificate === null) {
    return transaction.createUuid();
  }
  const firstActivityId = getFirstActivityId(certificate.sha256);
  const isIdInUse = selectActivity(transaction.database, firstActivityId) !== null;
  return isIdInUse ? transaction.createUuid() : firstActivityId;
}

/** Returns the new id. Throws `FreeLimitError` at the free limit. */
export function createActivity(transaction: Transaction, draft: ActivityDraft): string {
  const { database, nowMs } = transaction;
  assertCanAddRecord(transaction, 'activity', () => countActivities(database));
  const id = createActivityId(transaction, draft.certificateId);
  const values = {
    ...pickFields(draft),
    createdAt: nowMs,
    ...transaction.getRowVersion(),
    deletedAt: null,
  };
  // The id of a certificate that is filed again belongs to a tombstone, whose links still exist.
  database
    .insert(activityTable)
    .values({ id, ...values })
    .onConflictDoUpdate({ target: activityTable.id, set: values })
    .run();
  replaceLinks(transaction, getLiveActivity(transaction, id), draft.links);
  return id;
}

/** Writes only the rows that changed, so an edit does not overwrite another device's other edit. */
export function updateActivity(
  transaction: Transaction,
  id: string,
  changes: Partial<ActivityDraft>,
): void {
  const activity = getLiveActivity(transaction, id);
  const draft = { ...activity, ...changes };
  if (JSON.stringify(pickFields(draft)) !== JSON.stringify(pickFields(activity))) {
    updateActivityRow(transaction, id, pickFields(draft));
  }
  if (activity.certificateId !== null && activity.certificateId !== draft.certificateId) {
    retainCertificate(transaction, activity.certificateId);
  }
  replaceLinks(transaction, activity, draft.links);
}

/** Returns the deleted activity, which `restoreActivity` takes to undo the deletion. */
export function deleteActivity(transaction: Transaction, id: string): LinkedActivity {
  const activity = getLiveActivity(transaction, id);
  updateActivityRow(transaction, id, { certificateId: null, deletedAt: transaction.nowMs });
  if (activity.certificateId !== null) {
    retainCertificate(transaction, activity.certificateId);
  }
  return activity;
}

export function restoreActivity(
  transaction: Transaction,
  { id, certificateId }: LinkedActivity,
): void {
  updateActivityRow(transaction, id, { certificateId, deletedAt: null });
}

import { and, eq } from 'drizzle-orm';

import type { Transaction } from '@/shared/database/dataStore';

import { isSameCategory } from '../category/lib/categoryName';
import type { CategoryId } from '../category/model';
import { assertCanAddRecord } from '../entitlement/service';
import { countCredentials, selectCredential } from './lib/queries';
import {
  type Credential,
  credentialCycleTable,
  type CredentialDetails,
  type CredentialDraft,
  credentialTable,
  type Cycle,
  type CycleRules,
  type VerifyResult,
} from './model';

function pickDetails(source: CredentialDetails): CredentialDetails {
  const { templateId, name, licenseNumber, board, region, issueDate, verifyUrl } = source;
  return { templateId, name, licenseNumber, board, region, issueDate, verifyUrl };
}

export function pickCycleRules(source: CycleRules): CycleRules {
  const {
    cycleStart,
    cycleEnd,
    requiredHours,
    categoryMinimums,
    annualMinimumHours,
    carriedInHours,
  } = source;
  return {
    cycleStart,
    cycleEnd,
    requiredHours,
    categoryMinimums,
    annualMinimumHours,
    carriedInHours,
  };
}

const isSameJson = (first: unknown, second: unknown) =>
  JSON.stringify(first) === JSON.stringify(second);

function getLiveCredential({ database }: Transaction, id: string): Credential {
  const credential = selectCredential(database, id);
  if (credential === null) {
    throw new Error(`credential (${id}) does not exist`);
  }
  return credential;
}

function updateCredentialRow(
  transaction: Transaction,
  id: string,
  values: Partial<typeof credentialTable.$inferInsert>,
): void {
  transaction.database
    .update(credentialTable)
    .set({ ...values, ...transaction.getRowVersion() })
    .where(eq(credentialTable.id, id))
    .run();
}

/** Inserts or replaces the cycle at `cycle.cycleIndex`: a renewal, an earlier cycle or an edit. */
export function saveCycle(transaction: Transaction, credentialId: string, cycle: Cycle): void {
  const values = { ...pickCycleRules(cycle), ...transaction.getRowVersion(), deletedAt: null };
  transaction.database
    .insert(credentialCycleTable)
    .values({ credentialId, cycleIndex: cycle.cycleIndex, ...values })
    .onConflictDoUpdate({
      target: [credentialCycleTable.credentialId, credentialCycleTable.cycleIndex],
      set: values,
    })
    .run();
}

/** Cycle 0 cannot be deleted, so no merge of two devices' deletions leaves a credential without one. */
export function deleteCycle(
  transaction: Transaction,
  credentialId: string,
  cycleIndex: number,
): void {
  if (cycleIndex === 0) {
    throw new Error(`cycleIndex (0) of credential (${credentialId}) cannot be deleted`);
  }
  transaction.database
    .update(credentialCycleTable)
    .set({ ...transaction.getRowVersion(), deletedAt: transaction.nowMs })
    .where(
      and(
        eq(credentialCycleTable.credentialId, credentialId),
        eq(credentialCycleTable.cycleIndex, cycleIndex),
      ),
    )
    .run();
}

/** Returns the new id. Throws `FreeLimitError` at the free limit. */
export function createCredential(transaction: Transaction, draft: CredentialDraft): string {
  const { database, nowMs } = transaction;
  assertCanAddRecord(transaction, 'credential', () => countCredentials(database));
  const id = transaction.createUuid();
  database
    .insert(credentialTable)
    .values({ id, ...pickDetails(draft), createdAt: nowMs, ...transaction.getRowVersion() })
    .run();
  saveCycle(transaction, id, { ...draft, cycleIndex: 0 });
  return id;
}

/** Writes only the rows that changed, so an edit does not overwrite another device's other edit. */
export function updateCredential(
  transaction: Transaction,
  id: string,
  draft: CredentialDraft,
): void {
  const credential = getLiveCredential(transaction, id);
  if (!isSameJson(pickDetails(draft), pickDetails(credential))) {
    updateCredentialRow(transaction, id, pickDetails(draft));
  }
  if (draft.licenseNumber !== credential.licenseNumber) {
    updateCredentialRow(transaction, id, { verifyResult: null, lastVerifiedAt: null });
  }
  if (!isSameJson(pickCycleRules(draft), pickCycleRules(credential))) {
    saveCycle(transaction, id, { ...draft, cycleIndex: credential.cycleIndex });
  }
}

/** Starts the next cycle and returns its index, which `deleteCycle` takes to undo the renewal. */
export function renewCredential(transaction: Transaction, id: string, rules: CycleRules): number {
  const { cycleIndex, cycleEnd } = getLiveCredential(transaction, id);
  if (rules.cycleStart <= cycleEnd) {
    throw new Error(
      `cycleStart (${rules.cycleStart}) must be after the previous cycleEnd (${cycleEnd})`,
    );
  }
  saveCycle(transaction, id, { ...rules, cycleIndex: cycleIndex + 1 });
  return cycleIndex + 1;
}

/** Adds a 0-hour row for each new category, so that its activities match the cycle from now on. */
export function addCountedCategories(
  transaction: Transaction,
  credentialId: string,
  cycle: Cycle,
  categories: CategoryId[],
): void {
  // A cycle without rows matches every category, and a first row would end that.
  if (cycle.categoryMinimums.length === 0) {
    return;
  }
  const categoryMinimums = [...cycle.categoryMinimums];
  for (const category of categories) {
    if (!categoryMinimums.some((minimum) => isSameCategory(minimum.category, category))) {
      categoryMinimums.push({ category, hours: 0 });
    }
  }
  saveCycle(transaction, credentialId, { ...cycle, categoryMinimums });
}

export function recordVerification(
  transaction: Transaction,
  id: string,
  verifyResult: VerifyResult,
): void {
  updateCredentialRow(transaction, id, { verifyResult, lastVerifiedAt: transaction.nowMs });
}

export function setVerifyUrl(transaction: Transaction, id: string, verifyUrl: string): void {
  updateCredentialRow(transaction, id, { verifyUrl });
}

export function setArchived(transaction: Transaction, id: string, isArchived: boolean): void {
  updateCredentialRow(transaction, id, { archivedAt: isArchived ? transaction.nowMs : null });
}

/** Cycle and link rows stay, hidden by the tombstone, so that `restoreCredential` brings all back. */
export function deleteCredential(transaction: Transaction, id: string): void {
  updateCredentialRow(transaction, id, { deletedAt: transaction.nowMs });
}

export function restoreCredential(transaction: Transaction, id: string): void {
  updateCredentialRow(transaction, id, { deletedAt: null });
}

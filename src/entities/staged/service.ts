import { and, eq, type SQL } from 'drizzle-orm';

import type { Transaction } from '@/shared/database/dataStore';

import { retainCertificate } from '../certificate/service';
import { isParsing } from './lib/queries';
import { type Staged, stagedTable } from './model';

export function updateStagedItems(
  { database }: Transaction,
  condition: SQL | undefined,
  changes: Partial<Staged>,
): void {
  database.update(stagedTable).set(changes).where(condition).run();
}

export function updateStaged(transaction: Transaction, id: string, changes: Partial<Staged>): void {
  updateStagedItems(transaction, eq(stagedTable.id, id), changes);
}

/** Does nothing when the row left `parsing` meanwhile, as when imports were canceled. */
export function updateParsingStaged(
  transaction: Transaction,
  id: string,
  changes: Partial<Staged>,
): void {
  updateStagedItems(transaction, and(eq(stagedTable.id, id), isParsing), changes);
}

/** Keeps the certificate until Undo has expired. */
export function dismissStaged(transaction: Transaction, { id, certificateId }: Staged): void {
  updateStaged(transaction, id, { status: 'dismissed' });
  if (certificateId !== null) {
    retainCertificate(transaction, certificateId);
  }
}

/** Undoes `dismissStaged`. `staged` is the row as it was before. */
export function restoreStaged(transaction: Transaction, { id, status }: Staged): void {
  updateStaged(transaction, id, { status });
}

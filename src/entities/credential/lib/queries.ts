import { and, count, eq, getTableColumns, isNull } from 'drizzle-orm';

import { groupBy } from '@/shared/lib/groupBy';
import type { Database } from '@/shared/services/database';

import { type Credential, credentialCycleTable, credentialTable } from '../model';

const {
  deletedAt: credentialDeletedAt,
  updatedBy,
  ...credentialColumns
} = getTableColumns(credentialTable);

const cycleColumns = {
  cycleIndex: credentialCycleTable.cycleIndex,
  cycleStart: credentialCycleTable.cycleStart,
  cycleEnd: credentialCycleTable.cycleEnd,
  requiredHours: credentialCycleTable.requiredHours,
  categoryMinimums: credentialCycleTable.categoryMinimums,
  annualMinimumHours: credentialCycleTable.annualMinimumHours,
  carriedInHours: credentialCycleTable.carriedInHours,
};

/** Includes archived credentials. Sorted by name. `id` restricts it to one credential. */
export function selectCredentials(database: Database, id?: string): Credential[] {
  const cycleRows = database
    .select({ credentialId: credentialCycleTable.credentialId, ...cycleColumns })
    .from(credentialCycleTable)
    .where(
      and(
        isNull(credentialCycleTable.deletedAt),
        id === undefined ? undefined : eq(credentialCycleTable.credentialId, id),
      ),
    )
    .orderBy(credentialCycleTable.cycleIndex)
    .all();
  const cycleRowsByCredentialId = groupBy(cycleRows, (row) => row.credentialId);

  return database
    .select(credentialColumns)
    .from(credentialTable)
    .where(
      and(isNull(credentialDeletedAt), id === undefined ? undefined : eq(credentialTable.id, id)),
    )
    .orderBy(credentialTable.name, credentialTable.id)
    .all()
    .map((row) => {
      const cycles = (cycleRowsByCredentialId.get(row.id) ?? []).map(
        ({ credentialId, ...cycle }) => cycle,
      );
      const currentCycle = cycles.at(-1);
      if (currentCycle === undefined) {
        throw new Error(`credential (${row.id}) has no live cycle`);
      }
      return { ...row, ...currentCycle, cycles };
    });
}

export function selectCredential(database: Database, id: string): Credential | null {
  return selectCredentials(database, id)[0] ?? null;
}

export function countCredentials(database: Database): number {
  const row = database
    .select({ rowCount: count() })
    .from(credentialTable)
    .where(isNull(credentialDeletedAt))
    .get();
  return row?.rowCount ?? 0;
}

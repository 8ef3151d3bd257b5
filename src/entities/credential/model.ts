import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createSyncColumns } from '@/shared/database/syncColumns';
import type { CalendarDate } from '@/shared/lib/calendarDate';

import type { CategoryHours } from '../category/model';

export const credentialTable = sqliteTable('credential', {
  id: text('id').primaryKey(),
  templateId: text('template_id'),
  name: text('name').notNull(),
  licenseNumber: text('license_number'),
  board: text('board').notNull(),
  region: text('region'),
  issueDate: text('issue_date'),
  verifyUrl: text('verify_url'),
  verifyResult: text('verify_result', { enum: ['active', 'problem'] }),
  lastVerifiedAt: integer('last_verified_at'),
  archivedAt: integer('archived_at'),
  createdAt: integer('created_at').notNull(),
  ...createSyncColumns(),
});

/** Keyed by index, so two devices that renew the same credential write the same row. */
export const credentialCycleTable = sqliteTable(
  'credential_cycle',
  {
    credentialId: text('credential_id')
      .notNull()
      .references(() => credentialTable.id),
    cycleIndex: integer('cycle_index').notNull(),
    cycleStart: text('cycle_start').notNull(),
    cycleEnd: text('cycle_end').notNull(),
    requiredHours: real('required_hours').notNull(),
    categoryMinimums: text('category_minimums', { mode: 'json' })
      .$type<CategoryHours[]>()
      .notNull(),
    annualMinimumHours: real('annual_minimum_hours'),
    carriedInHours: real('carried_in_hours'),
    ...createSyncColumns(),
  },
  (table) => [primaryKey({ columns: [table.credentialId, table.cycleIndex] })],
);

export type VerifyResult = 'active' | 'problem';

export interface CycleRules {
  cycleStart: CalendarDate;
  cycleEnd: CalendarDate;
  requiredHours: number;
  /** A row of 0 hours means "counts, with no minimum". */
  categoryMinimums: CategoryHours[];
  annualMinimumHours: null | number;
  carriedInHours: null | number;
}

export interface Cycle extends CycleRules {
  /** 0 for the cycle that the credential was added with; negative for earlier ones. */
  cycleIndex: number;
}

export interface CredentialDetails {
  templateId: null | string;
  name: string;
  licenseNumber: null | string;
  board: string;
  region: null | string;
  issueDate: CalendarDate | null;
  verifyUrl: null | string;
}

export type CredentialDraft = CredentialDetails & CycleRules;

/** The `Cycle` fields are those of the current cycle, which is the last of `cycles`. */
export interface Credential extends CredentialDetails, Cycle {
  id: string;
  verifyResult: null | VerifyResult;
  lastVerifiedAt: null | number;
  archivedAt: null | number;
  createdAt: number;
  updatedAt: number;
  /** Oldest first. */
  cycles: Cycle[];
}

import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createSyncColumns } from '@/shared/database/syncColumns';
import type { CalendarDate } from '@/shared/lib/calendarDate';

import type { CategoryHours, CategoryId } from '../category/model';
import { certificateTable } from '../certificate/model';
import { credentialTable } from '../credential/model';

export const activityTable = sqliteTable(
  'activity',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    provider: text('provider').notNull(),
    hours: real('hours').notNull(),
    completedOn: text('completed_on').notNull(),
    category: text('category').notNull(),
    categorySplit: text('category_split', { mode: 'json' }).$type<CategoryHours[]>().notNull(),
    notes: text('notes'),
    /** Null in a tombstone. */
    certificateId: text('certificate_id').references(() => certificateTable.id),
    createdAt: integer('created_at').notNull(),
    ...createSyncColumns(),
  },
  (table) => [
    index('activity_completed_on').on(table.completedOn),
    index('activity_certificate_id').on(table.certificateId),
  ],
);

/** A link is live when neither it, its activity nor its credential is a tombstone. */
export const activityCredentialTable = sqliteTable(
  'activity_credential',
  {
    activityId: text('activity_id')
      .notNull()
      .references(() => activityTable.id),
    credentialId: text('credential_id')
      .notNull()
      .references(() => credentialTable.id),
    hours: real('hours'),
    ...createSyncColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.activityId, table.credentialId] }),
    index('activity_credential_credential_id').on(table.credentialId),
  ],
);

export interface ActivityCredential {
  activityId: string;
  credentialId: string;
  /** What the activity is worth to this credential. Null means the activity's own hours. */
  hours: null | number;
}

export type LinkDraft = Omit<ActivityCredential, 'activityId'>;

export interface ActivityFields {
  title: string;
  provider: string;
  hours: number;
  completedOn: CalendarDate;
  category: CategoryId;
  /** Parts of `hours` that belong to other categories; the remainder belongs to `category`. */
  categorySplit: CategoryHours[];
  notes: null | string;
  certificateId: null | string;
}

export interface ActivityDraft extends ActivityFields {
  links: LinkDraft[];
}

export interface Activity extends ActivityFields {
  id: string;
  createdAt: number;
  updatedAt: number;
}

/** What a row of a list shows. */
export type ActivityRowFields = Pick<
  Activity,
  'certificateId' | 'completedOn' | 'hours' | 'id' | 'provider' | 'title'
>;

export type LinkedActivity = Activity & ActivityDraft;

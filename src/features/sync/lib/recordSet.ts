import { z } from 'zod';

import { getCertificateId } from '@/entities/certificate/lib/contentAddress';
import { CERTIFICATE_MIMES } from '@/entities/certificate/model';
import { CADENCES } from '@/entities/reminderSetting/model';
import { isCalendarDate } from '@/shared/lib/calendarDate';

/** The greatest time that a `Date` can hold. */
const MAX_TIME_MS = 8.64e15;
/** Far above every form's limit: it only keeps sums of hundredths exact. */
const MAX_HOURS = 100_000;

const id = z.string().regex(/^[\w-]{1,128}$/);
const timeMs = z.int().min(0).max(MAX_TIME_MS);
const calendarDate = z.string().refine(isCalendarDate, 'must be a calendar date');
const hours = z.number().min(0).max(MAX_HOURS);
const categoryHours = z.array(z.object({ category: z.string(), hours }));
const syncFields = { updatedAt: timeMs, updatedBy: id, deletedAt: timeMs.nullable() };

/** The rows that sync and backup carry, by table. A parent table precedes its children. */
export const ROW_SCHEMAS = {
  certificates: z
    .object({
      id,
      sha256: z.string().regex(/^[0-9a-f]{64}$/),
      fileName: z.string(),
      mime: z.enum(CERTIFICATE_MIMES),
      pageCount: z.int().min(0).max(10_000),
    })
    .refine((row) => row.id === getCertificateId(row.sha256), 'id must derive from sha256'),
  credentials: z.object({
    id,
    templateId: z.string().nullable(),
    name: z.string(),
    licenseNumber: z.string().nullable(),
    board: z.string(),
    region: z.string().nullable(),
    issueDate: calendarDate.nullable(),
    verifyUrl: z
      .string()
      .regex(/^https:\/\//i)
      .nullable(),
    verifyResult: z.enum(['active', 'problem']).nullable(),
    lastVerifiedAt: timeMs.nullable(),
    archivedAt: timeMs.nullable(),
    createdAt: timeMs,
    ...syncFields,
  }),
  cycles: z
    .object({
      credentialId: id,
      cycleIndex: z.int(),
      cycleStart: calendarDate,
      cycleEnd: calendarDate,
      requiredHours: hours,
      categoryMinimums: categoryHours,
      annualMinimumHours: hours.nullable(),
      carriedInHours: hours.nullable(),
      ...syncFields,
    })
    .refine((row) => row.cycleEnd > row.cycleStart, 'cycleEnd must be after cycleStart')
    .refine((row) => row.cycleIndex !== 0 || row.deletedAt === null, 'cycle 0 must be live'),
  reminderSettings: z.object({
    credentialId: id,
    paceOn: z.boolean(),
    deadlineOffsets: z.array(z.int().min(0).max(10_000)),
    renewalOn: z.boolean(),
    cadence: z.enum(CADENCES),
    ...syncFields,
  }),
  activities: z.object({
    id,
    title: z.string(),
    provider: z.string(),
    hours: hours.positive(),
    completedOn: calendarDate,
    category: z.string(),
    categorySplit: categoryHours,
    notes: z.string().nullable(),
    certificateId: id.nullable(),
    createdAt: timeMs,
    ...syncFields,
  }),
  links: z.object({ activityId: id, credentialId: id, hours: hours.nullable(), ...syncFields }),
};

export type TableName = keyof typeof ROW_SCHEMAS;
export type Row<Name extends TableName> = z.infer<(typeof ROW_SCHEMAS)[Name]>;
export type RecordSet = { [Name in TableName]: Row<Name>[] };
export type CertificateRow = Row<'certificates'>;

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

/** Returns the greatest `updatedAt`, or 0 for an empty set. */
export function getLastUpdatedAt({ certificates, ...versionedTables }: RecordSet): number {
  return Object.values(versionedTables)
    .flat()
    .reduce((lastUpdatedAt, row) => Math.max(lastUpdatedAt, row.updatedAt), 0);
}

import { z } from 'zod';

import { ACCENT_NAMES, DEFAULT_ACCENT } from '@/shared/theme/accents';

/** A missing or unknown value falls back to its default, and the other values are kept. */
export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  accent: z.enum(ACCENT_NAMES).catch(DEFAULT_ACCENT),
  /** Printed on transcripts. */
  holderName: z.string().catch(''),
  syncOn: z.boolean().catch(false),
  syncState: z.enum(['off', 'syncing', 'pending', 'upToDate', 'error']).catch('off'),
  /** Why the last sync did not finish. */
  syncProblem: z
    .enum(['unreachable', 'downloading', 'refused', 'newerFormat', 'failed'])
    .nullable()
    .catch(null),
  /** Damaged snapshots that the last sync skipped. */
  skippedSnapshotCount: z.number().catch(0),
  /** Certificates whose file had not arrived at the last sync. */
  missingCertificateCount: z.number().catch(0),
  lastSyncAt: z.number().nullable().catch(null),
  lastBackupAt: z.number().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SyncProblem = NonNullable<Settings['syncProblem']>;

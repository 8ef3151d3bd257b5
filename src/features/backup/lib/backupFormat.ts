import { z } from 'zod';

import { MAX_CERTIFICATE_BYTE_COUNT } from '@/entities/certificate/lib/inspectCertificateFile';
import { ExpectedError } from '@/shared/lib/errorMessage';

export const BACKUP_FORMAT = 'perennial-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'backup.json';
export const SNAPSHOT_ENTRY_NAME = 'snapshot.jsonl';
export const MAX_ENTRY_BYTE_COUNT = MAX_CERTIFICATE_BYTE_COUNT;

/** Every later version keeps these fields, so that this one can recognize it. */
export const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
  createdAt: z.iso.datetime(),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const USER_MESSAGES = {
  foreign: 'This file isn’t a Perennial backup. Choose a file named “Perennial backup”.',
  truncated: 'This backup is incomplete. Download or copy it again.',
  damaged: 'This backup is damaged. Try another copy or an earlier backup.',
  newerFormat:
    'This backup was made by a newer version of Perennial. Update the app to restore it.',
  entryTooLarge: `This backup holds a file larger than the ${MAX_ENTRY_BYTE_COUNT / 2 ** 20} MB limit.`,
  archiveTooLarge: 'Your records exceed the 4 GB limit of one backup. Turn on sync to keep a copy.',
};

export class BackupError extends ExpectedError<keyof typeof USER_MESSAGES> {
  constructor(reason: keyof typeof USER_MESSAGES, message: string, options?: ErrorOptions) {
    super(reason, USER_MESSAGES[reason], message, options);
  }
}

import { pathToFileURL } from 'node:url';

import { inspectCertificateFile } from '@/entities/certificate/lib/inspectCertificateFile';
import { FIELD_NAMES } from '@/entities/staged/lib/fields';
import { readCertificate } from '@/features/extraction/lib/readCertificate';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import { getErrorMessage } from '@/shared/lib/errorMessage';
import type { Services } from '@/shared/services/services';

const EMPTY_FIELDS = Object.fromEntries(
  FIELD_NAMES.map((name) => [name, { value: null, score: 0 }]),
);

/** Runs the app's pipeline on one file, and returns the record that `npm run extract` prints. */
export async function extractFile(
  services: Pick<Services, 'documentReader' | 'fileStore'>,
  filePath: string,
  today: CalendarDate,
) {
  try {
    const uri = pathToFileURL(filePath).href;
    const { mime, pageCount, readerError } = await inspectCertificateFile(services, uri);
    if (readerError) {
      throw readerError;
    }
    const context = { today, knownProviders: [] };
    const fields = await readCertificate(services, { uri, mime, pageCount }, context);
    return { file: filePath, status: 'ready', fields, error: null };
  } catch (error) {
    return {
      file: filePath,
      status: 'failed',
      fields: EMPTY_FIELDS,
      error: getErrorMessage(error),
    };
  }
}

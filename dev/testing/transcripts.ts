import { readFile } from 'node:fs/promises';

import type { ActivityDraft } from '@/entities/activity/model';
import { createActivity } from '@/entities/activity/service';
import { inspectCertificateFile } from '@/entities/certificate/lib/inspectCertificateFile';
import type { Certificate } from '@/entities/certificate/model';
import { storeCertificate } from '@/entities/certificate/service';
import type { ExportSelection } from '@/features/export/lib/selection';
import {
  exportTranscript,
  type TranscriptOptions,
} from '@/features/export/lib/transcript/exportTranscript';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { writeTemporaryFile } from '@dev/lib/writeTemporaryFile';

import { createActivityDraft } from './factories';
import { loadExportContent } from './loadExportContent';

/** `source` is a path in dev/certificates, or the bytes of a file. */
export async function addActivityWithDocument(
  runtime: Runtime,
  source: string | Uint8Array,
  overrides?: Partial<ActivityDraft>,
): Promise<Certificate> {
  const bytes = typeof source === 'string' ? await readFile(`dev/certificates/${source}`) : source;
  const uri = await writeTemporaryFile(runtime.services, 'certificate', bytes);
  const file = await inspectCertificateFile(runtime.services, uri);
  return storeCertificate(runtime, { ...file, fileName: 'file' }, (transaction, certificate) => {
    createActivity(
      transaction,
      createActivityDraft({ ...overrides, certificateId: certificate.id }),
    );
    return certificate;
  });
}

export function exportTestTranscript(
  runtime: Runtime,
  options: Partial<ExportSelection & TranscriptOptions> = {},
) {
  return exportTranscript(runtime.services, loadExportContent(runtime, options), {
    holderName: '',
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...options,
  });
}
